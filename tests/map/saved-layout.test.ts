import { describe, expect, it } from 'vitest';

import { buildMapGraph } from '@/lib/map/build-graph';
import { areRectsOverlapping } from '@/lib/map/geometry';
import { getLayoutKey, openLayoutCache } from '@/lib/map/layout/layout-cache';
import { restoreLayout } from '@/lib/map/layout/restore-layout';
import { createSavedLayout } from '@/lib/map/layout/saved-layout';
import { deleteStoredData } from '@/lib/storage/delete-stored-data';
import { createMemoryStore } from '@/scripts/node-services/memory-store';

import {
  areCirclesOverlapping,
  buildMap,
  findPairs,
  HOMES,
  omitDevice,
  scanHome,
} from './map-fixtures';

describe.each(HOMES)('adding one device to %s', async (_, scenario) => {
  const { report, graph } = buildMap(await scanHome(scenario));
  const childlessNodes = graph.nodes.filter(
    ({ index }) => !graph.nodes.some(({ parentIndex }) => parentIndex === index),
  );
  const additions = childlessNodes.map(({ index, device }) => {
    const before = buildMap(omitDevice(report, device.id));
    const after = restoreLayout(graph, createSavedLayout(before.graph, before.layout));
    return { addedIndex: index, before: before.layout, after };
  });

  it('moves no other node', () => {
    for (const { addedIndex, before, after } of additions) {
      expect(after.circles.filter((_, index) => index !== addedIndex)).toEqual(before.circles);
    }
  });

  it('covers no other node', () => {
    expect(
      additions.flatMap(({ after }) => findPairs(after.circles, areCirclesOverlapping)),
    ).toEqual([]);
  });

  it('grows no island into another', () => {
    expect(additions.flatMap(({ after }) => findPairs(after.frames, areRectsOverlapping))).toEqual(
      [],
    );
  });
});

it('lays the map out again when most of the home is gone', async () => {
  const before = buildMap(await scanHome());
  const after = buildMap({ ...before.report, devices: before.report.devices.slice(0, 8) });
  expect(restoreLayout(after.graph, createSavedLayout(before.graph, before.layout))).toEqual(
    after.layout,
  );
});

describe('the layout cache', async () => {
  const { report, graph, layout } = buildMap(await scanHome());
  const removed = graph.nodes.find(({ device }) => device.threadRole === 'sleepy_end_device')!;
  const smaller = buildMap(omitDevice(report, removed.device.id));

  async function createStoreWithLayout() {
    const store = createMemoryStore();
    await (await openLayoutCache(store, 'primary')).saveLayout(graph);
    return store;
  }

  it('keeps positions across launches', async () => {
    const cache = await openLayoutCache(await createStoreWithLayout(), 'primary');
    const expectedCircles = layout.circles.filter((_, index) => index !== removed.index);
    expect(smaller.layout.circles).not.toEqual(expectedCircles);
    expect(cache.getLayout(smaller.graph).circles).toEqual(expectedCircles);
  });

  it('keeps the positions of one home from another', async () => {
    const cache = await openLayoutCache(await createStoreWithLayout(), 'cabin');
    expect(cache.getLayout(smaller.graph)).toEqual(smaller.layout);
  });

  it('is removed with all other data', async () => {
    const store = await createStoreWithLayout();
    await deleteStoredData(store);
    expect(await store.getAllKeys()).toEqual([]);
  });

  it('lays the map out again when the stored value is unreadable', async () => {
    const store = createMemoryStore();
    await store.setItem(getLayoutKey('primary'), '{"formatVersion":1,"value":[');
    expect((await openLayoutCache(store, 'primary')).getLayout(graph)).toEqual(layout);
  });

  it('leaves the value of a newer version untouched', async () => {
    const store = createMemoryStore();
    await store.setItem(getLayoutKey('primary'), '{"formatVersion":99}');
    await (await openLayoutCache(store, 'primary')).saveLayout(graph);
    expect(await store.getItem(getLayoutKey('primary'))).toBe('{"formatVersion":99}');
  });

  it('does not reject when storage is full', async () => {
    const store = { ...createMemoryStore(), setItem: () => Promise.reject(new Error('Disk full')) };
    await expect(
      (await openLayoutCache(store, 'primary')).saveLayout(graph),
    ).resolves.toBeUndefined();
  });

  it('stores less than 1 MB for 5,000 devices', async () => {
    const store = createMemoryStore();
    const largeGraph = buildMapGraph(await scanHome({ deviceCount: 5000 }));
    await (await openLayoutCache(store, 'primary')).saveLayout(largeGraph);
    expect((await store.getItem(getLayoutKey('primary')))!.length).toBeLessThan(1_000_000);
  });
});
