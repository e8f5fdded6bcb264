import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  outlined?: boolean;
  disabled?: boolean;
  color?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  outlined,
  disabled,
  color = colors.textStrong,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, outlined && styles.outlined]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.md },
  outlined: { backgroundColor: colors.raised, borderColor: colors.cardBorder, borderWidth: 1 },
});
