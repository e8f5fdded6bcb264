import type { Device } from '@/lib/model/device';
import type { ScanReport } from '@/lib/model/scan';

import { formatCount } from '../format';

const LIMITED_ITEM_COUNT = 12;

/** A statement and the list that backs it. Items are worded on demand, since most never fit. */
export interface FactSection {
  summary: string;
  itemCount: number;
  /** Set for a list of which only the start is of use. */
  maxItemCount?: number;
  describeItem: (index: number) => string;
}

/** The devices that a list covers. */
export interface FactScope {
  report: ScanReport;
  devices: readonly Device[];
  isWholeHome: boolean;
  getRoom: (device: Device) => string | null;
}

export function createSection<Item>(
  summary: string,
  items: readonly Item[] = [],
  describeItem: (item: Item) => string = String,
): FactSection {
  return {
    summary,
    itemCount: items.length,
    describeItem: (index) => describeItem(items[index] as Item),
  };
}

export function limitItems(section: FactSection): FactSection {
  return { ...section, maxItemCount: LIMITED_ITEM_COUNT };
}

/** "2 of your 40 devices are offline." The predicates are for one device and for several. */
export function describeShare(
  { devices, isWholeHome }: FactScope,
  count: number,
  singularPredicate: string,
  pluralPredicate: string,
): string {
  const group = `${isWholeHome ? 'your' : 'these'} ${formatCount(devices.length, 'device')}`;
  return `${count || 'None'} of ${group} ${count > 1 ? pluralPredicate : singularPredicate}.`;
}

/** Tests whether a record that names `deviceIds` belongs in the scope's lists. */
export function createScopeFilter({
  devices,
  isWholeHome,
}: FactScope): (deviceIds: readonly (string | null)[]) => boolean {
  const scopeIds = new Set<string | null>(devices.map((device) => device.id));
  return (deviceIds) => isWholeHome || deviceIds.some((id) => scopeIds.has(id));
}

/** The devices that have a value, lowest first. */
export function rankDevices(
  devices: readonly Device[],
  getValue: (device: Device) => number | null | undefined,
): Device[] {
  return devices
    .flatMap((device) => {
      const value = getValue(device);
      return typeof value === 'number' ? { device, value } : [];
    })
    .sort((first, second) => first.value - second.value)
    .map(({ device }) => device);
}
