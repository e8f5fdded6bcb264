import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ITEM_PREFIX } from '@/lib/assistant/context/fit-sections';
import { AppText } from '@/src/components/ui/AppText';
import { colors } from '@/src/design-system/colors';
import { spacing } from '@/src/design-system/spacing';

/** Each line is a paragraph, or a list item with a hanging indent. */
export function ReplyText({ text }: { text: string }): ReactNode {
  return (
    <View style={styles.lines}>
      {text.split(/\n+/).map((line, index) =>
        line.startsWith(ITEM_PREFIX) ? (
          <View key={index} style={styles.item}>
            <AppText aria-hidden color={colors.accent} style={styles.bullet}>
              •
            </AppText>
            <AppText selectable>{line.slice(ITEM_PREFIX.length)}</AppText>
          </View>
        ) : (
          <AppText key={index} color={colors.textStrong} selectable>
            {line}
          </AppText>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  bullet: { flexShrink: 0 },
});
