import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { applyOpacity, colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';

import { useChatStore } from './chat-store';

export function QuestionBubble({ text }: { text: string }): ReactNode {
  return (
    <View testID="question" style={[styles.bubble, styles.user]}>
      <AppText color={colors.textStrong} selectable>
        {text}
      </AppText>
    </View>
  );
}

export function AssistantBubble({
  testID,
  children,
}: {
  testID?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <View testID={testID} style={[styles.bubble, styles.assistant]}>
      {children}
    </View>
  );
}

export function PendingBubble(): ReactNode {
  const cancelReply = useChatStore((state) => state.cancelReply);
  return (
    <View style={layout.wrappingRow}>
      <AssistantBubble>
        <View style={layout.row}>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <AppText>Reading your scan…</AppText>
        </View>
      </AssistantBubble>
      <Button label="Cancel" weight="plain" onPress={cancelReply} />
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
  },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    backgroundColor: applyOpacity(colors.accent, 0.18),
    borderColor: applyOpacity(colors.accent, 0.5),
    borderBottomRightRadius: spacing.xs,
  },
  assistant: {
    alignSelf: 'flex-start',
    maxWidth: '96%',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderBottomLeftRadius: spacing.xs,
  },
});
