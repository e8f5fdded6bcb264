import { ImageFormat, type SkCanvas, Skia } from '@shopify/react-native-skia';

import { convertToScreen } from '@/lib/map/camera';
import { clampValue, getRectCenter, type Size } from '@/lib/map/geometry';
import { placeMapLabels } from '@/lib/map/labels/map-labels';
import { LEGEND_SECTIONS } from '@/lib/map/legend';
import type { MapScene } from '@/lib/map/scene';
import { colors } from '@/src/design-system/colors';

import { createDrawableLabels, drawLabels } from '../drawing/draw-labels';
import { drawLegendSample, LEGEND_SAMPLE_SIZE } from '../drawing/draw-legend-sample';
import { drawIslandsAndEdges, drawNodes } from '../drawing/draw-scene';
import type { MapFonts } from '../drawing/fonts';
import { drawPictureAt } from '../drawing/record-picture';
import { createLabelSpriteCache, createTextSprite } from '../drawing/text-sprites';

/** Keeps the bitmap within 64 MB, and within the texture limit of any viewer. */
const MAX_SIDE_PIXELS = 4096;
const MAX_PIXEL_RATIO = 2;
/** At this scale there is room to name nearly every node. */
const PREFERRED_MAP_SCALE = 2;
const LABEL_FONT_SCALE = 1.15;
// In points.
const MAX_MAP_SIDE = 3200;
const MIN_WIDTH = 900;
const MARGIN = 40;
const HEADER_HEIGHT = 96;
const LEGEND_ROW_HEIGHT = 40;
const LEGEND_COLUMN_WIDTH = (MIN_WIDTH - 2 * MARGIN) / LEGEND_SECTIONS.length;
const LEGEND_ROW_COUNT = 1 + Math.max(...LEGEND_SECTIONS.map(({ items }) => items.length));

const TEXT_STYLES = {
  title: { color: colors.textStrong, fontSize: 30, maxWidth: MIN_WIDTH - 2 * MARGIN },
  subtitle: { color: colors.text, fontSize: 16, maxWidth: MIN_WIDTH - 2 * MARGIN },
  legendTitle: { color: colors.unknownText, fontSize: 13, maxWidth: LEGEND_COLUMN_WIDTH },
  legendItem: { color: colors.text, fontSize: 13, maxWidth: LEGEND_COLUMN_WIDTH },
};

interface MapImageContent {
  scene: MapScene;
  fonts: MapFonts;
  title: string;
  subtitle: string;
}

/** `centerY` is the vertical centre of the line. */
function drawText(
  canvas: SkCanvas,
  fonts: MapFonts,
  text: string,
  { variant, x, centerY }: { variant: keyof typeof TEXT_STYLES; x: number; centerY: number },
): void {
  const { picture, height } = createTextSprite(fonts, text, TEXT_STYLES[variant]);
  drawPictureAt(canvas, picture, x, centerY - height / 2);
}

function drawMap(
  canvas: SkCanvas,
  { scene, fonts }: MapImageContent,
  scale: number,
  viewport: Size,
): void {
  const camera = { ...getRectCenter(scene.layout.bounds), scale };
  const origin = convertToScreen({ x: 0, y: 0 }, camera, viewport);
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.scale(scale, scale);
  drawIslandsAndEdges(canvas, scene, scale);
  drawNodes(canvas, scene, fonts);
  canvas.restore();

  const getSprite = createLabelSpriteCache(fonts, LABEL_FONT_SCALE);
  const labels = placeMapLabels(scene, scale, viewport, getSprite);
  drawLabels(canvas, createDrawableLabels(labels, scale, getSprite), camera, viewport);
}

function drawLegend(canvas: SkCanvas, fonts: MapFonts): void {
  LEGEND_SECTIONS.forEach(({ title, items }, columnIndex) => {
    const x = MARGIN + columnIndex * LEGEND_COLUMN_WIDTH;
    drawText(canvas, fonts, title, { variant: 'legendTitle', x, centerY: LEGEND_ROW_HEIGHT / 4 });
    items.forEach((item, rowIndex) => {
      const centerY = (rowIndex + 1.2) * LEGEND_ROW_HEIGHT;
      drawLegendSample(canvas, fonts, item, { x: x + LEGEND_SAMPLE_SIZE / 2, y: centerY });
      drawText(canvas, fonts, item.label, {
        variant: 'legendItem',
        x: x + LEGEND_SAMPLE_SIZE,
        centerY,
      });
    });
  });
}

/** The whole map as PNG bytes, between its title and the legend. */
export function renderMapImage(content: MapImageContent): Uint8Array {
  const { scene, fonts, title, subtitle } = content;
  const { bounds } = scene.layout;
  const scale = Math.min(PREFERRED_MAP_SCALE, MAX_MAP_SIDE / Math.max(bounds.width, bounds.height));
  const width = Math.max(MIN_WIDTH, bounds.width * scale + 2 * MARGIN);
  const mapHeight = bounds.height * scale + 2 * MARGIN;
  const height = HEADER_HEIGHT + mapHeight + LEGEND_ROW_COUNT * LEGEND_ROW_HEIGHT;
  const pixelRatio = clampValue(MAX_SIDE_PIXELS / Math.max(width, height), 1, MAX_PIXEL_RATIO);

  const surface = Skia.Surface.Make(
    Math.floor(width * pixelRatio),
    Math.floor(height * pixelRatio),
  );
  if (!surface)
    throw new Error(`Skia could not allocate a surface of width=${width} height=${height}`);
  try {
    const canvas = surface.getCanvas();
    canvas.clear(Skia.Color(colors.background));
    canvas.scale(pixelRatio, pixelRatio);
    drawText(canvas, fonts, title, { variant: 'title', x: MARGIN, centerY: HEADER_HEIGHT / 2 });
    drawText(canvas, fonts, subtitle, {
      variant: 'subtitle',
      x: MARGIN,
      centerY: HEADER_HEIGHT - 12,
    });
    canvas.translate(0, HEADER_HEIGHT);
    drawMap(canvas, content, scale, { width, height: mapHeight });
    canvas.translate(0, mapHeight);
    drawLegend(canvas, fonts);

    const image = surface.makeImageSnapshot();
    const bytes = image.encodeToBytes(ImageFormat.PNG);
    image.dispose();
    return bytes;
  } finally {
    surface.dispose();
  }
}
