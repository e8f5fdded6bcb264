import type { ExportFormat } from '@/lib/export/create-export-file';

export const EXPORT_FORMAT_HINTS: Record<ExportFormat, string> = {
  markdown: 'Reads as a forum post: the verdict and findings first, then the details.',
  devices_csv: 'A spreadsheet with one row for each device: its role, score and route.',
  links_csv: 'A spreadsheet with one row for each radio link: its signal and errors.',
  json: 'The whole scan. Anyone with Hopsight can open it and explore your map.',
};

export function describeAnonymizing(anonymized: boolean): string {
  return anonymized
    ? 'Names become Device-001 and so on, addresses and serial numbers are scrambled, and rooms are left out. Models and measurements stay.'
    : 'The file can show your device names, rooms, addresses and serial numbers. Send it only to someone you trust.';
}
