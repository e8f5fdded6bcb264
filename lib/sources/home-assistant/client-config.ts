import type { NetworkAccess } from '@/lib/model/services';
import { SECOND_MS } from '@/lib/model/time';

import type { Credentials } from './credentials';
import type { LocalOnlyGate } from './local-only-gate';

export interface ClientTimings {
  /** The maximum interval without received data. */
  idleTimeoutMs: number;
  /** Border router discovery has no end marker, so it is listened to for this long. */
  discoveryDurationMs: number;
}

export const DEFAULT_TIMINGS: ClientTimings = {
  idleTimeoutMs: 8 * SECOND_MS,
  discoveryDurationMs: 3 * SECOND_MS,
};

export interface ClientConfig extends Credentials, ClientTimings {
  network: NetworkAccess;
  gate: LocalOnlyGate;
}
