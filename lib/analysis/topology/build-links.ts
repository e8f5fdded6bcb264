import type { SourceRecord } from '@/lib/model/match';
import { groupLinksByReporter } from '@/lib/model/report-index';
import type { NeighborRow } from '@/lib/model/thread';
import type { Link } from '@/lib/model/topology';
import { indexBy } from '@/lib/util/collections';

import { type AddressEntry, AddressIndex } from './address-index';
import { isWeakLink } from './link-quality';
import type { DeviceProfile } from '../devices/device-profile';

/** A device's neighbour table. `links[i]` is made from `rows[i]`. */
export interface LinkedTable {
  profile: DeviceProfile;
  record: SourceRecord;
  rows: NeighborRow[];
  links: Link[];
}

/** What the previous scan's links were built from. */
export interface PreviousLinks {
  links: readonly Link[];
  addressEntries: readonly AddressEntry[];
  /** The records whose tables were linked, by device id. */
  tableRecords: ReadonlyMap<string, SourceRecord | undefined>;
}

function isSameRow(row: NeighborRow, previous: NeighborRow | undefined): boolean {
  return (
    row === previous ||
    (row.extAddress === previous?.extAddress &&
      row.rloc16 === previous.rloc16 &&
      row.avgRssi === previous.avgRssi &&
      row.lastRssi === previous.lastRssi &&
      row.lqi === previous.lqi &&
      row.lqiOut === previous.lqiOut &&
      row.frameErrorRate === previous.frameErrorRate &&
      row.messageErrorRate === previous.messageErrorRate)
  );
}

function isSameEntry(entry: AddressEntry, previous: AddressEntry | undefined): boolean {
  return (
    entry.deviceId === previous?.deviceId &&
    entry.networkId === previous.networkId &&
    entry.rloc16 === previous.rloc16 &&
    entry.isOffline === previous.isOffline &&
    entry.extAddresses.length === previous.extAddresses.length &&
    entry.extAddresses.every((address, index) => address === previous.extAddresses[index])
  );
}

/** Both versions of every entry that was added, changed or removed. */
function listChangedEntries(
  entries: readonly AddressEntry[],
  previousEntries: readonly AddressEntry[],
): AddressEntry[] {
  // Entries mostly keep their index, so only the others need a look-up by id.
  const isUnchangedAt = entries.map((entry, index) => isSameEntry(entry, previousEntries[index]));
  const outdatedById = indexBy(
    previousEntries.filter((_, index) => !isUnchangedAt[index]),
    (entry) => entry.deviceId,
  );
  const changedEntries: AddressEntry[] = [];
  for (const entry of entries.filter((_, index) => !isUnchangedAt[index])) {
    if (isSameEntry(entry, outdatedById.get(entry.deviceId))) outdatedById.delete(entry.deviceId);
    else changedEntries.push(entry);
  }
  return [...changedEntries, ...outdatedById.values()];
}

/** The returned function gives a device's previous links if neither its rows nor their targets changed. */
function createLinkReuser(
  entries: readonly AddressEntry[],
  previous: PreviousLinks,
): (deviceId: string, rows: NeighborRow[]) => Link[] | undefined {
  const changedEntries = listChangedEntries(entries, previous.addressEntries);
  const changedAddresses = new Set<string | null>(
    changedEntries.flatMap((entry) => entry.extAddresses),
  );
  // Whether an address is shared decides whether its other holders are joined by RLOC16.
  const isChangedAddress = (address: string): boolean => changedAddresses.has(address);
  const affectedEntries = changedEntries.concat(
    entries.filter((entry) => entry.extAddresses.some(isChangedAddress)),
  );
  const changedRloc16s = new Set<number | null>(
    affectedEntries.flatMap((entry) => entry.rloc16 ?? []),
  );
  const changedDeviceIds = new Set(changedEntries.map((entry) => entry.deviceId));
  const hasChangedTarget = (row: NeighborRow): boolean =>
    changedAddresses.has(row.extAddress) || changedRloc16s.has(row.rloc16);
  const linksByReporter = groupLinksByReporter(previous.links);
  return (deviceId, rows) => {
    const previousRows = previous.tableRecords.get(deviceId)?.thread?.neighbors;
    const isReusable =
      rows.length === previousRows?.length &&
      !changedDeviceIds.has(deviceId) &&
      rows.every((row, index) => isSameRow(row, previousRows[index])) &&
      (changedEntries.length === 0 || !rows.some(hasChangedTarget));
    return isReusable ? linksByReporter.get(deviceId) : undefined;
  };
}

export interface LinkResult {
  tables: LinkedTable[];
  relinkedDeviceCount: number;
}

/** Builds one link per row of each device's most trusted table. `entries[i]` is for `profiles[i]`. */
export function buildLinks(
  profiles: readonly DeviceProfile[],
  entries: readonly AddressEntry[],
  hasRoundedValues: boolean,
  previous: PreviousLinks | null,
): LinkResult {
  const addressIndex = new AddressIndex(entries, hasRoundedValues);
  const reuseLinks = previous && createLinkReuser(entries, previous);
  const result: LinkResult = { tables: [], relinkedDeviceCount: 0 };
  profiles.forEach((profile, index) => {
    const record = profile.records.find(({ thread }) => thread?.neighbors?.length);
    const rows = record?.thread?.neighbors;
    const reporter = entries[index];
    if (!record || !rows || !reporter) return;
    let links = reuseLinks?.(reporter.deviceId, rows);
    if (!links) {
      result.relinkedDeviceCount++;
      links = rows.map((row) => ({
        fromDeviceId: reporter.deviceId,
        toDeviceId: addressIndex.resolveRow(row, reporter),
        avgRssi: row.avgRssi,
        lastRssi: row.lastRssi,
        lqi: row.lqi,
        lqiOut: row.lqiOut,
        frameErrorRate: row.frameErrorRate,
        messageErrorRate: row.messageErrorRate,
        weak: isWeakLink(row),
        lastKnown: reporter.isOffline,
      }));
    }
    result.tables.push({ profile, record, rows, links });
  });
  return result;
}
