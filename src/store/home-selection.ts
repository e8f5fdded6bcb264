import type { HomeSummary, Services } from '@/lib/model/services';
import { getStorageHomeId, isFurtherHomeSelected } from '@/lib/model/settings';

import { getDialogStore } from './dialog-store';
import { getHomeStore } from './home-store';
import { getSettingsStore } from './settings-store';

/** Resolves to null if the user declines. */
export function askForHome(
  services: Services,
  homes: readonly HomeSummary[],
): Promise<HomeSummary | null> {
  return getDialogStore(services)
    .getState()
    .showDialog({
      title: 'Which home?',
      message:
        homes.length > 0
          ? 'Hopsight scans one home at a time, and keeps a separate history for each.'
          : 'The Home app has no home yet. Set one up there first.',
      choices: homes.map((home) => ({ label: home.name, value: home })),
    });
}

/** Such a scan has no stored device by which to recognise the home's network. */
export function isFirstScanOfFurtherHome(services: Services): boolean {
  return (
    isFurtherHomeSelected(getSettingsStore(services).getState().settings) &&
    getHomeStore(services).getState().latestReport === null
  );
}

export async function confirmAtSelectedHome(services: Services): Promise<boolean> {
  const { selectedHomeName } = getSettingsStore(services).getState().settings;
  const answer = await getDialogStore(services)
    .getState()
    .showDialog({
      title: `Are you at ${selectedHomeName ?? 'this home'}?`,
      message: 'If you are, the devices on this Wi-Fi network are saved as part of it.',
      choices: [
        { label: 'Yes, I am there', value: true, weight: 'primary' },
        { label: 'No, I am away', value: false },
      ],
    });
  return answer === true;
}

/** Makes one of the home service's homes the one to scan, and opens its history. */
export async function selectHome(services: Services, { id, name }: HomeSummary): Promise<void> {
  const { settings, updateSettings } = getSettingsStore(services).getState();
  const change = {
    selectedHomeId: id,
    selectedHomeName: name,
    firstSelectedHomeId: settings.firstSelectedHomeId ?? id,
  };
  await updateSettings(change);
  if (getStorageHomeId({ ...settings, ...change }) !== getStorageHomeId(settings)) {
    await getHomeStore(services).getState().openHome();
  }
}
