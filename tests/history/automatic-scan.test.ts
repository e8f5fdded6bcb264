import { expect, it } from 'vitest';

import { createSimulatedHome } from '@/dev/simulator/create-home';
import { DEFAULT_SCAN_TIME, scanSimulatedHome } from '@/dev/simulator/scan-simulated-home';
import { isAutomaticScanDue } from '@/lib/history/automatic-scan';
import type { ScanReport } from '@/lib/model/scan';
import { DEFAULT_SETTINGS } from '@/lib/model/settings';
import { DAY_MS, HOUR_MS } from '@/lib/model/time';

const SETTINGS = { ...DEFAULT_SETTINGS, onboardingComplete: true };
const NEXT_DAY = DEFAULT_SCAN_TIME + DAY_MS;
const { report } = await scanSimulatedHome(createSimulatedHome({ seed: 1, deviceCount: 5 }));

const reportAfterFile: ScanReport = {
  ...report,
  scan: {
    ...report.scan,
    sourceStatuses: report.scan.sourceStatuses.map((status) => ({ ...status, channel: 'file' })),
  },
};

it.each([
  [6 * HOUR_MS, false],
  [6 * HOUR_MS + 1, true],
  [-HOUR_MS, false],
  [-30 * DAY_MS, true],
])('with a last scan of ageMs=%i, due is %s', (ageMs, expected) => {
  expect(isAutomaticScanDue(SETTINGS, report, DEFAULT_SCAN_TIME + ageMs)).toBe(expected);
});

it.each(['autoScan', 'onboardingComplete'])('is not due with %s=false', (key) => {
  expect(isAutomaticScanDue({ ...SETTINGS, [key]: false }, report, NEXT_DAY)).toBe(false);
});

it('is not due before a first scan', () => {
  expect(isAutomaticScanDue(SETTINGS, null, NEXT_DAY)).toBe(false);
});

it('is not due for a home known only from files', () => {
  const sourceRecords = report.sourceRecords.map((record) => ({
    ...record,
    channel: 'file' as const,
  }));
  expect(isAutomaticScanDue(SETTINGS, { ...reportAfterFile, sourceRecords }, NEXT_DAY)).toBe(false);
});

it('is due when a file was opened after a live scan', () => {
  expect(isAutomaticScanDue(SETTINGS, reportAfterFile, NEXT_DAY)).toBe(true);
});
