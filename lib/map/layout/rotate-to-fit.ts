import type { Circle } from '../geometry';
import { getContentBounds } from './island-frames';

const ANGLE_COUNT = 12;

function rotateCircles(circles: readonly Circle[], angle: number): Circle[] {
  const [cosine, sine] = [Math.cos(angle), Math.sin(angle)];
  return circles.map(({ x, y, radius }) => ({
    x: x * cosine - y * sine,
    y: x * sine + y * cosine,
    radius,
  }));
}

/** The rotation of `circles` that needs the smallest area of `aspectRatio` (width over height). */
export function rotateToFit(circles: Circle[], aspectRatio: number): Circle[] {
  if (circles.length === 1) return circles;
  let best = { circles, areaWidth: Infinity };
  for (let step = 0; step < ANGLE_COUNT; step++) {
    const rotated = rotateCircles(circles, (Math.PI * step) / ANGLE_COUNT);
    const { width, height } = getContentBounds(rotated);
    const areaWidth = Math.max(width, height * aspectRatio);
    if (areaWidth < best.areaWidth) best = { circles: rotated, areaWidth };
  }
  return best.circles;
}
