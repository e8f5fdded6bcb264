import type { ReactNode } from 'react';

import type { MapEdge } from '@/lib/map/graph';
import type { Device } from '@/lib/model/device';
import { findLink } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { describeLinkMetrics, CACHED_READINGS_TEXT } from '@/lib/wording/links';
import { describeMissingDirection, EDGE_USAGE_TEXTS } from '@/lib/wording/map';
import { SignalReadout } from '@/src/components/mesh/SignalReadout';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Sheet } from '@/src/components/ui/Sheet';

export interface SelectedLink {
  edge: MapEdge;
  from: Device;
  to: Device;
}

interface DirectionCardProps {
  report: ScanReport;
  reporter: Device;
  neighbor: Device;
}

function DirectionCard({ report, reporter, neighbor }: DirectionCardProps): ReactNode {
  const link = findLink(report.links, reporter.id, neighbor.id);
  return (
    <Card tone="neutral" testID="link-direction">
      <AppText>
        How <AppText variant="strong">{reporter.displayName}</AppText> hears {neighbor.displayName}
      </AppText>
      {link && <SignalReadout metrics={link} />}
      <AppText variant="detail">
        {link ? describeLinkMetrics(link) : describeMissingDirection(report, reporter, neighbor)}
      </AppText>
      {link?.lastKnown && <InlineMessage text="Its last reading before it went offline." />}
    </Card>
  );
}

interface LinkSheetProps {
  report: ScanReport;
  link: SelectedLink;
  onClose: () => void;
}

export function LinkSheet({
  report,
  link: { edge, from, to },
  onClose,
}: LinkSheetProps): ReactNode {
  const { title, detail } = EDGE_USAGE_TEXTS[edge.usage];
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{detail}</AppText>
      <DirectionCard report={report} reporter={from} neighbor={to} />
      <DirectionCard report={report} reporter={to} neighbor={from} />
      {(from.cached || to.cached) && <InlineMessage text={CACHED_READINGS_TEXT} />}
    </Sheet>
  );
}
