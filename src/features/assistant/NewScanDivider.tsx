import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

export function NewScanDivider(): ReactNode {
  return (
    <View style={[layout.row, styles.divider]}>
      <View style={styles.line} />
      <AppText variant="caption" centered>
        New scan · Answers above are older
      </AppText>
      <View style={styles.line} />
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { paddingVertical: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.divider },
});
