import { formatISO } from 'date-fns/formatISO';

import type { ScanReport } from '@/lib/model/scan';
import type { CryptoAccess, OutgoingFile } from '@/lib/model/services';

import { anonymizeReport } from './anonymize';
import { writeDevicesCsv, writeLinksCsv } from './write-csv';
import { type ExportMetadata, writeJson } from './write-json';
import { writeMarkdown } from './write-markdown';

export const EXPORT_FORMATS = ['markdown', 'devices_csv', 'links_csv', 'json'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportOptions extends ExportMetadata {
  format: ExportFormat;
}

export interface ExportFile extends OutgoingFile {
  content: string;
}

interface FormatDefinition {
  baseName: string;
  extension: string;
  mimeType: string;
  writeContent: (report: ScanReport, metadata: ExportMetadata) => string;
}

const CSV_FILE_TYPE = { extension: 'csv', mimeType: 'text/csv' };

const FORMAT_DEFINITIONS: Record<ExportFormat, FormatDefinition> = {
  markdown: {
    baseName: 'report',
    extension: 'md',
    mimeType: 'text/markdown',
    writeContent: writeMarkdown,
  },
  devices_csv: { ...CSV_FILE_TYPE, baseName: 'devices', writeContent: writeDevicesCsv },
  links_csv: { ...CSV_FILE_TYPE, baseName: 'links', writeContent: writeLinksCsv },
  json: {
    baseName: 'scan',
    extension: 'json',
    mimeType: 'application/json',
    writeContent: writeJson,
  },
};

/** The file name holds the scan's date, and never a home, snapshot or source file name. */
export function createExportFile(
  report: ScanReport,
  { format, anonymized, supportMessage }: ExportOptions,
  getRandomBytes: CryptoAccess['getRandomBytes'],
): ExportFile {
  const { baseName, extension, mimeType, writeContent } = FORMAT_DEFINITIONS[format];
  const date = formatISO(report.scan.finishedAt, { representation: 'date' });
  const exportedReport = anonymized ? anonymizeReport(report, getRandomBytes) : report;
  return {
    name: `hopsight-${baseName}-${date}${anonymized ? '-anonymized' : ''}.${extension}`,
    mimeType,
    content: writeContent(exportedReport, { anonymized, supportMessage }),
  };
}
