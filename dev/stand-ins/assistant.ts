import type { AssistantEngine } from '@/lib/model/assistant';
import type { Services } from '@/lib/model/services';
import type { VoiceSummary } from '@/lib/model/voice-summary';
import { raceWithAbort, waitForDelay } from '@/lib/util/cancellation';
import { createAssistantServices } from '@/src/platform/assistant';

import { createUngroundedReply, createGroundedReply } from './canned-replies';
import { assistantControls } from '../controls/assistant-controls';
import { homeControls } from '../controls/home-controls';

const CANNED_ENGINE: AssistantEngine = {
  getAvailability: () => Promise.resolve(assistantControls.getState().availability),
  async generateReply({ prompt }, signal) {
    const { behavior, latencyMs } = assistantControls.getState();
    await waitForDelay(latencyMs, signal);
    switch (behavior) {
      case 'truthful':
        return createGroundedReply(prompt);
      case 'lying':
        return createUngroundedReply(prompt);
      case 'hanging':
        return raceWithAbort(new Promise<never>(() => undefined), signal);
      case 'failing':
        throw new Error('The canned engine has behavior=failing');
    }
  },
};

function storeSummary(voiceSummary: VoiceSummary | null): Promise<void> {
  assistantControls.setState({ voiceSummary });
  return Promise.resolve();
}

export function createAssistantStandIns(): Pick<Services, 'assistant' | 'voiceSummary'> {
  if (homeControls.getState().platform === 'android') return createAssistantServices(null);
  return {
    assistant: CANNED_ENGINE,
    voiceSummary: { writeSummary: storeSummary, removeSummary: () => storeSummary(null) },
  };
}
