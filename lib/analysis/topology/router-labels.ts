import type { RouterLabel } from '@/lib/model/decisions';
import { type Device, isRouter } from '@/lib/model/device';
import { groupLinksByTarget } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { getRouterRloc16 } from '@/lib/model/thread';

/** The Jaccard index of two neighbour sets from which they are taken for one router's. */
const MIN_NEIGHBOR_SIMILARITY = 0.5;

export interface LabelProposal {
  name: string | null;
  borderRouterDeviceId: string | null;
  /** `same_neighbors`: a labelled router vanished and this one has its neighbours. `leader`: both lead the network. */
  basis: 'same_neighbors' | 'leader';
  /** The address of the label that accepting the proposal replaces. */
  replacedAddress: string | null;
}

/** Ids of the reachable devices whose tables list `deviceId`. */
export function listReporterIds(report: ScanReport, deviceId: string): string[] {
  const links = groupLinksByTarget(report.links).get(deviceId) ?? [];
  return links.filter((link) => !link.lastKnown).map((link) => link.fromDeviceId);
}

/** Border routers of the network that no current table lists, so `router` may be one of them. */
export function listAssociationCandidates(report: ScanReport, router: Device): Device[] {
  return report.devices.filter(
    (device) =>
      device.isBorderRouter &&
      device.networkId === router.networkId &&
      listReporterIds(report, device.id).length === 0,
  );
}

function measureSimilarity(firstIds: string[], secondIds: string[]): number {
  const unionSize = new Set([...firstIds, ...secondIds]).size;
  return unionSize === 0 ? 0 : firstIds.filter((id) => secondIds.includes(id)).length / unionSize;
}

function isAddressListed(report: ScanReport, extAddress: string): boolean {
  return report.sourceRecords.some(
    ({ reachable, stale, thread }) =>
      reachable !== false &&
      !stale &&
      thread?.neighbors?.some((row) => row.extAddress === extAddress),
  );
}

function proposeFromNeighbors(
  report: ScanReport,
  labels: readonly RouterLabel[],
  router: Device,
): LabelProposal | null {
  const unidentifiedRouters = report.devices.filter(
    (device) => device.unidentified && isRouter(device),
  );
  for (const label of labels) {
    const getSimilarity = (device: Device): number =>
      measureSimilarity(label.neighborDeviceIds, listReporterIds(report, device.id));
    const similarity = getSimilarity(router);
    const isBestMatch =
      similarity >= MIN_NEIGHBOR_SIMILARITY &&
      unidentifiedRouters.every((other) => other === router || getSimilarity(other) < similarity);
    if (isBestMatch && !isAddressListed(report, label.extAddress)) {
      const { name, borderRouterDeviceId, extAddress } = label;
      return { name, borderRouterDeviceId, basis: 'same_neighbors', replacedAddress: extAddress };
    }
  }
  return null;
}

function proposeFromLeader(report: ScanReport, router: Device): LabelProposal | null {
  const leader = listAssociationCandidates(report, router).find(
    (device) => device.threadRole === 'leader' && device.reachable,
  );
  const hasLeaderLocator = report.sourceRecords.some(
    ({ thread }) =>
      thread?.partitionId === leader?.partitionId &&
      typeof thread?.leaderRouterId === 'number' &&
      getRouterRloc16(thread.leaderRouterId) === router.rloc16,
  );
  return leader && hasLeaderLocator
    ? { name: null, borderRouterDeviceId: leader.id, basis: 'leader', replacedAddress: null }
    : null;
}

/** What an unlabelled, unidentified router probably is. The user confirms it. */
export function proposeLabel(
  report: ScanReport,
  labels: readonly RouterLabel[],
  router: Device,
): LabelProposal | null {
  if (labels.some((label) => label.extAddress === router.hardwareKeys.extAddress)) return null;
  return proposeFromNeighbors(report, labels, router) ?? proposeFromLeader(report, router);
}
