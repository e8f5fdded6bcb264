/** Milliseconds since the Unix epoch. */
export type Timestamp = number;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Period over which drops, role changes and counter rises are counted. */
export const EVIDENCE_WINDOW_MS = 7 * DAY_MS;

/** Includes `start`, excludes `end`. */
export interface TimeRange {
  start: Timestamp;
  end: Timestamp;
}

export interface Clock {
  now: () => Timestamp;
}
