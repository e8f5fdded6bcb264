import { SourceError } from '@/lib/model/source-issue';
import { assertNotAborted, raceWithAbort } from '@/lib/util/cancellation';

/** Every Home Assistant request runs through this gate, which Local-only mode closes. */
export class LocalOnlyGate {
  private isLocalOnly = false;
  private readonly activeControllers = new Set<AbortController>();

  /** Turning the mode on aborts the requests under way. */
  setLocalOnly(isLocalOnly: boolean): void {
    this.isLocalOnly = isLocalOnly;
    if (isLocalOnly) this.activeControllers.forEach((controller) => controller.abort());
  }

  /** Runs `task` with a signal that aborts on `signal`, on Local-only mode, and when the task ends. */
  async runTask<Result>(
    signal: AbortSignal,
    task: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result> {
    assertNotAborted(signal);
    if (this.isLocalOnly) throw new SourceError({ code: 'local_only' });
    const controller = new AbortController();
    this.activeControllers.add(controller);
    try {
      return await raceWithAbort(raceWithAbort(task(controller.signal), controller.signal), signal);
    } catch (error) {
      assertNotAborted(signal);
      throw controller.signal.aborted ? new SourceError({ code: 'local_only' }) : error;
    } finally {
      this.activeControllers.delete(controller);
      controller.abort();
    }
  }
}
