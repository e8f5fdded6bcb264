import type { HomeSource } from '@/lib/model/source';

import type { ClientConfig } from './client-config';
import { isPlainHttp } from './credentials';
import { readInstance } from './read-instance';

export function createHomeAssistantSource(config: ClientConfig): HomeSource {
  return {
    channel: 'home_assistant',
    requiresHomeNetwork: isPlainHttp(config.url),
    fetchRecords: (signal, options) => readInstance(config, signal, options),
  };
}
