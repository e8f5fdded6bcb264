import type { ReactNode } from 'react';

import { formatDeviceAlias } from '@/lib/export/anonymization/pseudonyms';
import type { ScanReport } from '@/lib/model/scan';
import { joinDetails } from '@/lib/wording/format';
import { AppText } from '@/src/components/ui/AppText';
import { Sheet } from '@/src/components/ui/Sheet';

import { SearchableRows } from './SearchableRows';

interface AliasSheetProps {
  report: ScanReport;
  onClose: () => void;
}

/** Translates a reply such as "move Device-014" back into the owner's names. */
export function AliasSheet({ report, onClose }: AliasSheetProps): ReactNode {
  const rows = report.devices.map(({ id, displayName, room }, index) => ({
    id,
    title: formatDeviceAlias(index),
    detail: joinDetails([displayName, room]),
  }));
  return (
    <Sheet title="Which device is which?" onClose={onClose}>
      <AppText variant="detail">
        This list stays on your phone. Numbers can shift when devices are added or removed.
      </AppText>
      <SearchableRows searchLabel="Search by number or name" rows={rows} />
    </Sheet>
  );
}
