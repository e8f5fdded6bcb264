import { type Circle, expandRect, getCircleBounds, getUnionBounds, type Rect } from '../geometry';
import { getItem } from '../get-item';
import type { MapGraph, MapIsland, MapLayout } from '../graph';

/** About this many nodes fit a phone at scale 1. */
const NODES_PER_SCREEN = 32;
/** An island's padding and title take about as much room as this many nodes. */
const NODES_PER_ISLAND = 6;

// In points at the fit scale.
const PADDING = 12;
const TITLE_HEIGHT = 18;
const MIN_WIDTHS: Record<MapIsland['kind'], number> = {
  network: 160,
  detached_partition: 160,
  group: 72,
};
const MIN_UNLINKED_WIDTH = 124;

/** Titles keep their size on screen, so a larger map reserves more map units for them. */
export function estimateUnitsPerPoint({ nodes, islands }: MapGraph): number {
  return Math.max(
    1,
    Math.sqrt((nodes.length + NODES_PER_ISLAND * islands.length) / NODES_PER_SCREEN),
  );
}

/** The outline around an island's `content`, with room for its title. */
export function getIslandFrame(island: MapIsland, content: Rect, unitsPerPoint: number): Rect {
  const padded = expandRect(content, PADDING * unitsPerPoint);
  const minWidth = island.key === 'unlinked' ? MIN_UNLINKED_WIDTH : MIN_WIDTHS[island.kind];
  const width = Math.max(padded.width, minWidth * unitsPerPoint);
  const titleHeight = TITLE_HEIGHT * unitsPerPoint;
  return {
    x: padded.x - (width - padded.width) / 2,
    y: padded.y - titleHeight,
    width,
    height: padded.height + titleHeight,
  };
}

/** Completes a layout from the circle of every node. */
export function addIslandFrames(graph: MapGraph, circles: Circle[]): MapLayout {
  const unitsPerPoint = estimateUnitsPerPoint(graph);
  const frames = graph.islands.map((island) => {
    const nodeBounds = island.nodes.map(({ index }) => getCircleBounds(getItem(circles, index)));
    return getIslandFrame(island, getUnionBounds(nodeBounds), unitsPerPoint);
  });
  return { circles, frames, bounds: getUnionBounds(frames) };
}
