import { listDevicesNeedingAttention } from '@/lib/analysis/scoring/attention';
import type { ChangeEvent, ChangeKind } from '@/lib/model/change';
import { type Device, listIdentifiedDevices } from '@/lib/model/device';
import { indexDevices } from '@/lib/model/report-index';
import type { Scan, ScanReport } from '@/lib/model/scan';
import type { AppInfo } from '@/lib/model/services';
import type { AnswerTopic } from '@/lib/model/voice-summary';

import { describeChange } from './changes';
import { formatDeviceNames } from './device-names';
import { formatCount } from './format';
import { listCoverageCaveats } from './scan-coverage';

const MAX_SPOKEN_CHANGE_COUNT = 3;

const CHANGE_RANKS: Record<ChangeKind, number> = {
  became_unreachable: 0,
  recovered: 1,
  added: 2,
  removed: 3,
  grade_down: 4,
  grade_up: 5,
  role_changed: 6,
};

export const ANSWER_LABELS: Record<AnswerTopic, { title: string; shortTitle: string }> = {
  score: { title: 'Home health score', shortTitle: 'Score' },
  attention: { title: 'Devices needing attention', shortTitle: 'Attention' },
  changes: { title: 'What changed', shortTitle: 'Changes' },
};

/** Each is a phrase of `HopsightShortcuts.swift`. */
export const SIRI_PHRASES: Record<AnswerTopic, string> = {
  score: 'Hopsight score',
  attention: 'What needs attention in Hopsight',
  changes: 'What changed in Hopsight',
};

export function describeShortcut(platform: AppInfo['platform'], topic: AnswerTopic): string {
  return platform === 'ios'
    ? `To hear this answer, say to Siri: “${SIRI_PHRASES[topic]}”.`
    : 'To come straight here, touch and hold the Hopsight icon on your home screen.';
}

export function sortChangesByImportance(events: readonly ChangeEvent[]): ChangeEvent[] {
  return [...events].sort((first, second) => CHANGE_RANKS[first.kind] - CHANGE_RANKS[second.kind]);
}

/** The changes that the "what changed" answer covers, most important first. */
export function listUnmutedChanges({ changeEvents, devices }: ScanReport): ChangeEvent[] {
  return sortChangesByImportance(
    changeEvents.filter(({ deviceId }) => !indexDevices(devices).get(deviceId ?? '')?.muted),
  );
}

/** For a row that already shows the device's name. */
export function describeDeviceChanges(report: ScanReport, device: Device): string {
  const names = { devices: [{ ...device, displayName: 'It' }], formerDeviceNames: {} };
  return report.changeEvents
    .filter((event) => event.deviceId === device.id)
    .map((event) => `${describeChange(names, event)}.`)
    .join(' ');
}

export function describeHomeScore({ homeScore, meshGrade }: Scan): string {
  const score = homeScore === null ? 'was not measured' : `is ${homeScore} out of 100`;
  return `Your home health score ${score}, and your mesh grade ${meshGrade ? `is ${meshGrade}` : 'was not measured'}.`;
}

export function isFirstScan({ scan, devices }: ScanReport): boolean {
  return listIdentifiedDevices(devices).every((device) => device.createdAt === scan.finishedAt);
}

export function describeChangeCount(report: ScanReport, changeCount: number): string {
  if (changeCount > 0) return `${formatCount(changeCount, 'change')} since the scan before.`;
  return isFirstScan(report)
    ? 'There is no earlier scan of these devices to compare with yet.'
    : 'No changes to report since the scan before.';
}

function describeAttention(report: ScanReport): string {
  const devices = listDevicesNeedingAttention(report);
  if (devices.length === 0) {
    return report.scan.homeScore !== null
      ? 'No device needs attention.'
      : 'The scan could not check whether any device answers.';
  }
  const names = formatDeviceNames(
    report,
    devices.map((device) => device.id),
  );
  return `${formatCount(devices.length, 'device needs', 'devices need')} attention: ${names}.`;
}

function describeChanges(report: ScanReport): string {
  const events = listUnmutedChanges(report);
  const omittedCount = events.length - MAX_SPOKEN_CHANGE_COUNT;
  return [
    describeChangeCount(report, events.length),
    ...events.slice(0, MAX_SPOKEN_CHANGE_COUNT).map((event) => `${describeChange(report, event)}.`),
    ...(omittedCount > 0 ? [`And ${omittedCount} more.`] : []),
  ].join(' ');
}

const DESCRIBERS: Record<AnswerTopic, (report: ScanReport) => string> = {
  score: (report) => describeHomeScore(report.scan),
  attention: describeAttention,
  changes: describeChanges,
};

/** The answer that Siri speaks and the Answer screen shows. Each adds the scan's age itself. */
export function describeAnswer(report: ScanReport, topic: AnswerTopic): string {
  return [
    DESCRIBERS[topic](report),
    ...(report.scan.status === 'partial' ? ['The scan was partial.'] : []),
    ...(report.scan.homeScore === null ? [] : listCoverageCaveats(report)),
  ].join(' ');
}
