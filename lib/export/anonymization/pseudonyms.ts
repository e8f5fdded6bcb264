import { blake3 } from '@noble/hashes/blake3.js';
import { bytesToHex } from '@noble/hashes/utils.js';

import type { ScanReport } from '@/lib/model/scan';
import type { CryptoAccess } from '@/lib/model/services';
import { UNKNOWN_NETWORK_ID } from '@/lib/model/topology';

export const HASH_KEY_BYTE_LENGTH = 32;
const DIGEST_BYTE_LENGTH = 16;
/** A counter, unlike an unidentified node's id, which embeds its address. */
const ASSIGNED_DEVICE_ID = /^d\d+$/;

/** Gives equal values the same replacement, and leaves null as it is. */
interface Replacer<Value> {
  (value: Value): Value;
  (value: Value | null): Value | null;
}

/** The replacements of one export. */
export interface Pseudonyms {
  getDeviceId: Replacer<string>;
  /** Takes the original device id. */
  getDeviceName: Replacer<string>;
  getRecordId: Replacer<string>;
  getNetworkId: Replacer<string>;
  getNetworkName: Replacer<string>;
  /** Gives 16 lower-case hex digits. */
  hashKey: Replacer<string>;
  /** Gives 32 lower-case hex digits. */
  hashLongKey: Replacer<string>;
  hashPartitionId: Replacer<number>;
}

/** `createReplacement` runs once per distinct value; `index` counts those values from 0. */
function createReplacer<Value>(
  createReplacement: (value: Value, index: number) => Value,
): Replacer<Value> {
  const replacements = new Map<Value, Value>();
  return ((value: Value | null) => {
    if (value === null) return null;
    let replacement = replacements.get(value);
    if (replacement === undefined) {
      replacement = createReplacement(value, replacements.size);
      replacements.set(value, replacement);
    }
    return replacement;
  }) as Replacer<Value>;
}

/** The anonymized name of `report.devices[deviceIndex]`. */
export function formatDeviceAlias(deviceIndex: number): string {
  return `Device-${String(deviceIndex + 1).padStart(3, '0')}`;
}

export function createPseudonyms(
  report: ScanReport,
  getRandomBytes: CryptoAccess['getRandomBytes'],
): Pseudonyms {
  // Keyed BLAKE3 is a MAC like HMAC-SHA-256, at a third of its cost without a JIT.
  const hashOptions = { key: getRandomBytes(HASH_KEY_BYTE_LENGTH), dkLen: DIGEST_BYTE_LENGTH };
  const encoder = new TextEncoder();
  const computeHash = (text: string, byteLength: number): string =>
    bytesToHex(blake3(encoder.encode(text), hashOptions).subarray(0, byteLength));

  const hashKey = createReplacer<string>((key) => computeHash(key, 8));
  const getDeviceName = createReplacer<string>((_id, index) => formatDeviceAlias(index));
  report.devices.forEach((device) => getDeviceName(device.id));

  return {
    getDeviceId: createReplacer((id, index) =>
      ASSIGNED_DEVICE_ID.test(id) ? id : `u${index + 1}`,
    ),
    getDeviceName,
    getRecordId: createReplacer<string>((_id, index) => `r${index + 1}`),
    getNetworkId: createReplacer((id) => (id === UNKNOWN_NETWORK_ID ? id : hashKey(id))),
    getNetworkName: createReplacer<string>((_name, index) => `Network-${index + 1}`),
    hashKey,
    hashLongKey: createReplacer((key) => computeHash(key, DIGEST_BYTE_LENGTH)),
    hashPartitionId: createReplacer((id) => parseInt(computeHash(`partition:${id}`, 4), 16)),
  };
}
