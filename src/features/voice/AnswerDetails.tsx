import type { ReactNode } from 'react';

import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import { indexDevices } from '@/lib/model/report-index';
import { listUnique } from '@/lib/util/collections';
import { describeDeviceChanges, listUnmutedChanges } from '@/lib/wording/answers';
import { DeviceListCard } from '@/src/components/mesh/DeviceListCard';

import type { AnswerProps } from './AnswerCard';
import { MeshGradeCard } from '../home/MeshGradeCard';

/** What lies behind a spoken answer: the sub-grades, or the devices that it counts. */
export function AnswerDetails({ report, topic }: AnswerProps): ReactNode {
  if (topic === 'score') return <MeshGradeCard report={report} />;
  if (topic === 'attention') {
    const deviceIds = listDevicesNeedingAttention(report).map((device) => device.id);
    return <DeviceListCard key={topic} title="Devices" report={report} deviceIds={deviceIds} />;
  }
  const changedIds = listUnmutedChanges(report)
    .flatMap((event) => event.deviceId ?? [])
    .filter((id) => indexDevices(report.devices).has(id));
  return (
    <DeviceListCard
      key={topic}
      title="Devices"
      report={report}
      deviceIds={listUnique(changedIds)}
      getDetail={(device) => describeDeviceChanges(report, device)}
    />
  );
}
