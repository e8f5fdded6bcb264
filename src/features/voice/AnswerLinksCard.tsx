import type { ReactNode } from 'react';

import { ANSWER_TOPICS, type AnswerTopic } from '@/lib/model/voice-summary';
import { ANSWER_LABELS } from '@/lib/wording/answers';
import { Card } from '@/src/components/ui/Card';
import type { IconName } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { useAppNavigation } from '@/src/navigation/routes';

const ICONS: Record<AnswerTopic, IconName> = {
  score: 'activity',
  attention: 'alert-triangle',
  changes: 'clock',
};

export function AnswerLinksCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card title="Quick answers">
      {ANSWER_TOPICS.map((topic) => (
        <ListRow
          key={topic}
          icon={ICONS[topic]}
          title={ANSWER_LABELS[topic].title}
          onPress={() => navigation.navigate('Answer', { topic })}
        />
      ))}
    </Card>
  );
}
