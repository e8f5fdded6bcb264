import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { applyOpacity, colors } from '@/src/design-system/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  role?: 'button' | 'checkbox' | 'radio';
  leading?: ReactNode;
  trailingIcon?: IconName;
}

export function Chip({
  label,
  onPress,
  selected = false,
  role = 'button',
  leading,
  trailingIcon,
}: ChipProps): ReactNode {
  const color = selected ? colors.accent : colors.textStrong;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {leading}
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.fill,
    borderColor: colors.divider,
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
  },
  selected: { backgroundColor: applyOpacity(colors.accent, 0.12), borderColor: colors.accent },
});
