import { canSimulateUnplug, simulateUnplug } from '@/lib/analysis/compare/what-if';
import { compareSignalStrength, getSignalLevel } from '@/lib/analysis/topology/link-quality';
import { buildProtocolPath } from '@/lib/analysis/topology/protocol-path';
import { listCurrentDependentIds } from '@/lib/analysis/topology/weak-links';
import { type Device, isRouteRoot } from '@/lib/model/device';
import {
  findLinksBetween,
  getDependentIds,
  groupLinksByReporter,
  indexRoutes,
} from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { formatDeviceNames, getDeviceName } from '../device-names';
import { describeRole } from '../devices';
import { formatCount, formatList } from '../format';
import { describeLinkMetrics, describeRssi, HOP_MEDIUM_LABELS } from '../links';
import { getNetworkName } from '../mesh';
import type { DeviceFact } from './device-facts';

const MAX_NAME_COUNT = 5;

export const describeSignalFact: DeviceFact = (report, device) => {
  const [hop, nextHop] = buildProtocolPath(report, device);
  if (!hop || hop.medium === 'unknown')
    return `The connection of ${device.displayName} was not measured.`;

  const verb = device.reachable === false ? 'last connected' : 'connects';
  const routeText = nextHop
    ? `through ${nextHop.device.displayName}`
    : `over ${HOP_MEDIUM_LABELS[hop.medium]}`;
  const connection = `${device.displayName} ${verb} ${routeText}`;
  if (!hop.signal) return `${connection}. Its signal was not measured.`;

  const [link] = nextHop ? findLinksBetween(report.links, device.id, nextHop.device.id) : [];
  const metrics = link ? describeLinkMetrics(link) : '';
  return `${connection}. The signal is ${getSignalLevel(hop.signal)}: ${describeRssi(hop.signal)}${metrics && ` (${metrics})`}.`;
};

export const describeNeighborsFact: DeviceFact = (report, { id, displayName }) => {
  const neighbors = [...(groupLinksByReporter(report.links).get(id) ?? [])]
    .sort(compareSignalStrength)
    .map((link) => `${getDeviceName(report, link.toDeviceId)} (${describeRssi(link)})`);
  return neighbors.length > 0
    ? `${displayName} lists ${formatCount(neighbors.length, 'neighbour')}: ${formatList(neighbors)}.`
    : `${displayName} lists no neighbours.`;
};

export const describeRouteFact: DeviceFact = (report, device) => {
  const { id, displayName } = device;
  const route = indexRoutes(report.routes).get(id);
  if (isRouteRoot(device)) return `Routes end at ${displayName} (${describeRole(device)}).`;
  if (!route?.hopCount) return describeSignalFact(report, device);
  const path = buildProtocolPath(report, device)
    .slice(1)
    .map((hop) => hop.device.displayName);
  return `${displayName} ${route.lastKnown ? 'was last' : 'is'} ${formatCount(route.hopCount, 'hop')} from a border router${route.estimated ? ', by estimate' : ''}. Its route is ${path.join(', then ')}.`;
};

export const describeNetworkFact: DeviceFact = (report, { displayName, networkId }) => {
  const network = report.networks.find(({ id }) => id === networkId);
  if (!network) return `${displayName} is on no known Thread network.`;
  return `${displayName} is on the Thread network ${getNetworkName(network)}, channel ${network.channel ?? 'not reported'}.`;
};

function describeUnplugOutcome(report: ScanReport, device: Device): string {
  const outcome = simulateUnplug(report, device);
  const effects = (
    [
      [outcome.cutOffDeviceIds, 'would be cut off'],
      [outcome.uncertainDeviceIds, 'would have to find another router'],
      [outcome.reroutedDeviceIds, 'would take another route'],
    ] as const
  )
    .filter(([deviceIds]) => deviceIds.length > 0)
    .map(([deviceIds, effect]) => `${formatCount(deviceIds.length, 'device')} ${effect}`);
  if (!outcome.isPredictable) return ' No table shows its links, so this is not certain.';
  return effects.length > 0 ? ` Without it, by estimate, ${formatList(effects)}.` : '';
}

export const describeDependentsFact: DeviceFact = (report, device) => {
  const { id, displayName, reachable } = device;
  const dependentIds = [
    ...(reachable === false
      ? getDependentIds(report.routes, id)
      : listCurrentDependentIds(report, id)),
    ...report.devices.filter((other) => other.bridgeDeviceId === id).map((other) => other.id),
  ];
  const dependents =
    dependentIds.length > 0
      ? `${formatCount(dependentIds.length, 'device depends', 'devices depend')} on ${displayName}: ${formatDeviceNames(report, dependentIds, MAX_NAME_COUNT)}.`
      : `No device is known to depend on ${displayName}.`;
  return dependents + (canSimulateUnplug(device) ? describeUnplugOutcome(report, device) : '');
};
