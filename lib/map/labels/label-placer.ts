import { CollisionGrid } from '../collision-grid';
import {
  areRectsOverlapping,
  type Circle,
  expandRect,
  getCircleBounds,
  isRectInside,
  isSegmentCrossingRect,
  listRingPoints,
  type Point,
  type Rect,
  type Size,
} from '../geometry';

// In points.
const NODE_GAP = 2;
const LABEL_MARGIN = 1;
const CALLOUT_STEP = 10;
const CALLOUT_DIRECTION_COUNT = 24;

/** In order of preference: below, above, then beside. */
const SIDE_DIRECTIONS: readonly Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const SIDE_AND_CORNER_DIRECTIONS = [
  ...SIDE_DIRECTIONS,
  ...[0.3, -0.3, 0.6, -0.6].flatMap((x) => [
    { x, y: 1 },
    { x, y: -1 },
  ]),
];
const CALLOUT_DIRECTIONS = listRingPoints({ x: 0, y: 0 }, 1, CALLOUT_DIRECTION_COUNT);

/** The other end of one of a node's edges. */
export interface EdgeEnd extends Point {
  isWeak: boolean;
}

export interface LabelRequest {
  circle: Circle;
  size: Size;
  /** The label stays inside it. */
  frame: Rect;
}

function listCandidates(
  { circle, size, frame }: LabelRequest,
  directions: readonly Point[],
  gap: number,
): Rect[] {
  const { width, height } = size;
  return directions
    .map((direction) => ({
      x: circle.x + direction.x * (circle.radius + gap + width / 2) - width / 2,
      y: circle.y + direction.y * (circle.radius + gap + height / 2) - height / 2,
      width,
      height,
    }))
    .filter((rect) => isRectInside(rect, frame));
}

/** Reserves room for labels inside `area`, so that none covers a node or an earlier label. */
export class LabelPlacer {
  private readonly grid = new CollisionGrid();

  constructor(
    nodeCircles: readonly Circle[],
    readonly area: Rect,
  ) {
    nodeCircles
      .filter((circle) => this.isInArea(circle))
      .forEach((circle) => this.grid.addRect(getCircleBounds(circle)));
  }

  isInArea(circle: Circle): boolean {
    return areRectsOverlapping(getCircleBounds(circle), this.area);
  }

  /** Reserves the first of `candidates` that is free. */
  reserveRect(candidates: readonly Rect[]): Rect | null {
    const rect = candidates.find(
      (candidate) => isRectInside(candidate, this.area) && !this.grid.hasOverlap(candidate),
    );
    if (rect) this.grid.addRect(expandRect(rect, LABEL_MARGIN));
    return rect ?? null;
  }

  /** Prefers a side on which the label hides no edge of its node, and never hides a weak one. */
  reserveAdjacentRect(request: LabelRequest, edgeEnds: readonly EdgeEnd[]): Rect | null {
    // Nodes without edges stand in a grid, where a label at a corner could belong to either of two.
    const directions = edgeEnds.length > 0 ? SIDE_AND_CORNER_DIRECTIONS : SIDE_DIRECTIONS;
    const candidates = listCandidates(request, directions, NODE_GAP);
    const reserveClearOf = (ends: readonly EdgeEnd[]): Rect | null =>
      this.reserveRect(
        candidates.filter(
          (rect) => !ends.some((end) => isSegmentCrossingRect(request.circle, end, rect)),
        ),
      );
    return reserveClearOf(edgeEnds) ?? reserveClearOf(edgeEnds.filter((end) => end.isWeak));
  }

  /** Reserves the nearest free room at most `maxGap` from the node. */
  reserveCalloutRect(request: LabelRequest, maxGap: number): Rect | null {
    for (let gap = CALLOUT_STEP; gap <= maxGap; gap += CALLOUT_STEP) {
      const rect = this.reserveRect(listCandidates(request, CALLOUT_DIRECTIONS, gap));
      if (rect) return rect;
    }
    return null;
  }
}
