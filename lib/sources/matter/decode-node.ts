import {
  BOOT_REASONS,
  createRecord,
  formatMatterNodeKey,
  type ObservedRecord,
  type RecordFields,
  type SourceChannel,
} from '@/lib/model/record';

import { BASIC_ATTRIBUTE, CLUSTER, PATH } from './attribute-ids';
import { type AttributeTree, readRssi, readText, readUnsigned } from './attribute-values';
import { decodeBattery, decodeCategory, groupEndpoints } from './decode-endpoints';
import { decodeFabrics, type FabricMembership } from './decode-fabrics';
import { decodeInterfaces } from './decode-interfaces';
import { decodeThread } from './decode-thread';

export interface RawNode {
  /** 16 lower-case hex digits. */
  nodeId: string;
  /** The fabric on which `nodeId` holds, when the reader knows it. See `formatMatterNodeKey`. */
  fabricScope: string | null;
  reachable: boolean | null;
  isBridge: boolean;
  /** The 64-bit integers in `attributes` passed through a double. */
  rounded: boolean;
  attributes: AttributeTree;
}

type BasicPaths = Record<keyof typeof BASIC_ATTRIBUTE, string>;

function buildBasicPaths(endpoint: number, clusterId: number): BasicPaths {
  return Object.fromEntries(
    Object.entries(BASIC_ATTRIBUTE).map(([name, id]) => [name, `${endpoint}/${clusterId}/${id}`]),
  ) as BasicPaths;
}

const ROOT_BASIC_PATHS = buildBasicPaths(0, CLUSTER.basicInformation);

type IdentityFields = RecordFields & Required<Pick<RecordFields, 'rawKeys'>>;

function decodeIdentity(
  attributes: AttributeTree,
  paths: BasicPaths,
  endpoints: number[],
): IdentityFields {
  return {
    nodeLabel: readText(attributes[paths.nodeLabel]),
    productName: readText(attributes[paths.productName]),
    vendorName: readText(attributes[paths.vendorName]),
    firmwareVersion: readText(attributes[paths.softwareVersionString]),
    category: decodeCategory(attributes, endpoints),
    battery: decodeBattery(attributes, endpoints),
    rawKeys: {
      serialNumber: readText(attributes[paths.serialNumber]),
      vendorId: readUnsigned(attributes[paths.vendorId]),
      productId: readUnsigned(attributes[paths.productId]),
      uniqueId: readText(attributes[paths.uniqueId]),
    },
  };
}

/** Decodes one Matter node into its own record, followed by one per bridged device. */
export function decodeNode(node: RawNode, channel: SourceChannel): ObservedRecord[] {
  const { attributes, nodeId } = node;
  const { ownEndpoints, bridgedEndpoints } = groupEndpoints(attributes, node.isBridge);
  const identity = decodeIdentity(attributes, ROOT_BASIC_PATHS, ownEndpoints);
  const interfaceInfo = decodeInterfaces(attributes);
  const thread = decodeThread(attributes, interfaceInfo, node.rounded);
  const { table: fabricTable, currentFabricId, otherMemberships } = decodeFabrics(attributes);

  const fabricScope = node.fabricScope ?? currentFabricId;
  const memberships: FabricMembership[] = fabricScope === null ? [] : [{ fabricScope, nodeId }];
  if (currentFabricId !== null && currentFabricId !== fabricScope) {
    memberships.push({ fabricScope: currentFabricId, nodeId });
  }
  memberships.push(...otherMemberships);
  const listNodeKeys = (endpoint?: number): string[] =>
    memberships.map((entry) => formatMatterNodeKey(entry.fabricScope, entry.nodeId, endpoint));

  // Without a fabric the node id is not unique, so hardware values complete the locator.
  const { vendorId, productId, serialNumber, uniqueId } = identity.rawKeys;
  const locatorScope =
    fabricScope ?? [vendorId, productId, serialNumber, uniqueId, thread?.extAddress].join('/');

  const record = createRecord(channel, 'node', formatMatterNodeKey(locatorScope, nodeId), identity);
  record.cached = channel !== 'matter';
  record.incomplete = vendorId === null;
  record.reachable = node.reachable;
  record.rawKeys.extAddress = thread?.extAddress ?? null;
  record.rawKeys.matterNodeKeys = listNodeKeys();
  record.transport = interfaceInfo.transport;
  record.thread = thread?.diagnostics ?? null;
  record.rebootCount = readUnsigned(attributes[PATH.rebootCount]);
  record.bootReason = BOOT_REASONS[(readUnsigned(attributes[PATH.bootReason]) ?? 0) - 1] ?? null;
  record.wifiRssi = interfaceInfo.transport === 'wifi' ? readRssi(attributes[PATH.wifiRssi]) : null;
  record.fabricTable = fabricTable;

  const records = [record];
  bridgedEndpoints.forEach((endpoints, endpoint) => {
    const paths = buildBasicPaths(endpoint, CLUSTER.bridgedBasicInformation);
    const fields = decodeIdentity(attributes, paths, endpoints);
    // Some bridges hand their own serial number to every device behind them.
    if (fields.rawKeys.serialNumber === serialNumber) fields.rawKeys.serialNumber = null;
    fields.rawKeys.matterNodeKeys = listNodeKeys(endpoint);
    records.push(
      createRecord(channel, 'bridged', formatMatterNodeKey(locatorScope, nodeId, endpoint), {
        ...fields,
        cached: record.cached,
        reachable: node.reachable && attributes[paths.reachable] !== false,
        bridgeRecordId: record.id,
        transport: 'other',
      }),
    );
  });
  return records;
}
