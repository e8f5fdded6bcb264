import type { ReactNode } from 'react';

import { listOpenFindings } from '@/lib/map/findings';
import type { ScanReport } from '@/lib/model/scan';
import { AppText } from '@/src/components/ui/AppText';
import { PagedRows } from '@/src/components/ui/PagedRows';
import { Sheet } from '@/src/components/ui/Sheet';

import { FindingRow } from './FindingRow';

interface MapFindingsSheetProps {
  report: ScanReport;
  onSelect: (findingId: string) => void;
  onClose: () => void;
}

export function MapFindingsSheet({ report, onSelect, onClose }: MapFindingsSheetProps): ReactNode {
  return (
    <Sheet title="Findings on the map" onClose={onClose}>
      <AppText variant="detail">Choose one to light up the devices that it concerns.</AppText>
      <PagedRows
        items={listOpenFindings(report)}
        renderRow={(finding) => (
          <FindingRow
            key={finding.id}
            report={report}
            finding={finding}
            onPress={() => onSelect(finding.id)}
          />
        )}
      />
    </Sheet>
  );
}
