import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';

const TONES = {
  information: { icon: 'info', color: colors.unknownText },
  success: { icon: 'check-circle', color: colors.accent },
  caution: { icon: 'alert-triangle', color: colors.caution },
  error: { icon: 'alert-circle', color: colors.error },
} as const;

export function InlineMessage({
  text,
  tone = 'information',
}: {
  text: string;
  tone?: keyof typeof TONES;
}): ReactNode {
  const { icon, color } = TONES[tone];
  useEffect(() => {
    // The alert role alone makes no announcement on a phone.
    if (tone === 'error' || tone === 'success') AccessibilityInfo.announceForAccessibility(text);
  }, [text, tone]);
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={styles.row}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <AppText variant="detail" color={color} style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: 2 },
});
