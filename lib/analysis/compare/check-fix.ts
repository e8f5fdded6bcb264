import isDeepEqual from 'fast-deep-equal';

import type { Change } from '@/lib/model/change';
import type { Finding, FindingKind } from '@/lib/model/finding';
import type { FindingEvidence } from '@/lib/model/finding-evidence';
import { groupRecordsByDevice, indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { compareScans } from './compare-scans';
import { listConcernedIds } from '../findings/dismissals';

export type FixVerdict = 'fixed' | 'better' | 'same' | 'worse' | 'not_refreshed';

export interface FixCheck {
  verdict: FixVerdict;
  /** The same finding in the new scan, or the one that took its place. */
  findingAfter: Finding | null;
  changes: Change[];
}

/** Kinds that rest on attributes, which a controller caches. Reachability is always current. */
const ATTRIBUTE_BASED_KINDS: FindingKind[] = [
  'split_network',
  'rebooting',
  'interference',
  'weak_link_in_use',
  'separate_networks',
  'fabric_table_full',
  'single_point_of_failure',
];

/** Radio readings are noisy, so a smaller relative change in magnitude is ignored. */
const MAGNITUDE_TOLERANCE = 0.15;

/** The magnitude of one evidence item. Only magnitudes of the same finding are comparable. */
function measureEvidence(evidence: FindingEvidence): number {
  switch (evidence.kind) {
    case 'link': {
      const decibelsBelowGood = Math.max(0, -75 - (evidence.avgRssi ?? 0));
      return (
        decibelsBelowGood + 5 * (3 - (evidence.lqi ?? 3)) + 100 * (evidence.messageErrorRate ?? 0)
      );
    }
    case 'lossy_strong_links':
      return evidence.lossyCount;
    case 'busy_channel':
      return 10 * evidence.busyRate;
    case 'partitions':
      return evidence.sideSizes.slice(1).reduce((total, size) => total + size, 0);
    case 'reboots':
      return evidence.rebootCount;
    case 'drops':
      return Math.max(evidence.dropCount, evidence.detachCount);
    case 'shared_drops':
    case 'home_wide_drops':
      return evidence.dropCount;
    case 'source_disagreement':
      return evidence.deviceCount;
    case 'sole_path':
      return evidence.routerCount;
    case 'network':
      return 1;
    default:
      return 0;
  }
}

function measureFinding({ evidence }: Finding): number {
  return evidence.reduce((total, fact) => total + measureEvidence(fact), 0);
}

/** The attributes on which a finding of `kind` rests, as `report` holds them. */
function readAttributes(report: ScanReport, deviceId: string, kind: FindingKind): unknown {
  return groupRecordsByDevice(report.sourceRecords)
    .get(deviceId)
    ?.map(({ thread, rebootCount, fabricTable }) => {
      if (kind === 'split_network') return thread?.partitionId;
      if (kind === 'rebooting') return rebootCount;
      return kind === 'fabric_table_full' ? fabricTable : thread?.neighbors;
    });
}

/** A cache gives no timestamps, so only a changed value proves that it was read again. */
function wasRefreshed(finding: Finding, before: ScanReport, after: ScanReport): boolean {
  if (!ATTRIBUTE_BASED_KINDS.includes(finding.kind)) return true;
  const restsOnCounters = finding.evidence.every((evidence) => evidence.kind === 'busy_channel');
  const deviceIds =
    finding.culpritDeviceIds.length > 0 ? finding.culpritDeviceIds : finding.affectedDeviceIds;
  return deviceIds.some(
    (id) =>
      indexDevices(after.devices).get(id)?.cached === false ||
      (!restsOnCounters &&
        !isDeepEqual(
          readAttributes(before, id, finding.kind),
          readAttributes(after, id, finding.kind),
        )),
  );
}

function findSuccessor(finding: Finding, after: ScanReport): Finding | null {
  const sharesCulprit = (other: Finding): boolean =>
    other.kind === finding.kind &&
    other.culpritDeviceIds.some((id) => finding.culpritDeviceIds.includes(id));
  return (
    after.findings.find(({ id }) => id === finding.id) ?? after.findings.find(sharesCulprit) ?? null
  );
}

function decideVerdict(
  finding: Finding,
  successor: Finding | null,
  before: ScanReport,
  after: ScanReport,
): FixVerdict {
  const concernedIds = listConcernedIds(finding);
  const devicesAfter = concernedIds.flatMap((id) => indexDevices(after.devices).get(id) ?? []);
  const identifiedDevices = devicesAfter.filter((device) => !device.unidentified);
  if (identifiedDevices.length > 0 && !identifiedDevices.some((device) => device.observed))
    return 'not_refreshed';

  const offlineBefore = concernedIds.filter(
    (id) => indexDevices(before.devices).get(id)?.reachable === false,
  ).length;
  const offlineAfter = devicesAfter.filter((device) => device.reachable === false).length;
  if (offlineAfter > offlineBefore) return 'worse';
  if (offlineAfter > 0 && offlineAfter < offlineBefore) return 'better';
  if (!successor) return offlineAfter === 0 ? 'fixed' : 'same';

  if (successor.severity !== finding.severity)
    return successor.severity === 'problem' ? 'worse' : 'better';
  const magnitudeBefore = measureFinding(finding);
  const magnitudeAfter = measureFinding(successor);
  if (magnitudeAfter < magnitudeBefore * (1 - MAGNITUDE_TOLERANCE)) return 'better';
  if (magnitudeAfter > magnitudeBefore * (1 + MAGNITUDE_TOLERANCE)) return 'worse';
  return wasRefreshed(finding, before, after) ? 'same' : 'not_refreshed';
}

/** Compares a finding of the scan `before` with the state of its devices in the scan `after`. */
export function checkFix(finding: Finding, before: ScanReport, after: ScanReport): FixCheck {
  const concernedIds = new Set<string | null>(listConcernedIds(finding));
  const findingAfter = findSuccessor(finding, after);
  return {
    verdict: decideVerdict(finding, findingAfter, before, after),
    findingAfter,
    changes: compareScans(before, after).filter((change) => concernedIds.has(change.deviceId)),
  };
}
