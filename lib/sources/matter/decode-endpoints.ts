import type { BatteryStatus, DeviceCategory } from '@/lib/model/record';
import { findFirstValue, listUnique } from '@/lib/util/collections';

import {
  BASIC_ATTRIBUTE,
  CLUSTER,
  DESCRIPTOR_ATTRIBUTE,
  DEVICE_TYPE_FIELD,
  PATH,
  POWER_ATTRIBUTE,
} from './attribute-ids';
import { type AttributeTree, readList, readStructs, readUnsigned } from './attribute-values';

/** Device type ids from the Matter device library. */
const DEVICE_TYPES_BY_CATEGORY: [DeviceCategory, number[]][] = [
  ['light', [0x100, 0x101, 0x10c, 0x10d]],
  ['plug', [0x10a, 0x10b, 0x10f, 0x110]],
  ['switch', [0x0f, 0x103, 0x104, 0x105]],
  ['contact_sensor', [0x15]],
  ['motion_sensor', [0x107]],
  ['sensor', [0x2c, 0x41, 0x43, 0x44, 0x76, 0x106, 0x302, 0x305, 0x306, 0x307]],
  ['lock', [0x0a]],
  ['cover', [0x202, 0x230]],
  ['thermostat', [0x301]],
  ['fan', [0x2b, 0x2d]],
  ['appliance', [0x70, 0x72, 0x73, 0x74, 0x75, 0x78, 0x79, 0x7a, 0x7b, 0x7c]],
  ['bridge', [0x0e]],
];
const CATEGORY_BY_DEVICE_TYPE = new Map<unknown, DeviceCategory>(
  DEVICE_TYPES_BY_CATEGORY.flatMap(([category, deviceTypes]) =>
    deviceTypes.map((deviceType) => [deviceType, category] as const),
  ),
);

const LOW_BATTERY_PERCENT = 15;

function readEndpointList(value: unknown): number[] {
  return readList(value).filter((endpoint) => typeof endpoint === 'number');
}

/** The root's parts list names every other endpoint. Without it, the attribute paths do. */
function listEndpoints(attributes: AttributeTree, isBridge: boolean): number[] {
  const parts = readEndpointList(attributes[PATH.partsList]);
  // A bridge adds endpoints at run time, so its cached parts list can lag.
  if (parts.length > 0 && !isBridge) return [0, ...parts];
  return listUnique(Object.keys(attributes).map((path) => parseInt(path, 10)))
    .filter(Number.isInteger)
    .sort((first, second) => first - second);
}

function isBridgedEndpoint(attributes: AttributeTree, endpoint: number): boolean {
  const prefix = `${endpoint}/${CLUSTER.bridgedBasicInformation}/`;
  return (
    endpoint !== 0 &&
    (prefix + BASIC_ATTRIBUTE.reachable in attributes ||
      prefix + BASIC_ATTRIBUTE.nodeLabel in attributes)
  );
}

export interface EndpointGroups {
  /** Endpoints of the node itself. */
  ownEndpoints: number[];
  /** Each bridged device's endpoints, by the endpoint that holds its basic information. */
  bridgedEndpoints: Map<number, number[]>;
}

export function groupEndpoints(attributes: AttributeTree, isBridge: boolean): EndpointGroups {
  const endpoints = listEndpoints(attributes, isBridge);
  const bridgedEndpoints = new Map<number, number[]>();
  endpoints.forEach((endpoint) => {
    if (!isBridgedEndpoint(attributes, endpoint)) return;
    const parts = attributes[`${endpoint}/${CLUSTER.descriptor}/${DESCRIPTOR_ATTRIBUTE.partsList}`];
    bridgedEndpoints.set(endpoint, [endpoint, ...readEndpointList(parts)]);
  });
  if (bridgedEndpoints.size === 0) return { ownEndpoints: endpoints, bridgedEndpoints };
  const bridged = new Set([...bridgedEndpoints.values()].flat());
  return { ownEndpoints: endpoints.filter((endpoint) => !bridged.has(endpoint)), bridgedEndpoints };
}

export function decodeCategory(
  attributes: AttributeTree,
  endpoints: number[],
): DeviceCategory | null {
  return findFirstValue(endpoints, (endpoint) => {
    // The root endpoint holds utility device types only.
    if (endpoint === 0) return null;
    const path = `${endpoint}/${CLUSTER.descriptor}/${DESCRIPTOR_ATTRIBUTE.deviceTypeList}`;
    return findFirstValue(readStructs(attributes[path], DEVICE_TYPE_FIELD), (row) =>
      CATEGORY_BY_DEVICE_TYPE.get(row[DEVICE_TYPE_FIELD.deviceType]),
    );
  });
}

export function decodeBattery(
  attributes: AttributeTree,
  endpoints: number[],
): BatteryStatus | null {
  return findFirstValue(endpoints, (endpoint) => {
    const prefix = `${endpoint}/${CLUSTER.powerSource}/`;
    const halfPercent = readUnsigned(
      attributes[prefix + POWER_ATTRIBUTE.halfPercentRemaining],
      200,
    );
    const chargeLevel = readUnsigned(attributes[prefix + POWER_ATTRIBUTE.chargeLevel], 2);
    if (halfPercent === null && chargeLevel === null) return null;
    const percent = halfPercent === null ? null : Math.round(halfPercent / 2);
    return {
      percent,
      isLow: (chargeLevel ?? 0) > 0 || (percent !== null && percent <= LOW_BATTERY_PERCENT),
    };
  });
}
