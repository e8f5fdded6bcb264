import type { ReactNode } from 'react';

import { ANSWER_TOPICS } from '@/lib/model/voice-summary';
import { ANSWER_LABELS, describeShortcut } from '@/lib/wording/answers';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Screen } from '@/src/components/ui/Screen';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { ScanFirstState } from '@/src/features/assistant/ScanFirstState';
import { AnswerCard } from '@/src/features/voice/AnswerCard';
import { AnswerDetails } from '@/src/features/voice/AnswerDetails';
import type { ScreenProps } from '@/src/navigation/routes';
import { useHomeStore, useIsReadOnly } from '@/src/store/home-store';
import { useServices } from '@/src/store/services-context';

const TOPIC_OPTIONS = ANSWER_TOPICS.map((value) => ({
  value,
  label: ANSWER_LABELS[value].shortTitle,
}));

export function AnswerScreen({ route, navigation }: ScreenProps<'Answer'>): ReactNode {
  const { topic } = route.params;
  const { platform } = useServices().appInfo;
  const report = useHomeStore((state) => state.latestReport);
  const isReadOnly = useIsReadOnly();

  if (!report) {
    return (
      <Screen>
        <ScanFirstState />
      </Screen>
    );
  }
  return (
    <Screen>
      <SegmentedControl
        label="Question"
        options={TOPIC_OPTIONS}
        value={topic}
        onChange={(newTopic) => navigation.setParams({ topic: newTopic })}
      />
      <AnswerCard report={report} topic={topic} />
      {isReadOnly ? (
        <InlineMessage
          tone="caution"
          text="This answer is from your own latest scan, not from the one that is open."
        />
      ) : (
        <AnswerDetails report={report} topic={topic} />
      )}
      <InlineMessage text={describeShortcut(platform, topic)} />
    </Screen>
  );
}
