import type { HomeState } from '@/lib/analysis/home-state';
import { DAY_MS, type Timestamp } from '@/lib/model/time';
import { type HomeDocuments, saveNewScan } from '@/lib/storage/home-repository';

import { createSimulatedHome, type HomeOptions } from '../simulator/create-home';
import { DEFAULT_SCAN_TIME, scanSimulatedHome } from '../simulator/scan-simulated-home';

const SCANS_PER_DAY = 4;
const SCAN_INTERVAL_MS = DAY_MS / SCANS_PER_DAY;
const SCANS_PER_WEEK = 7 * SCANS_PER_DAY;

/** For each device in each scan. It is high, so that every scan logs many changes. */
const OFFLINE_PROBABILITY = 0.05;

function shiftScan(state: HomeState, scanCount: number, finishedAt: Timestamp): HomeState {
  const { report, memory } = state;
  const offsetMs = finishedAt - report.scan.finishedAt;
  const deviceScores = report.deviceScores.map(({ evidence, ...score }) => ({
    ...score,
    evidence: { ...evidence, dropTimes: evidence.dropTimes.map((at) => at + offsetMs) },
  }));
  const scan = { ...report.scan, id: `s${scanCount}`, finishedAt };
  return { ...state, memory: { ...memory, scanCount }, report: { ...report, scan, deviceScores } };
}

/**
 * Saves four scans a day of an unstable home, and resolves to the last. The first two weeks are
 * analysed. Later weeks repeat the second, whose evidence window is full, at later times.
 */
export async function saveLongHistory(
  documents: HomeDocuments,
  homeOptions: HomeOptions,
  dayCount: number,
): Promise<HomeState> {
  const home = createSimulatedHome(homeOptions);
  const analyzedStates: HomeState[] = [];
  let state: HomeState | null = null;
  for (let index = 0; index < dayCount * SCANS_PER_DAY; index++) {
    const at = DEFAULT_SCAN_TIME + index * SCAN_INTERVAL_MS;
    const repeatedState = analyzedStates[SCANS_PER_WEEK + (index % SCANS_PER_WEEK)];
    if (repeatedState) {
      state = shiftScan(repeatedState, index + 1, at);
    } else {
      for (const device of home.devices)
        device.online = !home.random.nextBoolean(OFFLINE_PROBABILITY);
      state = await scanSimulatedHome(home, state, at);
      analyzedStates.push(state);
    }
    await saveNewScan(documents, state);
  }
  if (!state) throw new RangeError(`dayCount=${dayCount} must be positive`);
  return state;
}
