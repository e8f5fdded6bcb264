import {
  createRecord,
  type ObservedRecord,
  type RecordFields,
  type SourceChannel,
} from '@/lib/model/record';
import type { HomeSource } from '@/lib/model/source';
import {
  EMPTY_THREAD_DIAGNOSTICS,
  type NeighborRow,
  type ThreadDiagnostics,
} from '@/lib/model/thread';
import { groupBy } from '@/lib/util/collections';

const LAMP_KEYS = { extAddress: '5ec7a91b3d20f684', serialNumber: 'LM7K2Q94', vendorId: 0x7a01 };
const PLUG_KEYS = { extAddress: '92b04e6dc815a73f', serialNumber: 'PL3X8R51', vendorId: 0x7a02 };

const LOW_RSSI_PLUG_ROW: NeighborRow = {
  extAddress: PLUG_KEYS.extAddress,
  rloc16: 0x0800,
  role: 'router',
  isChild: false,
  ageSeconds: 5,
  avgRssi: -90,
  lastRssi: -91,
  lqi: 2,
  lqiOut: 2,
  frameErrorRate: 0.04,
  messageErrorRate: 0,
};

function seedRecord(
  channel: SourceChannel,
  userName: string,
  fields: RecordFields,
): ObservedRecord {
  return createRecord(channel, 'node', userName, {
    userName,
    reachable: true,
    transport: 'thread',
    ...fields,
  });
}

function buildRouterDiagnostics(fields: Partial<ThreadDiagnostics>): ThreadDiagnostics {
  return {
    ...EMPTY_THREAD_DIAGNOSTICS,
    role: 'router',
    extPanId: 'c41d77e0a2953b68',
    partitionId: 101,
    ...fields,
  };
}

const RECORD_SETS = {
  shared_address: [
    seedRecord('home', 'Desk Lamp', { rawKeys: { extAddress: LAMP_KEYS.extAddress } }),
    seedRecord('home_assistant', 'Office light', { rawKeys: LAMP_KEYS }),
  ],
  same_name: [
    seedRecord('home', 'Desk Lamp', {
      productName: 'Glow A19',
      room: 'Office',
      rawKeys: LAMP_KEYS,
    }),
    seedRecord('home_assistant', 'Desk Lamp', {
      productName: 'Energy Plug',
      room: 'Study',
      rawKeys: PLUG_KEYS,
    }),
  ],
  weak_neighbor: [
    seedRecord('matter', 'Desk Lamp', {
      rawKeys: LAMP_KEYS,
      thread: buildRouterDiagnostics({ neighbors: [LOW_RSSI_PLUG_ROW] }),
    }),
    seedRecord('matter', 'Hall Plug', { rawKeys: PLUG_KEYS, thread: buildRouterDiagnostics({}) }),
  ],
  two_partitions: [
    seedRecord('matter', 'Desk Lamp', { rawKeys: LAMP_KEYS, thread: buildRouterDiagnostics({}) }),
    seedRecord('matter', 'Hall Plug', {
      rawKeys: PLUG_KEYS,
      thread: buildRouterDiagnostics({ partitionId: 202 }),
    }),
  ],
};

export type SeededRecordSet = keyof typeof RECORD_SETS;
export const SEEDED_RECORD_SETS = Object.keys(RECORD_SETS) as SeededRecordSet[];

/** Record-level stand-ins: one source per channel, each returning fixed records. */
export function createSeededSources(recordSet: SeededRecordSet): HomeSource[] {
  return [...groupBy(RECORD_SETS[recordSet], (record) => record.channel)].map(
    ([channel, records]) => ({
      channel,
      fetchRecords: () => Promise.resolve({ records, listedKinds: ['node'], issues: [] }),
    }),
  );
}
