import { findWorstSubGrade } from '@/lib/analysis/scoring/mesh-grades';
import { listIdentifiedDevices } from '@/lib/model/device';
import type { Grade, SubGradeKey } from '@/lib/model/grade';
import type { MeshGrades, RouteCertainty, ScanReport } from '@/lib/model/scan';
import { type ThreadNetwork, UNKNOWN_NETWORK_ID } from '@/lib/model/topology';

import { formatCount } from './format';

const HEADLINES: Record<Grade, string> = {
  A: 'Your mesh is strong',
  B: 'Your mesh is good',
  C: 'Your mesh is stretched',
  D: 'Your mesh needs work',
  F: 'Your mesh is failing',
};

const WEAKNESSES: Record<SubGradeKey, string> = {
  coverage: 'Coverage is its weakest point: some routers are far from a border router.',
  depth: 'Depth is its weakest point: messages need many hops to reach some devices.',
  linkQuality: 'Link quality is its weakest point: many devices hear each other faintly.',
  partition:
    'Partition is its weakest point: the network has split into parts that cannot reach each other.',
};

const CERTAINTY_LABELS: Record<RouteCertainty, string | null> = {
  measured: null,
  estimated: 'Estimated',
  at_best: 'Estimated, at best',
};

export function describeMeshHeadline({ meshGrade }: MeshGrades): string {
  return meshGrade ? HEADLINES[meshGrade] : 'Mesh grade not measured';
}

/** Names the worst sub-grade. */
export function describeMeshWeakness({ meshGrade, subGrades }: MeshGrades): string {
  const worst = findWorstSubGrade(subGrades);
  if (!meshGrade || !worst) return 'No reachable device shared enough Thread data for a grade.';
  return worst.grade === 'A' ? 'Everything that was measured earns an A.' : WEAKNESSES[worst.key];
}

/** Null unless offline Thread devices, which the grade leaves out, make it look too good. */
export function describeGradeExclusion({ scan, devices }: ScanReport): string | null {
  const offlineCount = listIdentifiedDevices(devices).filter(
    (device) => device.reachable === false && device.transport === 'thread',
  ).length;
  return scan.meshGrade && offlineCount > 0
    ? `${formatCount(offlineCount, 'offline device is', 'offline devices are')} not in this grade.`
    : null;
}

/** The caveat on a sub-grade that rests on possible border routers, or null. */
export function getCertaintyLabel(
  { subGrades, measurements }: MeshGrades,
  key: SubGradeKey,
): string | null {
  const restsOnRoutes = key === 'coverage' || key === 'depth';
  return restsOnRoutes && subGrades[key] ? CERTAINTY_LABELS[measurements.routeCertainty] : null;
}

export function describeSubGrade(
  { subGrades, measurements }: MeshGrades,
  key: SubGradeKey,
): string {
  const { routerCount, coveredRouterCount, maxHopCount, medianLqi, linkCount, partitionCount } =
    measurements;
  switch (key) {
    case 'coverage':
      if (!subGrades.coverage) return 'No route to a border router is visible';
      if (routerCount === 0) return 'Devices connect straight to a border router';
      return `${coveredRouterCount} of ${formatCount(routerCount, 'router')} within 2 hops of a border router`;
    case 'depth':
      return maxHopCount === null
        ? 'No route to a border router is visible'
        : `The farthest device is ${formatCount(maxHopCount, 'hop')} away`;
    case 'linkQuality':
      return medianLqi === null
        ? 'No reachable device reported its links'
        : `The typical link rates ${medianLqi} of 3, over ${formatCount(linkCount, 'link')}`;
    case 'partition':
      if (partitionCount === null) return 'No dependable partition id was reported';
      return partitionCount === 1
        ? 'No network is split'
        : `A network is split into ${partitionCount} parts`;
  }
}

export function getNetworkName(network: ThreadNetwork): string {
  return (
    network.name ?? (network.id === UNKNOWN_NETWORK_ID ? 'Unknown network' : 'Unnamed network')
  );
}

/** What a reader should know before trusting a scan's readings. */
export function listScanCaveats({ scan, devices, networks }: ScanReport): string[] {
  const caveats: string[] = [];
  if (devices.some((device) => device.cached)) {
    caveats.push('Some readings come from a cache, a file or an earlier scan, and may be old.');
  }
  if (scan.measurements.routeCertainty !== 'measured') {
    caveats.push(
      'Hopsight cannot tell which router is your border router, so paths are estimates.',
    );
  }
  const staleCount = networks.reduce(
    (total, network) => total + network.stalePartitionDeviceIds.length,
    0,
  );
  if (staleCount > 0) {
    caveats.push(
      `An old partition reading from ${formatCount(staleCount, 'device')} was not counted as a split.`,
    );
  }
  return caveats;
}
