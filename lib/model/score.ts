import type { CertificationBasis } from './certification';
import type { Grade } from './grade';
import type { Outage } from './source';
import type { TimeRange, Timestamp } from './time';

export interface Availability extends TimeRange {
  outages: Outage[];
}

/** Transmit counters: their rise between two readings, or their totals given one reading. */
export interface TransmitSample {
  totalCount: number;
  busyChannelCount: number;
  ccaCount: number | null;
  isRise: boolean;
}

/** The measurements behind a score. Counts and times cover the last 7 days. */
export interface ScoreEvidence {
  /** Reachability in the last five scans that observed the device, oldest first. */
  observations: boolean[];
  dropTimes: Timestamp[];
  roleChangeCount: number;
  rebootCount: number;
  detachCount: number;
  parentChangeCount: number;
  transmitSample: TransmitSample | null;
  /** Home Assistant's history, without its own restarts. */
  availability: Availability | null;
  certificationBasis: CertificationBasis;
}

export interface DeviceScore {
  scanId: string;
  deviceId: string;
  /** Stability, reachability, score and grade are null for a device never observed. */
  stability: number | null;
  reachability: number | null;
  certification: number;
  score: number | null;
  grade: Grade | null;
  reachable: boolean | null;
  evidence: ScoreEvidence;
}
