import type { LinkMetrics } from '@/lib/model/thread';

import { THRESHOLDS } from '../thresholds';

const { weakRssi, weakLqi, weakFrameErrorRate, harmfulMessageErrorRate, maxRssiDeviation } =
  THRESHOLDS;

export function hasWeakLqi({ lqi }: Pick<LinkMetrics, 'lqi'>): boolean {
  return lqi !== null && lqi <= weakLqi;
}

export function hasWeakSignal(metrics: Pick<LinkMetrics, 'avgRssi' | 'lqi'>): boolean {
  return (metrics.avgRssi !== null && metrics.avgRssi < weakRssi) || hasWeakLqi(metrics);
}

export function isWeakLink(metrics: LinkMetrics): boolean {
  return (metrics.frameErrorRate ?? 0) > weakFrameErrorRate || hasWeakSignal(metrics);
}

export function isLosingMessages({ messageErrorRate }: LinkMetrics): boolean {
  return (messageErrorRate ?? 0) > harmfulMessageErrorRate;
}

export function isHarmfulLink(metrics: LinkMetrics): boolean {
  return hasWeakLqi(metrics) || isLosingMessages(metrics);
}

/** Some battery remotes report an average far from any real reading. */
export function hasInconsistentRssi({
  avgRssi,
  lastRssi,
}: Pick<LinkMetrics, 'avgRssi' | 'lastRssi'>): boolean {
  return avgRssi !== null && lastRssi !== null && Math.abs(avgRssi - lastRssi) > maxRssiDeviation;
}

const LOWEST_RSSI = -128;

/** Orders strongest first, and unmeasured last. */
export function compareSignalStrength(first: LinkMetrics, second: LinkMetrics): number {
  return (second.avgRssi ?? LOWEST_RSSI) - (first.avgRssi ?? LOWEST_RSSI);
}

export type SignalLevel = 'strong' | 'good' | 'fair' | 'weak' | 'unknown';

const STRONG_RSSI = -65;
const GOOD_RSSI = -78;

/** Rates the signal by RSSI, or by LQI where there is none. */
export function getSignalLevel(
  metrics: Pick<LinkMetrics, 'avgRssi' | 'lastRssi' | 'lqi'>,
): SignalLevel {
  const { lqi } = metrics;
  const rssi = hasInconsistentRssi(metrics)
    ? metrics.lastRssi
    : (metrics.avgRssi ?? metrics.lastRssi);
  if (hasWeakSignal({ avgRssi: rssi, lqi })) return 'weak';
  if (rssi === null && lqi === null) return 'unknown';
  if (rssi === null) return lqi === 3 ? 'good' : 'fair';
  if (rssi >= STRONG_RSSI) return 'strong';
  return rssi >= GOOD_RSSI ? 'good' : 'fair';
}
