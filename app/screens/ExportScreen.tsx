import { type ReactNode, useState } from 'react';

import type { ExportFormat } from '@/lib/export/create-export-file';
import { describeError } from '@/lib/wording/errors';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { colors } from '@/src/design-system/colors';
import { AnonymizeCard } from '@/src/features/export/AnonymizeCard';
import { FilePreview } from '@/src/features/export/FilePreview';
import { FormatPicker } from '@/src/features/export/FormatPicker';
import { ScopePicker } from '@/src/features/export/ScopePicker';
import { ShareBar } from '@/src/features/export/ShareBar';
import { useExportFile } from '@/src/features/export/use-export-file';
import { useExportScope } from '@/src/features/export/use-export-scope';
import type { ScreenProps } from '@/src/navigation/routes';
import { useSetting } from '@/src/store/settings-store';

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactNode {
  const selection = useExportScope(route.params?.snapshotId);
  const { report, loadError } = selection;
  const [format, setFormat] = useState<ExportFormat>('markdown');
  const [anonymized, setAnonymized] = useSetting('anonymizeDefault');
  const preparedExport = useExportFile(report, format, anonymized);

  if (selection.selectedId === undefined) {
    return (
      <Screen>
        <NoScanState message="After a scan you can share it as a forum post, a spreadsheet or a file that others open in Hopsight." />
      </Screen>
    );
  }
  return (
    <ScreenFrame>
      <FilePreview
        file={preparedExport.file}
        header={
          <>
            <Card>
              <ScopePicker selection={selection} />
              <FormatPicker format={format} onChange={setFormat} />
            </Card>
            <AnonymizeCard report={report} anonymized={anonymized} onChange={setAnonymized} />
          </>
        }
        placeholder={
          loadError ? (
            <EmptyState
              icon="alert-octagon"
              color={colors.error}
              title="This snapshot cannot be exported"
              message={`${describeError(loadError)} Choose another scan above.`}
            />
          ) : (
            <LoadingState message="Opening the snapshot" />
          )
        }
      />
      <ShareBar {...preparedExport} />
    </ScreenFrame>
  );
}
