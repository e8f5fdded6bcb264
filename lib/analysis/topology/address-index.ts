import type { RouterLabel } from '@/lib/model/decisions';
import { type NeighborRow, roundToDouble } from '@/lib/model/thread';
import { appendToGroup } from '@/lib/util/collections';

import type { DeviceProfile } from '../devices/device-profile';
import { isUsableHexKey } from '../matching/match-keys';

/** All that resolving a table row reads of a device. */
export interface AddressEntry {
  deviceId: string;
  networkId: string | null;
  rloc16: number | null;
  extAddresses: string[];
  isOffline: boolean;
}

export function buildAddressEntries(
  profiles: readonly DeviceProfile[],
  routerLabels: readonly RouterLabel[],
): AddressEntry[] {
  const addressesByBorderRouterId = new Map(
    routerLabels.map((label) => [label.borderRouterDeviceId, label.extAddress]),
  );
  return profiles.map(({ device, allRecords }) => {
    const extAddresses = allRecords
      .map((record) => record.rawKeys.extAddress)
      .concat(addressesByBorderRouterId.get(device.id) ?? null)
      .filter((address, index, addresses) => addresses.indexOf(address) === index)
      .filter(isUsableHexKey);
    const { id: deviceId, networkId, rloc16 } = device;
    return { deviceId, networkId, rloc16, extAddresses, isOffline: device.reachable === false };
  });
}

function findOnlyEntry(entries: AddressEntry[]): AddressEntry | undefined {
  // An RLOC16 is reassigned after its node detaches.
  const candidates = entries.length > 1 ? entries.filter((entry) => !entry.isOffline) : entries;
  return candidates.length === 1 ? candidates[0] : undefined;
}

/** Resolves neighbour-table rows to device ids. */
export class AddressIndex {
  private readonly entriesByAddress = new Map<string, AddressEntry[]>();
  private readonly addresslessEntriesByRloc16 = new Map<number | null, AddressEntry[]>();

  constructor(
    entries: readonly AddressEntry[],
    private readonly hasRoundedValues: boolean,
  ) {
    entries.forEach((entry) => {
      entry.extAddresses.forEach((address) => {
        appendToGroup(this.entriesByAddress, this.normalizeAddress(address), entry);
      });
    });
    const isUnique = (address: string): boolean => this.listEntriesByAddress(address).length === 1;
    entries.forEach((entry) => {
      if (entry.rloc16 !== null && !entry.extAddresses.some(isUnique)) {
        appendToGroup(this.addresslessEntriesByRloc16, entry.rloc16, entry);
      }
    });
  }

  /** Once any input is rounded, addresses can be compared only as doubles. */
  normalizeAddress(address: string): string {
    return this.hasRoundedValues ? roundToDouble(address).toString(16).padStart(16, '0') : address;
  }

  private listEntriesByAddress(address: string): AddressEntry[] {
    return this.entriesByAddress.get(this.normalizeAddress(address)) ?? [];
  }

  /** For a device whose address is unknown, or shared with another. */
  private findByRloc16(
    row: NeighborRow,
    reporter: AddressEntry,
    holders: AddressEntry[],
  ): AddressEntry | undefined {
    const isPeer = (entry: AddressEntry): boolean =>
      entry !== reporter && entry.networkId === reporter.networkId;
    return (
      findOnlyEntry(this.addresslessEntriesByRloc16.get(row.rloc16)?.filter(isPeer) ?? []) ??
      findOnlyEntry(holders.filter((entry) => entry.rloc16 === null && isPeer(entry)))
    );
  }

  /** The id of the device that `row` describes, or an id for it as an unidentified node. */
  resolveRow(row: NeighborRow, reporter: AddressEntry): string {
    const holders = row.extAddress === null ? [] : this.listEntriesByAddress(row.extAddress);
    const entry =
      holders.length === 1 && holders[0] !== reporter
        ? holders[0]
        : this.findByRloc16(row, reporter, holders);
    if (entry) return entry.deviceId;
    return row.extAddress === null
      ? `u-${reporter.networkId}-${row.rloc16}`
      : `u-${this.normalizeAddress(row.extAddress)}`;
  }
}
