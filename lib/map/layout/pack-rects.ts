import { getUnionBounds, type Rect, type Size } from '../geometry';

const WIDTH_CANDIDATE_COUNT = 12;

/** Fills centred rows from left to right, in the order given. */
function packIntoRows(sizes: readonly Size[], gap: number, maxWidth: number): Rect[] {
  const rows: Rect[][] = [];
  let [x, y, bottom] = [Infinity, 0, -gap];
  for (const { width, height } of sizes) {
    if (x + width > maxWidth) {
      rows.push([]);
      x = 0;
      y = bottom + gap;
    }
    rows.at(-1)?.push({ x, y, width, height });
    x += width + gap;
    bottom = Math.max(bottom, y + height);
  }
  for (const row of rows) {
    const rowWidth = getUnionBounds(row).width;
    for (const rect of row) rect.x -= rowWidth / 2;
  }
  return rows.flat();
}

/** The row packing of `sizes` that is largest when fitted to `aspectRatio` (width over height). */
export function packRects(sizes: readonly Size[], gap: number, aspectRatio: number): Rect[] {
  const minWidth = sizes.reduce((widest, { width }) => Math.max(widest, width), 0);
  const area = sizes.reduce((sum, { width, height }) => sum + (width + gap) * (height + gap), 0);
  const widthStep =
    Math.max(0, 1.6 * Math.sqrt(area * aspectRatio) - minWidth) / WIDTH_CANDIDATE_COUNT;
  let best = { rects: [] as Rect[], extent: Infinity };
  for (let step = 0; step <= WIDTH_CANDIDATE_COUNT; step++) {
    const rects = packIntoRows(sizes, gap, minWidth + step * widthStep);
    const { width, height } = getUnionBounds(rects);
    const extent = Math.max(width, height * aspectRatio);
    if (extent < best.extent) best = { rects, extent };
  }
  return best.rects;
}
