import type { ReactNode } from 'react';

import { listDevicesNeedingAttention, listNotSeenRecently } from '@/lib/analysis/scoring/attention';
import type { ScanReport } from '@/lib/model/scan';
import { formatAge } from '@/lib/wording/format';
import { DeviceListCard } from '@/src/components/mesh/DeviceListCard';
import { useNow } from '@/src/hooks/use-now';
import { useIsReadOnly } from '@/src/store/home-store';

export function AttentionCards({ report }: { report: ScanReport }): ReactNode {
  const now = useNow();
  // A snapshot shows the home as it was when scanned.
  const referenceTime = useIsReadOnly() ? report.scan.finishedAt : now;
  return (
    <>
      <DeviceListCard
        testID="needs-attention"
        title="Needs attention"
        report={report}
        deviceIds={listDevicesNeedingAttention(report).map((device) => device.id)}
      />
      <DeviceListCard
        testID="not-seen-recently"
        title="Not seen recently"
        report={report}
        deviceIds={listNotSeenRecently(report, referenceTime).map((device) => device.id)}
        getDetail={({ lastSeenAt }) =>
          lastSeenAt === null ? 'Never reached' : `Last seen ${formatAge(lastSeenAt, now)}`
        }
      />
    </>
  );
}
