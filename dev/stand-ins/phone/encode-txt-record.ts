import { bytesToHex, concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** A TXT record in wire format, as hex. A string value is encoded as UTF-8. */
export function encodeTxtRecord(values: Record<string, string | Uint8Array>): string {
  return Object.entries(values)
    .map(([key, value]) => {
      const valueBytes = typeof value === 'string' ? utf8ToBytes(value) : value;
      const entry = concatBytes(utf8ToBytes(`${key}=`), valueBytes);
      return bytesToHex(Uint8Array.of(entry.length, ...entry));
    })
    .join('');
}
