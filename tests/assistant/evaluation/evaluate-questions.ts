import { buildContext, listSubjectDeviceIds } from '@/lib/assistant/context/build-context';
import { interpretQuestion } from '@/lib/assistant/question/interpret-question';

import type { QuestionSet } from './question-set';
import { REQUIRED_FACTS } from './required-facts';

const PLACEHOLDER_FORMS = {
  name: (device) => device.displayName,
  room: (device) => device.room.toLowerCase(),
  noun: (device) =>
    device.displayName.replace(device.room, '').replace(/\d/g, '').trim().toLowerCase(),
  /** Swaps the second and third letters of the first word that has five or more. */
  typo: (device) => device.displayName.toLowerCase().replace(/\b(\w)(\w)(\w)(?=\w\w)/, '$1$3$2'),
};

/** The context of the conversation's last question, or null if that is refused. */
export function runConversation({ report, devices }, template) {
  const conversation = template.replace(/\{(\w+)(?:\.(\w+))?\}/g, (_match, role, form = 'name') =>
    PLACEHOLDER_FORMS[form](devices[role]),
  );
  let previous = null;
  let context = null;
  for (const question of conversation.split(' | ')) {
    const query = interpretQuestion(report, question, previous);
    context = query && buildContext(report, question, query);
    previous = query && {
      question,
      query,
      subjectDeviceIds: listSubjectDeviceIds(context.plainFacts),
    };
  }
  return context;
}

function findOnTopicFault(home, [template, ...requiredFacts]) {
  const context = runConversation(home, template);
  if (!context) return `${template}: refused`;
  const missingFacts = requiredFacts.filter((requiredFact) => {
    const [key, role] = requiredFact.split(':');
    return !REQUIRED_FACTS[key]({ report: home.report, facts: context.facts }, home.devices[role]);
  });
  return missingFacts.length > 0 ? `${template}: lacks ${missingFacts.join(', ')}` : [];
}

/** The on-topic questions that are refused or whose context lacks a required fact. */
export function listOnTopicFaults(home, { onTopic }: QuestionSet) {
  return onTopic.flatMap((entry) => findOnTopicFault(home, entry));
}

/** The off-topic questions that are not refused. */
export function listOffTopicFaults(home, { offTopic }: QuestionSet) {
  return offTopic.filter((template) => runConversation(home, template) !== null);
}
