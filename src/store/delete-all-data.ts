import type { Services } from '@/lib/model/services';
import { deleteStoredData } from '@/lib/storage/delete-stored-data';
import { removeToken } from '@/lib/storage/token-repository';

import { getHomeStore } from './home-store';
import { getScanStore } from './scan-store';

/** Stops any scan, removes everything that the app has stored, and returns to a first launch. */
export async function deleteAllData(services: Services): Promise<void> {
  const homeStore = getHomeStore(services);
  const scanStore = getScanStore(services);
  const { runner, openHome } = homeStore.getState();
  // Without a runner the screens unmount, and nothing can start another write.
  homeStore.setState({ runner: null, openError: null });
  try {
    await scanStore.getState().cancelScan();
    await runner?.documents.close();
    await removeToken(services.secretStore);
    await deleteStoredData(services.keyValueStore);
    await services.voiceSummary?.removeSummary();
    await services.reminders.replaceSchedule([]);
    await services.files.removeTemporaryFiles();
  } finally {
    scanStore.setState({ channels: {}, outcome: null });
    await openHome();
  }
}
