import {
  type Circle,
  FULL_TURN,
  getDistance,
  getDistanceToSegment,
  listRingPoints,
  type Point,
  type Segment,
} from '../geometry';
import { NODE_RADII } from '../graph';

const CHILD_RADIUS = NODE_RADII.end_device;
export const CHILD_SPACING = 2 * CHILD_RADIUS + 6;
/** From a parent's edge to the centres of its first ring. */
export const FIRST_RING_OFFSET = CHILD_RADIUS + 20;
/** The share of slots that children may fill. The rest lets edges between routers through. */
const MAX_OCCUPANCY = 0.8;
const EDGE_CLEARANCE = CHILD_RADIUS + 6;

export function getSlotCount(ringRadius: number): number {
  return Math.floor((FULL_TURN * ringRadius) / CHILD_SPACING);
}

/** One ring, widened as needed while that takes less room than a second ring would. */
function listRingRadii(parentRadius: number, childCount: number): number[] {
  const slotCount = Math.ceil(childCount / MAX_OCCUPANCY);
  const firstRadius = parentRadius + FIRST_RING_OFFSET;
  const singleRadius = Math.max(firstRadius, Math.ceil((slotCount * CHILD_SPACING) / FULL_TURN));
  if (singleRadius <= firstRadius + CHILD_SPACING) return [singleRadius];

  const radii: number[] = [];
  for (let remainingCount = slotCount; remainingCount > 0;) {
    const radius = firstRadius + radii.length * CHILD_SPACING;
    radii.push(radius);
    remainingCount -= getSlotCount(radius);
  }
  return radii;
}

/** The radius of the circle that holds a parent and its children. */
export function getClusterRadius(parentRadius: number, childCount: number): number {
  if (childCount === 0) return parentRadius;
  return Math.max(...listRingRadii(parentRadius, childCount)) + CHILD_RADIUS;
}

/** Picks the ring slots that are clear of `routeSegments`, and then the farthest from `upstream`. */
export function placeChildren(
  parent: Circle,
  childCount: number,
  routeSegments: readonly Segment[],
  upstream: Point,
): Point[] {
  if (childCount === 0) return [];
  const searchRadius = getClusterRadius(parent.radius, childCount) + EDGE_CLEARANCE;
  const nearbySegments = routeSegments.filter(
    (segment) => getDistanceToSegment(parent, segment[0], segment[1]) < searchRadius,
  );
  return listRingRadii(parent.radius, childCount)
    .flatMap((radius) => listRingPoints(parent, radius, getSlotCount(radius)))
    .map((point) => ({
      point,
      clearance: nearbySegments.reduce(
        (least, segment) => Math.min(least, getDistanceToSegment(point, segment[0], segment[1])),
        EDGE_CLEARANCE,
      ),
      distance: getDistance(point, upstream),
    }))
    .sort((first, second) => second.clearance - first.clearance || second.distance - first.distance)
    .slice(0, childCount)
    .map(({ point }) => point);
}
