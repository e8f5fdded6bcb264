import { createHash } from 'node:crypto';

import type { RecordFields } from '@/lib/model/record';
import {
  EMPTY_THREAD_DIAGNOSTICS,
  type NeighborRow,
  type ThreadDiagnostics,
} from '@/lib/model/thread';
import { createBorderRouterRecord } from '@/lib/sources/border-router-record';

import { createNode } from './records';

const EXT_PAN_ID = 'c41d77e0a2953b68';
const RSSI_BY_LQI = [-100, -92, -83, -60];

export interface MeshOptions {
  offline?: string[];
  fields?: Record<string, RecordFields>;
  thread?: Record<string, Partial<ThreadDiagnostics>>;
  /** By `Reporter>Neighbor`. */
  rows?: Record<string, Partial<NeighborRow>>;
  hiddenBorderRouter?: boolean;
}

export function getAddress(name: string) {
  return createHash('sha256').update(name).digest('hex').slice(0, 16);
}

function isSensor(name: string) {
  return name.startsWith('Sensor');
}

/**
 * Home Assistant's records of a mesh such as `Hub-Plug Plug-Sensor:2 Wifi`, where `:2` is a link's
 * LQI. `Hub…` is a border router, `Sensor…` is sleepy, `Wifi…` is off the mesh, `Unknown…` has no
 * record, and any other name is a router.
 */
export function buildMesh(description: string, options: MeshOptions = {}) {
  const edges = description.split(' ').map((edge) => edge.split(/[-:]/));
  const names = [...new Set(edges.flatMap((edge) => edge.slice(0, 2)))];

  const buildRow = (reporter: string, name: string, lqi: number): NeighborRow => ({
    extAddress: getAddress(name),
    rloc16: (names.indexOf(name) << 10) + Number(isSensor(name)),
    role: isSensor(name) ? 'sleepy_end_device' : 'router',
    isChild: isSensor(name),
    ageSeconds: 1,
    avgRssi: RSSI_BY_LQI[lqi],
    lastRssi: RSSI_BY_LQI[lqi],
    lqi,
    lqiOut: null,
    frameErrorRate: 0,
    messageErrorRate: 0,
    ...options.rows?.[`${reporter}>${name}`],
  });
  const buildThread = (name: string): ThreadDiagnostics => ({
    ...EMPTY_THREAD_DIAGNOSTICS,
    role: isSensor(name) ? 'sleepy_end_device' : 'router',
    extPanId: EXT_PAN_ID,
    partitionId: 1,
    neighbors: edges
      .filter(([first, second]) => second && (first === name || second === name))
      .map(([first, second, lqi = '3']) =>
        buildRow(name, first === name ? second : first, Number(lqi)),
      ),
    ...options.thread?.[name],
  });

  return names.flatMap((name) => {
    const reachable = !options.offline?.includes(name);
    if (name.startsWith('Unknown') || (name.startsWith('Hub') && !reachable)) return [];
    if (name.startsWith('Hub')) {
      return createBorderRouterRecord('home_assistant', {
        instanceName: name,
        vendorName: null,
        modelName: null,
        borderAgentId: null,
        extAddress: getAddress(options.hiddenBorderRouter ? `${name} announced` : name),
        thread: { extPanId: EXT_PAN_ID, ...options.thread?.[name] },
      });
    }
    const radio = name.startsWith('Wifi')
      ? { transport: 'wifi' }
      : {
          transport: 'thread',
          rawKeys: { extAddress: getAddress(name) },
          thread: buildThread(name),
        };
    return createNode('home_assistant', name, {
      reachable,
      cached: true,
      ...radio,
      ...options.fields?.[name],
    });
  });
}
