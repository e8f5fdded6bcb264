import type { CertificationList } from '@/lib/model/certification';
import type { Device } from '@/lib/model/device';
import { isWifiOrEthernet } from '@/lib/model/record';
import type { DeviceScore, ScoreEvidence } from '@/lib/model/score';
import type { Outage } from '@/lib/model/source';
import type { TimeRange, Timestamp } from '@/lib/model/time';
import { isInAnyRange } from '@/lib/util/time-range';

import { THRESHOLDS } from '../thresholds';
import { findRestarts, isShortOutage, type WatchedDevice } from './availability';
import { CERTIFIED_BY_BASIS, findCertificationBasis } from './certification';
import { sumCounterRises } from './counters';
import type { DeviceHistory } from './device-history';
import { gradeScore } from './grade-scale';

export interface TrackedDevice {
  device: Device;
  history: DeviceHistory;
}

/** Home Assistant marks a node unavailable some minutes after another source would miss it. */
function coversDrop(outage: Outage, drop: TimeRange): boolean {
  return (
    outage.start <= drop.end + THRESHOLDS.sharedDropSpreadMs &&
    (outage.end ?? Infinity) >= drop.start
  );
}

/** Counts each drop once, whether a scan, Home Assistant's history or both saw it. */
function collectDrops(
  { availability, scanDrops }: DeviceHistory,
  restarts: readonly TimeRange[],
): Pick<ScoreEvidence, 'dropTimes' | 'availability'> {
  if (!availability) return { dropTimes: scanDrops.map((drop) => drop.end), availability };
  const dropTimes: Timestamp[] = [];
  const shownOutages: Outage[] = [];
  let unrecordedDrops = scanDrops;
  availability.outages.forEach((outage) => {
    const isInRestart = isInAnyRange(outage.start, restarts);
    const isRestartOnly = isInRestart && isShortOutage(outage, availability);
    const isDrop = !isInRestart && outage.start > availability.start;
    if (isDrop) dropTimes.push(outage.start);
    if (!isRestartOnly) shownOutages.push(outage);
    if (isDrop || isRestartOnly)
      unrecordedDrops = unrecordedDrops.filter((drop) => !coversDrop(outage, drop));
  });
  unrecordedDrops.forEach((drop) => dropTimes.push(drop.end));
  return {
    dropTimes: dropTimes.sort((first, second) => first - second),
    availability: { start: availability.start, end: availability.end, outages: shownOutages },
  };
}

function computeScore(scanId: string, device: Device, evidence: ScoreEvidence): DeviceScore {
  const { observations, dropTimes, roleChangeCount } = evidence;
  const { scoreWeightPercent: weights, stabilityPenalty, certificationScore } = THRESHOLDS;
  const isMeasured = observations.length > 0;
  const certification = certificationScore[device.certified];
  const stability = Math.max(0, 100 - stabilityPenalty * (dropTimes.length + roleChangeCount));
  const reachability = isMeasured
    ? Math.round((100 * observations.filter(Boolean).length) / observations.length)
    : 0;
  // Integer weights keep an exact half exact, so that it rounds up.
  const score = Math.round(
    (weights.stability * stability +
      weights.reachability * reachability +
      weights.certification * certification) /
      100,
  );
  return {
    scanId,
    deviceId: device.id,
    stability: isMeasured ? stability : null,
    reachability: isMeasured ? reachability : null,
    certification,
    score: isMeasured ? score : null,
    grade: isMeasured ? gradeScore(score) : null,
    reachable: device.reachable,
    evidence,
  };
}

/** Scores each device, and sets its `certified` field. */
export function scoreDevices(
  scanId: string,
  trackedDevices: readonly TrackedDevice[],
  certifications: CertificationList,
): DeviceScore[] {
  const watchedDevices: WatchedDevice[] = [];
  trackedDevices.forEach(({ device, history: { availability } }) => {
    if (availability)
      watchedDevices.push({ availability, isWifiOrEthernet: isWifiOrEthernet(device.transport) });
  });
  const restarts = findRestarts(watchedDevices);
  return trackedDevices.map(({ device, history }) => {
    const certificationBasis = findCertificationBasis(device.hardwareKeys, certifications);
    device.certified = CERTIFIED_BY_BASIS[certificationBasis];
    const { dropTimes, availability } = collectDrops(history, restarts);
    return computeScore(scanId, device, {
      observations: history.observations,
      dropTimes,
      roleChangeCount: history.roleChangeTimes.length,
      rebootCount: sumCounterRises(history.counterRises, 'rebootCount'),
      detachCount: sumCounterRises(history.counterRises, 'detachCount'),
      parentChangeCount: sumCounterRises(history.counterRises, 'parentChangeCount'),
      transmitSample: history.transmit?.sample ?? null,
      availability,
      certificationBasis,
    });
  });
}

export function computeMeanScore(scores: readonly number[]): number {
  return Math.round(scores.reduce((total, score) => total + score, 0) / scores.length);
}

export function computeHomeScore(deviceScores: readonly DeviceScore[]): number | null {
  const scores = deviceScores.map(({ score }) => score).filter((score) => score !== null);
  return scores.length > 0 ? computeMeanScore(scores) : null;
}
