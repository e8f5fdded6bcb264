import { type Device, isRouter, isRouteRoot } from '@/lib/model/device';
import {
  getGradeRank,
  type Grade,
  GRADES,
  SUB_GRADE_KEYS,
  type SubGradeKey,
  type SubGrades,
} from '@/lib/model/grade';
import { groupLinksByReporter, groupLinksByTarget, indexDevices } from '@/lib/model/report-index';
import type { MeshGrades, MeshMeasurements, RouteCertainty } from '@/lib/model/scan';
import type { Link, Route, ThreadNetwork } from '@/lib/model/topology';

import { THRESHOLDS } from '../thresholds';
import { gradeByMaximum, gradeByMinimum } from './grade-scale';

export interface GradedMesh {
  devices: readonly Device[];
  links: readonly Link[];
  /** A device whose route is a last known one counts as unreachable. */
  routes: readonly Route[];
  networks: readonly ThreadNetwork[];
  routeCertainty: RouteCertainty;
}

function measureRoutes({
  devices,
  links,
  routes,
}: GradedMesh): Pick<MeshMeasurements, 'routerCount' | 'coveredRouterCount' | 'maxHopCount'> {
  const devicesById = indexDevices(devices);
  const linksByReporter = groupLinksByReporter(links);
  const isLinked = ({ id }: Device): boolean =>
    linksByReporter.has(id) || groupLinksByTarget(links).has(id);
  const rootedNetworkIds = new Set(
    devices
      .filter((device) => isRouteRoot(device) && isLinked(device))
      .map((device) => device.networkId),
  );
  let routerCount = 0;
  let coveredRouterCount = 0;
  let maxHopCount = 0;
  routes.forEach(({ deviceId, hopCount, lastKnown, estimated }) => {
    const device = devicesById.get(deviceId);
    if (!device || lastKnown || device.unidentified || device.isBorderRouter) return;
    if (hopCount !== null && hopCount > maxHopCount) maxHopCount = hopCount;
    if (!isRouter(device)) return;
    // Having no route is a measurement only where no link on the way can be invisible.
    if (hopCount !== null || (!estimated && rootedNetworkIds.has(device.networkId))) routerCount++;
    if (hopCount !== null && hopCount <= THRESHOLDS.coveredHopCount) coveredRouterCount++;
  });
  return { routerCount, coveredRouterCount, maxHopCount: maxHopCount || null };
}

function measureLinks({
  links,
  routes,
}: GradedMesh): Pick<MeshMeasurements, 'linkCount' | 'medianLqi'> {
  const offlineIds = new Set(
    routes.filter((route) => route.lastKnown).map((route) => route.deviceId),
  );
  const lqiValues: number[] = [];
  links.forEach(({ lqi, lastKnown, fromDeviceId }) => {
    if (lqi !== null && !lastKnown && !offlineIds.has(fromDeviceId)) lqiValues.push(lqi);
  });
  const sorted = new Uint8Array(lqiValues).sort();
  const lower = sorted[Math.floor((sorted.length - 1) / 2)];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return {
    linkCount: sorted.length,
    medianLqi: lower === undefined || upper === undefined ? null : (lower + upper) / 2,
  };
}

function gradeCoverage({
  routerCount,
  coveredRouterCount,
  maxHopCount,
}: MeshMeasurements): Grade | null {
  if (routerCount === 0) return maxHopCount === null ? null : 'A';
  return gradeByMinimum(
    (100 * coveredRouterCount) / routerCount,
    THRESHOLDS.minCoveragePercentByGrade,
  );
}

function gradePartition(partitionCount: number | null): Grade | null {
  if (partitionCount === null) return null;
  return partitionCount > 1 ? 'F' : 'A';
}

/** Of equally low sub-grades, the last, so that a split is named before what it causes. */
export function findWorstSubGrade(subGrades: SubGrades): { key: SubGradeKey; grade: Grade } | null {
  let worst: { key: SubGradeKey; grade: Grade } | null = null;
  for (const key of SUB_GRADE_KEYS) {
    const grade = subGrades[key];
    if (grade && (!worst || getGradeRank(grade) >= getGradeRank(worst.grade)))
      worst = { key, grade };
  }
  return worst;
}

/** The lowest sub-grade plus one letter. One measured sub-grade gives no letter, unless it is F. */
export function combineSubGrades(subGrades: SubGrades): Grade | null {
  const worst = findWorstSubGrade(subGrades);
  const measuredCount = SUB_GRADE_KEYS.filter((key) => subGrades[key] !== null).length;
  if (!worst || (measuredCount < 2 && worst.grade !== 'F')) return null;
  return GRADES[getGradeRank(worst.grade) - 1] ?? 'A';
}

export function gradeMesh(mesh: GradedMesh): MeshGrades {
  const measurements: MeshMeasurements = {
    ...measureRoutes(mesh),
    ...measureLinks(mesh),
    partitionCount:
      mesh.networks.reduce((most, { partitions }) => Math.max(most, partitions.length), 0) || null,
    routeCertainty: mesh.routeCertainty,
  };
  const { maxHopCount, medianLqi } = measurements;
  const subGrades: SubGrades = {
    coverage: gradeCoverage(measurements),
    depth: maxHopCount === null ? null : gradeByMaximum(maxHopCount, THRESHOLDS.maxHopCountByGrade),
    linkQuality:
      medianLqi === null ? null : gradeByMinimum(medianLqi, THRESHOLDS.minMedianLqiByGrade),
    partition: gradePartition(measurements.partitionCount),
  };
  return { meshGrade: combineSubGrades(subGrades), subGrades, measurements };
}
