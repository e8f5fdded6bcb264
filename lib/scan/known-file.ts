import isDeepEqual from 'fast-deep-equal';

import type { HomeState } from '@/lib/analysis/home-state';
import { indexRecords } from '@/lib/model/report-index';
import type { DiagnosticsFile } from '@/lib/sources/files/read-files';

const COMPARED_FIELDS = [
  'channel',
  'reachable',
  'nodeLabel',
  'firmwareVersion',
  'rawKeys',
  'thread',
  'rebootCount',
  'battery',
  'wifiRssi',
  'fabricTable',
] as const;

/** Whether the home's history holds this file: the same bytes, or a re-saved copy of the stored readings. */
export function isKnownFile(file: DiagnosticsFile, { report, memory }: HomeState): boolean {
  if (memory.fileHashes.includes(file.hash)) return true;
  const storedById = indexRecords(report.sourceRecords);
  const listedCount = report.sourceRecords.filter(
    (record) => record.source === 'home_assistant' && file.listedKinds.includes(record.kind),
  ).length;
  return (
    listedCount <= file.records.length &&
    file.records.every((record) =>
      COMPARED_FIELDS.every((field) =>
        isDeepEqual(record[field], storedById.get(record.id)?.[field]),
      ),
    )
  );
}
