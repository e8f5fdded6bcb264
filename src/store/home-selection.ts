import type { HomeSummary, Services } from '@/lib/model/services';
import { getStorageHomeId } from '@/lib/model/settings';

import { getDialogStore } from './dialog-store';
import { getHomeStore } from './home-store';
import { getSettingsStore } from './settings-store';

/** Resolves to the id of the chosen home, or to null if the user declines. */
export function askForHome(
  services: Services,
  homes: readonly HomeSummary[],
): Promise<string | null> {
  return getDialogStore(services)
    .getState()
    .showDialog({
      title: 'Which home?',
      message:
        homes.length > 0
          ? 'Hopsight scans one home at a time, and keeps a separate history for each.'
          : 'The Home app has no home yet. Set one up there first.',
      choices: homes.map((home) => ({ label: home.name, value: home.id })),
    });
}

/** Makes one of the home service's homes the one to scan, and opens its history. */
export async function selectHome(services: Services, selectedHomeId: string): Promise<void> {
  const { settings, updateSettings } = getSettingsStore(services).getState();
  const change = {
    selectedHomeId,
    firstSelectedHomeId: settings.firstSelectedHomeId ?? selectedHomeId,
  };
  await updateSettings(change);
  if (getStorageHomeId({ ...settings, ...change }) !== getStorageHomeId(settings)) {
    await getHomeStore(services).getState().openHome();
  }
}
