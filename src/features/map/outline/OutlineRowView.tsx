import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { AnimatedRow, OutlineEntry } from '@/lib/map/outline/outline';
import { describeOutlineEntry } from '@/lib/wording/map';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { Touchable } from '@/src/components/ui/Touchable';
import { colors, SIGNAL_COLORS } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';
import { useAppNavigation } from '@/src/navigation/routes';

import {
  getSymbolCenterX,
  interpolateRowIndex,
  type OutlineMetrics,
  SYMBOL_SIZE,
} from './outline-metrics';
import { type FoldAnimation, getFoldProgress } from './use-folding';

function EntryText({
  entry: { title, detail, branch, deviceId },
}: {
  entry: OutlineEntry;
}): ReactNode {
  return (
    <>
      <AppText variant="strong" role={deviceId === null ? 'heading' : undefined} numberOfLines={1}>
        {title}
      </AppText>
      <AppText variant="caption" numberOfLines={1}>
        {branch?.usage === 'in_use' && (
          <AppText variant="caption" color={SIGNAL_COLORS[branch.level]}>
            {branch.description}
            {' · '}
          </AppText>
        )}
        {detail}
      </AppText>
    </>
  );
}

interface OutlineRowViewProps {
  row: AnimatedRow;
  metrics: OutlineMetrics;
  animation: FoldAnimation;
  onToggle: (key: string) => void;
}

/** The text and controls of a row. They are native views, so screen readers and large text work. */
export function OutlineRowView({
  row,
  metrics,
  animation,
  onToggle,
}: OutlineRowViewProps): ReactNode {
  const navigation = useAppNavigation();
  const { entry, expanded, startIndex, index, isEntering } = row;
  const { deviceId } = entry;
  const { rowHeight, indent } = metrics;
  const animatedStyle = useAnimatedStyle(() => {
    'worklet';
    const progress = getFoldProgress(animation);
    const rowOffset = interpolateRowIndex({ startIndex, index }, progress) - index;
    return {
      opacity: isEntering ? progress : 1,
      transform: [{ translateY: rowOffset * rowHeight }],
    };
  });
  return (
    <Animated.View testID="outline-row" style={[{ height: rowHeight }, animatedStyle]}>
      <View style={[styles.row, deviceId === null && styles.heading]}>
        {deviceId === null ? (
          <View style={styles.text}>
            <EntryText entry={entry} />
          </View>
        ) : (
          <Touchable
            aria-label={`${entry.title}, ${describeOutlineEntry(entry)}${entry.branch ? `, through ${entry.branch.parentName}` : ''}`}
            onPress={() => navigation.navigate('DeviceDetail', { deviceId })}
            style={[
              styles.text,
              { paddingLeft: getSymbolCenterX(entry.depth, indent) + SYMBOL_SIZE / 2 + spacing.xs },
            ]}
          >
            <EntryText entry={entry} />
          </Touchable>
        )}
        {expanded !== null && (
          <Touchable
            aria-label={`${expanded ? 'Collapse' : 'Expand'} ${entry.title}`}
            aria-expanded={expanded}
            onPress={() => onToggle(entry.key)}
            style={styles.toggle}
          >
            <Icon
              name={expanded ? 'chevron-up' : 'chevron-down'}
              color={expanded ? colors.textMuted : colors.accent}
            />
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  heading: {
    marginVertical: 3,
    paddingLeft: spacing.md,
    backgroundColor: colors.raised,
    borderColor: colors.cardBorder,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  text: { flex: 1, justifyContent: 'center' },
  toggle: { alignItems: 'center', justifyContent: 'center' },
});
