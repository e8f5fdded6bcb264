import type { SignalLevel } from '@/lib/analysis/topology/link-quality';
import type { Device } from '@/lib/model/device';
import type { Severity } from '@/lib/model/finding';
import type { Grade } from '@/lib/model/grade';
import type { Link } from '@/lib/model/topology';

import type { Circle, Rect } from './geometry';

export type NodeKind = 'border_router' | 'possible_border_router' | 'router' | 'end_device';

/** In map units. One unit is one point at scale 1. */
export const NODE_RADII: Record<NodeKind, number> = {
  border_router: 25,
  possible_border_router: 20,
  router: 16,
  end_device: 11,
};

export type UnplugOutcome = 'unplugged' | 'cut_off' | 'rerouted' | 'uncertain';

export type NodeStatus = Grade | 'not_measured' | 'offline' | 'unidentified' | UnplugOutcome;

/** All that decides how a node is drawn. */
export interface NodeSymbol {
  kind: NodeKind;
  status: NodeStatus;
  isLeader: boolean;
  /** The severity of the worst open finding that names the device as its cause. */
  severity: Severity | null;
}

export interface MapNode {
  /** The index in `MapGraph.nodes`, and of the device in `ScanReport.devices`. */
  index: number;
  device: Device;
  symbol: NodeSymbol;
  /** Null without a route over Thread. */
  hopCount: number | null;
  /** The router or bridge that it is drawn around. A parent never has a parent. */
  parentIndex: number | null;
}

export type EdgeUsage = 'in_use' | 'spare' | 'last_known' | 'bridge';

/** Both directions of a link. Unless it is spare, `toIndex` is the next hop of `fromIndex`. */
export interface MapEdge {
  fromIndex: number;
  toIndex: number;
  usage: EdgeUsage;
  level: SignalLevel;
  /** The row of the worse direction. Null when no table lists the link. */
  worstLink: Link | null;
}

export interface MapIsland {
  /** Stable across scans. */
  key: string;
  title: string;
  /** A `detached_partition` is a side of a split network other than the largest. */
  kind: 'network' | 'detached_partition' | 'group';
  nodes: MapNode[];
}

export interface MapGraph {
  nodes: MapNode[];
  nodesById: ReadonlyMap<string, MapNode>;
  edges: MapEdge[];
  islands: MapIsland[];
}

export interface MapLayout {
  /** Parallel to `MapGraph.nodes`. */
  circles: Circle[];
  /** Parallel to `MapGraph.islands`. */
  frames: Rect[];
  bounds: Rect;
  /** Map units to a point when the whole map is in view. Titles and gaps reserve room by it. */
  unitsPerPoint: number;
}
