import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import type { DeviceInReport } from '@/src/hooks/use-device';
import { useHomeStore } from '@/src/store/home-store';

export function DevicePreferencesCard({ device }: DeviceInReport): ReactNode {
  const updateDecisions = useHomeStore((state) => state.updateDecisions);
  const isAssociated = useHomeStore((state) =>
    state.decisions.routerLabels.some((label) => label.borderRouterDeviceId === device.id),
  );

  const setMuted = (isMuted: boolean): void =>
    void updateDecisions(({ mutedDeviceIds }) => ({
      mutedDeviceIds: mutedDeviceIds
        .filter((id) => id !== device.id)
        .concat(isMuted ? device.id : []),
    }));
  const removeAssociation = (): void =>
    void updateDecisions(({ routerLabels }) => ({
      routerLabels: routerLabels.filter((label) => label.borderRouterDeviceId !== device.id),
    }));
  return (
    <Card>
      <SwitchRow
        icon="bell-off"
        title="Mute this device"
        detail="For one that is off on purpose. It leaves Needs attention, the digest and voice answers."
        value={device.muted}
        onChange={setMuted}
      />
      {isAssociated && (
        <Button label="Undo the tie to its radio" weight="secondary" onPress={removeAssociation} />
      )}
    </Card>
  );
}
