import { listIncidents } from '@/lib/analysis/compare/incidents';
import { compareReports } from '@/lib/history/compare-reports';
import { buildFeedEntries } from '@/lib/history/feed-entries';
import { indexScores } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import { buildChangeRow } from '@/lib/storage/change-log';

import { describeFindings, describeReroute, type DeviceSentence } from './comparison';
import { getDeviceName } from './device-names';
import { describeFeedEntry } from './feed-entries';

/** What happened between two rounds to devices that both rounds reached. */
function describeIncidents(before: ScanReport, after: ScanReport): DeviceSentence[] {
  const isReachable = (report: ScanReport, deviceId: string): boolean =>
    indexScores(report.deviceScores).get(deviceId)?.reachable === true;
  return listIncidents(before, after)
    .filter(({ deviceId }) => isReachable(before, deviceId) && isReachable(after, deviceId))
    .map(({ deviceId, kind }) => ({
      deviceId,
      text: `${getDeviceName(after, deviceId)} ${kind === 'reboot' ? 'restarted' : 'dropped out and came back'}`,
    }));
}

/** What a round of Watch caught, given the scan that it saved and the one before. */
export function describeWatchRound(before: ScanReport, after: ScanReport): DeviceSentence[] {
  const { reroutes, newFindings, resolvedFindings } = compareReports(before, after);
  const hasLostSource = before.scan.sourcesOk.some(
    (source) => !after.scan.sourcesOk.includes(source),
  );
  return [
    ...buildFeedEntries([buildChangeRow(after)]).map((entry) => ({
      text: describeFeedEntry(after, entry).title,
      deviceId: entry.deviceIds.length === 1 ? entry.changes[0].deviceId : null,
    })),
    ...describeIncidents(before, after),
    ...describeFindings(after, newFindings).map((sentence) => ({
      ...sentence,
      detail: 'New finding',
    })),
    // A source that has just failed takes its findings with it, which resolves nothing.
    ...describeFindings(before, hasLostSource ? [] : resolvedFindings).map((sentence) => ({
      ...sentence,
      text: `No longer found: ${sentence.text}`,
    })),
    ...reroutes.map((reroute) => describeReroute(after, reroute)),
  ];
}
