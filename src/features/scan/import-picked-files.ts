import type { PickedFile, Services } from '@/lib/model/services';
import type { ScanResult, ScanRunner } from '@/lib/scan/scan-runner';
import { readFiles } from '@/lib/sources/files/read-files';

export async function importPickedFiles(
  services: Services,
  runner: ScanRunner,
  files: readonly PickedFile[],
  signal: AbortSignal,
): Promise<ScanResult> {
  const contents = await readFiles(files, services.crypto.computeSha256, signal);
  return runner.importFiles(contents, { asGuest: false }, signal);
}
