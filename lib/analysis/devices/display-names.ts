import { groupBy } from '@/lib/util/collections';

import type { DeviceProfile } from './device-profile';

const SUFFIX_LENGTH = 4;

/** Tried in order until the names differ. The last always does. */
const QUALIFIERS: ((profile: DeviceProfile) => string | null | undefined)[] = [
  ({ device }) => device.room,
  ({ device: { hardwareKeys } }) =>
    (hardwareKeys.extAddress ?? hardwareKeys.serialNumber)?.slice(-SUFFIX_LENGTH).toUpperCase(),
  ({ device }) => `no. ${device.id.slice(1)}`,
];

/** Adds the room or the end of the address to names that would read alike. */
export function disambiguateNames(profiles: readonly DeviceProfile[], qualifierIndex = 0): void {
  const getQualifier = QUALIFIERS[qualifierIndex];
  if (!getQualifier) return;
  groupBy(profiles, ({ device }) => device.displayName.toLowerCase()).forEach((sameNameEntries) => {
    if (sameNameEntries.length === 1) return;
    const qualifiers = sameNameEntries.map(getQualifier);
    if (new Set(qualifiers).size > 1) {
      sameNameEntries.forEach(({ device }, index) => {
        const qualifier = qualifiers[index];
        if (qualifier) device.displayName += ` (${qualifier})`;
      });
    }
    disambiguateNames(sameNameEntries, qualifierIndex + 1);
  });
}
