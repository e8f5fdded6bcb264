import {
  clampValue,
  getCircleBounds,
  getRectCenter,
  getUnionBounds,
  isRectInside,
  type Point,
  type Rect,
  type Size,
} from './geometry';
import { getItem } from './get-item';
import type { MapLayout } from './graph';
import type { MapScene } from './scene';

/** `x` and `y` are the map point at the centre of the viewport. `scale` is points per map unit. */
export interface Camera extends Point {
  scale: number;
}

export const MAX_SCALE = 3.2;
const MAX_FIT_SCALE = 1.4;
// In points.
const FIT_MARGIN = 12;
const HIGHLIGHT_MARGIN = 40;

function fitBounds(bounds: Rect, viewport: Size, margin: number): Camera {
  const scale = Math.min(
    MAX_FIT_SCALE,
    Math.max(margin, viewport.width - 2 * margin) / bounds.width,
    Math.max(margin, viewport.height - 2 * margin) / bounds.height,
  );
  return { ...getRectCenter(bounds), scale };
}

/** Shows the whole map. Its scale is also the smallest that zooming allows. */
export function getFitCamera(bounds: Rect, viewport: Size): Camera {
  return fitBounds(bounds, viewport, FIT_MARGIN);
}

/** Shows the island that contains `point`. Null when none does. */
export function getIslandCamera(layout: MapLayout, point: Point, viewport: Size): Camera | null {
  const frame = layout.frames.find((rect) => isRectInside({ ...point, width: 0, height: 0 }, rect));
  return frame ? getFitCamera(frame, viewport) : null;
}

/** Shows the highlighted nodes, centred on the start of the highlighted path if there is one. */
export function getSceneCamera(scene: MapScene, viewport: Size): Camera {
  const { layout, highlightedIndexes, pathIndexes } = scene;
  const fitCamera = getFitCamera(layout.bounds, viewport);
  if (highlightedIndexes.size === 0) return fitCamera;

  const circles = [...highlightedIndexes].map((index) => getItem(layout.circles, index));
  const [center] = pathIndexes.map((index) => getItem(layout.circles, index));
  // Bounds that also hold each circle's reflection in `center` are centred on it.
  const reflections = center
    ? circles.map(({ x, y, radius }) => ({ x: 2 * center.x - x, y: 2 * center.y - y, radius }))
    : [];
  const bounds = getUnionBounds([...circles, ...reflections].map(getCircleBounds));
  const camera = fitBounds(bounds, viewport, HIGHLIGHT_MARGIN);
  return { ...camera, scale: Math.max(camera.scale, fitCamera.scale) };
}

export function convertToScreen(point: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  return {
    x: (point.x - camera.x) * camera.scale + viewport.width / 2,
    y: (point.y - camera.y) * camera.scale + viewport.height / 2,
  };
}

export function convertToMap(point: Point, camera: Camera, viewport: Size): Point {
  'worklet';
  return {
    x: (point.x - viewport.width / 2) / camera.scale + camera.x,
    y: (point.y - viewport.height / 2) / camera.scale + camera.y,
  };
}

/** Zooms by `factor` so that the map point `pivot` keeps its position on screen. */
export function zoomCamera(camera: Camera, pivot: Point, factor: number, minScale: number): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, minScale, MAX_SCALE);
  const ratio = camera.scale / scale;
  return {
    x: pivot.x + (camera.x - pivot.x) * ratio,
    y: pivot.y + (camera.y - pivot.y) * ratio,
    scale,
  };
}
