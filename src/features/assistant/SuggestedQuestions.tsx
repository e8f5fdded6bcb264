import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { suggestQuestions } from '@/lib/assistant/suggest-questions';
import type { ScanReport } from '@/lib/model/scan';
import { Chip } from '@/src/components/ui/Chip';
import { spacing } from '@/src/design-system/spacing';

import { useChatStore } from './chat-store';

const OPENING_QUESTION_COUNT = 4;
const LATER_QUESTION_COUNT = 2;

/** Leaves out the questions that were already asked of this scan. */
export function SuggestedQuestions({ report }: { report: ScanReport }): ReactNode {
  const messages = useChatStore((state) => state.messages);
  const askQuestion = useChatStore((state) => state.askQuestion);
  const questions = suggestQuestions(report)
    .filter(
      (question) =>
        !messages.some(({ text, scanId }) => text === question && scanId === report.scan.id),
    )
    .slice(0, messages.length === 0 ? OPENING_QUESTION_COUNT : LATER_QUESTION_COUNT);
  return (
    <View role="group" aria-label="Suggested questions" style={styles.questions}>
      {questions.map((question) => (
        <Chip
          key={question}
          label={question}
          trailingIcon="arrow-up-right"
          onPress={() => void askQuestion(question)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  questions: { alignItems: 'flex-end', gap: spacing.sm, marginTop: 'auto' },
});
