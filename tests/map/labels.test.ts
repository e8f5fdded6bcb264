import { describe, expect, it } from 'vitest';

import { getFitCamera, MAX_SCALE } from '@/lib/map/camera';
import { areRectsOverlapping, type Size } from '@/lib/map/geometry';
import { getLevelScale, getZoomLevel, placeMapLabels } from '@/lib/map/labels/map-labels';
import type { LabelContent } from '@/lib/map/labels/place-labels';
import { buildScene } from '@/lib/map/scene';

import {
  type buildMap,
  buildSeededMaps,
  findPairs,
  HOMES,
  isCircleOverlappingRect,
} from './map-fixtures';

const PHONE = { width: 390, height: 500 };
const SMALL_PHONE = { width: 320, height: 380 };
const ZOOM_FACTORS = [1, 1.2, 1.9, 3.3];

/** Approximates Inter at the size of a border router's label. */
function measureLabel({ text, maxWidth }: LabelContent) {
  const width = 6 + 6.4 * text.length;
  if (maxWidth !== undefined) return { width: Math.min(width, maxWidth), height: 14 };
  return { width: Math.min(width, 98), height: width > 98 ? 28 : 14 };
}

/** The labels and nodes in points, as the 2D view draws them at `zoomFactor` times the fit scale. */
function viewMap(
  { report, layout }: ReturnType<typeof buildMap>,
  viewport: Size,
  zoomFactor: number,
) {
  const fitScale = getFitCamera(layout.bounds, viewport).scale;
  const scale = Math.min(MAX_SCALE, fitScale * zoomFactor);
  const levelScale = getLevelScale(getZoomLevel(scale, fitScale), fitScale);
  const growth = scale / levelScale - 1;
  const labels = placeMapLabels(buildScene(report, layout), levelScale, viewport, measureLabel);
  return {
    labelledIndexes: labels.flatMap(({ nodeIndex }) => nodeIndex ?? []),
    titles: labels.filter(({ nodeIndex }) => nodeIndex === null).map(({ content }) => content.text),
    rects: labels.map(({ rect, pivot }) => ({
      ...rect,
      x: rect.x + pivot.x * growth,
      y: rect.y + pivot.y * growth,
    })),
    circles: layout.circles.map(({ x, y, radius }) => ({
      x: x * scale,
      y: y * scale,
      radius: radius * scale,
    })),
  };
}

describe.each(HOMES)('the labels of %s', async (_, scenario) => {
  const maps = await buildSeededMaps(scenario);
  const views = maps.flatMap((map) => ZOOM_FACTORS.map((factor) => viewMap(map, PHONE, factor)));

  it('never overlap each other', () => {
    expect(views.flatMap(({ rects }) => findPairs(rects, areRectsOverlapping))).toEqual([]);
  });

  it('never cover a node', () => {
    const coveredCircles = views.flatMap(({ rects, circles }) =>
      circles.filter((circle) => rects.some((rect) => isCircleOverlappingRect(circle, rect))),
    );
    expect(coveredCircles).toEqual([]);
  });

  it.each([PHONE, SMALL_PHONE])(
    'name every border router at fit zoom, $width points wide',
    (viewport) => {
      for (const map of maps) {
        const expectedIndexes = map.graph.nodes
          .filter(({ device }) => device.isBorderRouter)
          .map(({ index }) => index);
        expect(viewMap(map, viewport, 1).labelledIndexes).toEqual(
          expect.arrayContaining(expectedIndexes),
        );
      }
    },
  );

  it.each([PHONE, SMALL_PHONE])('name every island at fit zoom, $width points wide', (viewport) => {
    for (const map of maps) {
      expect(viewMap(map, viewport, 1).titles).toEqual(map.graph.islands.map(({ title }) => title));
    }
  });

  it('name every node at the closest zoom', () => {
    for (const map of maps) {
      expect(viewMap(map, PHONE, Infinity).labelledIndexes).toHaveLength(map.graph.nodes.length);
    }
  });
});
