import type { FindingEvidence } from '@/lib/model/finding-evidence';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';

import { getDeviceName } from './device-names';
import { describeBattery } from './devices';
import {
  capitalizeFirst,
  formatCount,
  formatDateTime,
  formatList,
  formatPercent,
  formatRssi,
  formatTimes,
} from './format';
import { BOOT_REASON_LABELS } from './labels';
import { getNetworkName } from './mesh';
import { CONTROLLER_NAMES } from './sources';

export interface EvidenceLine {
  text: string;
  basis: 'measured' | 'inferred';
}

const INFERRED_KINDS: FindingEvidence['kind'][] = [
  'dependents_unreachable',
  'partition_ids_may_be_old',
  'route_estimated',
  'unreachable_duplicate',
  'sole_path',
];

type EvidenceOfKind<Kind> = Extract<FindingEvidence, { kind: Kind }>;

function describeLink(report: ScanReport, evidence: EvidenceOfKind<'link'>): string {
  const { avgRssi, lqi, lqiOut, messageErrorRate } = evidence;
  const readings = [
    avgRssi !== null && formatRssi(avgRssi),
    lqi !== null && `link quality ${lqi} of 3`,
  ].filter(Boolean);
  return [
    `${getDeviceName(report, evidence.fromDeviceId)} hears ${getDeviceName(report, evidence.toDeviceId)} at ${readings.join(', ') || 'an unknown strength'}.`,
    ...(lqiOut === 1 ? ['The other direction rates only 1 of 3.'] : []),
    ...(messageErrorRate ? [`${formatPercent(messageErrorRate)} of its messages are lost.`] : []),
  ].join(' ');
}

function describeReboots({
  rebootCount,
  sharedRebootCount,
  bootReason,
}: EvidenceOfKind<'reboots'>): string {
  const comparison =
    sharedRebootCount > 0
      ? `, while most mains devices did so ${formatTimes(sharedRebootCount)}`
      : '';
  const reason = bootReason ? ` The last restart followed ${BOOT_REASON_LABELS[bootReason]}.` : '';
  return `It restarted ${formatTimes(rebootCount)} in 7 days${comparison}.${reason}`;
}

function describeNetwork(
  report: ScanReport,
  { memberDeviceId, deviceCount }: EvidenceOfKind<'network'>,
): string {
  const networkId = indexDevices(report.devices).get(memberDeviceId)?.networkId;
  const network = report.networks.find(({ id }) => id === networkId);
  const member = getDeviceName(report, memberDeviceId);
  const members =
    deviceCount === 1 ? `only ${member}` : `${deviceCount} devices, including ${member}`;
  return `${network ? getNetworkName(network) : 'One network'} has ${members}.`;
}

function describeFact(report: ScanReport, evidence: FindingEvidence): string {
  const name = 'deviceId' in evidence ? getDeviceName(report, evidence.deviceId) : '';
  switch (evidence.kind) {
    case 'all_nodes_unreachable':
      return `All ${evidence.nodeCount} Matter devices are unreachable at once${evidence.ipNodeCount > 0 ? `, ${evidence.ipNodeCount} of them on Wi-Fi or Ethernet` : ''}.`;
    case 'thread_nodes_unreachable':
      return evidence.reachableIpNodeCount > 0
        ? `All ${evidence.nodeCount} Thread devices on the network are unreachable. On Wi-Fi or Ethernet, ${formatCount(evidence.reachableIpNodeCount, 'device still answers', 'devices still answer')}.`
        : `All ${evidence.nodeCount} Thread devices on the network are unreachable at once.`;
    case 'not_announced':
      return evidence.remainingBorderRouterCount === 0
        ? `${name} no longer announces itself, and its network has no other border router.`
        : `${name} no longer announces itself. Its network has ${formatCount(evidence.remainingBorderRouterCount, 'other border router')}.`;
    case 'unreachable':
      return evidence.lastSeenAt === null
        ? `${name} does not answer.`
        : `${name} does not answer. A scan last reached it on ${formatDateTime(evidence.lastSeenAt)}.`;
    case 'dependents_unreachable':
      return `${formatCount(evidence.dependentCount, 'unreachable device')} last connected through ${name}.`;
    case 'last_parent':
      return `It last connected through ${getDeviceName(report, evidence.parentDeviceId)}${evidence.avgRssi === null ? '' : `, at ${formatRssi(evidence.avgRssi)}`}.`;
    case 'battery':
      return `Its last battery reading was ${describeBattery(evidence)}.`;
    case 'partitions':
      return `Devices on one network report ${evidence.sideSizes.length} different partitions, of ${formatList(evidence.sideSizes.map(String), Infinity)} devices.`;
    case 'partition_ids_may_be_old':
      return 'Routers on both sides still list each other, so the cached ids may be old.';
    case 'shared_drops':
      return `${name} dropped out ${formatTimes(evidence.dropCount)} in 7 days within 5 minutes of devices that depend on it.`;
    case 'drops':
      return evidence.detachCount > evidence.dropCount
        ? `By its own count, it lost the mesh ${formatTimes(evidence.detachCount)} in 7 days.`
        : `It dropped out ${formatTimes(evidence.dropCount)} in 7 days.`;
    case 'home_wide_drops':
      return `${capitalizeFirst(formatTimes(evidence.dropCount))} in 7 days, nearly every device dropped at once, Wi-Fi or Ethernet ones too.`;
    case 'reboots':
      return describeReboots(evidence);
    case 'lossy_strong_links':
      return `${name} loses over 10% of its messages on ${evidence.lossyCount} of its ${evidence.strongCount} strong links.`;
    case 'busy_channel':
      return `${name} gave up on ${formatPercent(evidence.busyRate)} of its transmissions because the channel was busy${evidence.ccaRate === null ? '' : `; its clear-channel checks failed at a rate of ${formatPercent(evidence.ccaRate)}`}.`;
    case 'link':
      return describeLink(report, evidence);
    case 'route_estimated':
      return 'This route is an estimate, so the link may not be in use.';
    case 'source_disagreement':
      return `${capitalizeFirst(CONTROLLER_NAMES[evidence.reachingSource])} reaches ${formatCount(evidence.deviceCount, 'device')} that ${CONTROLLER_NAMES[evidence.failingSource]} does not, so the radio is not the cause.`;
    case 'network':
      return describeNetwork(report, evidence);
    case 'fabric_slots':
      return `${evidence.usedCount} of ${evidence.supportedCount} pairing slots are used.`;
    case 'unreachable_duplicate':
      return `${capitalizeFirst(CONTROLLER_NAMES[evidence.source])} lists a second, unreachable device with the same serial number.`;
    case 'sole_path':
      return `${formatCount(evidence.routerCount, 'router has', 'routers have')} no other known way to the rest of your home.`;
  }
}

export function describeEvidence(report: ScanReport, evidence: FindingEvidence): EvidenceLine {
  return {
    text: describeFact(report, evidence),
    basis: INFERRED_KINDS.includes(evidence.kind) ? 'inferred' : 'measured',
  };
}
