import {
  type Circle,
  expandRect,
  getCircleBounds,
  getUnionBounds,
  type Rect,
  type Size,
} from '../geometry';
import { getItem } from '../get-item';
import type { MapGraph, MapIsland, MapLayout } from '../graph';

/** The map's area on a typical upright phone, in points. */
export const REFERENCE_VIEWPORT: Size = { width: 366, height: 540 };
export const MAP_ASPECT_RATIO = REFERENCE_VIEWPORT.width / REFERENCE_VIEWPORT.height;

// In points, when the whole map fills the reference viewport.
export const ISLAND_GAP = 8;
const PADDING = 14;
const TITLE_HEIGHT = 16;
const MIN_NETWORK_WIDTH = 160;
const MIN_UNLINKED_WIDTH = 124;
const MIN_GROUP_WIDTH = 76;

export function getContentBounds(circles: readonly Circle[]): Rect {
  return getUnionBounds(circles.map(getCircleBounds));
}

function widenRect(rect: Rect, minWidth: number): Rect {
  const width = Math.max(rect.width, minWidth);
  return { ...rect, x: rect.x - (width - rect.width) / 2, width };
}

/** It does not depend on a network's name, which anonymizing changes. */
function getMinWidth({ kind, key }: MapIsland): number {
  if (kind !== 'group') return MIN_NETWORK_WIDTH;
  return key === 'unlinked' ? MIN_UNLINKED_WIDTH : MIN_GROUP_WIDTH;
}

/** The smallest outline around an island's `content` that has room for its title. */
export function getMinimalFrame(island: MapIsland, content: Rect, unitsPerPoint: number): Rect {
  const frame = widenRect(
    expandRect(content, PADDING * unitsPerPoint),
    getMinWidth(island) * unitsPerPoint,
  );
  const titleHeight = TITLE_HEIGHT * unitsPerPoint;
  return { ...frame, y: frame.y - titleHeight, height: frame.height + titleHeight };
}

/** A map is at least as wide as a phone shows it. */
export function getMapBounds(frames: readonly Rect[]): Rect {
  const bounds = getUnionBounds(frames);
  return widenRect(bounds, bounds.height * MAP_ASPECT_RATIO);
}

/** Frames whose vertical ranges overlap form a row, which is ordered from the left. */
function groupIntoRows(frames: readonly Rect[]): Rect[][] {
  const rows: Rect[][] = [];
  let bottom = -Infinity;
  for (const frame of [...frames].sort((first, second) => first.y - second.y)) {
    if (frame.y >= bottom) rows.push([]);
    rows.at(-1)?.push(frame);
    bottom = Math.max(bottom, frame.y + frame.height);
  }
  return rows.map((row) => row.sort((first, second) => first.x - second.x));
}

function getHorizontalGap(left: Rect, right: Rect): number {
  return right.x - left.x - left.width;
}

/** Whether the frames of each row stand side by side, as `tileFrames` requires. */
export function canTileFrames(minimalFrames: readonly Rect[], unitsPerPoint: number): boolean {
  const spacedFrames = minimalFrames.map((frame) =>
    expandRect(frame, (ISLAND_GAP * unitsPerPoint) / 4),
  );
  return groupIntoRows(spacedFrames).every((row) =>
    row.every((frame, index) => {
      const next = row[index + 1];
      return !next || getHorizontalGap(frame, next) >= 0;
    }),
  );
}

/** Grows each frame to its row's height and up to its neighbours, so that together they tile the map. */
function tileFrames(minimalFrames: readonly Rect[], unitsPerPoint: number): Rect[] {
  const bounds = getMapBounds(minimalFrames);
  const getGrowth = (left: Rect, right: Rect): number =>
    Math.max(0, getHorizontalGap(left, right) - ISLAND_GAP * unitsPerPoint) / 2;
  const tilesByFrame = new Map<Rect, Rect>();
  for (const row of groupIntoRows(minimalFrames)) {
    const { y, height } = getUnionBounds(row);
    row.forEach((frame, index) => {
      const [previous, next] = [row[index - 1], row[index + 1]];
      const left = previous ? frame.x - getGrowth(previous, frame) : bounds.x;
      const right = next ? frame.x + frame.width + getGrowth(frame, next) : bounds.x + bounds.width;
      tilesByFrame.set(frame, { x: left, y, width: right - left, height });
    });
  }
  return minimalFrames.flatMap((frame) => tilesByFrame.get(frame) ?? []);
}

/** Completes a layout from the circle of every node. */
export function addFrames(graph: MapGraph, circles: Circle[], unitsPerPoint: number): MapLayout {
  const minimalFrames = graph.islands.map((island) => {
    const content = getContentBounds(island.nodes.map(({ index }) => getItem(circles, index)));
    return getMinimalFrame(island, content, unitsPerPoint);
  });
  const frames = tileFrames(minimalFrames, unitsPerPoint);
  return { circles, frames, bounds: getMapBounds(minimalFrames), unitsPerPoint };
}
