export class CancelledError extends Error {
  constructor() {
    super('The operation was aborted by its signal');
    this.name = 'CancelledError';
  }
}

/** React Native's AbortSignal has neither `throwIfAborted` nor `reason`. */
export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

/** Settles like `promise`, or rejects with `CancelledError` as soon as `signal` aborts. */
export function raceWithAbort<Value>(promise: Promise<Value>, signal: AbortSignal): Promise<Value> {
  return new Promise((resolve, reject) => {
    const rejectAsCancelled = (): void => reject(new CancelledError());
    if (signal.aborted) rejectAsCancelled();
    signal.addEventListener('abort', rejectAsCancelled);
    void promise
      .then(resolve, reject)
      .finally(() => signal.removeEventListener('abort', rejectAsCancelled));
  });
}

/** Settles like `promise`, or rejects with `createError()` after `timeoutMs`. */
export function raceWithTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  createError: () => Error,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createError()), timeoutMs);
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  let timer: ReturnType<typeof setTimeout>;
  const delay = new Promise<void>((resolve) => {
    timer = setTimeout(resolve, delayMs);
  });
  return raceWithAbort(delay, signal).finally(() => clearTimeout(timer));
}
