import type { ReactNode } from 'react';

import { describeBattery, describeFabricSlots } from '@/lib/wording/devices';
import { formatDateTime, formatHex } from '@/lib/wording/format';
import { getEcosystemName, TRANSPORT_LABELS } from '@/lib/wording/labels';
import { getNetworkName } from '@/lib/wording/mesh';
import { Card } from '@/src/components/ui/Card';
import { DetailRow } from '@/src/components/ui/DetailRow';
import { TermButtons } from '@/src/components/ui/TermButtons';
import type { DeviceInReport } from '@/src/hooks/use-device';

export function TechnicalDetailsCard({ report, device }: DeviceInReport): ReactNode {
  const { battery, fabricSlots, hardwareKeys, lastSeenAt, partitionId, rloc16 } = device;
  const { vendorId, productId } = hardwareKeys;
  const network = report.networks.find(({ id }) => id === device.networkId);
  const ecosystems = report.fabrics
    .filter((fabric) => fabric.deviceIds.includes(device.id))
    .map((fabric) => getEcosystemName(fabric.vendorId));
  return (
    <Card title="Details">
      <DetailRow
        label="Last seen"
        value={lastSeenAt === null ? null : formatDateTime(lastSeenAt)}
      />
      <DetailRow label="Transport" value={TRANSPORT_LABELS[device.transport]} />
      <DetailRow label="Battery" value={battery && describeBattery(battery)} />
      <DetailRow label="Firmware" value={device.firmwareVersion} />
      <DetailRow label="Fabrics" value={ecosystems.join(', ') || null} />
      <DetailRow label="Pairing" value={fabricSlots && describeFabricSlots(fabricSlots)} />
      <DetailRow label="Thread network" value={network && getNetworkName(network)} />
      <DetailRow label="Channel" value={network?.channel} />
      <DetailRow label="Thread version" value={device.threadVersion} />
      <DetailRow
        label="Partition id"
        value={partitionId === null ? null : formatHex(partitionId, 8)}
      />
      <DetailRow label="Short address" value={rloc16 === null ? null : formatHex(rloc16, 4)} />
      <DetailRow label="Extended address" value={hardwareKeys.extAddress} />
      <DetailRow label="Vendor id" value={vendorId === null ? null : formatHex(vendorId, 4)} />
      <DetailRow label="Product id" value={productId === null ? null : formatHex(productId, 4)} />
      <DetailRow label="Serial number" value={hardwareKeys.serialNumber} />
      <TermButtons terms={network ? ['fabric', 'partition'] : ['fabric']} />
    </Card>
  );
}
