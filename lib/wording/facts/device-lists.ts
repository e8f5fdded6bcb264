import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import type { Device } from '@/lib/model/device';
import { GRADES } from '@/lib/model/grade';
import { indexScores } from '@/lib/model/report-index';
import { groupBy } from '@/lib/util/collections';

import { formatCount, formatList } from '../format';
import {
  describeBatteryFact,
  describeCertificationFact,
  describeLastSeenFact,
  describeProductFact,
  describeSourcesFact,
  describeStabilityFact,
  describeStatusFact,
  type DeviceFact,
} from './device-facts';
import {
  createSection,
  describeShare,
  type FactScope,
  type FactSection,
  limitItems,
  rankDevices,
} from './fact-section';

export function createDeviceSection(
  { report }: FactScope,
  summary: string,
  devices: readonly Device[],
  describeFact: DeviceFact,
): FactSection {
  return createSection(summary, devices, (device) => describeFact(report, device));
}

export function createRanking(...parameters: Parameters<typeof createDeviceSection>): FactSection {
  return limitItems(createDeviceSection(...parameters));
}

function filterNeedingAttention({ report, devices }: FactScope): Device[] {
  const scopeDevices = new Set(devices);
  return listDevicesNeedingAttention(report).filter((device) => scopeDevices.has(device));
}

export function listDevices(scope: FactScope): FactSection {
  const count = scope.devices.length;
  const summary = scope.isWholeHome
    ? `The scan holds ${formatCount(count, 'device')}.`
    : `${formatCount(count, 'device fits', 'devices fit')} your question.`;
  const devices = [...new Set([...filterNeedingAttention(scope), ...scope.devices])];
  return createDeviceSection(scope, summary, devices, describeStatusFact);
}

export function listNeedingAttention(scope: FactScope): FactSection {
  const devices = filterNeedingAttention(scope);
  const summary = describeShare(scope, devices.length, 'needs attention', 'need attention');
  return createDeviceSection(scope, summary, devices, describeStatusFact);
}

export function listOffline(scope: FactScope): FactSection {
  const offline = scope.devices.filter((device) => device.reachable === false);
  const onlineCount = scope.devices.filter((device) => device.reachable).length;
  const summary = `${describeShare(scope, offline.length, 'is offline', 'are offline')} ${formatCount(onlineCount, 'is', 'are')} online.`;
  return createDeviceSection(scope, summary, offline, describeLastSeenFact);
}

export function listUnstable(scope: FactScope): FactSection {
  const scoresById = indexScores(scope.report.deviceScores);
  const devices = rankDevices(scope.devices, ({ id }) => {
    const evidence = scoresById.get(id)?.evidence;
    if (!evidence) return null;
    return -(evidence.dropTimes.length + evidence.rebootCount + evidence.detachCount) || null;
  });
  const predicate = 'a drop or restart on record in the last 7 days';
  const summary = describeShare(scope, devices.length, `has ${predicate}`, `have ${predicate}`);
  return createRanking(scope, summary, devices, describeStabilityFact);
}

export function listBatteries(scope: FactScope): FactSection {
  const devices = rankDevices(
    scope.devices,
    ({ battery }) => battery && (battery.percent ?? 100) - (battery.isLow ? 100 : 0),
  );
  const lowCount = devices.filter((device) => device.battery?.isLow).length;
  const share = describeShare(scope, devices.length, 'reports a battery', 'report a battery');
  const summary =
    devices.length > 0
      ? `${share} ${lowCount > 0 ? formatCount(lowCount, 'is', 'are') : 'None is'} low. Lowest first:`
      : share;
  return createDeviceSection(scope, summary, devices, describeBatteryFact);
}

export function listCertifications(scope: FactScope): FactSection {
  const others = rankDevices(scope.devices, ({ certified }) =>
    certified === 'yes' ? null : Number(certified === 'unknown'),
  );
  const summary = describeShare(
    scope,
    scope.devices.length - others.length,
    'is known to be certified',
    'are known to be certified',
  );
  return createDeviceSection(scope, summary, others, describeCertificationFact);
}

export function listUnmatched(scope: FactScope): FactSection {
  const devices = scope.devices.filter((device) => device.unmatched);
  const predicate = 'your decision in Matching Review';
  const summary = describeShare(scope, devices.length, `awaits ${predicate}`, `await ${predicate}`);
  return createDeviceSection(scope, summary, devices, describeSourcesFact);
}

export function listUnidentified(scope: FactScope): FactSection {
  const nodes = scope.report.devices.filter((device) => device.unidentified);
  const summary = `The mesh has ${formatCount(nodes.length, 'unidentified node')}.`;
  return createDeviceSection(scope, summary, nodes, describeSourcesFact);
}

export function listProducts(scope: FactScope): FactSection {
  const makers = [...groupBy(scope.devices, (device) => device.vendorName)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([vendorName, devices]) => `${devices.length} by ${vendorName}`);
  const summary = `Devices by maker: ${formatList(makers, 8) || 'none reported'}.`;
  return createDeviceSection(scope, summary, scope.devices, describeProductFact);
}

function listByScore(scope: FactScope, order: 'Lowest' | 'Highest'): FactSection {
  const scoresById = indexScores(scope.report.deviceScores);
  const devices = rankDevices(scope.devices, ({ id }) => scoresById.get(id)?.score);
  if (devices.length === 0) return createSection('Device scores were not measured.');
  const devicesByGrade = groupBy(devices, ({ id }) => scoresById.get(id)?.grade ?? null);
  const gradeCounts = GRADES.flatMap((grade) => {
    const count = devicesByGrade.get(grade)?.length;
    return count ? `${count} with grade ${grade}` : [];
  });
  return createRanking(
    scope,
    `Devices by score: ${formatList(gradeCounts, Infinity)}. ${order} first:`,
    order === 'Lowest' ? devices : devices.reverse(),
    describeStatusFact,
  );
}

export function listLowestScores(scope: FactScope): FactSection {
  return listByScore(scope, 'Lowest');
}

export function listHighestScores(scope: FactScope): FactSection {
  return listByScore(scope, 'Highest');
}
