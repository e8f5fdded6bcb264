import { groupBy } from '@/lib/util/collections';

import type { Rect } from '../geometry';
import { getItem } from '../get-item';
import type { MapGraph, MapLayout } from '../graph';
import { listClusterComponents } from './clusters';
import {
  addFrames,
  getContentBounds,
  getMapBounds,
  getMinimalFrame,
  ISLAND_GAP,
  MAP_ASPECT_RATIO,
  REFERENCE_VIEWPORT,
} from './island-frames';
import { packRects } from './pack-rects';
import { placeComponent, type PlacedNode } from './place-component';

/** The large islands share an upright area. The small ones are wide, to fit in rows below it. */
const MAIN_AREA_ASPECT_RATIO = 0.82;
const SMALL_ISLAND_ASPECT_RATIO = 1.8;
const NETWORK_COMPONENT_GAP = 72;
const GROUP_COMPONENT_GAP = 26;
/** Frames grow with the map and the map with its frames, which converges in this many passes. */
const FRAME_PASS_COUNT = 3;
const MIN_UNITS_PER_POINT = 0.75;

/** Moves each group of nodes by the offset from its rectangle in `sources` to that in `targets`. */
function translateGroups(
  groups: readonly PlacedNode[][],
  sources: readonly Rect[],
  targets: readonly Rect[],
): PlacedNode[] {
  return groups.flatMap((nodes, groupIndex) => {
    const [source, target] = [getItem(sources, groupIndex), getItem(targets, groupIndex)];
    // Whole numbers keep saved positions short.
    return nodes.map(({ index, x, y, radius }) => ({
      index,
      x: Math.floor(x + target.x - source.x),
      y: Math.floor(y + target.y - source.y),
      radius,
    }));
  });
}

/** Width over height that each island should have. A large one is at least half of the largest. */
function listAspectRatios({ islands }: MapGraph): number[] {
  const maxNodeCount = Math.max(...islands.map(({ nodes }) => nodes.length));
  const largeIslands = islands.filter(({ nodes }) => nodes.length >= maxNodeCount / 2);
  const columnCount = Math.round(Math.sqrt(largeIslands.length));
  const rowCount = Math.ceil(largeIslands.length / columnCount);
  const largeRatio = (MAIN_AREA_ASPECT_RATIO * rowCount) / columnCount;
  return islands.map((island) =>
    largeIslands.includes(island) ? largeRatio : SMALL_ISLAND_ASPECT_RATIO,
  );
}

/** The nodes of each island, in coordinates of its own. */
function placeIslandContents(graph: MapGraph): PlacedNode[][] {
  const edgesByOrigin = groupBy(graph.edges, (edge) => edge.fromIndex);
  const aspectRatios = listAspectRatios(graph);
  return graph.islands.map(({ kind, nodes }, index) => {
    const edges = nodes.flatMap((node) => edgesByOrigin.get(node.index) ?? []);
    const aspectRatio = getItem(aspectRatios, index);
    const components = listClusterComponents(nodes, edges).map((clusters) =>
      placeComponent(clusters, aspectRatio),
    );
    const bounds = components.map(getContentBounds);
    const gap = kind === 'group' ? GROUP_COMPONENT_GAP : NETWORK_COMPONENT_GAP;
    return translateGroups(
      components,
      bounds,
      packRects(bounds, { gap, aspectRatio, isSpread: kind !== 'group' }),
    );
  });
}

function packIslands(
  graph: MapGraph,
  contentBounds: readonly Rect[],
  unitsPerPoint: number,
): { sources: Rect[]; targets: Rect[] } {
  const sources = graph.islands.map((island, index) =>
    getMinimalFrame(island, getItem(contentBounds, index), unitsPerPoint),
  );
  const gap = ISLAND_GAP * unitsPerPoint;
  return {
    sources,
    targets: packRects(sources, { gap, aspectRatio: MAP_ASPECT_RATIO, isSpread: true }),
  };
}

/** Lays out a graph from nothing. The same graph always gives the same layout. */
export function computeLayout(graph: MapGraph): MapLayout {
  const contents = placeIslandContents(graph);
  const contentBounds = contents.map(getContentBounds);
  let unitsPerPoint = MIN_UNITS_PER_POINT;
  for (let pass = 0; pass < FRAME_PASS_COUNT; pass++) {
    const { width } = getMapBounds(packIslands(graph, contentBounds, unitsPerPoint).targets);
    unitsPerPoint = Math.max(MIN_UNITS_PER_POINT, width / REFERENCE_VIEWPORT.width);
  }
  const { sources, targets } = packIslands(graph, contentBounds, unitsPerPoint);
  const circles = translateGroups(contents, sources, targets)
    .sort((first, second) => first.index - second.index)
    .map(({ x, y, radius }) => ({ x, y, radius }));
  return addFrames(graph, circles, unitsPerPoint);
}
