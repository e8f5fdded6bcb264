import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { createGlow } from '@/src/design-system/shadows';
import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.textStrong,
  plain: colors.information,
  destructive: colors.error,
};

export type ButtonWeight = keyof typeof LABEL_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  weight?: ButtonWeight;
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares the width of a wrapping row. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  weight = 'primary',
  icon,
  disabled,
  busy,
  grow,
}: ButtonProps): ReactNode {
  const color = LABEL_COLORS[weight];
  const handlePress = (): void => {
    void impactAsync(ImpactFeedbackStyle.Light);
    onPress();
  };
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={handlePress}
      style={[styles.button, styles[weight], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <AppText variant="strong" color={color} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  primary: {
    backgroundColor: colors.accent,
    borderColor: colors.accent,
    boxShadow: createGlow(colors.accent),
  },
  secondary: { borderColor: applyOpacity(colors.accent, 0.5) },
  plain: { borderWidth: 0, paddingVertical: spacing.sm },
  destructive: { borderColor: applyOpacity(colors.error, 0.6) },
  grow: { flexGrow: 1 },
});
