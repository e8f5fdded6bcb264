import type { FeedEntry } from '@/lib/history/feed-entries';
import type { ChangeKind } from '@/lib/model/change';
import { colors } from '@/src/design-system/colors';

import type { SentenceAppearance } from '../history/SentenceRow';

export const CHANGE_APPEARANCE: Record<ChangeKind, SentenceAppearance> = {
  became_unreachable: { icon: 'wifi-off', color: colors.error },
  recovered: { icon: 'check', color: colors.accent },
  grade_down: { icon: 'trending-down', color: colors.caution },
  grade_up: { icon: 'trending-up', color: colors.accent },
  added: { icon: 'plus', color: colors.information },
  removed: { icon: 'minus', color: colors.unknownText },
  role_changed: { icon: 'shuffle', color: colors.unknownText },
};

export const WORSE_APPEARANCE: SentenceAppearance = {
  icon: 'trending-down',
  color: colors.error,
};

const PARTIAL_RECOVERY: SentenceAppearance = { icon: 'alert-triangle', color: colors.caution };

export function getEntryAppearance({
  kind,
  deviceIds,
  recoveredIds,
}: FeedEntry): SentenceAppearance {
  if (recoveredIds.length === 0) return CHANGE_APPEARANCE[kind];
  return recoveredIds.length < deviceIds.length ? PARTIAL_RECOVERY : CHANGE_APPEARANCE.recovered;
}
