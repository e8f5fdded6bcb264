import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';

/** A label and its value. Renders nothing without a value. */
export function DetailRow({
  label,
  value,
}: {
  label: string;
  value: string | number | null | undefined;
}): ReactNode {
  if (value === null || value === undefined) return null;
  return (
    <View style={styles.row}>
      <AppText variant="detail">{label}</AppText>
      <AppText variant="label" selectable>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
