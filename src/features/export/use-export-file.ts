import { useMemo, useState } from 'react';

import { HASH_KEY_BYTE_LENGTH } from '@/lib/export/anonymization/pseudonyms';
import {
  createExportFile,
  type ExportFile,
  type ExportFormat,
} from '@/lib/export/create-export-file';
import type { ScanReport } from '@/lib/model/scan';
import { type TaskState, useTask } from '@/src/hooks/use-task';
import { useServices } from '@/src/store/services-context';

export interface PreparedExport {
  /** The preview shows this object, and `shareFile` sends it. */
  file: ExportFile | null;
  shareState: TaskState<void>;
  shareFile: () => void;
}

export function useExportFile(
  report: ScanReport | null,
  format: ExportFormat,
  anonymized: boolean,
): PreparedExport {
  const services = useServices();
  const { state: shareState, runTask } = useTask();
  const createHashKey = (): Uint8Array => services.crypto.getRandomBytes(HASH_KEY_BYTE_LENGTH);
  // The key is state, so that a re-render cannot change the previewed file.
  const [hashKey, setHashKey] = useState(createHashKey);
  const file = useMemo(
    () => report && createExportFile(report, { format, anonymized }, () => hashKey),
    [report, format, anonymized, hashKey],
  );

  const shareFile = (): void => {
    if (!file) return;
    runTask(async () => {
      await services.files.shareFile(file);
      setHashKey(createHashKey());
    });
  };
  return { file, shareState, shareFile };
}
