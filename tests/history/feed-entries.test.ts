import fc from 'fast-check';
import { expect, it } from 'vitest';

import { runPastScans } from '@/dev/history/run-past-scans';
import { DEFAULT_SCAN_TIME } from '@/dev/simulator/scan-simulated-home';
import { buildFeedEntries } from '@/lib/history/feed-entries';
import type { Change } from '@/lib/model/change';
import { HOUR_MS } from '@/lib/model/time';
import { buildChangeRow } from '@/lib/storage/change-log';
import { getDeviceName } from '@/lib/wording/device-names';
import { describeFeedEntry } from '@/lib/wording/feed-entries';

import { createDrop, createGradeChange, createRecovery, NAMES } from './history-fixtures';
import { openDocuments } from '../storage/storage-fixtures';

/** The scans are 6 hours apart. */
function buildEntries(changesByScan: Change[][]) {
  return buildFeedEntries(
    changesByScan.map((changes, index) => ({
      scanId: `s${index}`,
      at: index * 6 * HOUR_MS,
      changes,
    })),
  );
}

function describeFeed(...changesByScan: Change[][]) {
  return buildEntries(changesByScan).map((entry) => {
    const { title, detail } = describeFeedEntry(NAMES, entry);
    return detail ? `${title} (${detail})` : title;
  });
}

it('shows devices that went offline in one scan as one entry', () => {
  expect(describeFeed(['d1', 'd2', 'd3', 'd4'].map(createDrop))).toEqual([
    'Plug and 3 more went offline',
  ]);
});

it('folds the recovery and the grade changes into their outage', () => {
  expect(
    describeFeed(
      [createDrop('d1'), createGradeChange('d1', 'A', 'B')],
      [createGradeChange('d1', 'B', 'C')],
      [createRecovery('d1')],
      [createGradeChange('d1', 'C', 'A')],
    ),
  ).toEqual(['Plug is back online (After about 12 hours)']);
});

it('names the devices of an outage that did not come back', () => {
  expect(
    describeFeed(['d1', 'd2', 'd3'].map(createDrop), ['d1', 'd2'].map(createRecovery)),
  ).toEqual(['Plug and Lamp are back online (Lock did not come back)']);
});

it('shows recoveries whose outage began before the loaded rows', () => {
  expect(describeFeed(['d1', 'd2'].map(createRecovery))).toEqual(['Plug and Lamp are back online']);
});

it('keeps two outages of one device apart', () => {
  expect(describeFeed([createDrop('d1')], [createRecovery('d1')], [createDrop('d1')])).toEqual([
    'Plug went offline',
    'Plug is back online (After about 6 hours)',
  ]);
});

it('dates an outage by its recovery', () => {
  expect(
    describeFeed([createDrop('d1')], [{ kind: 'added', deviceId: 'd2' }], [createRecovery('d1')]),
  ).toEqual(['Plug is back online (After about 12 hours)', 'Lamp was added']);
});

it('shows grade changes that no outage explains', () => {
  const feed = describeFeed(
    [createDrop('d1'), createGradeChange('d1', 'A', 'B')],
    [createRecovery('d1')],
    [createGradeChange('d1', 'B', 'D')],
    [createGradeChange('d1', 'D', 'A')],
  );
  expect(feed.slice(0, 2)).toEqual(['Plug rose from D to A', 'Plug fell from B to D']);
});

it('keeps the mesh grade apart from device grades', () => {
  expect(describeFeed([null, 'd1', 'd2'].map((id) => createGradeChange(id, 'A', 'C')))).toEqual([
    'The mesh grade fell from A to C',
    'Plug and Lamp fell to a lower grade',
  ]);
});

it('puts every change in exactly one entry', () => {
  const changes = ['d1', 'd2'].flatMap((deviceId): Change[] => [
    createDrop(deviceId),
    createRecovery(deviceId),
    createGradeChange(deviceId, 'A', 'B'),
    createGradeChange(deviceId, 'B', 'A'),
    { kind: 'removed', deviceId },
  ]);
  fc.assert(
    fc.property(fc.array(fc.subarray(changes)), (changesByScan) => {
      expect(buildEntries(changesByScan).flatMap((entry) => entry.changes)).toHaveLength(
        changesByScan.flat().length,
      );
    }),
    { seed: 1 },
  );
});

it.each([1, 2, 3, 4, 5])(
  'names the unplugged router first in the outage of seed=%i',
  async (seed) => {
    const runner = await runPastScans(openDocuments(), { seed, deviceCount: 40 }, [
      { at: DEFAULT_SCAN_TIME, faults: [] },
      { at: DEFAULT_SCAN_TIME + HOUR_MS, faults: ['router_down'] },
    ]);
    const { report } = runner.state!;
    const [culpritId] = report.findings.find(
      ({ kind }) => kind === 'router_down',
    )!.culpritDeviceIds;
    const deviceEntries = buildFeedEntries([buildChangeRow(report)]).filter(
      (entry) => entry.deviceIds.length > 0,
    );

    expect(deviceEntries.map((entry) => describeFeedEntry(report, entry).title)).toEqual([
      expect.stringMatching(`^${getDeviceName(report, culpritId!)} and .+ went offline$`),
    ]);
  },
);
