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
  return after.deviceScores.flatMap(({ deviceId, evidence, reachable }) => {
    const earlier = indexScores(before.deviceScores).get(deviceId);
    if (!reachable || !earlier?.reachable) return [];
    const name = getDeviceName(after, deviceId);
    if (evidence.rebootCount > earlier.evidence.rebootCount) {
      return { deviceId, text: `${name} restarted` };
    }
    const hasDropped =
      (evidence.dropTimes.at(-1) ?? 0) > (earlier.evidence.dropTimes.at(-1) ?? 0) ||
      evidence.detachCount > earlier.evidence.detachCount;
    return hasDropped ? { deviceId, text: `${name} dropped out and came back` } : [];
  });
}

/** What a round of Watch caught, given the scan that it saved and the one before. */
export function describeWatchRound(before: ScanReport, after: ScanReport): DeviceSentence[] {
  const { reroutes, newFindings, resolvedFindings } = compareReports(before, after);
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
    ...describeFindings(before, resolvedFindings).map((sentence) => ({
      ...sentence,
      text: `No longer found: ${sentence.text}`,
    })),
    ...reroutes.map((reroute) => describeReroute(after, reroute)),
  ];
}
