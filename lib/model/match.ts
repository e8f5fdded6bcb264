import type { ObservedRecord } from './record';
import type { Timestamp } from './time';

export const MATCH_STATES = ['auto', 'manual', 'separate'] as const;
export type MatchState = (typeof MATCH_STATES)[number];

export const UNMATCHED_REASONS = ['name_and_model', 'name_only', 'shared_key', 'no_key'] as const;
export type UnmatchedReason = (typeof UNMATCHED_REASONS)[number];

/** An observed record after matching. */
export interface SourceRecord extends ObservedRecord {
  deviceId: string;
  sourceName: string;
  matchConfidence: number;
  matchState: MatchState;
  /** Non-null while the record awaits a decision in Matching Review. */
  unmatchedReason: UnmatchedReason | null;
  /** Records that may be the same device. */
  candidateRecordIds: string[];
  /** The unreachable duplicate of a node that was paired again. */
  leftover: boolean;
  /** Carried over from an earlier scan, because its source did not report it in this one. */
  stale: boolean;
  /** The last scan in which the source listed it. */
  listedAt: Timestamp;
}

/** Lists each field, since spreading this many gives an object that is slow to build and to read. */
export function createUnmatchedRecord(record: ObservedRecord, listedAt: Timestamp): SourceRecord {
  return {
    id: record.id,
    source: record.source,
    channel: record.channel,
    kind: record.kind,
    cached: record.cached,
    incomplete: record.incomplete,
    reachable: record.reachable,
    userName: record.userName,
    nodeLabel: record.nodeLabel,
    productName: record.productName,
    vendorName: record.vendorName,
    room: record.room,
    firmwareVersion: record.firmwareVersion,
    category: record.category,
    rawKeys: record.rawKeys,
    bridgeRecordId: record.bridgeRecordId,
    transport: record.transport,
    thread: record.thread,
    rebootCount: record.rebootCount,
    bootReason: record.bootReason,
    battery: record.battery,
    wifiRssi: record.wifiRssi,
    fabricTable: record.fabricTable,
    deviceId: '',
    sourceName: record.userName ?? record.nodeLabel ?? record.productName ?? '',
    matchConfidence: 1,
    matchState: 'auto',
    unmatchedReason: null,
    candidateRecordIds: [],
    leftover: false,
    stale: false,
    listedAt,
  };
}
