import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { MINUTE_MS, type Timestamp } from '@/lib/model/time';

export const NOT_MEASURED = 'Not measured';

/** "1 device", "3 devices". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatTimes(count: number): string {
  if (count === 1) return 'once';
  return count === 2 ? 'twice' : `${count} times`;
}

/** "A, B and C", or "A, B, C and 4 more" past `maxItemCount`. */
export function formatList(items: readonly string[], maxItemCount = 3): string {
  const hiddenCount = items.length - maxItemCount;
  const parts = hiddenCount > 1 ? [...items.slice(0, maxItemCount), `${hiddenCount} more`] : items;
  return parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');
}

/** `rate` is 0 to 1. */
export function formatPercent(rate: number): string {
  return `${Math.round(rate * 100)}%`;
}

export function formatHex(value: number, digitCount: number): string {
  return `0x${value.toString(16).toUpperCase().padStart(digitCount, '0')}`;
}

/** "3 hours". */
export function formatDuration(durationMs: number): string {
  return formatDistanceStrict(0, durationMs);
}

export function formatRssi(rssi: number): string {
  return `${String(rssi).replace('-', '−')} dBm`;
}

/** "just now", "3 hours ago". A time in the future, after a clock change, is "just now". */
export function formatAge(at: Timestamp, now: Timestamp): string {
  return now - at < MINUTE_MS ? 'just now' : formatDistanceStrict(at, now, { addSuffix: true });
}

export function formatDateTime(at: Timestamp): string {
  return format(at, 'd MMM yyyy, HH:mm');
}

export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
