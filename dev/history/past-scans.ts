import { DAY_MS, HOUR_MS, type Timestamp } from '@/lib/model/time';
import { startOfDay } from 'date-fns/startOfDay';

import type { FaultKind } from '../simulator/faults';
import { createRandom } from '../simulator/random';
import type { Scenario } from '../simulator/scenario';

/** A scan of the scenario's home at `at`, when it had `faults`. */
export interface PastScan {
  at: Timestamp;
  faults: FaultKind[];
  snapshotName?: string;
}

/** The chances, at each scan, that a fault starts and that it ends. */
const TRANSIENT_FAULTS: { kind: FaultKind; startProbability: number; endProbability: number }[] = [
  { kind: 'router_down', startProbability: 0.07, endProbability: 0.25 },
  { kind: 'device_offline', startProbability: 0.2, endProbability: 0.7 },
  { kind: 'split_network', startProbability: 0.02, endProbability: 0.3 },
  { kind: 'thread_unreachable', startProbability: 0.02, endProbability: 0.6 },
];

const UNSCANNED_DAY_PROBABILITY = 0.1;

/** Two scans on most of the last `dayCount` days, and a last one with the scenario's own faults. */
export function planPastScans(scenario: Scenario, dayCount: number, now: Timestamp): PastScan[] {
  const random = createRandom(scenario.seed);
  const scans: PastScan[] = [
    { at: now - dayCount * DAY_MS, faults: [], snapshotName: 'After setting up' },
  ];
  let faults: FaultKind[] = [];
  for (let daysAgo = dayCount - 1; daysAgo > 0; daysAgo--) {
    if (random.nextBoolean(UNSCANNED_DAY_PROBABILITY)) continue;
    const midnight = startOfDay(now - daysAgo * DAY_MS).getTime();
    for (const hour of [random.nextFloat(7, 10), random.nextFloat(17, 22)]) {
      faults = TRANSIENT_FAULTS.filter(({ kind, startProbability, endProbability }) =>
        random.nextBoolean(faults.includes(kind) ? 1 - endProbability : startProbability),
      ).map(({ kind }) => kind);
      scans.push({ at: midnight + Math.round(hour * HOUR_MS), faults });
    }
  }
  return [...scans, { at: now, faults: scenario.faults }];
}
