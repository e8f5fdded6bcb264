import type { Device } from '@/lib/model/device';
import { groupRecordsByDevice, indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { listUnique } from '@/lib/util/collections';

import { describeChange } from '../changes';
import { getDeviceNameWithRoom } from '../device-names';
import {
  describeBattery,
  describeCertificationEvidence,
  describeFabricSlots,
  describeReachability,
  describeReachabilityEvidence,
  describeRole,
  describeStabilityEvidence,
} from '../devices';
import { formatDateTime, formatList } from '../format';
import { getEcosystemName, SOURCE_LABELS, TRANSPORT_LABELS } from '../labels';

/** One or more sentences that name the device. */
export type DeviceFact = (report: ScanReport, device: Device) => string;

export const describeStatusFact: DeviceFact = (report, device) => {
  const score = indexScores(report.deviceScores).get(device.id);
  const reachability = describeReachability(device).toLowerCase();
  const rating = score?.grade ? `score ${score.score} and grade ${score.grade}` : 'no score';
  return `${getDeviceNameWithRoom(report, device.id)} is ${reachability}, with ${rating}.`;
};

export const describeLastSeenFact: DeviceFact = (_report, device) => {
  const { displayName, lastSeenAt } = device;
  const status = `${displayName} is ${describeReachability(device).toLowerCase()}`;
  return lastSeenAt === null
    ? `${status}, and no scan has reached it.`
    : `${status}, last seen on ${formatDateTime(lastSeenAt)}.`;
};

export const describeStabilityFact: DeviceFact = (report, { id, displayName }) => {
  const evidence = indexScores(report.deviceScores).get(id)?.evidence;
  if (!evidence) return `The stability of ${displayName} was not measured.`;
  const lines = [...describeStabilityEvidence(evidence), describeReachabilityEvidence(evidence)];
  return `${displayName}: ${lines.join('. ')}.`;
};

export const describeBatteryFact: DeviceFact = (_report, { displayName, battery }) =>
  battery
    ? `The battery of ${displayName} reads ${describeBattery(battery)}.`
    : `${displayName} reports no battery.`;

export const describeCertificationFact: DeviceFact = (report, { id, displayName }) => {
  const basis = indexScores(report.deviceScores).get(id)?.evidence.certificationBasis;
  const { certificationListDate } = report.scan;
  return `${displayName}: ${describeCertificationEvidence(basis ?? 'no_product_id', certificationListDate)}.`;
};

export const describeProductFact: DeviceFact = (_report, device) => {
  const { displayName, vendorName, modelName, firmwareVersion, transport } = device;
  const details = [
    ['maker', vendorName],
    ['model', modelName],
    ['firmware', firmwareVersion],
    ['transport', transport === 'other' ? null : TRANSPORT_LABELS[transport]],
  ].map(([label, value]) => `${label} ${value ?? 'not reported'}`);
  return `${displayName} (${describeRole(device)}): ${details.join(', ')}.`;
};

export const describePairingFact: DeviceFact = (report, { id, displayName, fabricSlots }) => {
  const ecosystems = report.fabrics
    .filter((fabric) => fabric.deviceIds.includes(id))
    .map((fabric) => getEcosystemName(fabric.vendorId));
  const pairings =
    ecosystems.length > 0
      ? `is paired with ${formatList(ecosystems, Infinity)}`
      : 'shows no pairing';
  return `${displayName} ${pairings}${fabricSlots ? `: ${describeFabricSlots(fabricSlots)}` : ''}.`;
};

export const describeSourcesFact: DeviceFact = (report, { id, displayName, unmatched }) => {
  const records = groupRecordsByDevice(report.sourceRecords).get(id) ?? [];
  const sources = listUnique(records.map((record) => SOURCE_LABELS[record.channel]));
  const origin = formatList(sources, Infinity) || "other devices' tables only";
  return `${displayName} is known from ${origin}${unmatched ? ', and awaits your decision in Matching Review' : ''}.`;
};

export const describeChangesFact: DeviceFact = (report, { id, displayName }) =>
  report.changeEvents
    .filter((event) => event.deviceId === id)
    .map((event) => `${describeChange(report, event)}.`)
    .join(' ') || `The latest scan recorded no change for ${displayName}.`;
