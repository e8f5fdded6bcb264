import { readFileSync } from 'node:fs';

import { beforeEach, describe, expect, it } from 'vitest';

import { runPastScans } from '@/dev/history/run-past-scans';
import { getSamplePath, SAMPLE_END, SAMPLE_HOME, SAMPLE_SCANS } from '@/dev/history/storage-sample';
import { loadChangeFeed } from '@/lib/history/change-feed';
import { compareReports } from '@/lib/history/compare-reports';
import { loadDigests } from '@/lib/history/digest-archive';
import { loadHomeState } from '@/lib/storage/home-repository';
import { loadLoggedScans } from '@/lib/storage/scan-log';
import { loadSettings } from '@/lib/storage/settings-repository';
import { listSnapshots, loadSnapshotReport } from '@/lib/storage/snapshot-repository';
import { STORAGE_FORMAT_VERSION } from '@/lib/storage/versioned-value';
import { ALL_TIME } from '@/lib/util/time-range';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

import { openDocuments, type StoredItems } from './storage-fixtures';

const FORMAT_VERSIONS = Array.from({ length: STORAGE_FORMAT_VERSION }, (_, index) => index + 1);

describe.each(FORMAT_VERSIONS)('the stored sample of format version %i', (formatVersion) => {
  let items: StoredItems;
  beforeEach(() => {
    items = new Map(Object.entries(JSON.parse(readFileSync(getSamplePath(formatVersion), 'utf8'))));
  });

  it('keeps its settings', async () => {
    expect(await loadSettings(createMemoryStore(items))).toMatchObject({
      entitlement: 'premium',
      onboardingComplete: true,
    });
  });

  it('keeps its scan log', async () => {
    const scans = await loadLoggedScans(openDocuments(items), ALL_TIME);
    expect(scans.map((scan) => scan.finishedAt)).toEqual(SAMPLE_SCANS.map((scan) => scan.at));
  });

  it('keeps its two outages', async () => {
    const { entries } = await loadChangeFeed(openDocuments(items), 'premium', SAMPLE_END);
    const outages = entries.filter((entry) => entry.kind === 'became_unreachable');
    expect(outages.map((entry) => entry.recoveredIds.length)).toEqual([0, 1]);
  });

  it('keeps its digest', async () => {
    const [, lastWeek] = await loadDigests(openDocuments(items), SAMPLE_END);
    expect(lastWeek).toMatchObject({
      weekStart: '2027-01-04',
      scanCount: 4,
      flapping: [{ dropCount: 2 }],
    });
  });

  it('keeps its snapshot comparable with its latest scan', async () => {
    const documents = openDocuments(items);
    const [snapshot] = await listSnapshots(documents);
    const { report } = (await loadHomeState(documents))!;
    const { worse } = compareReports(await loadSnapshotReport(documents, snapshot!.id), report);
    expect(worse).toMatchObject([{ kind: 'became_unreachable' }]);
  });

  it('continues its devices and decisions in a new scan', async () => {
    const stored = (await loadHomeState(openDocuments(items)))!;
    const offlineDevice = stored.report.devices.find((device) => device.reachable === false)!;

    await runPastScans(openDocuments(items), SAMPLE_HOME, [{ at: SAMPLE_END, faults: [] }]);

    const { report, decisions } = (await loadHomeState(openDocuments(items)))!;
    expect(report.devices.map(({ id }) => id)).toEqual(stored.report.devices.map(({ id }) => id));
    expect(report.changeEvents).toContainEqual(
      expect.objectContaining({ scanId: 's5', kind: 'recovered', deviceId: offlineDevice.id }),
    );
    expect(decisions.mutedDeviceIds).toEqual(['d1']);
  });
});
