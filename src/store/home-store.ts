import { EMPTY_DECISIONS, type HomeDecisions } from '@/lib/model/decisions';
import type { SourceRecord } from '@/lib/model/match';
import type { ScanReport } from '@/lib/model/scan';
import { getStorageHomeId } from '@/lib/model/settings';
import { ScanRunner } from '@/lib/scan/scan-runner';
import { DocumentStore } from '@/lib/storage/document-store';

import { defineStore } from './define-store';
import { getDialogStore } from './dialog-store';
import { getSettingsStore } from './settings-store';

/** A scan that screens show, read-only, in place of the latest. */
export interface ViewedScan {
  kind: 'guest' | 'snapshot';
  title: string;
  report: ScanReport;
}

interface HomeStoreState {
  /** Null until the stored home is open. */
  runner: ScanRunner | null;
  openError: unknown;
  latestReport: ScanReport | null;
  decisions: HomeDecisions;
  viewedScan: ViewedScan | null;
  /** Reads the settings and the home that they select. A failure is kept in `openError`. */
  openHome: () => Promise<void>;
  /** Publishes the runner's current state. */
  syncWithRunner: () => void;
  setViewedScan: (viewedScan: ViewedScan | null) => void;
  /** Resolves to whether the change was saved. A failure is shown to the user. */
  updateDecisions: (
    update: (decisions: HomeDecisions) => Partial<HomeDecisions>,
  ) => Promise<boolean>;
  /** Removes records from the latest scan. Resolves as `updateDecisions` does. */
  forgetRecords: (isForgotten: (record: SourceRecord) => boolean) => Promise<boolean>;
}

export const [getHomeStore, useHomeStore] = defineStore<HomeStoreState>(
  (services) => (set, get) => {
    const publishUpdate = async (update: Promise<void> | undefined): Promise<boolean> => {
      try {
        await update;
        get().syncWithRunner();
        return true;
      } catch (error) {
        getDialogStore(services).getState().showError(error);
        return false;
      }
    };
    return {
      runner: null,
      openError: null,
      latestReport: null,
      decisions: EMPTY_DECISIONS,
      viewedScan: null,
      openHome: async () => {
        try {
          // Two document stores on one home would overwrite each other's manifest.
          await get().runner?.documents.close();
          const settingsStore = getSettingsStore(services);
          await settingsStore.getState().restoreSettings();
          const homeId = getStorageHomeId(settingsStore.getState().settings);
          const runner = await ScanRunner.openHome(
            services,
            new DocumentStore(services.keyValueStore, homeId),
          );
          set({ runner, openError: null, viewedScan: null });
        } catch (openError) {
          set({ runner: null, openError });
        }
        get().syncWithRunner();
      },
      syncWithRunner: () => {
        const state = get().runner?.state;
        set({
          latestReport: state?.report ?? null,
          decisions: state?.decisions ?? EMPTY_DECISIONS,
        });
      },
      setViewedScan: (viewedScan) => set({ viewedScan }),
      updateDecisions: (update) => publishUpdate(get().runner?.updateDecisions(update)),
      forgetRecords: (isForgotten) => publishUpdate(get().runner?.forgetRecords(isForgotten)),
    };
  },
);

/** The scan on screen: a snapshot or guest home if one is open, else the latest. */
export function useReport(): ScanReport | null {
  return useHomeStore((state) => state.viewedScan?.report ?? state.latestReport);
}

export function useIsReadOnly(): boolean {
  return useHomeStore((state) => state.viewedScan !== null);
}
