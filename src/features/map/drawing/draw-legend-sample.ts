import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point } from '@/lib/map/geometry';
import type { LegendItem } from '@/lib/map/legend';

import { drawEdge } from './draw-scene';
import type { MapFonts } from './fonts';
import { getNodeSprite } from './node-sprites';

export const LEGEND_SAMPLE_SIZE = 54;
const NODE_SCALE = 0.66;
const EDGE_HALF_LENGTH = 16;

/** Draws the node or edge of `item` in a square of `LEGEND_SAMPLE_SIZE` around `center`. */
export function drawLegendSample(
  canvas: SkCanvas,
  fonts: MapFonts,
  item: LegendItem,
  center: Point,
): void {
  canvas.save();
  canvas.translate(center.x, center.y);
  if ('edge' in item) {
    drawEdge(canvas, item.edge, [
      { x: -EDGE_HALF_LENGTH, y: 0 },
      { x: EDGE_HALF_LENGTH, y: 0 },
    ]);
  } else {
    canvas.scale(NODE_SCALE, NODE_SCALE);
    canvas.drawPicture(getNodeSprite(fonts, item.symbol));
  }
  canvas.restore();
}
