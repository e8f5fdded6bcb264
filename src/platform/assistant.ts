import pLimit from 'p-limit';

import type { AssistantEngine } from '@/lib/model/assistant';
import type { Services } from '@/lib/model/services';
import { assertNotAborted, raceWithAbort } from '@/lib/util/cancellation';
import type { AssistantBridge } from '@/modules/assistant';

/** Android's on-device model library reports usage to its maker, so the app does not include it. */
const UNSUPPORTED_ENGINE: AssistantEngine = {
  getAvailability: () => Promise.resolve('platform_unsupported'),
  generateReply: () => Promise.reject(new Error('No model: availability=platform_unsupported')),
};

function createEngine(bridge: AssistantBridge): AssistantEngine {
  let nextRequestId = 1;
  return {
    getAvailability: () => bridge.getAvailability(),
    async generateReply({ instructions, prompt }, signal) {
      assertNotAborted(signal);
      const requestId = nextRequestId++;
      try {
        return await raceWithAbort(bridge.generateReply(requestId, instructions, prompt), signal);
      } finally {
        if (signal.aborted) await bridge.cancelReply(requestId);
      }
    },
  };
}

/** `bridge` is null on Android. */
export function createAssistantServices(
  bridge: AssistantBridge | null,
): Pick<Services, 'assistant' | 'voiceSummary'> {
  if (!bridge) return { assistant: UNSUPPORTED_ENGINE, voiceSummary: null };
  // A pending write must not complete after a later removal.
  const enqueue = pLimit(1);
  return {
    assistant: createEngine(bridge),
    voiceSummary: {
      writeSummary: (summary) => enqueue(() => bridge.writeSummary(JSON.stringify(summary))),
      removeSummary: () => enqueue(() => bridge.removeSummary()),
    },
  };
}
