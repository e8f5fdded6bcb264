import type { Services } from '@/lib/model/services';
export function createAssistantStandIns(): Pick<Services, 'assistant' | 'voiceSummary'> {
  return {} as Services;
}
