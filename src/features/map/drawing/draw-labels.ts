import type { SkCanvas, SkPaint, SkPicture } from '@shopify/react-native-skia';

import { type Camera, convertToScreen } from '@/lib/map/camera';
import {
  areRectsOverlapping,
  isRectInside,
  type Point,
  type Rect,
  type Size,
} from '@/lib/map/geometry';
import type { PlacedLabel } from '@/lib/map/labels/place-labels';
import { colors } from '@/src/design-system/colors';

import { getPaint } from './paints';
import { drawPictureAt } from './record-picture';
import type { GetLabelSprite } from './text-sprites';

/** A label that the UI thread can draw at any scale. `pivot` and `callout` are in map units. */
export interface DrawableLabel {
  nodeIndex: number | null;
  picture: SkPicture;
  pivot: Point;
  /** In points, relative to `pivot`. */
  box: Rect;
  callout: { start: Point; paint: SkPaint } | null;
}

/** `scale` is the scale for which `labels` were placed. */
export function createDrawableLabels(
  labels: readonly PlacedLabel[],
  scale: number,
  getSprite: GetLabelSprite,
): DrawableLabel[] {
  const paint = getPaint({ color: colors.textStrong, opacity: 0.6, strokeWidth: 1 });
  const convertToMapUnits = ({ x, y }: Point): Point => ({ x: x / scale, y: y / scale });
  return labels.map(({ content, nodeIndex, rect, pivot, calloutStart }) => ({
    nodeIndex,
    picture: getSprite(content).picture,
    pivot: convertToMapUnits(pivot),
    box: { ...rect, x: rect.x - pivot.x, y: rect.y - pivot.y },
    callout: calloutStart && { start: convertToMapUnits(calloutStart), paint },
  }));
}

/** The index of the node whose label covers `point`, which is in map units. */
export function findLabelledNodeIndex(
  labels: readonly DrawableLabel[],
  point: Point,
  scale: number,
): number | null {
  const label = labels.find(({ pivot, box }) =>
    isRectInside(
      { x: (point.x - pivot.x) * scale, y: (point.y - pivot.y) * scale, width: 0, height: 0 },
      box,
    ),
  );
  return label?.nodeIndex ?? null;
}

/** Draws the labels that are in view, at a size that does not depend on the camera. */
export function drawLabels(
  canvas: SkCanvas,
  labels: readonly DrawableLabel[],
  camera: Camera,
  viewport: Size,
): void {
  'worklet';
  const visibleArea = { x: 0, y: 0, width: viewport.width, height: viewport.height };
  const visibleLabels: { picture: SkPicture; rect: Rect }[] = [];
  labels.forEach(({ picture, pivot, box, callout }) => {
    const { x, y } = convertToScreen(pivot, camera, viewport);
    const rect = { x: x + box.x, y: y + box.y, width: box.width, height: box.height };
    if (!areRectsOverlapping(rect, visibleArea)) return;
    visibleLabels.push({ picture, rect });
    if (!callout) return;
    const start = convertToScreen(callout.start, camera, viewport);
    canvas.drawLine(start.x, start.y, x, y, callout.paint);
  });
  // Text goes last, so that no callout line crosses it.
  visibleLabels.forEach(({ picture, rect }) => drawPictureAt(canvas, picture, rect.x, rect.y));
}
