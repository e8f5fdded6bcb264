import type { ReactNode } from 'react';

import { buildProtocolPath } from '@/lib/analysis/topology/protocol-path';
import { indexRoutes } from '@/lib/model/report-index';
import { CACHED_READINGS_TEXT } from '@/lib/wording/links';
import { ProtocolPath } from '@/src/components/mesh/ProtocolPath';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { TermButtons } from '@/src/components/ui/TermButtons';
import type { DeviceInReport } from '@/src/hooks/use-device';

export function PathCard({ report, device }: DeviceInReport): ReactNode {
  const route = indexRoutes(report.routes).get(device.id);
  return (
    <Card title={device.reachable === false ? 'Last known path' : 'Path'}>
      <ProtocolPath hops={buildProtocolPath(report, device)} />
      {route?.estimated && route.hopCount !== null && (
        <InlineMessage text="Estimated: the path ends at an unknown router that may be your border router." />
      )}
      {device.cached && <InlineMessage text={CACHED_READINGS_TEXT} />}
      {route && (
        <TermButtons
          terms={[
            'borderRouter',
            device.threadRole === 'sleepy_end_device' ? 'sleepyDevice' : 'router',
            'hop',
          ]}
        />
      )}
    </Card>
  );
}
