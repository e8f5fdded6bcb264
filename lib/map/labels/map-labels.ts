import { getSceneCamera } from '../camera';
import { expandRect, getRectCenter, getUnionBounds, type Rect, type Size } from '../geometry';
import { getItem } from '../get-item';
import type { MapIsland } from '../graph';
import type { MapScene } from '../scene';
import { LabelPlacer } from './label-placer';
import {
  type LabelContent,
  type MeasureLabel,
  type PlacedLabel,
  placeNodeLabels,
  placeTitle,
} from './place-labels';

/** Labels are placed again each time that the scale grows by this factor. */
const ZOOM_LEVEL_RATIO = 1.25;
const ROUNDING_TOLERANCE = 1e-6;
// In points.
const TITLE_INSET = 6;
const MIN_TITLE_WIDTH = 48;
const ZOOMED_AREA_MARGIN = 80;

/** 0 at `fitScale`. */
export function getZoomLevel(scale: number, fitScale: number): number {
  'worklet';
  const level = Math.log(scale / fitScale) / Math.log(ZOOM_LEVEL_RATIO);
  return Math.max(0, Math.floor(level + ROUNDING_TOLERANCE));
}

/** The smallest scale of a zoom level. */
export function getLevelScale(level: number, fitScale: number): number {
  return fitScale * ZOOM_LEVEL_RATIO ** level;
}

function scaleRect({ x, y, width, height }: Rect, scale: number): Rect {
  return { x: x * scale, y: y * scale, width: width * scale, height: height * scale };
}

/** While the whole map is in view its labels must be too. A larger map can be panned to them. */
function getLabelArea(mapBounds: Rect, { width, height }: Size): Rect {
  const center = getRectCenter(mapBounds);
  const visibleArea = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  if (mapBounds.width <= width && mapBounds.height <= height) return visibleArea;
  return getUnionBounds([visibleArea, expandRect(mapBounds, ZOOMED_AREA_MARGIN)]);
}

/** The part of the map that the camera shows of a highlight. Null once zoomed in beyond it. */
function getHighlightArea(scene: MapScene, scale: number, viewport: Size): Rect | null {
  const camera = getSceneCamera(scene, viewport);
  if (scale > camera.scale) return null;
  const [width, height] = [viewport.width / camera.scale, viewport.height / camera.scale];
  return scaleRect({ x: camera.x - width / 2, y: camera.y - height / 2, width, height }, scale);
}

function placeIslandTitle(
  island: MapIsland,
  { frame, inset }: { frame: Rect; inset: number },
  placer: LabelPlacer,
  measureLabel: MeasureLabel,
): PlacedLabel[] {
  const content: LabelContent = {
    text: island.title,
    variant: island.kind === 'detached_partition' ? 'alert_title' : 'title',
    maxWidth: Math.max(MIN_TITLE_WIDTH, Math.floor(frame.width - 2 * inset)),
  };
  const { width, height } = measureLabel(content);
  // Where the frame leaves too little room inside, the title moves up across its top edge.
  return placeTitle(
    content,
    [inset, 0, -height / 4, -height / 2, -height].map((offsetY) => ({
      x: frame.x + inset,
      y: frame.y + offsetY,
      width,
      height,
    })),
    placer,
  );
}

/**
 * The labels of the 2D map at `scale`, in map units multiplied by `scale`. They stay clear of each
 * other at any larger scale, since each then covers a part of the map area that it covers here.
 */
export function placeMapLabels(
  scene: MapScene,
  scale: number,
  viewport: Size,
  measureLabel: MeasureLabel,
): PlacedLabel[] {
  const { layout } = scene;
  const circles = layout.circles.map(({ x, y, radius }) => ({
    x: x * scale,
    y: y * scale,
    radius: radius * scale,
  }));
  const placer = new LabelPlacer(circles, getLabelArea(scaleRect(layout.bounds, scale), viewport));
  const frames = layout.frames.map((frame) => scaleRect(frame, scale));
  // The inset grows with the frame's rounded corner.
  const inset = TITLE_INSET * Math.max(1, layout.unitsPerPoint * scale);
  const titles = scene.islands.flatMap((island, index) =>
    placeIslandTitle(island, { frame: getItem(frames, index), inset }, placer, measureLabel),
  );
  const highlightArea = getHighlightArea(scene, scale, viewport);
  const names = placeNodeLabels(scene, {
    circles,
    getFrame: (node, islandIndex) =>
      highlightArea && scene.highlightedIndexes.has(node.index)
        ? highlightArea
        : getItem(frames, islandIndex),
    placer,
    measureLabel,
    getText: (node) => node.device.displayName,
  });
  return [...titles, ...names];
}
