import type { AvailabilityHistory, Outage } from '@/lib/model/source';
import { SECOND_MS, type TimeRange } from '@/lib/model/time';

import type { JoinedRecord } from './matter-records';
import { type EntityStates, UNAVAILABLE_STATE } from './registry';
import { type HistoryRow, historySchema } from './reply-schemas';
import type { SocketClient } from './socket-client';

/** Entity domains by how rarely their state changes. A power sensor can hold thousands of rows. */
const DOMAINS_BY_CHANGE_RATE = [
  'select',
  'number',
  'button',
  'update',
  'switch',
  'lock',
  'light',
  'fan',
  'cover',
  'binary_sensor',
  'event',
  'climate',
];

function getChangeRateRank(entityId: string): number {
  const index = DOMAINS_BY_CHANGE_RATE.findIndex((domain) => entityId.startsWith(`${domain}.`));
  return index === -1 ? DOMAINS_BY_CHANGE_RATE.length : index;
}

function selectEntityId({ record, row }: JoinedRecord, states: EntityStates): string | undefined {
  // An entity that a firmware update orphaned stays unavailable while its device works.
  const isOrphaned = (entityId: string): boolean =>
    record.reachable === true && states.get(entityId) === UNAVAILABLE_STATE;
  return row?.entities
    .map((entity) => entity.ei)
    .filter((entityId) => !isOrphaned(entityId))
    .sort((first, second) => getChangeRateRank(first) - getChangeRateRank(second))[0];
}

function extractOutages(rows: readonly HistoryRow[], range: TimeRange): Outage[] {
  const outages: Outage[] = [];
  for (const row of rows) {
    const at = Math.max(range.start, Math.round(row.lu * SECOND_MS));
    const lastOutage = outages.at(-1);
    const isOpen = lastOutage?.end === null;
    if (row.s === UNAVAILABLE_STATE && !isOpen) outages.push({ start: at, end: null });
    if (row.s !== UNAVAILABLE_STATE && isOpen) lastOutage.end = at;
  }
  return outages.filter((outage) => outage.end !== range.start && outage.start < range.end);
}

/** Reads the `unavailable` spans of one entity per device. Null when there is nothing to read. */
export async function fetchAvailabilityHistory(
  socket: SocketClient,
  joinedRecords: readonly JoinedRecord[],
  states: EntityStates,
  range: TimeRange,
): Promise<AvailabilityHistory | null> {
  const recordIdsByEntityId = new Map<string, string>();
  for (const joined of joinedRecords) {
    const entityId = selectEntityId(joined, states);
    if (entityId) recordIdsByEntityId.set(entityId, joined.record.id);
  }
  if (recordIdsByEntityId.size === 0) return null;

  const rowsByEntityId = await socket.sendCommand(
    {
      type: 'history/history_during_period',
      start_time: new Date(range.start).toISOString(),
      end_time: new Date(range.end).toISOString(),
      entity_ids: [...recordIdsByEntityId.keys()],
      minimal_response: true,
      no_attributes: true,
    },
    historySchema,
  );
  const outagesByRecordId = new Map<string, Outage[]>();
  recordIdsByEntityId.forEach((recordId, entityId) => {
    const rows = rowsByEntityId[entityId];
    if (rows) outagesByRecordId.set(recordId, extractOutages(rows, range));
  });
  return { ...range, outagesByRecordId };
}
