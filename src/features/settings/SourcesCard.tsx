import type { ReactNode } from 'react';

import type { HomeAccess } from '@/lib/model/services';
import { getActiveHaUrl } from '@/lib/model/settings';
import { SourceError } from '@/lib/model/source-issue';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useAppNavigation } from '@/src/navigation/routes';
import { useDialogStore } from '@/src/store/dialog-store';
import { askForHome, selectHome } from '@/src/store/home-selection';
import { useScanStore } from '@/src/store/scan-store';
import { useServices } from '@/src/store/services-context';
import { useSetting, useSettingsStore } from '@/src/store/settings-store';

import { useScanLauncher } from '../scan/use-scan-launcher';

export function SourcesCard(): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const settings = useSettingsStore((state) => state.settings);
  const [autoScan, setAutoScan] = useSetting('autoScan');
  const { launchFileImport } = useScanLauncher();
  const cancelScan = useScanStore((state) => state.cancelScan);
  const showError = useDialogStore((state) => state.showError);
  const { homeAccess } = services;

  const changeHome = async (access: HomeAccess): Promise<void> => {
    if (!(await access.requestPermission()))
      throw new SourceError({ code: 'home_permission_denied' });
    const home = await askForHome(services, await access.listHomes());
    if (home === null) return;
    await cancelScan();
    await selectHome(services, home);
  };
  return (
    <Card title="Sources">
      {homeAccess && (
        <ListRow
          icon="home"
          title="Apple Home"
          detail={settings.selectedHomeName ?? 'Choose which home to scan'}
          onPress={() => void changeHome(homeAccess).catch(showError)}
        />
      )}
      <ListRow
        icon="link"
        title="Home Assistant"
        detail={
          getActiveHaUrl(settings) ??
          (settings.haUrl === null ? 'Not connected' : 'Connected for another home')
        }
        onPress={() => navigation.navigate('Sources')}
      />
      <ListRow
        icon="file-text"
        title="Open a diagnostics file"
        detail="From Home Assistant, or a shared scan"
        onPress={launchFileImport}
      />
      <SwitchRow
        icon="clock"
        title="Scan on opening"
        detail="When the last scan is over 6 hours old"
        value={autoScan}
        onChange={setAutoScan}
      />
    </Card>
  );
}
