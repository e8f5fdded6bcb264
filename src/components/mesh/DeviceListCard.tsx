import type { ReactNode } from 'react';

import type { Device } from '@/lib/model/device';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { DeviceRow } from './DeviceRow';
import { Card } from '../ui/Card';
import { PagedRows } from '../ui/PagedRows';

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
  if (deviceIds.length === 0) return null;
  const devices = deviceIds.flatMap((id) => indexDevices(report.devices).get(id) ?? []);
  return (
    <Card title={title} testID={testID}>
      {children}
      <PagedRows
        items={devices}
        renderRow={(device) => (
          <DeviceRow key={device.id} report={report} device={device} detail={getDetail?.(device)} />
        )}
      />
    </Card>
  );
}
