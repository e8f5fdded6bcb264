export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the top left corner. */
export type Rect = Point & Size;

export interface Circle extends Point {
  radius: number;
}

export type Segment = readonly [start: Point, end: Point];

export const FULL_TURN = 2 * Math.PI;

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

export function getDistanceToSegment(point: Point, start: Point, end: Point): number {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
  const fraction = clampValue(dotProduct / (deltaX * deltaX + deltaY * deltaY || 1), 0, 1);
  return Math.hypot(start.x + fraction * deltaX - point.x, start.y + fraction * deltaY - point.y);
}

export function getPolarPoint(center: Point, radius: number, angle: number): Point {
  return { x: center.x + radius * Math.cos(angle), y: center.y + radius * Math.sin(angle) };
}

/** Evenly spaced points on a circle, clockwise from its top. */
export function listRingPoints(center: Point, radius: number, pointCount: number): Point[] {
  return Array.from({ length: pointCount }, (_, index) =>
    getPolarPoint(center, radius, FULL_TURN * (index / pointCount - 1 / 4)),
  );
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getNearestPointInRect(rect: Rect, point: Point): Point {
  'worklet';
  return {
    x: clampValue(point.x, rect.x, rect.x + rect.width),
    y: clampValue(point.y, rect.y, rect.y + rect.height),
  };
}

export function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

export function getCircleBounds({ x, y, radius }: Circle): Rect {
  return { x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius };
}

/** The smallest rectangle around all of `rects`. It is empty when `rects` is. */
export function getUnionBounds(rects: readonly Rect[]): Rect {
  if (rects.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  rects.forEach(({ x, y, width, height }) => {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + width);
    bottom = Math.max(bottom, y + height);
  });
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function areRectsOverlapping(first: Rect, second: Rect): boolean {
  'worklet';
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function isRectInside(inner: Rect, outer: Rect): boolean {
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

/** The separating axis test, on the rectangle's two axes and on the segment's normal. */
export function isSegmentCrossingRect(start: Point, end: Point, rect: Rect): boolean {
  const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
  const [width, height] = [Math.abs(deltaX), Math.abs(deltaY)];
  const bounds = { x: Math.min(start.x, end.x), y: Math.min(start.y, end.y), width, height };
  const center = getRectCenter(rect);
  const centerOffset = Math.abs((center.x - start.x) * deltaY - (center.y - start.y) * deltaX);
  return (
    areRectsOverlapping(bounds, rect) &&
    centerOffset < (rect.width * height + rect.height * width) / 2
  );
}
