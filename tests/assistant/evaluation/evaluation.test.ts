import { beforeAll, describe, expect, it } from 'vitest';

import { createGroundedReply } from '@/dev/stand-ins/canned-replies';
import { checkReply } from '@/lib/assistant/reply/check-reply';

import { scanFaultyHome } from '../faulty-home';
import { DEVELOPMENT_QUESTIONS } from './development-questions';
import { listOffTopicFaults, listOnTopicFaults, runConversation } from './evaluate-questions';
import { HELD_OUT_QUESTIONS } from './held-out-questions';
import { INDEPENDENT_QUESTIONS } from './independent-questions';

const MIN_PASS_RATE = 0.95;

async function assertPassRate(annotate, faults, totalCount) {
  const passCount = totalCount - faults.length;
  await annotate([`${passCount} of ${totalCount}`, ...faults].join('\n'));
  expect(passCount / totalCount).toBeGreaterThanOrEqual(MIN_PASS_RATE);
}

describe.each([40, 1000])('at %i devices', (deviceCount) => {
  let home;
  beforeAll(async () => {
    home = await scanFaultyHome(deviceCount);
  });

  describe.each([
    ['development', DEVELOPMENT_QUESTIONS],
    ['held-out', HELD_OUT_QUESTIONS],
    ['independent', INDEPENDENT_QUESTIONS],
  ])('%s questions', (_name, questions) => {
    it('off-topic ones are refused', ({ annotate }) =>
      assertPassRate(annotate, listOffTopicFaults(home, questions), questions.offTopic.length));

    it('on-topic ones get every required fact', ({ annotate }) =>
      assertPassRate(annotate, listOnTopicFaults(home, questions), questions.onTopic.length));

    it('the reply check passes replies that repeat the facts', () => {
      const rejections = questions.onTopic.flatMap(([template]) => {
        const context = runConversation(home, template);
        if (!context) return [];
        const reply = createGroundedReply(context.request.prompt);
        const { fault } = checkReply(home.report, context, reply);
        return fault ? `${fault}: ${reply.text}` : [];
      });
      expect(rejections).toEqual([]);
    });
  });
});
