import type { MatchDecision } from '@/lib/model/decisions';
import type { SourceRecord, UnmatchedReason } from '@/lib/model/match';

import { formatPercent } from './format';

export const UNMATCHED_REASON_TEXTS: Record<UnmatchedReason, { title: string; detail: string }> = {
  name_and_model: {
    title: 'Same name and model',
    detail: 'No hardware identifier confirms that these are one device, so they are kept separate.',
  },
  name_only: {
    title: 'Same name only',
    detail: 'Nothing but the name suggests that these are one device, so they are kept separate.',
  },
  shared_key: {
    title: 'Same identifier in one source',
    detail:
      'One source lists these as different devices with one serial number or address, so that identifier is not trusted.',
  },
  no_key: {
    title: 'No hardware identifier',
    detail:
      'This record has nothing that another source could be matched on, so it is kept separate.',
  },
};

export const DECISION_LABELS: Record<MatchDecision['kind'], string> = {
  merge: 'Merged',
  separate: 'Kept separate',
  split: 'Split',
};

export function getRecordName(record: SourceRecord): string {
  return record.sourceName || 'No name';
}

export function describeMatch({
  matchState,
  matchConfidence,
  unmatchedReason,
}: SourceRecord): string {
  if (matchState === 'manual') return 'Merged by you';
  if (matchState === 'separate' && unmatchedReason === null) return 'Kept separate';
  return matchConfidence === 0 ? 'Unmatched' : `${formatPercent(matchConfidence)} match`;
}
