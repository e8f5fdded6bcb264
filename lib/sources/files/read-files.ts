import type { ScanReport } from '@/lib/model/scan';
import type { CryptoAccess, PickedFile } from '@/lib/model/services';
import type { SourceResult } from '@/lib/model/source';
import { SourceError, type SourceIssue } from '@/lib/model/source-issue';
import { MAX_INPUT_BYTES } from '@/lib/sources/json/limits';
import { type ParsedJson, parseJsonBytes } from '@/lib/sources/json/parse-json-bytes';
import { decodeDump } from '@/lib/sources/matter/decode-dump';
import { type Checkpoint, createCheckpoint } from '@/lib/util/checkpoint';

import { isSharedScan, readSharedScan } from './shared-scan/read-shared-scan';

export interface DiagnosticsFile extends SourceResult {
  /** SHA-256 of its parsed content, which a byte order mark or other white space leaves unchanged. */
  hash: string;
}

export interface FileContents {
  diagnosticsFiles: DiagnosticsFile[];
  /** The report of a Hopsight export, which is then the only file. */
  sharedReport?: ScanReport;
  /** Why each of the other files could not be used. */
  rejections: SourceIssue[];
}

async function readBytes(file: PickedFile): Promise<Uint8Array> {
  if (file.byteLength > MAX_INPUT_BYTES) throw new SourceError({ code: 'file_too_large' });
  try {
    return await file.readBytes();
  } catch {
    throw new SourceError({ code: 'file_unreadable' });
  }
}

async function decodeDiagnostics(
  parsed: ParsedJson,
  fileName: string,
  checkpoint: Checkpoint,
): Promise<SourceResult> {
  const result = await decodeDump(parsed, 'file', checkpoint);
  if (result.records.length === 0) throw new SourceError({ code: 'file_no_nodes' });
  return { ...result, issues: result.issues.map((issue) => ({ ...issue, fileName })) };
}

/** Reads files one at a time, to bound memory. An invalid file is rejected, and the rest are read. */
export async function readFiles(
  files: readonly PickedFile[],
  computeSha256: CryptoAccess['computeSha256'],
  signal: AbortSignal,
): Promise<FileContents> {
  const checkpoint = createCheckpoint(signal);
  const contents: FileContents = { diagnosticsFiles: [], rejections: [] };
  for (const file of files) {
    try {
      const parsed = await parseJsonBytes(await readBytes(file), checkpoint);
      if (isSharedScan(parsed.value)) {
        if (files.length > 1) throw new SourceError({ code: 'export_with_other_files' });
        return { ...contents, sharedReport: await readSharedScan(parsed.value, checkpoint) };
      }
      const result = await decodeDiagnostics(parsed, file.name, checkpoint);
      await checkpoint();
      const normalizedText = JSON.stringify(parsed.value);
      await checkpoint();
      const hash = await computeSha256(new TextEncoder().encode(normalizedText));
      contents.diagnosticsFiles.push({ ...result, hash });
    } catch (error) {
      if (!(error instanceof SourceError)) throw error;
      contents.rejections.push({ ...error.issue, fileName: file.name });
    }
  }
  return contents;
}
