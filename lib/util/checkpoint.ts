import { assertNotAborted } from './cancellation';

/** Well under 50 ms, since the batch that crosses it still runs to its end. */
const TIME_SLICE_MS = 12;

/** Awaited between batches of work. */
export type Checkpoint = () => Promise<void>;

/** The checkpoint yields to the event loop once a time slice is used, and throws on abort. */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStart = performance.now();
  // Concurrent callers share one pause, so that they also share the next slice.
  let pause: Promise<unknown> | null = null;
  return async () => {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await (pause ??= new Promise((resolve) => setTimeout(resolve, 0)));
      pause = null;
      sliceStart = performance.now();
    }
    assertNotAborted(signal);
  };
}
