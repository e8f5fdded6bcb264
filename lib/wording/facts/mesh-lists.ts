import { buildProtocolPath } from '@/lib/analysis/topology/protocol-path';
import {
  listCurrentDependentIds,
  listWeakLinks,
  type WeakLink,
} from '@/lib/analysis/topology/weak-links';
import { type Device, isRouter } from '@/lib/model/device';
import { indexRoutes } from '@/lib/model/report-index';
import { groupBy } from '@/lib/util/collections';

import { getDeviceName, getDeviceNameWithRoom } from '../device-names';
import { formatCount, formatPercent } from '../format';
import { getEcosystemName } from '../labels';
import { describeRssi } from '../links';
import { describeSubGrade, getNetworkName } from '../mesh';
import { describeDependentsFact, describeRouteFact, describeSignalFact } from './connection-facts';
import { createRanking } from './device-lists';
import {
  createScopeFilter,
  createSection,
  type FactScope,
  type FactSection,
  limitItems,
  rankDevices,
} from './fact-section';

/** Each router's fact names several devices, so it is long. */
const MAX_BUSY_ROUTER_COUNT = 5;

function isWeakConnection({ fartherDeviceId, cause }: WeakLink): boolean {
  return fartherDeviceId !== null && cause !== 'retries_only';
}

/** The worse direction of each weak link that a device in the scope connects over. */
export function findWeakConnections(scope: FactScope): WeakLink[] {
  const isInScope = createScopeFilter(scope);
  const weakLinks = listWeakLinks(scope.report).filter(
    (weakLink) => isWeakConnection(weakLink) && isInScope([weakLink.fartherDeviceId]),
  );
  return [...groupBy(weakLinks, (weakLink) => weakLink.fartherDeviceId).values()].flatMap(
    (directions) => directions.slice(0, 1),
  );
}

function describeWeakLink({ report }: FactScope, weakLink: WeakLink): string {
  const { link, fartherDeviceId } = weakLink;
  const deviceId = fartherDeviceId ?? link.fromDeviceId;
  const peerId = deviceId === link.fromDeviceId ? link.toDeviceId : link.fromDeviceId;
  const loss = link.messageErrorRate
    ? `, ${formatPercent(link.messageErrorRate)} of messages lost`
    : '';
  const cause = weakLink.cause === 'interference' ? ', which suggests interference' : '';
  return `${getDeviceNameWithRoom(report, deviceId)} has a weak link to ${getDeviceName(report, peerId)}: ${describeRssi(link)}${loss}${cause}.`;
}

export function listWeakConnections(scope: FactScope): FactSection {
  if (scope.report.links.length === 0)
    return createSection('Links were not measured in this scan.');
  const describeItem = (weakLink: WeakLink): string => describeWeakLink(scope, weakLink);
  const connections = findWeakConnections(scope);
  const among = scope.isWholeHome ? '' : ' among these';
  if (connections.length > 0) {
    const subject = formatCount(connections.length, 'device');
    const summary = `${subject}${among} ${connections.length === 1 ? 'connects' : 'connect'} over a weak link.`;
    return limitItems(createSection(summary, connections, describeItem));
  }
  const isInScope = createScopeFilter(scope);
  const others = listWeakLinks(scope.report).filter(
    (weakLink) => !isWeakConnection(weakLink) && isInScope([weakLink.link.fromDeviceId]),
  );
  const remainder =
    others.length > 0
      ? ` ${formatCount(others.length, 'weak link is', 'weak links are')} spare, last known or only retrying.`
      : '';
  const summary = `No device${among} is known to rely on a weak link.${remainder}`;
  return limitItems(createSection(summary, others, describeItem));
}

function listBySignal(scope: FactScope, order: 'weakest' | 'strongest'): FactSection {
  const devices = rankDevices(
    scope.devices.filter((device) => device.reachable !== false),
    (device) => buildProtocolPath(scope.report, device)[0]?.signal?.avgRssi,
  );
  if (devices.length === 0) return createSection('Signal strength was not measured.');
  const ordered = order === 'weakest' ? devices : devices.reverse();
  return createRanking(scope, `Signals, ${order} first:`, ordered, describeSignalFact);
}

export function listWeakestSignals(scope: FactScope): FactSection {
  return listBySignal(scope, 'weakest');
}

export function listStrongestSignals(scope: FactScope): FactSection {
  return listBySignal(scope, 'strongest');
}

export function listRoutes(scope: FactScope): FactSection {
  const routesById = indexRoutes(scope.report.routes);
  const devices = rankDevices(scope.devices, ({ id }) => routesById.get(id)?.hopCount).reverse();
  const summary = devices.length > 0 ? 'Routes, longest first:' : 'No Thread route is known.';
  return createRanking(scope, summary, devices, describeRouteFact);
}

export function listBusiestRouters(scope: FactScope): FactSection {
  const countDependents = ({ id }: Device): number | null =>
    listCurrentDependentIds(scope.report, id).length || null;
  const routers = rankDevices(scope.devices.filter(isRouter), countDependents).reverse();
  const summary =
    routers.length > 0
      ? 'Routers that others depend on, busiest first:'
      : 'No device is known to depend on them.';
  const ranking = createRanking(scope, summary, routers, describeDependentsFact);
  return { ...ranking, maxItemCount: MAX_BUSY_ROUTER_COUNT };
}

export function listNetworks({ report }: FactScope): FactSection {
  const { networks, scan, devices } = report;
  const summary = `The scan shows ${formatCount(networks.length, 'Thread network')}. ${describeSubGrade(scan, 'partition')}.`;
  return createSection(summary, networks, (network) => {
    const members = devices.filter(
      (device) => device.networkId === network.id && !device.unidentified,
    );
    const partitionCount = network.partitions.length;
    const partitions = partitionCount > 0 ? ` in ${formatCount(partitionCount, 'partition')}` : '';
    return `${getNetworkName(network)} has ${formatCount(members.length, 'device')}${partitions}, channel ${network.channel ?? 'not reported'}.`;
  });
}

export function listFabrics({ report: { fabrics } }: FactScope): FactSection {
  return createSection(
    `The scan shows ${formatCount(fabrics.length, 'fabric')}.`,
    fabrics,
    ({ vendorId, deviceIds }) =>
      `${getEcosystemName(vendorId)} has ${formatCount(deviceIds.length, 'paired device')}.`,
  );
}
