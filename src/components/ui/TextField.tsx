import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { MIN_TOUCH_SIZE, spacing } from '@/src/design-system/spacing';
import { typography } from '@/src/design-system/typography';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { InlineMessage } from './InlineMessage';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps the label for screen readers only. */
  labelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  labelHidden,
  hint,
  error,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <View style={styles.field}>
      {!labelHidden && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, error !== undefined && styles.invalid]}>
        {icon && <Icon name={icon} size={18} />}
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={colors.unknownText}
          selectionColor={colors.accent}
          {...inputProps}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </View>
      {error !== undefined && <InlineMessage tone="error" text={error} />}
      {hint !== undefined && <AppText variant="detail">{hint}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    backgroundColor: colors.fill,
    borderColor: colors.track,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  multiline: { minHeight: 140, textAlignVertical: 'top' },
  invalid: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.md,
    paddingRight: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.textStrong,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
