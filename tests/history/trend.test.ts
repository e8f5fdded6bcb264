import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { loadTrend, summarizeTrend } from '@/lib/history/trend';
import type { HomeDocuments } from '@/lib/storage/home-repository';

import { saveScanAt } from './history-fixtures';
import { openDocuments } from '../storage/storage-fixtures';

let documents: HomeDocuments;
beforeEach(() => {
  // Clocks go forward here on 14 March 2027, and the UTC date changes in the early evening.
  vi.stubEnv('TZ', 'America/Denver');
  documents = openDocuments();
});
afterEach(() => vi.unstubAllEnvs());

/** 13 to 15 March. */
function loadThreeDays(deviceId: string | null = null) {
  return loadTrend(documents, deviceId, 3, Date.parse('2027-03-15T00:30'));
}

async function loadScores(deviceId: string | null = null) {
  return (await loadThreeDays(deviceId)).map((point) => point.score);
}

it('leaves a gap for a day without a scan', async () => {
  await saveScanAt(documents, '2027-03-13T12:00', { homeScore: 80 });
  await saveScanAt(documents, '2027-03-15T00:10', { homeScore: 0 });
  expect(await loadScores()).toEqual([80, null, 0]);
});

it('averages the measured scans of a day', async () => {
  await saveScanAt(documents, '2027-03-14T08:00', { homeScore: 80 });
  await saveScanAt(documents, '2027-03-14T09:00', { homeScore: null });
  await saveScanAt(documents, '2027-03-14T22:00', { homeScore: 91 });
  expect(await loadScores()).toEqual([null, 86, null]);
});

it('divides days at local midnight across a clock change', async () => {
  await saveScanAt(documents, '2027-03-12T23:59', { homeScore: 10 });
  await saveScanAt(documents, '2027-03-13T23:59', { homeScore: 70 });
  await saveScanAt(documents, '2027-03-14T23:59', { homeScore: 80 });
  await saveScanAt(documents, '2027-03-15T00:00', { homeScore: 90 });
  expect(await loadScores()).toEqual([70, 80, 90]);
});

it('repeats a device’s unchanged score in later rows of one document', async () => {
  await saveScanAt(documents, '2027-03-13T22:00', { scores: { d1: 77 } });
  await saveScanAt(documents, '2027-03-14T08:00', { scores: { d1: 77 } });
  expect(await loadScores('d1')).toEqual([77, 77, null]);
});

it('leaves a gap where a scan did not observe the device', async () => {
  await saveScanAt(documents, '2027-03-13T22:00', { scores: { d1: 77, d2: 90 } });
  await saveScanAt(documents, '2027-03-14T08:00', { scores: { d2: 90 } });
  expect(await loadScores('d1')).toEqual([77, null, null]);
});

it('summarises only the measured days', async () => {
  await saveScanAt(documents, '2027-03-13T12:00', { homeScore: 90 });
  await saveScanAt(documents, '2027-03-14T12:00', { homeScore: 70 });
  expect(summarizeTrend(await loadThreeDays())).toMatchObject({
    measuredDayCount: 2,
    last: { score: 70 },
    lowest: { score: 70 },
    meanScore: 80,
    highestScore: 90,
  });
});

it('has no summary without a measured day', async () => {
  expect(summarizeTrend(await loadThreeDays())).toBeNull();
});
