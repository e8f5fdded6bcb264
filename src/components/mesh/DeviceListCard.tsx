import { type ReactNode, useState } from 'react';

import type { Device } from '@/lib/model/device';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { DeviceRow } from './DeviceRow';

const INITIAL_ROW_COUNT = 4;
const PAGE_ROW_COUNT = 20;

interface DeviceListCardProps {
  title: string;
  report: ScanReport;
  deviceIds: readonly string[];
  getDetail?: (device: Device) => string;
  testID?: string;
  /** Shown above the rows. */
  children?: ReactNode;
}

/** The first few of a list of devices, with more on request. Renders nothing for an empty list. */
export function DeviceListCard({
  title,
  report,
  deviceIds,
  getDetail,
  testID,
  children,
}: DeviceListCardProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (deviceIds.length === 0) return null;
  const devices = deviceIds
    .slice(0, rowCount)
    .flatMap((id) => indexDevices(report.devices).get(id) ?? []);
  return (
    <Card title={title} testID={testID}>
      {children}
      {devices.map((device) => (
        <DeviceRow key={device.id} report={report} device={device} detail={getDetail?.(device)} />
      ))}
      {deviceIds.length > rowCount && (
        <Button
          weight="plain"
          label={`Show more (${deviceIds.length - rowCount})`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}
