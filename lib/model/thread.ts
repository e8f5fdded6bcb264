export const THREAD_ROLES = [
  'leader',
  'router',
  'reed',
  'end_device',
  'sleepy_end_device',
  'border_router',
  'none',
] as const;
export type ThreadRole = (typeof THREAD_ROLES)[number];

/** A role that the Thread stack itself reports. */
export type RoutingRole = Exclude<ThreadRole, 'border_router' | 'none'>;

/** RSSI and LQI are what the reporter hears; error rates are for what it sends. */
export interface LinkMetrics {
  /** dBm. */
  avgRssi: number | null;
  /** dBm. */
  lastRssi: number | null;
  /** 0 to 3. */
  lqi: number | null;
  /** How well the neighbour hears the reporter, from an established route row. 0 to 3. */
  lqiOut: number | null;
  /** 0 to 1. */
  frameErrorRate: number | null;
  /** 0 to 1. */
  messageErrorRate: number | null;
}

export interface NeighborRow extends LinkMetrics {
  extAddress: string | null;
  rloc16: number | null;
  /** The neighbour's role, as its RLOC16 and mode flags imply. */
  role: RoutingRole | null;
  isChild: boolean;
  ageSeconds: number | null;
}

export interface ThreadCounters {
  detachCount: number | null;
  parentChangeCount: number | null;
  txTotalCount: number | null;
  txBusyChannelCount: number | null;
  txCcaCount: number | null;
}

export interface ThreadDiagnostics {
  role: RoutingRole | null;
  /** 16 lower-case hex digits. */
  extPanId: string | null;
  networkName: string | null;
  channel: number | null;
  partitionId: number | null;
  leaderRouterId: number | null;
  rloc16: number | null;
  threadVersion: string | null;
  /** Null when the device publishes no neighbour table. */
  neighbors: NeighborRow[] | null;
  counters: ThreadCounters | null;
  /** The 64-bit integers passed through a double, so only their top 53 bits hold. */
  rounded: boolean;
}

export const EMPTY_THREAD_DIAGNOSTICS: ThreadDiagnostics = {
  role: null,
  extPanId: null,
  networkName: null,
  channel: null,
  partitionId: null,
  leaderRouterId: null,
  rloc16: null,
  threadVersion: null,
  neighbors: null,
  counters: null,
  rounded: false,
};

export function isRouterRole(role: ThreadRole | null): boolean {
  return role === 'router' || role === 'leader' || role === 'border_router';
}

/** The low 9 bits of an RLOC16 are the child id, which is 0 for a router. */
export function isRouterRloc16(rloc16: number): boolean {
  return (rloc16 & 0x01ff) === 0;
}

export function getParentRloc16(rloc16: number): number {
  return rloc16 & 0xfc00;
}

export function getRouterRloc16(routerId: number): number {
  return routerId << 10;
}

/** The double that a 64-bit hex value becomes in a file re-saved by a lossy JSON tool. */
export function roundToDouble(hex: string): number {
  return Number(BigInt(`0x${hex}`));
}
