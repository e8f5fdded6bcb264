import { JSONStringify } from 'json-with-bigint';

import {
  buildNodeAttributes,
  listMatterNodes,
  listPairedDevices,
  type PairedDevice,
} from './node-attributes';
import type { SimulatedHome, SimulatedOutage } from './types';

export const MATTER_ENTRY_ID = 'matter_entry';

/** Home Assistant restarted twice this week, which made every entity unavailable briefly. */
export const RESTARTS: SimulatedOutage[] = [
  { hoursAgo: 143, durationHours: 0.03 },
  { hoursAgo: 52, durationHours: 0.02 },
];

/** A server sends `lu`, in epoch seconds, where this has `hoursAgo`. */
export interface RelativeHistoryRow {
  s: string;
  hoursAgo: number;
}

/** WebSocket results by command. `thread/discover_routers` lists the subscription's events. */
export interface HomeAssistantReplies extends Record<string, unknown> {
  'thread/discover_routers': unknown[];
  'history/history_during_period': Record<string, RelativeHistoryRow[]>;
}

/** Home Assistant's diagnostics download for its Matter integration, as a lossless parse gives it. */
export function buildDiagnosticsDump(home: SimulatedHome): object {
  const info = {
    fabric_id: home.homeAssistantFabric.fabricId,
    compressed_fabric_id: BigInt(`0x${home.homeAssistantFabric.compressedId}`),
    schema_version: 11,
  };
  const nodes = listMatterNodes(home).map((device) => ({
    node_id: device.nodeId,
    interview_version: 6,
    available: device.online,
    is_bridge: device.role === 'bridge',
    attributes: buildNodeAttributes(home, device, 'home_assistant'),
  }));
  return {
    home_assistant: { version: '2026.11.0' },
    integration_manifest: { domain: 'matter' },
    data: { server: { info, nodes, events: [] } },
  };
}

export function buildDiagnosticsText(home: SimulatedHome): string {
  return JSONStringify(buildDiagnosticsDump(home));
}

function getRegistryId(device: PairedDevice): string {
  return `registry_${device.nodeId}_${device.endpoint ?? 0}`;
}

function getEntityId(device: PairedDevice): string {
  return `switch.device_${device.nodeId}_${device.endpoint ?? 0}`;
}

function buildRegistryRow(home: SimulatedHome, device: PairedDevice): object {
  const nodeId = device.nodeId.toString(16).padStart(16, '0');
  const instanceName = `${home.homeAssistantFabric.compressedId}-${nodeId}`.toUpperCase();
  return {
    id: getRegistryId(device),
    name: device.product.productName,
    name_by_user: device.name,
    manufacturer: device.product.vendorName,
    model: device.product.productName,
    serial_number: device.serialNumber,
    sw_version: '3.0.5',
    identifiers: [['matter', `deviceid_${instanceName}-${device.endpoint ?? 'MatterNodeDevice'}`]],
    area_id: device.room,
    disabled_by: null,
  };
}

function buildHistoryRows(device: PairedDevice): RelativeHistoryRow[] {
  const rows = [...RESTARTS, ...device.outages].flatMap(({ hoursAgo, durationHours }) => [
    { s: 'unavailable', hoursAgo },
    { s: 'off', hoursAgo: hoursAgo - durationHours },
  ]);
  rows.push({ s: 'off', hoursAgo: 240 });
  if (!device.online) rows.push({ s: 'unavailable', hoursAgo: 1 });
  return rows.sort((first, second) => second.hoursAgo - first.hoursAgo);
}

function buildRouterEvents(home: SimulatedHome): object[] {
  return home.devices.flatMap(({ borderRouter, network, name, online }) => {
    if (!borderRouter || !network || !online) return [];
    const data = {
      instance_name: name,
      border_agent_id: borderRouter.agentId,
      extended_address: borderRouter.announcedAddress,
      extended_pan_id: network.extPanId,
      model_name: borderRouter.model.meshcopModel,
      network_name: network.name,
      server: `${name.replaceAll(' ', '-')}.local.`,
      thread_version: '1.3.0',
      vendor_name: borderRouter.model.meshcopVendor,
    };
    return [{ type: 'router_discovered', key: borderRouter.announcedAddress, data }];
  });
}

export function buildHomeAssistantReplies(home: SimulatedHome): HomeAssistantReplies {
  const devices = listPairedDevices(home);
  const unrelatedDevice = {
    id: 'zigbee_bulb',
    name: 'Zigbee Bulb',
    identifiers: [['zha', '00:11']],
  };
  return {
    'config_entries/get': [
      { entry_id: MATTER_ENTRY_ID, domain: 'matter', state: 'loaded' },
      { entry_id: 'thread_entry', domain: 'thread', state: 'loaded' },
    ],
    'config/area_registry/list': [...home.roomByGridCell.values()].map((name) => ({
      area_id: name,
      name,
    })),
    'config/device_registry/list': [
      ...devices.map((device) => buildRegistryRow(home, device)),
      unrelatedDevice,
    ],
    'config/entity_registry/list_for_display': {
      entity_categories: { 0: 'config', 1: 'diagnostic' },
      entities: devices.map((device) => ({
        ei: getEntityId(device),
        pl: 'matter',
        di: getRegistryId(device),
      })),
    },
    get_states: devices.map((device) => ({
      entity_id: getEntityId(device),
      state: device.online ? 'off' : 'unavailable',
      attributes: { friendly_name: device.name },
    })),
    'thread/discover_routers': buildRouterEvents(home),
    'matter/network_topology': { nodes: [], connections: [] },
    'history/history_during_period': Object.fromEntries(
      devices.map((device) => [getEntityId(device), buildHistoryRows(device)]),
    ),
  };
}
