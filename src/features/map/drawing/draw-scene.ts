import { type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Point } from '@/lib/map/geometry';
import { getItem } from '@/lib/map/get-item';
import type { MapEdge } from '@/lib/map/graph';
import { isEdgeDimmed, isNodeDimmed, type MapScene } from '@/lib/map/scene';
import { colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';

import { DIMMED_OPACITY, getEdgeAppearance, NODE_APPEARANCES } from '../appearance';
import type { MapFonts } from './fonts';
import { getNodeSprite } from './node-sprites';
import { getPaint } from './paints';
import { drawPictureAt } from './record-picture';

const GLOW_WIDTH_FACTOR = 2.8;
const DOT_SCALE = 0.8;
const GLOW_OPACITY = 0.13;

export function drawEdge(
  canvas: SkCanvas,
  edge: Pick<MapEdge, 'level' | 'usage'>,
  [from, to]: [Point, Point],
  dimmed = false,
): void {
  const { color, width, opacity } = getEdgeAppearance(edge);
  if (edge.usage === 'in_use' && !dimmed) {
    const glowPaint = getPaint({
      color,
      opacity: opacity * GLOW_OPACITY,
      strokeWidth: width * GLOW_WIDTH_FACTOR,
    });
    canvas.drawLine(from.x, from.y, to.x, to.y, glowPaint);
  }
  const paint = getPaint({
    color,
    opacity: dimmed ? opacity * DIMMED_OPACITY : opacity,
    strokeWidth: width,
    dashed: edge.usage === 'last_known',
  });
  canvas.drawLine(from.x, from.y, to.x, to.y, paint);
}

function drawIslands(canvas: SkCanvas, { islands, layout }: MapScene, fitScale: number): void {
  const cornerRadius = radius.md / fitScale;
  islands.forEach(({ kind }, index) => {
    const frame = Skia.RRectXY(getItem(layout.frames, index), cornerRadius, cornerRadius);
    const border = {
      network: { color: colors.accent, opacity: 0.28 },
      detached_partition: { color: colors.error, opacity: 0.6 },
      group: { color: colors.unknownText, opacity: 0.22 },
    }[kind];
    canvas.drawRRect(frame, getPaint({ color: colors.backgroundMiddle }));
    canvas.drawRRect(
      frame,
      getPaint({ ...border, strokeWidth: Math.max(1, Math.round(1 / fitScale)) }),
    );
  });
}

/** All that lies under the nodes. Island corners and borders are sized for `fitScale`. */
export function drawIslandsAndEdges(canvas: SkCanvas, scene: MapScene, fitScale: number): void {
  const { circles } = scene.layout;
  drawIslands(canvas, scene, fitScale);
  // Routes come first in `edges`, and are drawn last so that they lie over spare links.
  [...scene.edges].reverse().forEach((edge) => {
    const ends: [Point, Point] = [getItem(circles, edge.fromIndex), getItem(circles, edge.toIndex)];
    drawEdge(canvas, edge, ends, isEdgeDimmed(scene, edge));
  });
}

/** With `isOverview`, an end device is a plain dot, which takes an eighth of the drawing commands. */
export function drawNodes(
  canvas: SkCanvas,
  scene: MapScene,
  fonts: MapFonts,
  { isOverview = false } = {},
): void {
  scene.nodes.forEach(({ index, symbol }) => {
    const circle = getItem(scene.layout.circles, index);
    const dimmed = isNodeDimmed(scene, index);
    if (isOverview && symbol.kind === 'end_device' && symbol.severity === null) {
      const { color } = NODE_APPEARANCES[symbol.status];
      const paint = getPaint({ color, opacity: dimmed ? DIMMED_OPACITY : 1 });
      canvas.drawCircle(circle.x, circle.y, circle.radius * DOT_SCALE, paint);
    } else {
      drawPictureAt(canvas, getNodeSprite(fonts, symbol, dimmed), circle.x, circle.y);
    }
  });
}
