import { indexBy } from '@/lib/util/collections';

import { CollisionGrid } from '../collision-grid';
import {
  areRectsOverlapping,
  type Circle,
  expandRect,
  getCircleBounds,
  getRectCenter,
  getUnionBounds,
  listRingPoints,
  type Point,
  type Rect,
} from '../geometry';
import { getItem } from '../get-item';
import { type MapGraph, type MapIsland, type MapLayout, type MapNode, NODE_RADII } from '../graph';
import { CHILD_SPACING, FIRST_RING_OFFSET, getSlotCount } from './child-rings';
import { computeLayout } from './compute-layout';
import { addIslandFrames, estimateUnitsPerPoint, getIslandFrame } from './island-frames';
import { getAnchorKey, type SavedPosition } from './saved-positions';

/** When more nodes than both of these need a position, a new layout reads better. */
const MAX_INSERTED_SHARE = 0.25;
const MAX_INSERTED_COUNT = 2;
const SEARCH_RING_COUNT = 24;
const CHILD_CLEARANCE = 2;
const PARENT_CLEARANCE = 14;

/** A layout under construction, to which nodes are added without moving any other. */
class PartialLayout {
  readonly circlesByIndex = new Map<number, Circle>();
  private readonly contentByIsland = new Map<MapIsland, Rect>();
  private readonly grid = new CollisionGrid();

  constructor(private readonly graph: MapGraph) {}

  private getContentWith(island: MapIsland, circle: Circle): Rect {
    const bounds = getCircleBounds(circle);
    return getUnionBounds([this.contentByIsland.get(island) ?? bounds, bounds]);
  }

  private getFrame(island: MapIsland, content: Rect): Rect {
    return getIslandFrame(island, content, estimateUnitsPerPoint(this.graph));
  }

  /** Its next hop or a neighbour on the island, else the island's centre, else below the map. */
  private findSearchOrigin(node: MapNode, island: MapIsland): Circle {
    const neighborIndexes = [
      ...this.graph.edges
        .filter((edge) => edge.fromIndex === node.index)
        .map((edge) => edge.toIndex),
      ...this.graph.edges
        .filter((edge) => edge.toIndex === node.index)
        .map((edge) => edge.fromIndex),
    ].filter((index) => island.nodes.includes(getItem(this.graph.nodes, index)));
    const [neighbor] = neighborIndexes.flatMap((index) => this.circlesByIndex.get(index) ?? []);
    if (neighbor) return neighbor;

    const content = this.contentByIsland.get(island);
    if (content) return { ...getRectCenter(content), radius: 0 };
    const bounds = getUnionBounds([...this.contentByIsland.values()]);
    return { x: getRectCenter(bounds).x, y: bounds.y + bounds.height, radius: 0 };
  }

  hasIsland(island: MapIsland): boolean {
    return this.contentByIsland.has(island);
  }

  addNode(node: MapNode, island: MapIsland, circle: Circle): void {
    this.circlesByIndex.set(node.index, circle);
    this.contentByIsland.set(island, this.getContentWith(island, circle));
    this.grid.addRect(getCircleBounds(circle));
  }

  /** The nearest position that touches no node, and does not grow `island` into another. */
  findFreeCircle(node: MapNode, island: MapIsland): Circle | null {
    const origin = this.findSearchOrigin(node, island);
    const clearance = node.parentIndex === null ? PARENT_CLEARANCE : CHILD_CLEARANCE;
    const otherFrames = [...this.contentByIsland]
      .filter(([other]) => other !== island)
      .map(([other, content]) => this.getFrame(other, content));
    const createCircle = ({ x, y }: Point): Circle => ({
      x: Math.floor(x),
      y: Math.floor(y),
      radius: NODE_RADII[node.symbol.kind],
    });
    const isFree = (circle: Circle): boolean => {
      if (this.grid.hasOverlap(expandRect(getCircleBounds(circle), clearance))) return false;
      const frame = this.getFrame(island, this.getContentWith(island, circle));
      return !otherFrames.some((other) => areRectsOverlapping(frame, other));
    };
    for (let ring = 0; ring < SEARCH_RING_COUNT; ring++) {
      const radius = origin.radius + FIRST_RING_OFFSET + ring * CHILD_SPACING;
      const candidates = listRingPoints(origin, radius, 2 * getSlotCount(radius)).map(createCircle);
      const circle = candidates.find(isFree);
      if (circle) return circle;
    }
    return null;
  }
}

function hasOverlappingFrames({ frames }: MapLayout): boolean {
  return frames.some((frame, index) =>
    frames.slice(0, index).some((other) => areRectsOverlapping(frame, other)),
  );
}

/** Returns null when the graph changed too much for `saved` to be of use. */
function extendSavedLayout(graph: MapGraph, saved: readonly SavedPosition[]): MapLayout | null {
  const savedById = indexBy(saved, (position) => position.deviceId);
  const partial = new PartialLayout(graph);
  const pending: { node: MapNode; island: MapIsland }[] = [];
  for (const island of graph.islands) {
    for (const node of island.nodes) {
      const position = savedById.get(node.device.id);
      const isCurrent =
        position?.anchorKey === getAnchorKey(graph, island, node) &&
        position.circle.radius === NODE_RADII[node.symbol.kind];
      if (isCurrent) partial.addNode(node, island, position.circle);
      else pending.push({ node, island });
    }
    if (!partial.hasIsland(island) && island.nodes.length > MAX_INSERTED_COUNT) return null;
  }
  if (pending.length > Math.max(MAX_INSERTED_COUNT, MAX_INSERTED_SHARE * graph.nodes.length)) {
    return null;
  }

  const parents = pending.filter(({ node }) => node.parentIndex === null);
  const children = pending.filter(({ node }) => node.parentIndex !== null);
  for (const { node, island } of [...parents, ...children]) {
    const circle = partial.findFreeCircle(node, island);
    if (!circle) return null;
    partial.addNode(node, island, circle);
  }
  const circles = graph.nodes.flatMap(({ index }) => partial.circlesByIndex.get(index) ?? []);
  const layout = addIslandFrames(graph, circles);
  return hasOverlappingFrames(layout) ? null : layout;
}

/** Keeps every saved position that still applies, and finds free room for the other nodes. */
export function restoreLayout(graph: MapGraph, saved: readonly SavedPosition[]): MapLayout {
  const extended = saved.length > 0 ? extendSavedLayout(graph, saved) : null;
  return extended ?? computeLayout(graph);
}
