import type { Circle } from '../geometry';

const MAX_PASS_COUNT = 40;
/** Overshooting the contact distance converges in far fewer passes. */
const OVERSHOOT = 3;

/** Calls `visit` for each overlapping pair, and returns whether there was one. */
function visitOverlaps(
  circles: readonly Circle[],
  visit: (first: Circle, second: Circle, distance: number) => void,
): boolean {
  let hasOverlap = false;
  circles.forEach((first, firstIndex) => {
    for (let index = firstIndex + 1; index < circles.length; index++) {
      const second = circles[index] as Circle;
      const deltaX = second.x - first.x;
      const deltaY = second.y - first.y;
      const minDistance = first.radius + second.radius;
      if (deltaX * deltaX + deltaY * deltaY >= minDistance * minDistance) continue;
      hasOverlap = true;
      visit(first, second, Math.hypot(deltaX, deltaY));
    }
  });
  return hasOverlap;
}

function pushApart(first: Circle, second: Circle, distance: number): void {
  const angle = Math.atan2(second.y - first.y, second.x - first.x);
  const shift = (first.radius + second.radius - distance + OVERSHOOT) / 2;
  const shiftX = shift * Math.cos(angle);
  const shiftY = shift * Math.sin(angle);
  first.x -= shiftX;
  first.y -= shiftY;
  second.x += shiftX;
  second.y += shiftY;
}

/** Moves `circles` in place until none overlaps another. */
export function separateCircles(circles: readonly Circle[]): void {
  for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
    if (!visitOverlaps(circles, pushApart)) return;
  }
  // Uniform scaling removes whatever overlap the passes left.
  let scale = 1;
  visitOverlaps(circles, (first, second, distance) => {
    scale = Math.max(scale, (first.radius + second.radius) / distance);
  });
  for (const circle of circles) {
    circle.x *= scale;
    circle.y *= scale;
  }
}
