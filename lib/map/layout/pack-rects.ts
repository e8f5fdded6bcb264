import type { Rect, Size } from '../geometry';

const WIDTH_STEP_COUNT = 12;
/** The widest row that is tried, as a multiple of the width of a perfect packing. */
const MAX_WIDTH_FACTOR = 1.6;

interface Row extends Size {
  sizes: Size[];
}

function splitIntoRows(sizes: readonly Size[], gap: number, maxWidth: number): Row[] {
  const rows: Row[] = [];
  sizes.forEach((size) => {
    const row = rows.at(-1);
    if (row && row.width + gap + size.width <= maxWidth) {
      row.sizes.push(size);
      row.width += gap + size.width;
      row.height = Math.max(row.height, size.height);
    } else {
      rows.push({ sizes: [size], width: size.width, height: size.height });
    }
  });
  return rows;
}

/** The rows that need the smallest area of `aspectRatio`, with the width of that area. */
function findBestRows(
  sizes: readonly Size[],
  gap: number,
  aspectRatio: number,
): { rows: Row[]; areaWidth: number } {
  const minWidth = sizes.reduce((widest, { width }) => Math.max(widest, width), 0);
  const area = sizes.reduce((sum, { width, height }) => sum + (width + gap) * (height + gap), 0);
  const widthRange = Math.max(0, MAX_WIDTH_FACTOR * Math.sqrt(area * aspectRatio) - minWidth);
  let best = { rows: [] as Row[], areaWidth: Infinity };
  for (let step = 0; step <= WIDTH_STEP_COUNT; step++) {
    const rows = splitIntoRows(sizes, gap, minWidth + (widthRange * step) / WIDTH_STEP_COUNT);
    const height = rows.reduce((sum, row) => sum + row.height + gap, -gap);
    const areaWidth = rows.reduce(
      (widest, row) => Math.max(widest, row.width),
      height * aspectRatio,
    );
    if (areaWidth < best.areaWidth) best = { rows, areaWidth };
  }
  return best;
}

export interface PackingOptions {
  gap: number;
  /** Width over height of the area that the result is fitted to. */
  aspectRatio: number;
  /** Spreads each row over that area's width. Otherwise rows are centred. */
  isSpread?: boolean;
}

/** Arranges `sizes` in rows, in the order given. */
export function packRects(
  sizes: readonly Size[],
  { gap, aspectRatio, isSpread }: PackingOptions,
): Rect[] {
  const { rows, areaWidth } = findBestRows(sizes, gap, aspectRatio);
  const rects: Rect[] = [];
  let top = 0;
  for (const row of rows) {
    const margin = (areaWidth - row.width) / (isSpread ? 2 * row.sizes.length : 2);
    let left = margin;
    for (const { width, height } of row.sizes) {
      rects.push({ x: left, y: top + (row.height - height) / 2, width, height });
      left += width + gap + (isSpread ? 2 * margin : 0);
    }
    top += row.height + gap;
  }
  return rects;
}
