import type { AppDriver } from '@/dev/browser/app-driver';
import { buildMapGraph } from '@/lib/map/build-graph';
import { convertToScreen, getFitCamera } from '@/lib/map/camera';
import type { Point } from '@/lib/map/geometry';
import type { MapLayout } from '@/lib/map/graph';
import { computeLayout } from '@/lib/map/layout/compute-layout';
import type { ScanReport } from '@/lib/model/scan';

import { expect } from './fixtures';

export async function openMap(app: AppDriver) {
  await app.openTab('Map');
  await expect(app.getByTestId('map-canvas').locator('canvas')).toBeVisible();
}

/** The latest scan, with the layout that a first visit to the map gives it. */
export async function readMap({ page }: AppDriver) {
  const report = await page.evaluate<ScanReport>(
    'hopsightControls.homeStore.getState().latestReport',
  );
  const graph = buildMapGraph(report);
  return { report, graph, layout: computeLayout(graph) };
}

/** `point` is in map units, and the whole map must be in view. */
export async function tapMapPoint(app: AppDriver, layout: MapLayout, point: Point) {
  const canvas = app.getByTestId('map-canvas');
  const viewport = (await canvas.boundingBox())!;
  await canvas.click({
    position: convertToScreen(point, getFitCamera(layout.bounds, viewport), viewport),
  });
}

/** A screenshot of the map, once two in a row are the same. */
export async function captureStableMap(app: AppDriver) {
  let image: Buffer = Buffer.alloc(0);
  await expect(async () => {
    const previousImage = image;
    image = await app.getByTestId('map-canvas').screenshot();
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ intervals: [400] });
  return image;
}

export async function dragMap({ page }: AppDriver) {
  await page.mouse.move(200, 400);
  await page.mouse.down();
  await page.mouse.move(280, 440, { steps: 8 });
  await page.mouse.up();
}

export async function expectDeviceDetail(app: AppDriver, name: string) {
  await expect(app.page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(app.getButton('Show on map')).toBeVisible();
}
