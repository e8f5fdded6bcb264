import type { AnimatedRow, OutlineEntry } from '@/lib/map/outline/outline';

// In points.
const BASE_ROW_HEIGHT = 60;
const MAX_INDENT = 28;
export const SYMBOL_SIZE = 48;
/** The share of the screen's width that the deepest row may be indented by. */
const MAX_INDENT_FRACTION = 0.2;

/** Rows have one fixed height, so that Skia's drawing lines up with their text. */
export interface OutlineMetrics {
  rowHeight: number;
  indent: number;
  canvasWidth: number;
}

export function getOutlineMetrics(
  entries: readonly OutlineEntry[],
  { width, fontScale }: { width: number; fontScale: number },
): OutlineMetrics {
  const indentCount = entries.reduce((deepest, { depth }) => Math.max(deepest, depth - 1), 1);
  const indent = Math.min(MAX_INDENT, (MAX_INDENT_FRACTION * width) / indentCount);
  return {
    rowHeight: Math.round(BASE_ROW_HEIGHT * Math.max(1, fontScale)),
    indent,
    canvasWidth: Math.ceil(indentCount * indent + SYMBOL_SIZE),
  };
}

export function getSymbolCenterX(depth: number, indent: number): number {
  return (depth - 1) * indent + SYMBOL_SIZE / 2;
}

/** A row's fractional index while a fold is `progress` (0 to 1) of the way through. */
export function interpolateRowIndex(
  { startIndex, index }: Pick<AnimatedRow, 'startIndex' | 'index'>,
  progress: number,
): number {
  'worklet';
  return startIndex + (index - startIndex) * progress;
}
