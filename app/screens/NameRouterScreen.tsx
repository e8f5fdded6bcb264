import { type ReactNode, useState } from 'react';

import { compareSignalStrength } from '@/lib/analysis/topology/link-quality';
import { groupLinksByTarget } from '@/lib/model/report-index';
import { getDeviceNameWithRoom } from '@/lib/wording/device-names';
import { formatList } from '@/lib/wording/format';
import { AppText } from '@/src/components/ui/AppText';
import { Screen } from '@/src/components/ui/Screen';
import { MissingDeviceScreen } from '@/src/features/device-detail/MissingDeviceScreen';
import { RouterLabelForm } from '@/src/features/router-naming/RouterLabelForm';
import { UnplugTestCard } from '@/src/features/router-naming/UnplugTestCard';
import { useDevice } from '@/src/hooks/use-device';
import type { ScreenProps } from '@/src/navigation/routes';

const NEAREST_DEVICE_COUNT = 2;

export function NameRouterScreen({ route }: ScreenProps<'NameRouter'>): ReactNode {
  // Kept from the first render, since unplugging the router takes it out of later scans.
  const [router] = useState(useDevice(route.params.deviceId));
  if (!router) return <MissingDeviceScreen />;

  const { report, device } = router;
  const nearestNames = [...(groupLinksByTarget(report.links).get(device.id) ?? [])]
    .sort(compareSignalStrength)
    .slice(0, NEAREST_DEVICE_COUNT)
    .map((link) => getDeviceNameWithRoom(report, link.fromDeviceId));
  return (
    <Screen>
      <AppText>
        {device.displayName} is heard best by {formatList(nearestNames)}, so look for a
        mains-powered device near there.
      </AppText>
      <UnplugTestCard {...router} />
      <RouterLabelForm {...router} />
    </Screen>
  );
}
