import { groupBy } from '@/lib/util/collections';

import { getCircleBounds, getUnionBounds, type Rect } from '../geometry';
import { getItem } from '../get-item';
import type { MapGraph, MapLayout } from '../graph';
import { listClusterComponents } from './clusters';
import { addIslandFrames, estimateUnitsPerPoint, getIslandFrame } from './island-frames';
import { packRects } from './pack-rects';
import { placeComponent, type PlacedNode } from './place-component';

/** Width over height of the map's area on an upright phone. */
const MAP_ASPECT_RATIO = 0.72;
/** An island that holds most of the home is square. The others are wide, to fit in a row below it. */
const MINOR_ISLAND_ASPECT_RATIO = 2.6;
const NETWORK_COMPONENT_GAP = 56;
const GROUP_COMPONENT_GAP = 26;
/** In points at the fit scale. */
const ISLAND_GAP = 10;

interface NodeGroup {
  nodes: PlacedNode[];
  bounds: Rect;
}

function getContentBounds(nodes: readonly PlacedNode[]): Rect {
  return getUnionBounds(nodes.map(getCircleBounds));
}

function packGroups(groups: readonly NodeGroup[], gap: number, aspectRatio: number): PlacedNode[] {
  const targets = packRects(
    groups.map((group) => group.bounds),
    gap,
    aspectRatio,
  );
  return groups.flatMap(({ nodes, bounds }, groupIndex) => {
    const target = getItem(targets, groupIndex);
    return nodes.map(({ index, x, y, radius }) => ({
      index,
      x: x + target.x - bounds.x,
      y: y + target.y - bounds.y,
      radius,
    }));
  });
}

/** Lays out a graph from nothing. The same graph always gives the same layout. */
export function computeLayout(graph: MapGraph): MapLayout {
  const unitsPerPoint = estimateUnitsPerPoint(graph);
  const edgesByOrigin = groupBy(graph.edges, (edge) => edge.fromIndex);
  const islandGroups = graph.islands.map((island): NodeGroup => {
    const edges = island.nodes.flatMap((node) => edgesByOrigin.get(node.index) ?? []);
    const components = listClusterComponents(island.nodes, edges)
      .map(placeComponent)
      .map((nodes) => ({ nodes, bounds: getContentBounds(nodes) }));
    const nodes = packGroups(
      components,
      island.kind === 'group' ? GROUP_COMPONENT_GAP : NETWORK_COMPONENT_GAP,
      island.nodes.length > graph.nodes.length / 2 ? 1 : MINOR_ISLAND_ASPECT_RATIO,
    );
    return { nodes, bounds: getIslandFrame(island, getContentBounds(nodes), unitsPerPoint) };
  });
  const circles = packGroups(islandGroups, ISLAND_GAP * unitsPerPoint, MAP_ASPECT_RATIO)
    .sort((first, second) => first.index - second.index)
    .map(({ x, y, radius }) => ({ x: Math.floor(x), y: Math.floor(y), radius }));
  return addIslandFrames(graph, circles);
}
