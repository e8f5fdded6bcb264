import type { Services } from '@/lib/model/services';
import { DEFAULT_SETTINGS, PRIMARY_HOME_ID } from '@/lib/model/settings';
import { deleteStoredData } from '@/lib/storage/delete-stored-data';
import { DocumentStore } from '@/lib/storage/document-store';
import { saveSettings } from '@/lib/storage/settings-repository';

import { type PastScan, planPastScans } from './past-scans';
import { runPastScans } from './run-past-scans';
import { createControlStore } from '../controls/create-control-store';
import { homeControls } from '../controls/home-controls';

/** A request for history, which the next launch fulfils and clears. */
interface HistoryControls {
  /** Days of generated scans. */
  dayCount: number;
  /** Exact scans, used when `dayCount` is 0. */
  scans: PastScan[];
}

const NO_REQUEST: HistoryControls = { dayCount: 0, scans: [] };

export const historyControls = createControlStore('history', NO_REQUEST);

/** Replaces the preview's stored data with the requested history, if any. */
export async function seedHistory({ keyValueStore, clock }: Services): Promise<void> {
  const { dayCount, scans } = historyControls.getState();
  const { scenario } = homeControls.getState();
  const pastScans = dayCount > 0 ? planPastScans(scenario, dayCount, clock.now()) : scans;
  if (pastScans.length === 0) return;

  historyControls.setState(NO_REQUEST);
  await deleteStoredData(keyValueStore);
  await runPastScans(new DocumentStore(keyValueStore, PRIMARY_HOME_ID), scenario, pastScans);
  await saveSettings(keyValueStore, { ...DEFAULT_SETTINGS, onboardingComplete: true });
}
