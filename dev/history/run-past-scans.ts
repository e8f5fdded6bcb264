import { ScanRunner } from '@/lib/scan/scan-runner';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { saveSnapshot } from '@/lib/storage/snapshot-repository';

import type { PastScan } from './past-scans';
import { buildScenarioHome, type Scenario } from '../simulator/scenario';
import { SIMULATED_CERTIFICATIONS } from '../stand-ins/certifications';
import { PHONE_AT_HOME } from '../stand-ins/phone/phone-state';
import { createSimulatedPhone } from '../stand-ins/phone/simulated-phone';

/** Runs and saves `scans` through the app's own sources and runner, on a simulated iPhone. */
export async function runPastScans(
  documents: HomeDocuments,
  scenario: Omit<Scenario, 'faults'>,
  scans: readonly PastScan[],
): Promise<ScanRunner> {
  let now = 0;
  const runner = await ScanRunner.openHome(
    {
      clock: { now: () => now },
      loadCertifications: () => Promise.resolve(SIMULATED_CERTIFICATIONS),
    },
    documents,
  );
  for (const { at, faults, snapshotName } of scans) {
    now = at;
    const phoneState = { ...PHONE_AT_HOME, home: buildScenarioHome({ ...scenario, faults }) };
    const { phoneSources } = createSimulatedPhone({ platform: 'ios', getState: () => phoneState });
    const result = await runner.runScan({ sources: phoneSources }, new AbortController().signal);
    if (result.type !== 'saved')
      throw new Error(`The scan at=${at} ended with type=${result.type}`);
    if (snapshotName) await saveSnapshot(documents, result.report, snapshotName, at);
  }
  return runner;
}
