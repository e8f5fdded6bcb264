import type { Entitlement } from './settings';

/** Scanning, grades, maps, matching, the assistant, data exports and reading snapshots need no check. */
export type Feature =
  | 'full_change_feed'
  | 'trends'
  | 'edit_snapshots'
  | 'digest'
  | 'network_exports'
  | 'priority_support';

const FEATURES_BY_ENTITLEMENT: Record<Entitlement, readonly Feature[]> = {
  free: [],
  premium: [
    'full_change_feed',
    'trends',
    'edit_snapshots',
    'digest',
    'network_exports',
    'priority_support',
  ],
};

/** The one place that decides what a tier may do. */
export function canUseFeature(entitlement: Entitlement, feature: Feature): boolean {
  return FEATURES_BY_ENTITLEMENT[entitlement].includes(feature);
}

/** How far back What changed goes without `full_change_feed`. */
export const FREE_FEED_DAY_COUNT = 7;

/** How long change events are kept for someone who never subscribed. */
export const FREE_RETENTION_DAY_COUNT = 90;
