import type { ReactNode } from 'react';

import { type LabelProposal, proposeLabel } from '@/lib/analysis/topology/router-labels';
import { type Device, isRouter } from '@/lib/model/device';
import type { ScanReport } from '@/lib/model/scan';
import { getDeviceName } from '@/lib/wording/device-names';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { useAppNavigation } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

import { useSaveLabel } from './use-save-label';

const BASIS_TEXTS: Record<LabelProposal['basis'], string> = {
  same_neighbors: 'Its old radio address is gone, and this new one has the same neighbours.',
  leader:
    'That border router says that it leads the mesh, and your devices name this router as their leader.',
};

interface LabelProposalCardsProps {
  report: ScanReport;
  /** Shows the proposals that concern this device. Without it, those that follow an address change. */
  deviceId?: string;
}

export function LabelProposalCards({ report, deviceId }: LabelProposalCardsProps): ReactNode {
  const navigation = useAppNavigation();
  const routerLabels = useHomeStore((state) => state.decisions.routerLabels);
  const saveLabel = useSaveLabel();

  const acceptProposal = async (router: Device, proposal: LabelProposal): Promise<void> => {
    const isSaved = await saveLabel({ report, device: router }, proposal);
    if (isSaved && router.id === deviceId && proposal.borderRouterDeviceId) {
      navigation.replace('DeviceDetail', { deviceId: proposal.borderRouterDeviceId });
    }
  };
  return report.devices
    .filter((device) => device.unidentified && isRouter(device))
    .map((router) => {
      const proposal = proposeLabel(report, routerLabels, router);
      const isRelevant = deviceId
        ? [router.id, proposal?.borderRouterDeviceId].includes(deviceId)
        : proposal?.basis === 'same_neighbors';
      if (!proposal || !isRelevant) return null;
      const name = proposal.borderRouterDeviceId
        ? getDeviceName(report, proposal.borderRouterDeviceId)
        : proposal.name;
      return (
        <Card key={router.id} title={`Is ${router.displayName} your ${name}?`}>
          <AppText>{BASIS_TEXTS[proposal.basis]}</AppText>
          <Button
            label={`Yes, it is ${name}`}
            weight="secondary"
            onPress={() => void acceptProposal(router, proposal)}
          />
        </Card>
      );
    });
}
