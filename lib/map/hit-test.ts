import { type Circle, getDistance, getDistanceToSegment, type Point } from './geometry';
import { getItem } from './get-item';
import type { MapEdge, MapNode } from './graph';
import type { MapScene } from './scene';

// In points.
const TOUCH_RADIUS = 22;
const NODE_TOLERANCE = 5;
/** Zoomed out further, edges are too dense to aim at, and a tap near a node means the node. */
const MIN_EDGE_PRIORITY_SCALE = 0.6;

export type MapHit = { kind: 'node'; node: MapNode } | { kind: 'edge'; edge: MapEdge };

function findNearest<Item>(
  items: readonly Item[],
  measureDistance: (item: Item) => number,
): { item: Item; distance: number } | null {
  let nearest = null;
  for (const item of items) {
    const distance = measureDistance(item);
    if (distance < (nearest?.distance ?? TOUCH_RADIUS)) nearest = { item, distance };
  }
  return nearest;
}

/** What a tap at `point` means. `point` and `circles` share units, and one unit is `scale` points. */
export function findHit(
  { nodes, edges }: MapScene,
  circles: readonly Circle[],
  point: Point,
  scale: number,
): MapHit | null {
  const node = findNearest(nodes, ({ index }) => {
    const circle = getItem(circles, index);
    return (getDistance(point, circle) - circle.radius) * scale;
  });
  const edge = findNearest(
    edges,
    ({ fromIndex, toIndex }) =>
      getDistanceToSegment(point, getItem(circles, fromIndex), getItem(circles, toIndex)) * scale,
  );
  if (!node) return edge && { kind: 'edge', edge: edge.item };
  if (edge && scale >= MIN_EDGE_PRIORITY_SCALE && edge.distance < node.distance - NODE_TOLERANCE) {
    return { kind: 'edge', edge: edge.item };
  }
  return { kind: 'node', node: node.item };
}
