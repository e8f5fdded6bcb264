import { SECOND_MS } from '@/lib/model/time';
import { assertNotAborted, raceWithAbort, raceWithTimeout } from '@/lib/util/cancellation';

/** More parallel reads congest a Thread mesh and distort the error rates being read. */
export const MAX_CONCURRENT_DEVICES = 4;

export interface ReadTimings {
  readTimeoutMs: number;
  /** A sleepy device receives a request only when it next polls its parent. */
  sleepyReadTimeoutMs: number;
  /** HomeKit can list accessories as unreachable for the first seconds after it connects. */
  reachabilityDelayMs: number;
}

export const DEFAULT_READ_TIMINGS: ReadTimings = {
  readTimeoutMs: 15 * SECOND_MS,
  sleepyReadTimeoutMs: 45 * SECOND_MS,
  reachabilityDelayMs: 4 * SECOND_MS,
};

class ReadTimeoutError extends Error {}

/** Resolves to null after `timeoutMs` and drops a later reply. Rejects on abort. */
export async function readWithTimeout<Reply>(
  sendRead: () => Promise<Reply>,
  timeoutMs: number,
  signal: AbortSignal,
): Promise<Reply | null> {
  assertNotAborted(signal);
  try {
    const reply = raceWithTimeout(sendRead(), timeoutMs, () => new ReadTimeoutError());
    return await raceWithAbort(reply, signal);
  } catch (error) {
    if (error instanceof ReadTimeoutError) return null;
    throw error;
  }
}
