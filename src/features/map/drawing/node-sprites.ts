import { type SkCanvas, Skia, type SkPicture } from '@shopify/react-native-skia';

import { type Circle, getCircleBounds } from '@/lib/map/geometry';
import { NODE_RADII, type NodeSymbol } from '@/lib/map/graph';
import { memoizeByReference } from '@/lib/util/collections';
import { memoizeByKey } from '@/lib/util/memoize-by-key';
import { colors, SEVERITY_COLORS } from '@/src/design-system/colors';

import { DIMMED_OPACITY, NODE_APPEARANCES } from '../appearance';
import type { MapFonts } from './fonts';
import { getPaint } from './paints';
import { recordPicture } from './record-picture';

/** Stacked discs, which the GPU batches across all nodes. A blur would cost a pass for each. */
const ROUTER_GLOW_SCALES = [1.72, 1.6, 1.49, 1.39, 1.3, 1.22, 1.15, 1.09];
const END_DEVICE_GLOW_SCALES = [1.42, 1.28, 1.15];
const GLOW_OPACITY = 0.028;
const BADGE_RADIUS = 6.5;

function drawGlyph(
  canvas: SkCanvas,
  fonts: MapFonts,
  glyph: string,
  circle: Circle,
  color: string,
): void {
  const font = Skia.Font(fonts.typeface, circle.radius * 1.15);
  // Skia's native setSubpixel throws on a boolean, although its type and web build accept one.
  font.setLinearMetrics(true);
  const [width = 0] = font.getGlyphWidths(font.getGlyphIDs(glyph));
  // Inter's signs are centred on a lower line than its capitals.
  const baselineOffset = circle.radius * (/[×–]/.test(glyph) ? 0.34 : 0.42);
  canvas.drawText(
    glyph,
    circle.x - width / 2,
    circle.y + baselineOffset,
    getPaint({ color }),
    font,
  );
}

function drawBadge(
  canvas: SkCanvas,
  fonts: MapFonts,
  glyph: string,
  offsetX: number,
  color: string,
): void {
  const [x, y] = [offsetX, -Math.abs(offsetX)];
  canvas.drawCircle(x, y, BADGE_RADIUS + 1.5, getPaint({ color: colors.background }));
  canvas.drawCircle(x, y, BADGE_RADIUS, getPaint({ color }));
  drawGlyph(canvas, fonts, glyph, { x, y, radius: BADGE_RADIUS + 2 }, colors.background);
}

function drawOrb(
  canvas: SkCanvas,
  fonts: MapFonts,
  { kind, status }: NodeSymbol,
  dimmed: boolean,
): void {
  const radius = NODE_RADII[kind];
  const { color, glyph, glowing } = NODE_APPEARANCES[status];
  if (glowing && !dimmed) {
    for (const scale of kind === 'end_device' ? END_DEVICE_GLOW_SCALES : ROUTER_GLOW_SCALES) {
      canvas.drawCircle(0, 0, radius * scale, getPaint({ color, opacity: GLOW_OPACITY }));
    }
  }
  const ringPaint = getPaint({
    color,
    opacity: glowing ? 1 : 0.5,
    strokeWidth: kind === 'end_device' ? 1.4 : 2,
  });
  canvas.drawCircle(0, 0, radius, getPaint({ color: colors.background }));
  canvas.drawCircle(0, 0, radius, getPaint({ color, opacity: glowing ? 0.16 : 0.06 }));
  canvas.drawCircle(0, 0, radius - 1, ringPaint);

  const coreRadius = kind === 'router' || kind === 'end_device' ? radius : radius - 6.5;
  const hasSolidCore = kind === 'border_router' && glowing;
  if (coreRadius < radius)
    canvas.drawCircle(0, 0, coreRadius, hasSolidCore ? getPaint({ color }) : ringPaint);
  drawGlyph(
    canvas,
    fonts,
    glyph,
    { x: 0, y: 0, radius: coreRadius },
    hasSolidCore ? colors.background : color,
  );
}

function drawNode(canvas: SkCanvas, fonts: MapFonts, symbol: NodeSymbol, dimmed: boolean): void {
  const radius = NODE_RADII[symbol.kind];
  drawOrb(canvas, fonts, symbol, dimmed);
  if (dimmed) {
    canvas.drawCircle(
      0,
      0,
      radius + 0.5,
      getPaint({ color: colors.backgroundMiddle, opacity: 1 - DIMMED_OPACITY }),
    );
    return;
  }
  const badgeOffset = radius * 0.78;
  if (symbol.isLeader) drawBadge(canvas, fonts, '★', -badgeOffset, colors.textStrong);
  if (symbol.severity) drawBadge(canvas, fonts, '!', badgeOffset, SEVERITY_COLORS[symbol.severity]);
}

const getSpriteCache = memoizeByReference((fonts: MapFonts) =>
  memoizeByKey(
    ({ kind, status, isLeader, severity }: NodeSymbol, dimmed: boolean) =>
      `${kind}/${status}/${isLeader}/${severity}/${dimmed}`,
    (symbol, dimmed) =>
      recordPicture(
        getCircleBounds({ x: 0, y: 0, radius: 2 * NODE_RADII[symbol.kind] }),
        (canvas) => drawNode(canvas, fonts, symbol, dimmed),
      ),
  ),
);

/** A node centred on the origin, in map units. Nodes that look alike share one picture. */
export function getNodeSprite(fonts: MapFonts, symbol: NodeSymbol, dimmed = false): SkPicture {
  return getSpriteCache(fonts)(symbol, dimmed);
}
