import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';

export function Dot({ color }: { color: string }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

export function Pill({
  label,
  color = colors.unknownText,
}: {
  label: string;
  color?: string;
}): ReactNode {
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.45) },
      ]}
    >
      <Dot color={color} />
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
});
