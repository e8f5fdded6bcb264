import { appendToGroup } from '@/lib/util/collections';

import { areRectsOverlapping, type Rect } from './geometry';

const CELL_SIZE = 48;
/** Two cells that share a key only cost extra comparisons. */
const ROW_KEY_STRIDE = 4096;

function listCellKeys({ x, y, width, height }: Rect): number[] {
  const keys: number[] = [];
  for (let row = Math.floor(y / CELL_SIZE); row * CELL_SIZE <= y + height; row++) {
    for (let column = Math.floor(x / CELL_SIZE); column * CELL_SIZE <= x + width; column++) {
      keys.push(row * ROW_KEY_STRIDE + column);
    }
  }
  return keys;
}

/** A spatial hash of rectangles, so that an overlap test does not depend on how many there are. */
export class CollisionGrid {
  private readonly rectsByCell = new Map<number, Rect[]>();

  addRect(rect: Rect): void {
    listCellKeys(rect).forEach((key) => appendToGroup(this.rectsByCell, key, rect));
  }

  hasOverlap(rect: Rect): boolean {
    return listCellKeys(rect).some((key) =>
      this.rectsByCell.get(key)?.some((other) => areRectsOverlapping(rect, other)),
    );
  }
}
