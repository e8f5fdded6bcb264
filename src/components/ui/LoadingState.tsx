import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/src/design-system/colors';
import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';

export function LoadingState({ message }: { message: string }): ReactNode {
  return (
    <View aria-live="polite" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText centered>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
