import type { NetworkAccess } from '@/lib/model/services';
import { SECOND_MS } from '@/lib/model/time';

import type { Credentials } from './credentials';
import type { LocalOnlyGate } from './local-only-gate';

export interface ClientTimings {
  /** How long a host may stay silent. */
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
