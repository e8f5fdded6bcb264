import { measureScanCoverage } from '@/lib/analysis/scoring/scan-coverage';
import type { ScanReport } from '@/lib/model/scan';

import { formatShortDate } from './calendar';
import { formatCount } from './format';

/** Null unless most devices could not be checked. */
export function describeUncheckedDevices(report: ScanReport): string | null {
  const { isMostlyUnchecked, checkedCount, deviceCount } = measureScanCoverage(report);
  if (!isMostlyUnchecked) return null;
  return checkedCount === 0
    ? 'No device could be checked'
    : `Only ${checkedCount} of ${formatCount(deviceCount, 'device')} could be checked`;
}

export function describeOutdatedDevices(report: ScanReport): string | null {
  const { outdatedCount, outdatedReadAt, deviceCount } = measureScanCoverage(report);
  if (outdatedReadAt === null) return null;
  return `${outdatedCount} of ${formatCount(deviceCount, 'device')} ${outdatedCount === 1 ? 'has' : 'have'} not been read since ${formatShortDate(outdatedReadAt)}`;
}

/** Sentences on the devices that a scan says nothing current about. */
export function listCoverageCaveats(report: ScanReport): string[] {
  return [describeUncheckedDevices(report), describeOutdatedDevices(report)].flatMap((text) =>
    text === null ? [] : `${text}.`,
  );
}
