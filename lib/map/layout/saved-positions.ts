import { z } from 'zod';

import type { KeyValueStore } from '@/lib/model/services';
import { KEY_PREFIX, readVersionedValue, writeVersionedValue } from '@/lib/storage/versioned-value';

import { getItem } from '../get-item';
import type { MapGraph, MapIsland, MapLayout, MapNode } from '../graph';

/** A position takes at most 180 bytes, which keeps the stored value under 1 MB. */
const MAX_POSITION_COUNT = 5500;

const savedPositionSchema = z.object({
  deviceId: z.string(),
  anchorKey: z.string(),
  circle: z.object({ x: z.number(), y: z.number(), radius: z.number() }),
});

export type SavedPosition = z.infer<typeof savedPositionSchema>;

/** Names the island and parent of a node. Its saved position holds while this key is unchanged. */
export function getAnchorKey(graph: MapGraph, island: MapIsland, { parentIndex }: MapNode): string {
  if (parentIndex === null) return island.key;
  return `${island.key}/${getItem(graph.nodes, parentIndex).device.id}`;
}

export function listPositions(graph: MapGraph, layout: MapLayout): SavedPosition[] {
  return graph.islands.flatMap((island) =>
    island.nodes.map((node) => ({
      deviceId: node.device.id,
      anchorKey: getAnchorKey(graph, island, node),
      circle: getItem(layout.circles, node.index),
    })),
  );
}

export function getPositionsKey(homeId: string): string {
  return `${KEY_PREFIX}map-positions/${homeId}`;
}

/** Rejects with a `StorageError` for unreadable or newer data. */
export async function loadPositions(
  store: KeyValueStore,
  homeId: string,
): Promise<SavedPosition[]> {
  return (
    (await readVersionedValue(store, getPositionsKey(homeId), z.array(savedPositionSchema))) ?? []
  );
}

export function savePositions(
  store: KeyValueStore,
  homeId: string,
  positions: readonly SavedPosition[],
): Promise<void> {
  return writeVersionedValue(
    store,
    getPositionsKey(homeId),
    positions.slice(0, MAX_POSITION_COUNT),
  );
}
