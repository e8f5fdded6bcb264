import { hex } from '@scure/base';

import { readText } from '@/lib/sources/matter/attribute-values';

/** Values by lower-case key. */
export type TxtRecord = Map<string, Uint8Array>;

const EQUALS_SIGN = 0x3d;

const textDecoder = new TextDecoder();

/** Parses length-prefixed `key=value` entries (RFC 6763, section 6). A truncated one is dropped. */
export function parseTxtRecord(txtHex: string | null): TxtRecord {
  const bytes = hex.decode(txtHex ?? '');
  const record: TxtRecord = new Map();
  let offset = 0;
  while (offset < bytes.length) {
    const entryEnd = offset + 1 + (bytes[offset] ?? 0);
    if (entryEnd > bytes.length) break;
    const entry = bytes.subarray(offset + 1, entryEnd);
    offset = entryEnd;
    // Binary values can contain the separator, so only its first occurrence counts.
    const separatorIndex = entry.indexOf(EQUALS_SIGN);
    if (separatorIndex < 1) continue;
    const key = textDecoder.decode(entry.slice(0, separatorIndex)).toLowerCase();
    if (!record.has(key)) record.set(key, entry.slice(separatorIndex + 1));
  }
  return record;
}

export function readTxtText(record: TxtRecord, key: string): string | null {
  const value = record.get(key);
  return value ? readText(textDecoder.decode(value)) : null;
}

/** Null unless the value has exactly `byteLength` bytes. */
export function readTxtHex(record: TxtRecord, key: string, byteLength: number): string | null {
  const value = record.get(key);
  return value?.length === byteLength ? hex.encode(value) : null;
}

/** Big-endian. */
export function readTxtUint32(record: TxtRecord, key: string): number | null {
  const valueHex = readTxtHex(record, key, 4);
  return valueHex === null ? null : parseInt(valueHex, 16);
}
