import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface CardProps {
  title?: string;
  tone?: 'accent' | 'warning' | 'neutral';
  /** Makes the whole card one control, so it must hold no other. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({
  title,
  tone = 'accent',
  onPress,
  style,
  testID,
  children,
}: CardProps): ReactNode {
  const containerProps = { style: [styles.card, styles[tone], style], testID };
  const content = (
    <>
      {title !== undefined && (
        <AppText variant="cardTitle" role="heading">
          {title}
        </AppText>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, borderWidth: 1, gap: spacing.md, padding: spacing.lg },
  accent: { backgroundColor: colors.card, borderColor: colors.cardBorder },
  warning: { backgroundColor: colors.warningCard, borderColor: colors.warningCardBorder },
  neutral: { backgroundColor: colors.card, borderColor: colors.divider },
});
