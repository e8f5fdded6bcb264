import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/design-system/colors';
import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Orb } from './Orb';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message: string;
  color?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  color = colors.accent,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Orb color={color} size={72} glowing>
        <Icon name={icon} size={30} color={color} />
      </Orb>
      <AppText variant="cardTitle" role="heading" centered>
        {title}
      </AppText>
      <AppText centered>{message}</AppText>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
    paddingHorizontal: spacing.sm,
  },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.md },
});
