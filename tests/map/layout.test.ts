import { randomBytes } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { anonymizeReport } from '@/lib/export/anonymize';
import {
  areRectsOverlapping,
  getCircleBounds,
  getDistance,
  isRectInside,
} from '@/lib/map/geometry';
import { placeChildren } from '@/lib/map/layout/child-rings';
import { separateCircles } from '@/lib/map/layout/separate-circles';

import {
  areCirclesOverlapping,
  buildMap,
  buildSeededMaps,
  findPairs,
  HOMES,
  scanHome,
} from './map-fixtures';

describe.each(HOMES)('the layout of %s', async (_, scenario) => {
  const maps = await buildSeededMaps(scenario);

  it('has no overlapping nodes', () => {
    expect(maps.flatMap(({ layout }) => findPairs(layout.circles, areCirclesOverlapping))).toEqual(
      [],
    );
  });

  it('has no overlapping islands', () => {
    expect(maps.flatMap(({ layout }) => findPairs(layout.frames, areRectsOverlapping))).toEqual([]);
  });

  it('has every device inside the frame of its island', () => {
    for (const { report, graph, layout } of maps) {
      const framedNodes = graph.islands.flatMap(({ nodes }, islandIndex) =>
        nodes.filter(({ index }) =>
          isRectInside(getCircleBounds(layout.circles[index]!), layout.frames[islandIndex]!),
        ),
      );
      expect(framedNodes).toHaveLength(report.devices.length);
    }
  });

  it('is the same for an anonymized copy', () => {
    for (const { report, layout } of maps) {
      expect(buildMap(anonymizeReport(report, randomBytes)).layout).toEqual(layout);
    }
  });
});

it('draws a link between routers longer when it is weaker', async () => {
  const report = await scanHome({ faults: [] });
  const [first, second] = report.devices.filter(({ threadRole }) => threadRole === 'router');
  const measureLength = (avgRssi: number) => {
    const link = {
      ...report.links[0]!,
      fromDeviceId: first!.id,
      toDeviceId: second!.id,
      avgRssi,
      lastRssi: avgRssi,
      lqi: 3,
      lqiOut: 3,
    };
    const { circles } = buildMap({
      ...report,
      devices: [first!, second!],
      links: [link],
      routes: [],
    }).layout;
    return getDistance(circles[0]!, circles[1]!);
  };
  expect(measureLength(-80)).toBeGreaterThan(measureLength(-50));
  expect(measureLength(-92)).toBeGreaterThan(measureLength(-80));
});

it('draws a child nearer to its parent than to any other router', async () => {
  const { graph, layout } = buildMap(await scanHome({ deviceCount: 70 }));
  const routers = graph.nodes.filter(({ symbol }) => symbol.kind !== 'end_device');
  const children = graph.nodes.filter(
    ({ parentIndex, device }) => parentIndex !== null && device.networkId,
  );
  const nearestIndexes = children.map((child) => {
    const distances = routers.map(({ index }) =>
      getDistance(layout.circles[index]!, layout.circles[child.index]!),
    );
    return routers[distances.indexOf(Math.min(...distances))]!.index;
  });
  expect(children.length).toBeGreaterThan(20);
  expect(nearestIndexes).toEqual(children.map(({ parentIndex }) => parentIndex));
});

it.each([1, 8, 9, 13, 14, 64, 511])('finds room for %i children of one parent', (childCount) => {
  const parent = { x: 0, y: 0, radius: 16 };
  const children = placeChildren(parent, childCount, [], parent).map((point) => ({
    ...point,
    radius: 11,
  }));
  expect(children).toHaveLength(childCount);
  expect(findPairs([parent, ...children], areCirclesOverlapping)).toEqual([]);
});

it('separates circles that start at one point', () => {
  const circles = Array.from({ length: 12 }, () => ({ x: 0, y: 0, radius: 40 }));
  separateCircles(circles);
  expect(findPairs(circles, (first, second) => getDistance(first, second) < 79.99)).toEqual([]);
});
