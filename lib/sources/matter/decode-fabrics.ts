import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import type { FabricEntry, FabricTable } from '@/lib/model/record';

import { FABRIC_FIELD, PATH } from './attribute-ids';
import {
  type AttributeTree,
  readOctets,
  readStructs,
  readText,
  readUint64Hex,
  readUnsigned,
  type Struct,
} from './attribute-values';

const COMPRESSED_ID_BYTE_LENGTH = 8;

/** A home has a few fabrics and every node repeats them, so each id is derived once. */
const compressedIdCache = new Map<string, string>();

/** Matter's compressed fabric id. A row without a root key is identified by its vendor id. */
function deriveCompressedId(row: Struct, fabricId: string, vendorId: number | null): string {
  const rootKey = row[FABRIC_FIELD.rootPublicKey];
  const cacheKey = `${typeof rootKey === 'string' ? rootKey : ''}/${vendorId}/${fabricId}`;
  let compressedId = compressedIdCache.get(cacheKey);
  if (compressedId === undefined) {
    // The first byte of the key is the uncompressed-point marker.
    const keyOctets = readOctets(rootKey).slice(1) || `vendor:${vendorId}`;
    const key = Uint8Array.from(keyOctets, (character) => character.charCodeAt(0));
    const info = utf8ToBytes('CompressedFabric');
    compressedId = bytesToHex(
      hkdf(sha256, key, hexToBytes(fabricId), info, COMPRESSED_ID_BYTE_LENGTH),
    );
    compressedIdCache.set(cacheKey, compressedId);
  }
  return compressedId;
}

export interface FabricMembership {
  fabricScope: string;
  nodeId: string;
}

export interface DecodedFabrics {
  table: FabricTable | null;
  /** The compressed id of the fabric through which the node was read. */
  currentFabricId: string | null;
  /** The node's ids on its other fabrics. */
  otherMemberships: FabricMembership[];
}

export function decodeFabrics(attributes: AttributeTree): DecodedFabrics {
  const currentIndex = readUnsigned(attributes[PATH.currentFabricIndex]);
  const entries: FabricEntry[] = [];
  const otherMemberships: FabricMembership[] = [];
  let currentFabricId: string | null = null;
  for (const row of readStructs(attributes[PATH.fabrics], FABRIC_FIELD)) {
    const fabricId = readUint64Hex(row[FABRIC_FIELD.fabricID]);
    if (fabricId === null) continue;
    const vendorId = readUnsigned(row[FABRIC_FIELD.vendorID]);
    const id = deriveCompressedId(row, fabricId, vendorId);
    const fabricIndex = readUnsigned(row[FABRIC_FIELD.fabricIndex]);
    entries.push({ id, fabricIndex, vendorId, label: readText(row[FABRIC_FIELD.label]) });
    if (fabricIndex !== null && fabricIndex === currentIndex) {
      currentFabricId = id;
    } else {
      const nodeId = readUint64Hex(row[FABRIC_FIELD.nodeID]);
      if (nodeId !== null) otherMemberships.push({ fabricScope: id, nodeId });
    }
  }
  const usedSlotCount = readUnsigned(attributes[PATH.commissionedFabrics]);
  const supportedSlotCount = readUnsigned(attributes[PATH.supportedFabrics]);
  const hasTable = entries.length > 0 || usedSlotCount !== null;
  return {
    table: hasTable ? { entries, usedSlotCount, supportedSlotCount } : null,
    currentFabricId,
    otherMemberships,
  };
}
