import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createWatchScheduler, type WatchScheduler } from '@/lib/history/watch-scheduler';
import { CancelledError } from '@/lib/util/cancellation';

const ROUND_DURATION_MS = 5000;

let repeatRound: WatchScheduler;
let startTimes: number[];
beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  repeatRound = createWatchScheduler();
  startTimes = [];
});
afterEach(() => vi.useRealTimers());

async function runRound() {
  startTimes.push(Date.now());
  await new Promise((resolve) => setTimeout(resolve, ROUND_DURATION_MS));
}

async function runScheduler(durationMs: number) {
  const controller = new AbortController();
  const pendingError = repeatRound(runRound, controller.signal).catch((error) => error);
  await vi.advanceTimersByTimeAsync(durationMs);
  controller.abort();
  return { pendingError };
}

it('starts at once, and waits 60 s from the end of each round', async () => {
  await runScheduler(140_000);
  expect(startTimes).toEqual([0, 65_000, 130_000]);
});

it('starts no round after it is stopped', async () => {
  const { pendingError } = await runScheduler(10_000);
  await vi.advanceTimersByTimeAsync(600_000);
  expect(startTimes).toEqual([0]);
  expect(await pendingError).toBeInstanceOf(CancelledError);
});

it.each([
  ['during a round', 1000],
  ['between rounds', 10_000],
])('keeps the interval when restarted %s', async (_description, stopTimeMs) => {
  await runScheduler(stopTimeMs);
  await runScheduler(70_000);
  expect(startTimes).toEqual([0, 65_000]);
});
