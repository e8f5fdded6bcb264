import { describe, expect, it } from 'vitest';

import { removeRecords } from '@/lib/analysis/revise-scan';
import { findOutdatedFindingDate, measureScanCoverage } from '@/lib/analysis/scoring/scan-coverage';
import { DAY_MS, HOUR_MS } from '@/lib/model/time';
import { createCheckpoint } from '@/lib/util/checkpoint';
import { describeAnswer } from '@/lib/wording/answers';

import {
  createAnswer,
  createFailure,
  createNode,
  FIRST_SCAN_TIME,
  scanRecords,
} from '../support/records';

const LAMP_KEYS = { rawKeys: { extAddress: '1a2b3c4d5e6f7a8b' } };
const PHONE_RECORDS = [createNode('matter', 'Lamp', LAMP_KEYS)];
const SERVER_RECORDS = [
  createNode('home_assistant', 'Lamp', LAMP_KEYS),
  createNode('home_assistant', 'Plug', { reachable: false }),
];

async function scanWithFailedServer(elapsedMs: number) {
  const scans = await scanRecords(PHONE_RECORDS, SERVER_RECORDS);
  scans.nextScanTime = FIRST_SCAN_TIME + elapsedMs;
  return scans.runScan(createAnswer(PHONE_RECORDS), createFailure('home_assistant'));
}

it('counts as outdated only a device that no current source observes', async () => {
  const { report } = await scanWithFailedServer(2 * DAY_MS);
  expect(measureScanCoverage(report)).toMatchObject({
    outdatedCount: 1,
    outdatedReadAt: FIRST_SCAN_TIME,
  });
});

it('does not count a reading of an hour ago as outdated', async () => {
  const { report } = await scanWithFailedServer(HOUR_MS);
  expect(measureScanCoverage(report).outdatedCount).toBe(0);
});

it('dates a finding that rests on an outdated reading', async () => {
  const { report } = await scanWithFailedServer(2 * DAY_MS);
  expect(findOutdatedFindingDate(report, report.findings[0])).toBe(FIRST_SCAN_TIME);
});

it('qualifies a spoken answer with the outdated devices', async () => {
  const { report } = await scanWithFailedServer(2 * DAY_MS);
  expect(describeAnswer(report, 'attention')).toContain('1 of 2 devices has not been read since');
});

it('qualifies a spoken all-clear when most devices were not checked', async () => {
  const uncheckedRecords = ['Plug', 'Lock'].map((name) =>
    createNode('matter', name, { reachable: null }),
  );
  const { report } = await scanRecords([...PHONE_RECORDS, ...uncheckedRecords]);
  expect(describeAnswer(report, 'attention')).toBe(
    'No device needs attention. Only 1 of 3 devices could be checked.',
  );
});

describe('removing stale records', () => {
  async function scanAndRemove() {
    const scans = await scanWithFailedServer(2 * DAY_MS);
    scans.state = await removeRecords(
      scans.state,
      (record) => record.stale,
      scans.certifications,
      createCheckpoint(),
    );
    return scans;
  }

  it('removes the devices that no other source reports', async () => {
    const { report } = await scanAndRemove();
    expect(report.devices.map((device) => device.displayName)).toEqual(['Lamp']);
  });

  it('keeps the history of the other devices', async () => {
    const scans = await scanAndRemove();
    expect(scans.getScore('Lamp').evidence.observations).toEqual([true, true]);
  });

  it('reports no addition when the source returns', async () => {
    const scans = await scanAndRemove();
    await scans.runScan(createAnswer(PHONE_RECORDS), createAnswer(SERVER_RECORDS));
    expect(scans.listEventKinds()).toEqual([]);
  });
});
