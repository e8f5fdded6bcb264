import { type ReactNode, useState } from 'react';

import type { ScanReport } from '@/lib/model/scan';
import type { HomeDocuments } from '@/lib/storage/home-repository';
import { saveSnapshot } from '@/lib/storage/snapshot-repository';
import { formatShortDate } from '@/lib/wording/calendar';
import { formatDateTime } from '@/lib/wording/format';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Sheet } from '@/src/components/ui/Sheet';
import { useServices } from '@/src/store/services-context';

import { SnapshotNameForm } from './SnapshotNameForm';

interface SaveSnapshotButtonProps {
  documents: HomeDocuments;
  report: ScanReport;
}

export function SaveSnapshotButton({ documents, report }: SaveSnapshotButtonProps): ReactNode {
  const { clock } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [typedName, setTypedName] = useState<string | null>(null);
  const { finishedAt } = report.scan;

  const handleSave = async (name: string): Promise<void> => {
    await saveSnapshot(documents, report, name, clock.now());
    setIsSheetOpen(false);
    setTypedName(null);
  };
  return (
    <>
      <Button label="Save snapshot" icon="bookmark" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title="New snapshot" onClose={() => setIsSheetOpen(false)}>
          <AppText>Keeps the whole scan of {formatDateTime(finishedAt)}.</AppText>
          <SnapshotNameForm
            name={typedName ?? `Scan of ${formatShortDate(finishedAt)}`}
            onChangeName={setTypedName}
            onSave={handleSave}
          />
        </Sheet>
      )}
    </>
  );
}
