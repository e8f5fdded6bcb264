import { applyOpacity } from './colors';

/** A `boxShadow` value. */
export function createGlow(color: string, blurRadius = 18): string {
  return `0 0 ${blurRadius}px ${applyOpacity(color, 0.38)}`;
}
