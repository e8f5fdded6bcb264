import { CollisionGrid } from '../collision-grid';
import {
  areRectsOverlapping,
  type Circle,
  expandRect,
  getCircleBounds,
  isRectInside,
  listRingPoints,
  type Point,
  type Rect,
  type Size,
} from '../geometry';

// In points.
const NODE_GAP = 2;
const LABEL_MARGIN = 1;
const CALLOUT_STEP = 10;
const CALLOUT_DIRECTION_COUNT = 16;

/** In order of preference: below, above, beside, then the corners. */
const ADJACENT_DIRECTIONS: readonly Point[] = [
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  ...[0.5, -0.5, 0.85, -0.85].flatMap((x) => [
    { x, y: 1 },
    { x, y: -1 },
  ]),
];
const CALLOUT_DIRECTIONS = listRingPoints({ x: 0, y: 0 }, 1, CALLOUT_DIRECTION_COUNT);

function getRectBeside(
  circle: Circle,
  { width, height }: Size,
  direction: Point,
  gap: number,
): Rect {
  return {
    x: circle.x + direction.x * (circle.radius + gap + width / 2) - width / 2,
    y: circle.y + direction.y * (circle.radius + gap + height / 2) - height / 2,
    width,
    height,
  };
}

/** Reserves room for labels inside `area`, so that none covers a node or an earlier label. */
export class LabelPlacer {
  private readonly grid = new CollisionGrid();

  constructor(
    nodeCircles: readonly Circle[],
    private readonly area: Rect,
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

  reserveAdjacentRect(circle: Circle, size: Size): Rect | null {
    return this.reserveRect(
      ADJACENT_DIRECTIONS.map((direction) => getRectBeside(circle, size, direction, NODE_GAP)),
    );
  }

  /** Reserves the nearest free room at most `maxGap` from `circle`. */
  reserveCalloutRect(circle: Circle, size: Size, maxGap: number): Rect | null {
    for (let gap = CALLOUT_STEP; gap <= maxGap; gap += CALLOUT_STEP) {
      const rect = this.reserveRect(
        CALLOUT_DIRECTIONS.map((direction) => getRectBeside(circle, size, direction, gap)),
      );
      if (rect) return rect;
    }
    return null;
  }
}
