import type { LinkMetrics } from './thread';

/** One neighbour-table row. `fromDeviceId` is the reporter. */
export interface Link extends LinkMetrics {
  fromDeviceId: string;
  toDeviceId: string;
  weak: boolean;
  /** The reporter is unreachable. The link counts in no grade. */
  lastKnown: boolean;
}

/** The cheapest way from a Thread device to a border router. */
export interface Route {
  deviceId: string;
  /** The parent or next router. Null for a border router, and when it is unknown. */
  nextHopDeviceId: string | null;
  /** Null, like `hopCount`, when no way to a border router is known. */
  borderRouterDeviceId: string | null;
  hopCount: number | null;
  /** The route ends at a possible border router, or at a router whose way on is not visible. */
  estimated: boolean;
  /** The device is unreachable, and this is the route that it last had. */
  lastKnown: boolean;
}

/** The id of the group formed by Thread devices whose network is not known. */
export const UNKNOWN_NETWORK_ID = 'unknown';

export interface Partition {
  partitionId: number;
  /** Devices that report this id, and those without an id that are attached to them. */
  deviceIds: string[];
}

export interface ThreadNetwork {
  /** The extended PAN id as 16 hex digits, or `UNKNOWN_NETWORK_ID`. */
  id: string;
  name: string | null;
  channel: number | null;
  /** Largest first. More than one is a split; none means not measured. */
  partitions: Partition[];
  /** End devices whose cached partition id was set aside. */
  stalePartitionDeviceIds: string[];
}
