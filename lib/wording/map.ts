import { hasWeakLqi, hasWeakSignal, isLosingMessages } from '@/lib/analysis/topology/link-quality';
import { buildProtocolPath } from '@/lib/analysis/topology/protocol-path';
import type { GroupKey } from '@/lib/map/build-islands';
import type { EdgeUsage, MapEdge, MapIsland, MapNode, NodeStatus } from '@/lib/map/graph';
import type { OutlineEntry } from '@/lib/map/outline/outline';
import { isFabricTableFull } from '@/lib/model/device';
import type { Device, FabricSlots } from '@/lib/model/device';
import { GRADES } from '@/lib/model/grade';
import { findLink, indexRoutes } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { ThreadNetwork } from '@/lib/model/topology';
import { listUnique } from '@/lib/util/collections';

import { describeFabricSlots, describeRole } from './devices';
import { formatCount, formatDateTime, formatList, joinDetails, NOT_MEASURED } from './format';
import { getEcosystemName, ROLE_LABELS, SEVERITY_LABELS } from './labels';
import { describeRssi, HOP_MEDIUM_LABELS, SIGNAL_LABELS, NO_LINKS_TEXT } from './links';
import { getNetworkName } from './mesh';

export const GROUP_TITLES: Record<GroupKey, string> = {
  wifi: 'Wi-Fi',
  ethernet: 'Ethernet',
  bridged: 'Bridged',
  unlinked: 'No known links',
};

export const LEVEL_TITLES = {
  borderRouters: 'Border routers',
  unrouted: 'No known route',
  offMesh: 'Other devices',
};

export const UNREAD_FABRICS_TITLE = 'Fabrics not read';

export const STATUS_LABELS: Record<NodeStatus, string> = {
  A: 'Grade A',
  B: 'Grade B',
  C: 'Grade C',
  D: 'Grade D',
  F: 'Grade F',
  not_measured: NOT_MEASURED,
  offline: 'Offline',
  unidentified: 'Unidentified',
  unplugged: 'Unplugged',
  cut_off: 'Cut off',
  rerouted: 'Reroutes',
  uncertain: 'Uncertain',
};

export const LEGEND_LABELS = {
  roles: 'Roles',
  grades: 'Grades',
  links: 'Links',
  states: 'States',
  lastKnownLink: 'Last known',
  spareLink: 'Spare',
  borderRouter: ROLE_LABELS.border_router,
  possibleBorderRouter: 'Possible border router',
  router: ROLE_LABELS.router,
  endDevice: 'Other device',
  leader: ROLE_LABELS.leader,
  culprit: 'Cause of a finding',
};

export const EDGE_USAGE_TEXTS: Record<EdgeUsage, { title: string; detail: string }> = {
  in_use: {
    title: 'Link in use',
    detail: 'A route on this map uses it. Its colour shows the worse direction.',
  },
  spare: { title: 'Spare link', detail: 'No route on this map uses it.' },
  last_known: {
    title: 'Last known link',
    detail: 'It was part of a route that does not work on this map.',
  },
  bridge: {
    title: 'Bridged link',
    detail: 'The bridge reaches this device with a radio of its own, not Thread.',
  },
};

/** The part comes first, so that it survives when a long network name is cut short. */
export function getPartitionTitle(network: ThreadNetwork, partitionIndex: number): string {
  const partitionCount = network.partitions.length;
  return joinDetails([
    partitionCount > 1 && `Part ${partitionIndex + 1} of ${partitionCount}`,
    getNetworkName(network),
  ]);
}

/** "12 devices · 2 unidentified". Unidentified nodes are in no device count. */
export function describeNodeCount(nodes: readonly MapNode[]): string {
  const unidentifiedCount = nodes.filter((node) => node.device.unidentified).length;
  return joinDetails([
    formatCount(nodes.length - unidentifiedCount, 'device'),
    unidentifiedCount > 0 && `${unidentifiedCount} unidentified`,
  ]);
}

/** "A · Hall Plug", "Offline · Hall Plug". The status comes first, to survive truncation. */
export function describeNodeWithStatus({ device, symbol: { status } }: MapNode): string {
  const prefix =
    status === 'offline' ? STATUS_LABELS.offline : GRADES.find((grade) => grade === status);
  return joinDetails([prefix, device.displayName]);
}

export function describeNodeRole(device: Device): string {
  return joinDetails([
    device.reachable === false && !device.unidentified && STATUS_LABELS.offline,
    describeRole(device),
  ]);
}

/** "Good, −71 dBm". Where the signal alone does not explain a weak rating, it gives the reason. */
export function describeEdgeQuality({ usage, level, worstLink }: MapEdge): string {
  if (usage === 'bridge') return '';
  if (usage === 'last_known') return 'Last known link';
  if (!worstLink || level === 'unknown') return 'Signal not measured';
  if (!hasWeakSignal(worstLink)) {
    if (isLosingMessages(worstLink)) return 'Losing messages';
    if (hasWeakLqi({ lqi: worstLink.lqiOut })) return 'Weak one way';
  }
  const rssi = describeRssi(worstLink);
  return rssi === NOT_MEASURED ? SIGNAL_LABELS[level] : `${SIGNAL_LABELS[level]}, ${rssi}`;
}

/** For a direction with no row of its own. The other end's route table may still know its LQI. */
export function describeMissingDirection(
  report: ScanReport,
  reporter: Device,
  neighbor: Device,
): string {
  const lqiOut = findLink(report.links, neighbor.id, reporter.id)?.lqiOut ?? null;
  return lqiOut === null
    ? `${NOT_MEASURED}. ${reporter.displayName} publishes no reading of this link.`
    : `LQI ${lqiOut} of 3, according to ${neighbor.displayName}. The signal strength is not measured.`;
}

export function describeTree({ links, scan }: ScanReport): string {
  if (links.length === 0) return NO_LINKS_TEXT;
  const caveat = scan.measurements.routeCertainty === 'measured' ? '' : ' Routes are estimated.';
  return `Each device is under the one that it connects through.${caveat}`;
}

export function describeFabrics({ fabrics }: ScanReport): string {
  const vendorIds = listUnique(fabrics.flatMap(({ vendorId }) => vendorId ?? []));
  const separator = vendorIds.length === fabrics.length ? ':' : ', including';
  const names =
    vendorIds.length > 0 ? `${separator} ${formatList(vendorIds.map(getEcosystemName), 4)}` : '';
  return `${formatCount(fabrics.length, 'fabric')}${names}. A ring around a device shows its pairing slots, if it reports them.`;
}

export function describeSlotUsage(slots: FabricSlots | null): string {
  if (!slots) return 'Slots not measured';
  return joinDetails([isFabricTableFull(slots) && 'Full', describeFabricSlots(slots)]);
}

/** All that a row of the Tree or Fabrics view shows beside its title, its symbol included. */
export function describeOutlineEntry({ detail, symbol, branch }: OutlineEntry): string {
  const status = symbol && STATUS_LABELS[symbol.status];
  return joinDetails([
    detail,
    status && !detail.includes(status) && status,
    branch?.description,
    symbol?.severity && `Cause of a ${SEVERITY_LABELS[symbol.severity].toLowerCase()}`,
  ]);
}

export function describeHopLevel(hopCount: number | null): string {
  if (hopCount === null) return LEVEL_TITLES.unrouted;
  return hopCount === 0 ? LEVEL_TITLES.borderRouters : formatCount(hopCount, 'hop');
}

/** "2 hops: Hall Plug → Kitchen HomePod". */
export function describePath(report: ScanReport, device: Device): string {
  const [firstHop, ...laterHops] = buildProtocolPath(report, device);
  if (!firstHop || firstHop.medium === 'unknown') return 'No known route';
  if (device.possibleBorderRouter) return 'Routes are assumed to end here';
  if (laterHops.length === 0) return `Connects by ${HOP_MEDIUM_LABELS[firstHop.medium]}`;

  const names = laterHops.map((hop) => hop.device.displayName).join(' → ');
  const route = indexRoutes(report.routes).get(device.id);
  if (device.reachable === false) return `Last known path: ${names}`;
  if (!route?.hopCount) return `Through ${names}`;
  return `${formatCount(route.hopCount, 'hop')}${route.estimated ? ', estimated' : ''}: ${names}`;
}

/** What a screen reader says in place of the drawing. */
export function describeIslands(islands: readonly MapIsland[]): string {
  return islands.map(({ title, nodes }) => `${title}: ${describeNodeCount(nodes)}.`).join(' ');
}

export const NETWORK_EXPORT_TITLES = {
  map: 'Hopsight network map',
  tree: 'Hopsight network tree',
  fabrics: 'Hopsight fabrics',
};

export function describeExportedScan({ scan }: ScanReport, isAnonymized: boolean): string {
  return joinDetails([
    `Scanned ${formatDateTime(scan.finishedAt)}`,
    `Mesh grade ${scan.meshGrade ?? 'not measured'}`,
    scan.status === 'partial' && 'Partial scan',
    scan.measurements.routeCertainty !== 'measured' && 'Routes estimated',
    isAnonymized && 'Anonymized',
  ]);
}
