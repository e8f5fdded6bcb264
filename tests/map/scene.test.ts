import { describe, expect, it } from 'vitest';

import { canSimulateUnplug, simulateUnplug } from '@/lib/analysis/compare/what-if';
import {
  convertToScreen,
  getFitCamera,
  getIslandCamera,
  getSceneCamera,
  MAX_SCALE,
  zoomCamera,
} from '@/lib/map/camera';
import { findHit } from '@/lib/map/hit-test';
import { buildScene } from '@/lib/map/scene';
import { searchMapDevices } from '@/lib/map/search-devices';
import { buildWhatIfScene } from '@/lib/map/what-if-scene';
import { getRoutePath } from '@/lib/model/report-index';

import { buildMap, scanHome } from './map-fixtures';

const VIEWPORT = { width: 390, height: 500 };
const { report, graph, layout } = buildMap(await scanHome());
const deepNode = graph.nodes.find(({ hopCount, device }) => hopCount === 3 && device.reachable)!;

it.each([false, true])(
  'has spare links only on request (spareLinksVisible=%s)',
  (spareLinksVisible) => {
    const { edges } = buildScene(report, layout, { spareLinksVisible });
    expect(edges.some(({ usage }) => usage === 'spare')).toBe(spareLinksVisible);
  },
);

it('finds an unidentified node by its name', () => {
  const unidentifiedDevice = report.devices.find(({ unidentified }) => unidentified)!;
  expect(searchMapDevices(report, unidentifiedDevice.displayName.toUpperCase())).toEqual([
    unidentifiedDevice,
  ]);
});

it('highlights both ends of a weak link for its finding', () => {
  const finding = report.findings.find(({ kind }) => kind === 'weak_link_in_use')!;
  const { highlightedIndexes } = buildScene(report, layout, {
    focus: { kind: 'finding', finding },
  });
  const linkEndIds = getRoutePath(report.routes, finding.culpritDeviceIds[0]!).slice(0, 2);
  expect([...highlightedIndexes].map((index) => report.devices[index]!.id)).toEqual(
    expect.arrayContaining(linkEndIds),
  );
});

it('zooms in on the island at a point', () => {
  const frame = layout.frames.at(-1)!;
  const camera = getIslandCamera(layout, { x: frame.x + 1, y: frame.y + 1 }, VIEWPORT)!;
  expect(camera).toMatchObject({ x: frame.x + frame.width / 2, y: frame.y + frame.height / 2 });
  expect(camera.scale).toBeGreaterThan(getFitCamera(layout.bounds, VIEWPORT).scale);
});

describe('a device in focus', () => {
  const scene = buildScene(report, layout, { focus: { kind: 'device', device: deepNode.device } });

  it('has its path highlighted up to a border router', () => {
    expect(scene.pathIndexes.map((index) => graph.nodes[index]!.hopCount)).toEqual([3, 2, 1, 0]);
  });

  it('is at the centre of the view', () => {
    const center = convertToScreen(
      layout.circles[deepNode.index]!,
      getSceneCamera(scene, VIEWPORT),
      VIEWPORT,
    );
    expect(center).toEqual({ x: 195, y: 250 });
  });
});

describe('zooming', () => {
  const camera = getFitCamera(layout.bounds, VIEWPORT);
  const pivot = layout.circles[deepNode.index]!;

  it('keeps the point between the fingers in place', () => {
    const { x, y } = convertToScreen(pivot, camera, VIEWPORT);
    const zoomed = zoomCamera(camera, pivot, 2, camera.scale);
    expect(convertToScreen(pivot, zoomed, VIEWPORT)).toEqual({
      x: expect.closeTo(x),
      y: expect.closeTo(y),
    });
  });

  it('stops at the fit scale and at the closest scale', () => {
    expect(
      [0.01, 100].map((factor) => zoomCamera(camera, pivot, factor, camera.scale).scale),
    ).toEqual([camera.scale, MAX_SCALE]);
  });
});

describe('a tap', () => {
  const edge = { ...graph.edges[0]!, fromIndex: 0, toIndex: 1 };
  const scene = { ...buildScene(report, layout), nodes: graph.nodes.slice(0, 2), edges: [edge] };
  const circles = [0, 200].map((x) => ({ x, y: 0, radius: 16 }));

  it.each([
    ['on a node, where its edge starts', { x: 10, y: 0 }, 1, 'node'],
    ['just beside a node', { x: 0, y: 34 }, 1, 'node'],
    ['near the middle of an edge', { x: 100, y: 12 }, 1, 'edge'],
    ['on an edge close to a node, zoomed in', { x: 30, y: 0 }, 1, 'edge'],
    ['on an edge close to a node, zoomed out', { x: 50, y: 0 }, 0.3, 'node'],
    ['on the background', { x: 100, y: 60 }, 1, undefined],
  ])('%s', (_, point, scale, expectedKind) => {
    expect(findHit(scene, circles, point, scale)?.kind).toBe(expectedKind);
  });
});

describe('the what-if scene', () => {
  const result = report.devices
    .filter(canSimulateUnplug)
    .map((device) => simulateUnplug(report, device))
    .find(
      ({ reroutedDeviceIds, uncertainDeviceIds }) =>
        reroutedDeviceIds.length > 0 && uncertainDeviceIds.length > 0,
    )!;
  const scene = buildWhatIfScene(report, layout, result);
  const getIndex = (deviceId: string) => graph.nodesById.get(deviceId)!.index;

  it('marks each affected node with its outcome', () => {
    const deviceIds = [
      result.removedDeviceId,
      result.reroutedDeviceIds[0]!,
      result.uncertainDeviceIds[0]!,
    ];
    expect(deviceIds.map((id) => scene.nodes[getIndex(id)]!.symbol.status)).toEqual([
      'unplugged',
      'rerouted',
      'uncertain',
    ]);
  });

  it('draws every link of the unplugged router as lost', () => {
    const edges = scene.edges.filter(({ fromIndex, toIndex }) =>
      [fromIndex, toIndex].includes(getIndex(result.removedDeviceId)),
    );
    expect(new Set(edges.map(({ usage }) => usage))).toEqual(new Set(['last_known']));
  });

  it('draws a link in use from every device that reroutes', () => {
    const connectedIndexes = scene.edges
      .filter(({ usage }) => usage === 'in_use')
      .map(({ fromIndex }) => fromIndex);
    expect(connectedIndexes).toEqual(
      expect.arrayContaining(result.reroutedDeviceIds.map(getIndex)),
    );
  });
});
