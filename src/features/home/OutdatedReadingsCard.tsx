import type { ReactNode } from 'react';

import { isOutdatedRecord } from '@/lib/analysis/scoring/scan-coverage';
import type { ScanReport } from '@/lib/model/scan';
import { describeOutdatedDevices } from '@/lib/wording/scan-coverage';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { ListRow } from '@/src/components/ui/ListRow';
import { colors } from '@/src/design-system/colors';
import { useDialogStore } from '@/src/store/dialog-store';
import { useHomeStore, useIsReadOnly } from '@/src/store/home-store';

export function OutdatedReadingsCard({ report }: { report: ScanReport }): ReactNode {
  const isReadOnly = useIsReadOnly();
  const showDialog = useDialogStore((state) => state.showDialog);
  const forgetRecords = useHomeStore((state) => state.forgetRecords);
  const title = describeOutdatedDevices(report);
  if (title === null) return null;

  const confirmForgetting = async (): Promise<void> => {
    const isConfirmed = await showDialog({
      title: 'Forget the old readings?',
      message:
        'They leave your scans, and so do devices that no other source reports. Your history and snapshots stay.',
      choices: [{ label: 'Forget them', value: true, weight: 'destructive' }],
    });
    if (isConfirmed) await forgetRecords((record) => isOutdatedRecord(report.scan, record));
  };
  return (
    <Card tone="neutral" testID="outdated-readings">
      <ListRow
        icon="clock"
        iconColor={colors.caution}
        title={title}
        detail="Their scores and findings are from then. Reconnect their source, or open a newer file."
      />
      {!isReadOnly && (
        <Button
          label="Forget old readings"
          weight="plain"
          onPress={() => void confirmForgetting()}
        />
      )}
    </Card>
  );
}
