import { DAY_MS, MINUTE_MS } from '@/lib/model/time';

/** Every number that a grade, score or finding depends on. Grade bounds are for A, B, C and D. */
export const THRESHOLDS = {
  minScoreByGrade: [90, 80, 70, 60],
  minCoveragePercentByGrade: [90, 80, 70, 60],
  maxHopCountByGrade: [3, 4, 5, 6],
  minMedianLqiByGrade: [3, 2.5, 2, 1.5],
  coveredHopCount: 2,

  scoreWeightPercent: { stability: 45, reachability: 40, certification: 15 },
  certificationScore: { yes: 100, unknown: 50, no: 0 },
  stabilityPenalty: 10,
  observationCount: 5,

  weakRssi: -85,
  weakFrameErrorRate: 0.1,
  weakLqi: 1,
  harmfulMessageErrorRate: 0.1,
  maxRssiDeviation: 30,

  nameAndModelConfidence: 0.6,
  nameOnlyConfidence: 0.4,

  outdatedAfterMs: DAY_MS,
  notSeenAfterMs: 3 * DAY_MS,
  announcementRetentionMs: 3 * DAY_MS,
  borderRouterRetentionMs: 30 * DAY_MS,

  restartFraction: 0.8,
  restartMinDeviceCount: 3,
  restartSpreadMs: MINUTE_MS,
  restartMaxDurationMs: 10 * MINUTE_MS,

  outageMinNodeCount: 3,
  sharedDropSpreadMs: 5 * MINUTE_MS,
  sharedDropMinCount: 3,
  flappingMinDropCount: 2,
  rebootingMinCount: 3,
  interferenceMinLinkCount: 2,
  busyChannelRate: 0.1,
  minTransmitSampleCount: 100,
} as const;
