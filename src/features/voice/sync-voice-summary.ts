import { buildVoiceSummary } from '@/lib/assistant/voice-summary';
import type { ScanReport } from '@/lib/model/scan';
import type { Services } from '@/lib/model/services';
import { getDialogStore } from '@/src/store/dialog-store';
import { getHomeStore } from '@/src/store/home-store';

/** Keeps the voice summary equal to the user's own latest scan. Returns the function that stops it. */
export function syncVoiceSummary(services: Services): () => void {
  const { voiceSummary } = services;
  const homeStore = getHomeStore(services);
  let syncedReport: ScanReport | null | undefined;

  const reportFailure = (): void =>
    void getDialogStore(services).getState().showDialog({
      title: 'Siri was not updated',
      message:
        'Hopsight could not save its answers for Siri and Shortcuts, probably because storage is full. They may answer from an earlier scan.',
      choices: [],
    });

  const updateSummary = (): void => {
    const { runner } = homeStore.getState();
    // There is no runner during Delete all data. Afterwards `latestReport` briefly holds the
    // deleted scan, so the report is taken from the runner.
    if (!runner || !voiceSummary) return;
    const report = runner.state?.report ?? null;
    if (report === syncedReport) return;
    syncedReport = report;
    const update = report
      ? voiceSummary.writeSummary(buildVoiceSummary(report))
      : voiceSummary.removeSummary();
    update.catch(reportFailure);
  };

  updateSummary();
  return homeStore.subscribe(updateSummary);
}
