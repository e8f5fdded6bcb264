import {
  createRecord,
  formatMatterNodeKey,
  formatRecordId,
  type ObservedRecord,
  type RecordFields,
  type RecordKind,
} from '@/lib/model/record';
import { readAddress, readText } from '@/lib/sources/matter/attribute-values';

import type { RawAccessory } from './home-bridge';
import { getAccessoryCategory } from './homekit-types';

/** 16 lower-case hex digits. Matter reserves node id 0 for "unspecified". */
export function getMatterNodeId(accessory: RawAccessory): string | null {
  return readAddress(accessory.matterNodeId);
}

function getRecordKind(accessory: RawAccessory): RecordKind {
  if (accessory.isBridged) return 'bridged';
  return getMatterNodeId(accessory) === null ? 'accessory' : 'node';
}

export function getAccessoryRecordId(accessory: RawAccessory): string {
  return formatRecordId('home', getRecordKind(accessory), accessory.id);
}

function listNodeKeys(homeId: string, accessory: RawAccessory): string[] {
  const nodeId = getMatterNodeId(accessory);
  if (nodeId === null) return [];
  if (!accessory.isBridged) return [formatMatterNodeKey(homeId, nodeId)];
  // Endpoint 0 is the bridge itself, and a key without an endpoint would match the bridge too.
  const endpoints = accessory.services.flatMap((service) => service.matterEndpointId || []);
  return endpoints.length > 0 ? [formatMatterNodeKey(homeId, nodeId, Math.min(...endpoints))] : [];
}

export function createAccessoryRecord(
  homeId: string,
  accessory: RawAccessory,
  bridgeAccessory: RawAccessory | undefined,
  threadFields: RecordFields,
): ObservedRecord {
  return createRecord('home', getRecordKind(accessory), accessory.id, {
    reachable: accessory.isReachable && (bridgeAccessory?.isReachable ?? true),
    userName: readText(accessory.name),
    room: readText(accessory.room),
    vendorName: readText(accessory.manufacturer),
    productName: readText(accessory.model),
    firmwareVersion: readText(accessory.firmwareVersion),
    category: getAccessoryCategory(accessory),
    rawKeys: { matterNodeKeys: listNodeKeys(homeId, accessory) },
    bridgeRecordId: bridgeAccessory && getAccessoryRecordId(bridgeAccessory),
    transport: accessory.isBridged ? 'other' : null,
    ...threadFields,
  });
}
