import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import { listCurrentDependentIds } from '@/lib/analysis/topology/weak-links';
import { isRouter, listIdentifiedDevices } from '@/lib/model/device';
import { findLinksBetween, indexDevices, indexRoutes, indexScores } from '@/lib/model/report-index';
import { describeChange } from '@/lib/wording/changes';
import { describeFinding } from '@/lib/wording/findings';
import { formatDateTime, formatRssi } from '@/lib/wording/format';

/** A longer list counts as present with this many of its members and its total. */
const MAX_REQUIRED_MEMBER_COUNT = 10;

/** Whether one fact holds every text and, if given, names `device`. */
function hasFact({ facts }, device, ...texts) {
  return facts.some(
    (fact) =>
      (!device || fact.deviceIds.includes(device.id)) &&
      texts.every((text) =>
        text instanceof RegExp ? text.test(fact.text) : fact.text.includes(text),
      ),
  );
}

const hasCount = (input, count, pattern) =>
  hasFact(input, null, new RegExp(`\\b(${count}${count === 0 ? '|None' : ''}) ${pattern}`));

function hasMembers(input, members, hasMember) {
  const presentCount = members.filter(hasMember).length;
  return (
    presentCount === members.length ||
    (presentCount >= MAX_REQUIRED_MEMBER_COUNT && hasCount(input, members.length, ''))
  );
}

const listDevices = ({ report }, isIncluded = () => true) =>
  listIdentifiedDevices(report.devices).filter(isIncluded);
const getRoute = ({ report }, device) => indexRoutes(report.routes).get(device.id);
const getScore = ({ report }, device) => indexScores(report.deviceScores).get(device.id);
const listUplinks = (input, device) =>
  findLinksBetween(input.report.links, device.id, getRoute(input, device)?.nextHopDeviceId);

const hasReachability = (input, device) =>
  hasFact(input, device, `${device.displayName} is ${device.reachable ? 'online' : 'offline'}`);
const hasStatuses = (input, isIncluded) =>
  hasMembers(input, listDevices(input, isIncluded), (device) => hasReachability(input, device));
const hasScore = (input, device) =>
  hasFact(input, device, `score ${getScore(input, device).score}`);
const hasBattery = (input, device) =>
  hasFact(input, device, 'battery', `${device.battery.percent}%`);
const hasHops = (input, device) =>
  hasFact(input, device, `${getRoute(input, device).hopCount} hop`);
const hasSignal = (input, device) =>
  listUplinks(input, device).some((link) => hasFact(input, device, formatRssi(link.avgRssi)));

function hasFinding(input, finding) {
  const { title, action } = describeFinding(input.report, finding);
  return hasFact(input, null, title, action);
}

/** Whether `hasValue` holds for one of the devices with the lowest `getValue`. */
function hasMinimum(input, getValue, hasValue) {
  const devices = listDevices(input, (device) => Number.isFinite(getValue(device)));
  const minimum = Math.min(...devices.map(getValue));
  return devices.some((device) => getValue(device) === minimum && hasValue(input, device));
}

/** Each takes its expected values from the report, and not from the code that selects facts. */
export const REQUIRED_FACTS = {
  status: hasReachability,
  score: hasScore,
  battery: hasBattery,
  hops: hasHops,
  signal: hasSignal,
  finding: (input, device) =>
    hasFinding(
      input,
      input.report.findings.find((finding) => finding.culpritDeviceIds.includes(device.id)),
    ),
  lastSeen: (input, device) => hasFact(input, device, formatDateTime(device.lastSeenAt)),
  drops: (input, device) =>
    hasFact(input, device, `ropped out ${getScore(input, device).evidence.dropTimes.length} times`),
  parent: (input, device) => {
    const parent = indexDevices(input.report.devices).get(getRoute(input, device).nextHopDeviceId);
    return hasFact(input, device, /route is|through/, parent.displayName);
  },
  dependents: (input, device) =>
    hasFact(
      input,
      device,
      `${listCurrentDependentIds(input.report, device.id).length} device`,
      'depend',
    ),
  firmware: (input, device) => hasFact(input, device, `firmware ${device.firmwareVersion}`),
  vendor: (input, device) => hasFact(input, device, device.vendorName, device.modelName),
  borderRouterRole: (input, device) => hasFact(input, device, 'Border router'),
  transport: (input, device) => hasFact(input, device, 'transport Thread'),
  pairings: (input, device) =>
    hasFact(input, device, `${device.fabricSlots.usedCount} of`, 'slots'),
  certification: (input, device) => hasFact(input, device, 'Matter ledger'),

  homeScore: (input) => hasFact(input, null, `score is ${input.report.scan.homeScore}`),
  meshGrade: (input) => hasFact(input, null, `mesh grade is ${input.report.scan.meshGrade}`),
  subGrades: (input) =>
    ['Coverage', 'Depth', 'Link quality', 'Partition'].every((label) =>
      hasFact(input, null, `${label} has grade`),
    ),
  problems: (input) =>
    hasMembers(
      input,
      input.report.findings.filter((finding) => finding.severity === 'problem'),
      (finding) => hasFinding(input, finding),
    ),
  attentionDevices: (input) =>
    hasMembers(input, listDevicesNeedingAttention(input.report), (device) =>
      hasReachability(input, device),
    ),
  weakDevices: (input) => {
    const findings = input.report.findings.filter(
      ({ kind, severity }) => kind === 'weak_link_in_use' && severity === 'problem',
    );
    const ids = findings.flatMap((finding) => finding.culpritDeviceIds);
    const devices = listDevices(input, (device) => ids.includes(device.id));
    return hasMembers(input, devices, (device) => hasSignal(input, device));
  },
  offlineDevices: (input) => hasStatuses(input, (device) => device.reachable === false),
  onlineCount: (input) =>
    hasCount(input, listDevices(input, (device) => device.reachable).length, 'are online'),
  offlineLights: (input) =>
    hasStatuses(input, (device) => device.category === 'light' && !device.reachable) &&
    REQUIRED_FACTS.lightCount(input),
  lightCount: (input) =>
    hasCount(input, listDevices(input, (device) => device.category === 'light').length, 'devices'),
  roomDevices: (input, { room }) => hasStatuses(input, (device) => device.room === room),
  borderRouters: (input) => hasStatuses(input, (device) => device.isBorderRouter),
  leaders: (input) => hasStatuses(input, (device) => device.threadRole === 'leader'),
  changes: (input) =>
    hasMembers(input, input.report.changeEvents, (event) =>
      hasFact(input, null, describeChange(input.report, event)),
    ),
  lowestBattery: (input) => hasMinimum(input, (device) => device.battery?.percent, hasBattery),
  lowestSensorBattery: (input) =>
    hasMinimum(
      input,
      (device) => (device.category?.endsWith('sensor') ? device.battery?.percent : undefined),
      hasBattery,
    ),
  lowestScore: (input) => hasMinimum(input, (device) => getScore(input, device).score, hasScore),
  highestScore: (input) => hasMinimum(input, (device) => -getScore(input, device).score, hasScore),
  deepestRoute: (input) =>
    hasMinimum(input, (device) => -getRoute(input, device)?.hopCount, hasHops),
  strongestSignal: (input) =>
    hasMinimum(
      input,
      (device) =>
        device.reachable ? -listUplinks(input, device)[0]?.avgRssi || undefined : undefined,
      hasSignal,
    ),
  deviceCount: (input) => hasCount(input, listDevices(input).length, 'devices'),
  wifiCount: (input) =>
    hasCount(input, listDevices(input, (device) => device.transport === 'wifi').length, 'on Wi-Fi'),
  threadCount: (input) =>
    hasCount(
      input,
      listDevices(input, (device) => device.transport === 'thread').length,
      'on Thread',
    ),
  routerCount: (input) => hasCount(input, listDevices(input, isRouter).length, 'routers'),
  certifiedCount: (input) =>
    hasCount(
      input,
      listDevices(input, (device) => device.certified === 'yes').length,
      '.*certified',
    ),
  unmatchedCount: (input) =>
    hasCount(input, listDevices(input, (device) => device.unmatched).length, '.*Matching Review'),
  networkCount: (input) => hasCount(input, input.report.networks.length, 'Thread network'),
  channels: (input) =>
    input.report.networks.every(({ name, channel }) =>
      hasFact(input, null, name, `channel ${channel}`),
    ),
  partition: (input) => hasFact(input, null, 'No network is split'),
  fabrics: (input) =>
    input.report.fabrics.every(({ deviceIds }) => hasCount(input, deviceIds.length, 'paired')),
  scanTime: (input) =>
    hasFact(input, null, 'latest scan', formatDateTime(input.report.scan.finishedAt)),
  sources: (input) => hasFact(input, null, 'Home Assistant: done'),
};
