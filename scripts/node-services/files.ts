import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { PickedFile } from '@/lib/model/services';

/** A file that cannot be opened fails in `readBytes`, where the file reader words the cause. */
export async function openLocalFile(filePath: string): Promise<PickedFile> {
  const stats = await stat(filePath).catch(() => null);
  return {
    name: path.basename(filePath),
    byteLength: stats?.size ?? 0,
    readBytes: () => readFile(filePath),
  };
}
