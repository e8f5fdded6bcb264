import { useEffect, useRef, useState } from 'react';

export type TaskState<Result> =
  | { status: 'idle' | 'running' }
  | { status: 'succeeded'; result: Result }
  | { status: 'failed'; error: unknown };

export interface Task<Result> {
  state: TaskState<Result>;
  /** Ignored while a run is under way, so a double tap runs once. */
  runTask: (task: (signal: AbortSignal) => Promise<Result>) => void;
  /** Aborts any run and returns to `idle`. */
  resetTask: () => void;
}

/** The state of an action that the user starts. Unmounting aborts it. */
export function useTask<Result = void>(): Task<Result> {
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const runTask: Task<Result>['runTask'] = (task) => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const finishRun = (finalState: TaskState<Result>): void => {
      if (controller.signal.aborted) return;
      controllerRef.current = null;
      setState(finalState);
    };
    setState({ status: 'running' });
    task(controller.signal).then(
      (result) => finishRun({ status: 'succeeded', result }),
      (error: unknown) => finishRun({ status: 'failed', error }),
    );
  };
  const resetTask = (): void => {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setState({ status: 'idle' });
  };
  return { state, runTask, resetTask };
}
