import type { TimeRange, Timestamp } from '@/lib/model/time';

export interface Burst<Event> {
  /** Oldest first. */
  events: Event[];
  range: TimeRange;
}

/** Sorts `events` in place, and splits them wherever more than `maxGapMs` passes without one. */
export function splitIntoBursts<Event extends { at: Timestamp }>(
  events: Event[],
  maxGapMs: number,
): Burst<Event>[] {
  const bursts: Burst<Event>[] = [];
  events
    .sort((first, second) => first.at - second.at)
    .forEach((event) => {
      const burst = bursts.at(-1);
      if (burst && event.at < burst.range.end + maxGapMs) {
        burst.events.push(event);
        burst.range.end = event.at + 1;
      } else {
        bursts.push({ events: [event], range: { start: event.at, end: event.at + 1 } });
      }
    });
  return bursts;
}
