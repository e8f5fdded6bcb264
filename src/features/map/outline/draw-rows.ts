import { type SkCanvas, type SkPaint, type SkPicture } from '@shopify/react-native-skia';

import { getCircleBounds } from '@/lib/map/geometry';
import type { NodeKind, NodeSymbol } from '@/lib/map/graph';
import type { AnimatedRow, OutlineEntry } from '@/lib/map/outline/outline';
import { isFabricTableFull } from '@/lib/model/device';
import type { FabricSlots } from '@/lib/model/device';
import { colors } from '@/src/design-system/colors';

import {
  getSymbolCenterX,
  interpolateRowIndex,
  type OutlineMetrics,
  SYMBOL_SIZE,
} from './outline-metrics';
import { drawEdge } from '../drawing/draw-scene';
import type { MapFonts } from '../drawing/fonts';
import { getNodeSprite } from '../drawing/node-sprites';
import { getPaint } from '../drawing/paints';
import { drawPictureAt, recordPicture } from '../drawing/record-picture';

const SYMBOL_SCALES: Record<NodeKind, number> = {
  border_router: 0.68,
  possible_border_router: 0.8,
  router: 0.86,
  end_device: 1,
};
const SLOT_RING = getCircleBounds({ x: 0, y: 0, radius: 17 });
const SLOT_ARC_FRACTION = 0.8;
/** Matter's limit. A shared file may claim more. */
const MAX_SLOT_COUNT = 254;

type RowMotion = Pick<AnimatedRow, 'startIndex' | 'index'>;

/** What the UI thread needs to draw a row at any moment of a fold. */
export interface DrawableRow extends RowMotion {
  centerX: number;
  /** The symbol with its branch. Null for a row off the page, of which only the trunk crosses it. */
  picture: SkPicture | null;
  /** The vertical line from the parent down to this row. */
  parentConnector: { parent: RowMotion; x: number; paint: SkPaint } | null;
}

/** One arc for each pairing slot, highlighted when it is used. */
function drawSlotRing(canvas: SkCanvas, slots: FabricSlots): void {
  const { usedCount, supportedCount } = slots;
  if (usedCount === null || supportedCount === null) return;
  const usedColor = isFabricTableFull(slots) ? colors.caution : colors.information;
  const slotCount = Math.min(supportedCount, MAX_SLOT_COUNT);
  const slotDegrees = 360 / slotCount;
  for (let slot = 0; slot < slotCount; slot++) {
    const tint = slot < usedCount ? { color: usedColor } : { color: colors.unknown, opacity: 0.45 };
    const startDegrees = (slot + (1 - SLOT_ARC_FRACTION) / 2) * slotDegrees - 90;
    canvas.drawArc(
      SLOT_RING,
      startDegrees,
      slotDegrees * SLOT_ARC_FRACTION,
      false,
      getPaint({ ...tint, strokeWidth: 3 }),
    );
  }
}

function recordSymbol(
  fonts: MapFonts,
  symbol: NodeSymbol,
  { branch, slots }: OutlineEntry,
  indent: number,
): SkPicture {
  return recordPicture(getCircleBounds({ x: 0, y: 0, radius: SYMBOL_SIZE }), (canvas) => {
    if (branch)
      drawEdge(canvas, branch, [
        { x: -indent, y: 0 },
        { x: 0, y: 0 },
      ]);
    if (slots) drawSlotRing(canvas, slots);
    canvas.scale(SYMBOL_SCALES[symbol.kind], SYMBOL_SCALES[symbol.kind]);
    canvas.drawPicture(getNodeSprite(fonts, symbol));
  });
}

/** The rows that draw anything between `firstIndex` and `lastIndex` at some moment of the fold. */
export function createDrawableRows(
  rows: readonly AnimatedRow[],
  { firstIndex, lastIndex }: { firstIndex: number; lastIndex: number },
  fonts: MapFonts,
  { indent }: OutlineMetrics,
): DrawableRow[] {
  const paint = getPaint({ color: colors.unknown, strokeWidth: 1 });
  const crossesPage = (top: RowMotion, bottom: RowMotion): boolean =>
    Math.min(top.startIndex, top.index) <= lastIndex &&
    Math.max(bottom.startIndex, bottom.index) >= firstIndex;
  return rows.flatMap((row): DrawableRow[] => {
    const { entry, startIndex, index, parentIndex } = row;
    const parent = entry.branch && parentIndex !== null ? rows[parentIndex] : undefined;
    if (!entry.symbol || !crossesPage(parent ?? row, row)) return [];
    const centerX = getSymbolCenterX(entry.depth, indent);
    const isOnPage = index >= firstIndex && index <= lastIndex;
    return [
      {
        startIndex,
        index,
        centerX,
        picture: isOnPage ? recordSymbol(fonts, entry.symbol, entry, indent) : null,
        parentConnector: parent
          ? {
              parent: { startIndex: parent.startIndex, index: parent.index },
              x: centerX - indent,
              paint,
            }
          : null,
      },
    ];
  });
}

/** Draws in the coordinates of the whole outline, with its first row at the top. */
export function drawRows(
  canvas: SkCanvas,
  rows: readonly DrawableRow[],
  rowHeight: number,
  progress: number,
): void {
  'worklet';
  const getCenterY = (row: RowMotion): number =>
    (interpolateRowIndex(row, progress) + 0.5) * rowHeight;
  rows.forEach((row) => {
    const { parentConnector } = row;
    if (parentConnector)
      canvas.drawLine(
        parentConnector.x,
        getCenterY(parentConnector.parent),
        parentConnector.x,
        getCenterY(row),
        parentConnector.paint,
      );
  });
  rows.forEach((row) => {
    if (row.picture) drawPictureAt(canvas, row.picture, row.centerX, getCenterY(row));
  });
}
