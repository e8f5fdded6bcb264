import type { HomeState } from '@/lib/analysis/home-state';
import type { DiagnosticsFile, FileContents } from '@/lib/sources/files/read-files';

import { recognizesHome } from './at-home';
import { createFileOutcome } from './source-outcome';

/** Whether the stored home has devices, and the files share none of them. */
function isOtherHome(contents: FileContents, state: HomeState | null): boolean {
  return (
    state !== null &&
    state.report.devices.length > 0 &&
    !recognizesHome(createFileOutcome(contents), state)
  );
}

/** The files that are not yet in the home's history. */
export function listNewFiles(contents: FileContents, state: HomeState | null): DiagnosticsFile[] {
  return contents.diagnosticsFiles.filter((file) => !state?.memory.fileHashes.includes(file.hash));
}

/** Whether the latest scan was made from these very files. */
export function isLatestImport(
  { diagnosticsFiles }: FileContents,
  { report, memory }: HomeState,
): boolean {
  const latestHashes = memory.fileHashes.slice(-diagnosticsFiles.length);
  return (
    report.scan.sourceStatuses.some((status) => status.channel === 'file') &&
    diagnosticsFiles.every((file) => latestHashes.includes(file.hash))
  );
}

/** Whether `ScanRunner.importFiles` would store these files, unless told that they are a guest's. */
export function canEnterHistory(contents: FileContents, state: HomeState | null): boolean {
  return listNewFiles(contents, state).length > 0 && !isOtherHome(contents, state);
}
