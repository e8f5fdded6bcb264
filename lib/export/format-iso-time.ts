import type { Timestamp } from '@/lib/model/time';

/** ISO 8601 in UTC. */
export function formatIsoTime(timestamp: Timestamp | null): string | null {
  return timestamp === null ? null : new Date(timestamp).toISOString();
}
