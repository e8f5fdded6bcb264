import { listUnique } from '@/lib/util/collections';
import { describeHopLevel } from '@/lib/wording/map';

import type { Rect } from './geometry';
import type { MapNode } from './graph';

/** The height of all levels together, as a share of the map's longer side. */
const TOTAL_HEIGHT_SHARE = 0.95;
const MIN_LEVEL_COUNT = 3;

export interface HopLevel {
  /** Null holds the devices with no route over Thread. */
  hopCount: number | null;
  title: string;
  /** In map units above the border routers. */
  height: number;
}

export interface HopLevels {
  /** Lowest first. */
  levels: HopLevel[];
  /** Parallel to `MapGraph.nodes`. */
  nodeHeights: number[];
}

/** The heights of the 3D view. A device without a route is below the border routers, not at 0 hops. */
export function buildHopLevels(nodes: readonly MapNode[], mapBounds: Rect): HopLevels {
  const hopCounts = nodes.map((node) => node.hopCount);
  const distinctHopCounts = listUnique(hopCounts);
  const spacing =
    (TOTAL_HEIGHT_SHARE * Math.max(mapBounds.width, mapBounds.height)) /
    Math.max(MIN_LEVEL_COUNT, ...distinctHopCounts.map((hopCount) => hopCount ?? 0));
  const getHeight = (hopCount: number | null): number => (hopCount ?? -0.5) * spacing;
  return {
    levels: distinctHopCounts
      .map((hopCount) => ({
        hopCount,
        title: describeHopLevel(hopCount),
        height: getHeight(hopCount),
      }))
      .sort((first, second) => first.height - second.height),
    nodeHeights: hopCounts.map(getHeight),
  };
}
