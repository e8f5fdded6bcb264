import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '@/lib/assistant/question/interpret-question';
import type { ScanReport } from '@/lib/model/scan';
import { formatAge, joinDetails } from '@/lib/wording/format';
import { AppText } from '@/src/components/ui/AppText';
import { Icon } from '@/src/components/ui/Icon';
import { TextField } from '@/src/components/ui/TextField';
import { Touchable } from '@/src/components/ui/Touchable';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';
import { useNow } from '@/src/hooks/use-now';

import { useChatStore } from './chat-store';

export function Composer({ report }: { report: ScanReport | null }): ReactNode {
  const now = useNow();
  const [draft, setDraft] = useState('');
  const isPending = useChatStore((state) => state.isPending);
  const askQuestion = useChatStore((state) => state.askQuestion);
  const canSend = draft.trim() !== '' && !isPending;

  const sendDraft = (): void => {
    if (!canSend) return;
    Keyboard.dismiss();
    setDraft('');
    void askQuestion(draft);
  };
  return (
    <View style={[layout.column, styles.composer]}>
      <View style={styles.inputRow}>
        <View style={layout.fill}>
          <TextField
            label="Question"
            labelHidden
            placeholder="Ask about your devices"
            value={draft}
            onChangeText={setDraft}
            maxLength={MAX_QUESTION_LENGTH}
            enterKeyHint="send"
            onSubmitEditing={sendDraft}
          />
        </View>
        <Touchable aria-label="Send" disabled={!canSend} onPress={sendDraft} style={styles.send}>
          <Icon name="arrow-up" color={colors.onAccent} />
        </Touchable>
      </View>
      {report && (
        <AppText variant="caption" centered>
          {joinDetails([
            `Latest scan: ${formatAge(report.scan.finishedAt, now)}`,
            report.scan.status === 'partial' && 'Partial',
          ])}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  inputRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  send: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
    borderRadius: radius.pill,
  },
});
