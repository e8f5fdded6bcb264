import { AppState } from 'react-native';

import type { SourceChannel } from '@/lib/model/record';
import type { FetchProgress, SourceStatus } from '@/lib/model/source';
import type { ScanResult, ScanRunner } from '@/lib/scan/scan-runner';
import { CancelledError } from '@/lib/util/cancellation';

import { defineStore } from './define-store';
import { getDialogStore } from './dialog-store';
import { recordLoginResult } from './home-assistant-config';
import { getHomeStore } from './home-store';
import { prepareScanSources } from './scan-sources';
import { getSettingsStore } from './settings-store';

/**
 * `recheck` is a manual scan that has link tables re-read first. `automatic` and `watch` never ask
 * whether the user is at home, and `watch` also wakes no sleepy device and saves only changes.
 */
export type ScanTrigger = 'manual' | 'recheck' | 'automatic' | 'watch';

export type ScanOutcome =
  | ScanResult
  | { type: 'cancelled' }
  | { type: 'permission_denied' }
  | { type: 'failed'; error: unknown };

/** A channel with no `status` is still being read. */
export interface ChannelProgress {
  progress?: FetchProgress;
  status?: SourceStatus;
}

type ChannelProgressMap = Partial<Record<SourceChannel, ChannelProgress>>;

interface ScanStoreState {
  isRunning: boolean;
  channels: ChannelProgressMap;
  /** How the last scan ended. Null while one runs. */
  outcome: ScanOutcome | null;
  /** Never rejects. While a scan runs, resolves with that scan's outcome. `signal` cancels it. */
  startScan: (trigger: ScanTrigger, signal?: AbortSignal) => Promise<ScanOutcome>;
  /** Cancels any running scan, then runs `importFiles` as a scan of the file channel. Never rejects. */
  startImport: (
    importFiles: (runner: ScanRunner, signal: AbortSignal) => Promise<ScanResult>,
  ) => Promise<ScanOutcome>;
  /** Resolves once the running scan has stopped. */
  cancelScan: () => Promise<void>;
}

export const [getScanStore, useScanStore] = defineStore<ScanStoreState>(
  (services) => (set, get) => {
    const homeStore = getHomeStore(services);
    let active: { controller: AbortController; outcome: Promise<ScanOutcome> } | null = null;

    const getRunner = (): ScanRunner => {
      const { runner } = homeStore.getState();
      if (!runner) throw new Error('Cannot start a scan: runner=null');
      return runner;
    };

    const setChannel = (channel: SourceChannel, progress: ChannelProgress): void =>
      set({ channels: { ...get().channels, [channel]: progress } });

    const confirmAtHome = async (): Promise<boolean> =>
      (await getDialogStore(services)
        .getState()
        .showDialog({
          title: 'Are you at home?',
          message:
            'None of your devices was found on this network. Away from home, Hopsight ignores what it finds here and keeps your Home Assistant token off unencrypted connections.',
          choices: [
            { label: 'Yes, I am at home', value: true, weight: 'primary' },
            { label: 'No, I am away', value: false },
          ],
        })) === true;

    const runScan = async (trigger: ScanTrigger, signal: AbortSignal): Promise<ScanOutcome> => {
      const isUserInitiated = trigger === 'manual' || trigger === 'recheck';
      const prepared = await prepareScanSources(services, { isUserInitiated }, signal);
      if (!prepared) return { type: 'permission_denied' };
      prepared.sources.forEach(({ channel }) => setChannel(channel, {}));
      prepared.omittedOutcomes.forEach(({ status }) => setChannel(status.channel, { status }));

      // A permission prompt makes the app `inactive`, which does not suspend reads.
      let wasInBackground = AppState.currentState === 'background';
      const subscription = AppState.addEventListener('change', (state) => {
        wasInBackground ||= state === 'background';
      });
      return getRunner()
        .runScan(
          {
            ...prepared,
            selectedHomeId: getSettingsStore(services).getState().settings.selectedHomeId,
            skipSleepyDevices: trigger === 'watch',
            saveOnlyChanges: trigger === 'watch',
            refreshLinkTables: trigger === 'recheck',
            confirmAtHome: isUserInitiated ? confirmAtHome : undefined,
            wasInterrupted: () => wasInBackground,
            onProgress: (channel, progress) => !signal.aborted && setChannel(channel, { progress }),
            onStatus: (status) => setChannel(status.channel, { status }),
          },
          signal,
        )
        .finally(async () => {
          subscription.remove();
          const status = get().channels.home_assistant?.status;
          if (status) await recordLoginResult(services, status);
        });
    };

    const trackTask = (
      channels: ChannelProgressMap,
      task: (signal: AbortSignal) => Promise<ScanOutcome>,
    ): Promise<ScanOutcome> => {
      if (active) return active.outcome;
      const controller = new AbortController();
      set({ isRunning: true, channels, outcome: null });
      const pendingOutcome = task(controller.signal)
        .catch((error: unknown): ScanOutcome =>
          error instanceof CancelledError ? { type: 'cancelled' } : { type: 'failed', error },
        )
        .then((outcome) => {
          active = null;
          homeStore.getState().syncWithRunner();
          set({ isRunning: false, outcome });
          return outcome;
        });
      active = { controller, outcome: pendingOutcome };
      return pendingOutcome;
    };

    return {
      isRunning: false,
      channels: {},
      outcome: null,
      startScan: async (trigger, signal) => {
        const handleAbort = (): void => void get().cancelScan();
        signal?.addEventListener('abort', handleAbort);
        const outcome = await trackTask({}, (taskSignal) => runScan(trigger, taskSignal));
        signal?.removeEventListener('abort', handleAbort);
        return outcome;
      },
      startImport: async (importFiles) => {
        await get().cancelScan();
        return trackTask({ file: {} }, async (signal) => importFiles(getRunner(), signal));
      },
      cancelScan: async () => {
        active?.controller.abort();
        await active?.outcome;
      },
    };
  },
);
