import type { Timestamp } from './time';

/** `separate` with no right side accepts a record as a device of its own. */
export interface MatchDecision {
  id: string;
  kind: 'merge' | 'separate' | 'split';
  leftRecordIds: string[];
  rightRecordIds: string[];
  decidedAt: Timestamp;
}

/** What the user said about an unidentified router. */
export interface RouterLabel {
  extAddress: string;
  name: string | null;
  /** The announced border router that uses this radio address. */
  borderRouterDeviceId: string | null;
  /** The devices that listed it, kept to recognise it after an address change. */
  neighborDeviceIds: string[];
}

export interface FindingDismissal {
  findingId: string;
  /** The dismissal lapses when the finding's fingerprint differs from this one. */
  fingerprint: string;
}

/** Everything that the user decided about a home. It survives rescans. */
export interface HomeDecisions {
  matches: MatchDecision[];
  routerLabels: RouterLabel[];
  dismissals: FindingDismissal[];
  mutedDeviceIds: string[];
}

export const EMPTY_DECISIONS: HomeDecisions = {
  matches: [],
  routerLabels: [],
  dismissals: [],
  mutedDeviceIds: [],
};
