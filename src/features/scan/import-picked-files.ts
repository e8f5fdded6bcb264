import type { PickedFile, Services } from '@/lib/model/services';
import { canEnterHistory } from '@/lib/scan/file-ownership';
import type { ScanResult, ScanRunner } from '@/lib/scan/scan-runner';
import { readFiles } from '@/lib/sources/files/read-files';
import { CancelledError, raceWithAbort } from '@/lib/util/cancellation';
import { type Dialog, getDialogStore } from '@/src/store/dialog-store';

const OWNER_DIALOG: Dialog<'user' | 'guest'> = {
  title: 'Whose home is this?',
  message:
    'Your own home is added to your history as a scan made now, so use a fresh file. Any other opens read-only, and nothing of it is saved.',
  choices: [
    { label: 'My home', value: 'user', weight: 'primary' },
    { label: "Someone else's", value: 'guest' },
  ],
};

/** Rejects with `CancelledError` when the dialog is closed or `signal` aborts. */
async function askIsGuest(services: Services, signal: AbortSignal): Promise<boolean> {
  const dialogStore = getDialogStore(services);
  try {
    const owner = await raceWithAbort(dialogStore.getState().showDialog(OWNER_DIALOG), signal);
    if (owner === null) throw new CancelledError();
    return owner === 'guest';
  } finally {
    const { dialog, closeDialog } = dialogStore.getState();
    if (dialog === OWNER_DIALOG) closeDialog(null);
  }
}

export async function importPickedFiles(
  services: Services,
  runner: ScanRunner,
  files: readonly PickedFile[],
  signal: AbortSignal,
): Promise<ScanResult> {
  const contents = await readFiles(files, services.crypto.computeSha256, signal);
  const asGuest = canEnterHistory(contents, runner.state) && (await askIsGuest(services, signal));
  return runner.importFiles(contents, { asGuest }, signal);
}
