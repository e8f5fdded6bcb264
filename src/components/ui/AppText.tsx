import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type TextVariant, typography } from '@/src/design-system/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  centered,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        centered && styles.centered,
        color !== undefined && { color },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
