import { assertNotAborted } from './cancellation';

/** Well under 50 ms, since the batch that crosses it still runs to its end. */
const TIME_SLICE_MS = 20;

/** Awaited between batches of work. */
export type Checkpoint = () => Promise<void>;

/** The checkpoint yields to the event loop once a time slice is used, and throws on abort. */
export function createCheckpoint(signal?: AbortSignal): Checkpoint {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = performance.now();
    }
    assertNotAborted(signal);
  };
}
