import type { HomeState } from '@/lib/analysis/home-state';
import type { FileContents } from '@/lib/sources/files/read-files';

import { recognizesHome } from './at-home';
import { createFileOutcome } from './source-outcome';

/** Whether `ScanRunner.importFiles` would store these files, unless told that they are a guest's. */
export function canEnterHistory(contents: FileContents, state: HomeState | null): boolean {
  const knownHashes = state?.memory.fileHashes ?? [];
  if (contents.diagnosticsFiles.every((file) => knownHashes.includes(file.hash))) return false;
  return !state?.report.devices.length || recognizesHome(createFileOutcome(contents), state);
}
