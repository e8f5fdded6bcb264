import type { AssistantAvailability } from '@/lib/model/assistant';
import type { VoiceSummary } from '@/lib/model/voice-summary';

import { createControlStore } from './create-control-store';

export const ENGINE_BEHAVIORS = ['truthful', 'lying', 'hanging', 'failing'] as const;

export interface AssistantControls {
  /** Ignored on the `android` platform, which has no model. */
  availability: AssistantAvailability;
  behavior: (typeof ENGINE_BEHAVIORS)[number];
  latencyMs: number;
  /** Stands in for the file that App Intents read. */
  voiceSummary: VoiceSummary | null;
}

export const assistantControls = createControlStore<AssistantControls>('assistant', {
  availability: 'available',
  behavior: 'truthful',
  latencyMs: 700,
  voiceSummary: null,
});
