import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Digest } from '@/lib/model/digest';
import { formatWeek } from '@/lib/wording/calendar';
import { getWeekTitle, summarizeDigest } from '@/lib/wording/digest';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { IconButton } from '@/src/components/ui/IconButton';
import { ListRow } from '@/src/components/ui/ListRow';
import { PagedRows } from '@/src/components/ui/PagedRows';
import { Sheet } from '@/src/components/ui/Sheet';
import { Touchable } from '@/src/components/ui/Touchable';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';
import { useNow } from '@/src/hooks/use-now';

interface WeekPickerProps {
  /** Newest first. */
  digests: readonly Digest[];
  weekStart: string;
  onSelect: (weekStart: string) => void;
}

export function WeekPicker({ digests, weekStart, onSelect }: WeekPickerProps): ReactNode {
  const title = getWeekTitle(weekStart, useNow());
  const [isArchiveOpen, setIsArchiveOpen] = useState(false);
  const index = digests.findIndex((digest) => digest.weekStart === weekStart);
  const selectIndex = (newIndex: number): void => {
    setIsArchiveOpen(false);
    onSelect(digests[newIndex]?.weekStart ?? weekStart);
  };
  return (
    <View style={layout.row}>
      <IconButton
        outlined
        icon="chevron-left"
        label="Earlier week"
        disabled={index === digests.length - 1}
        onPress={() => selectIndex(index + 1)}
      />
      <Touchable
        aria-label={`${title}, ${formatWeek(weekStart)}. Show all weeks`}
        style={styles.title}
        onPress={() => setIsArchiveOpen(true)}
      >
        <AppText variant="cardTitle" centered>
          {title}
        </AppText>
        <View style={styles.dates}>
          <AppText variant="label" color={colors.information} centered>
            {formatWeek(weekStart)}
          </AppText>
          <Icon name="chevron-down" size={16} color={colors.information} />
        </View>
      </Touchable>
      <IconButton
        outlined
        icon="chevron-right"
        label="Later week"
        disabled={index === 0}
        onPress={() => selectIndex(index - 1)}
      />
      {isArchiveOpen && (
        <Sheet title="All weeks" onClose={() => setIsArchiveOpen(false)}>
          <PagedRows
            items={digests}
            renderRow={(digest, rowIndex) => (
              <ListRow
                key={digest.weekStart}
                title={formatWeek(digest.weekStart)}
                detail={summarizeDigest(digest)}
                trailing={
                  rowIndex === index ? <Icon name="check" color={colors.accent} /> : undefined
                }
                onPress={() => selectIndex(rowIndex)}
              />
            )}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, alignItems: 'center' },
  dates: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, maxWidth: '100%' },
});
