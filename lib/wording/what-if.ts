import type { WhatIfResult } from '@/lib/analysis/compare/what-if';
import type { OutcomeGroup } from '@/lib/map/what-if-scene';
import { type Grade, getGradeRank } from '@/lib/model/grade';
import { getRoutePath, indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { getDeviceName } from './device-names';
import { formatCount } from './format';
import { STATUS_LABELS } from './map';

export interface UnplugVerdict {
  kind: 'unknown' | 'cut_off' | 'uncertain' | 'safe';
  title: string;
  detail: string;
}

export const UNPLUG_OUTCOME_TEXTS = {
  cut_off: 'These would have no known way to a border router.',
  uncertain:
    'Battery devices report only their parent. They would look for another, and may or may not find one in range.',
  rerouted: 'These already have another way to a border router.',
};

export function describeUnplugVerdict(report: ScanReport, result: WhatIfResult): UnplugVerdict {
  const name = getDeviceName(report, result.removedDeviceId);
  const cutOffCount = result.cutOffDeviceIds.length;
  const uncertainCount = result.uncertainDeviceIds.length;
  const reroutedCount = result.reroutedDeviceIds.length;
  if (!result.isPredictable) {
    return {
      kind: 'unknown',
      title: 'There is no way to tell',
      detail: `No device in this scan reports a link to ${name}. To find out, unplug it, wait a few minutes and scan again.`,
    };
  }
  if (cutOffCount > 0) {
    const others = uncertainCount > 0 ? ` ${uncertainCount} more might drop out too.` : '';
    return {
      kind: 'cut_off',
      title: `${formatCount(cutOffCount, 'device')} would be cut off`,
      detail: `${name} is ${cutOffCount === 1 ? 'its' : 'their'} only known way to your home network.${others}`,
    };
  }
  if (uncertainCount > 0) {
    return {
      kind: 'uncertain',
      title: `${formatCount(uncertainCount, 'device')} might drop out`,
      detail: `Without ${name}, ${uncertainCount === 1 ? 'it' : 'they'} would need another router in range.`,
    };
  }
  return {
    kind: 'safe',
    title: 'Nothing would be cut off',
    detail:
      reroutedCount > 0
        ? `Without ${name}, ${formatCount(reroutedCount, 'device')} would take another route.`
        : `No device in this scan depends on ${name}.`,
  };
}

/** What the prediction rests on, and whom it leaves out. */
export function describeUnplugBasis(report: ScanReport, result: WhatIfResult): string {
  const devicesById = indexDevices(report.devices);
  const networkId = devicesById.get(result.removedDeviceId)?.networkId;
  const coveredIds = new Set([result.removedDeviceId, ...result.cutOffDeviceIds]);
  const unroutedCount = report.routes.filter(({ deviceId, hopCount, lastKnown }) => {
    const device = devicesById.get(deviceId);
    const isPeer = device?.networkId === networkId && !device?.unidentified;
    return isPeer && hopCount === null && !lastKnown && !coveredIds.has(deviceId);
  }).length;
  const routes =
    report.scan.measurements.routeCertainty === 'measured' ? 'links' : 'estimated routes';
  const omission =
    unroutedCount > 0
      ? ` It leaves out ${formatCount(unroutedCount, 'device')} with no known route.`
      : '';
  return `A prediction from this scan's ${routes}.${omission}`;
}

export function describeOutcomeGroup({ outcome, deviceIds }: OutcomeGroup): string {
  return `${STATUS_LABELS[outcome]} (${deviceIds.length})`;
}

/** Explains a grade that does not fall although devices may be lost. */
export function describeGradeCaveat({ scan }: ScanReport, result: WhatIfResult): string | null {
  const [before, after] = [scan.meshGrade, result.grades.meshGrade];
  const lostCount = result.cutOffDeviceIds.length + result.uncertainDeviceIds.length;
  if (!before || !after || lostCount === 0 || getGradeRank(after) > getGradeRank(before))
    return null;
  return 'The grade rates the mesh that is left, not the devices that drop out.';
}

export function describeGradeMove(before: Grade | null, after: Grade | null): string {
  if (after === null) return 'The mesh grade could not be measured';
  if (before === null) return `The mesh grade would be ${after}`;
  if (before === after) return `The mesh grade would stay at ${after}`;
  const verb = getGradeRank(after) > getGradeRank(before) ? 'fall' : 'rise';
  return `The mesh grade would ${verb} from ${before} to ${after}`;
}

export function describeNewRoute(
  report: ScanReport,
  result: WhatIfResult,
  deviceId: string,
): string {
  const nextHopIds = getRoutePath(result.routes, deviceId).slice(1);
  return `Through ${nextHopIds.map((id) => getDeviceName(report, id)).join(' → ')}`;
}
