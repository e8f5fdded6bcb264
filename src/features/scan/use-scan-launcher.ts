import type { PickedFile, Services } from '@/lib/model/services';
import { formatCount } from '@/lib/wording/format';
import { type AppNavigation, useAppNavigation } from '@/src/navigation/routes';
import { getDialogStore } from '@/src/store/dialog-store';
import { getHomeStore } from '@/src/store/home-store';
import { getScanStore, type ScanOutcome } from '@/src/store/scan-store';
import { useServices } from '@/src/store/services-context';
import { getSettingsStore } from '@/src/store/settings-store';

import { importPickedFiles } from './import-picked-files';

export interface ScanLauncher {
  launchScan: () => void;
  launchFileImport: () => void;
}

/** Opens Home in place of every other screen, which ends onboarding. */
export async function navigateToHome(services: Services, navigation: AppNavigation): Promise<void> {
  const { settings, updateSettings } = getSettingsStore(services).getState();
  if (settings.onboardingComplete) return navigation.popTo('Tabs', { screen: 'Home' });
  await updateSettings({ onboardingComplete: true });
  navigation.reset({ routes: [{ name: 'Tabs' }] });
}

function getImportTitle(files: readonly PickedFile[]): string {
  return files.length === 1 && files[0] ? files[0].name : formatCount(files.length, 'file');
}

/** Starts scans from a button: opens Scan Progress, and then Home if the scan gave a result. */
export function useScanLauncher(): ScanLauncher {
  const services = useServices();
  const navigation = useAppNavigation();
  const { showDialog, showError } = getDialogStore(services).getState();
  const { startScan, startImport } = getScanStore(services).getState();

  const showScanProgress = async (
    pendingOutcome: Promise<ScanOutcome>,
    guestTitle = '',
  ): Promise<ScanOutcome> => {
    navigation.navigate('ScanProgress');
    const outcome = await pendingOutcome;
    if (!('report' in outcome)) return outcome;
    const { setViewedScan } = getHomeStore(services).getState();
    setViewedScan(
      outcome.type === 'guest'
        ? { kind: 'guest', title: guestTitle, report: outcome.report }
        : null,
    );
    await navigateToHome(services, navigation);
    return outcome;
  };

  const pickAndImport = async (): Promise<void> => {
    const files = await services.files.pickFiles();
    if (files.length === 0) return;
    const outcome = await showScanProgress(
      startImport((runner, signal) => importPickedFiles(services, runner, files, signal)),
      getImportTitle(files),
    );
    await services.files.removeTemporaryFiles();
    if (outcome.type === 'unchanged') {
      await showDialog({
        title: 'Already opened',
        message: 'This is already in your history, so nothing was added.',
        choices: [],
      });
    }
  };

  return {
    launchScan: () => void showScanProgress(startScan('manual')).catch(showError),
    launchFileImport: () => void pickAndImport().catch(showError),
  };
}
