import { MINUTE_MS } from '@/lib/model/time';
import { assertNotAborted, raceWithAbort } from '@/lib/util/cancellation';

export const WATCH_INTERVAL_MS = MINUTE_MS;

/** Repeats `runRound` until `signal` aborts, and then rejects with `CancelledError`. */
export type WatchScheduler = (runRound: () => Promise<void>, signal: AbortSignal) => Promise<never>;

/**
 * Keeps `WATCH_INTERVAL_MS` between the end of a round and the start of the next, also across a
 * stop and a restart. It uses a timer, which a change of the phone's clock does not shorten.
 */
export function createWatchScheduler(): WatchScheduler {
  let cooldown: Promise<unknown> = Promise.resolve();
  const startCooldown = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, WATCH_INTERVAL_MS));

  return async (runRound, signal) => {
    while (true) {
      await raceWithAbort(cooldown, signal);
      assertNotAborted(signal);
      const round = runRound();
      cooldown = round.then(startCooldown, startCooldown);
      await round;
    }
  };
}
