import { z } from 'zod';

import { getItem } from '../get-item';
import type { MapGraph, MapIsland, MapLayout, MapNode } from '../graph';

/** A position takes at most 180 bytes, which keeps the stored value under 1 MB. */
const MAX_POSITION_COUNT = 5500;

export const savedLayoutSchema = z.object({
  unitsPerPoint: z.number().positive(),
  positions: z.array(
    z.object({
      deviceId: z.string(),
      anchorKey: z.string(),
      circle: z.object({ x: z.int32(), y: z.int32(), radius: z.number() }),
    }),
  ),
});

export type SavedLayout = z.infer<typeof savedLayoutSchema>;

/** Names the island and parent of a node. Its saved position holds while this key is unchanged. */
export function getAnchorKey(graph: MapGraph, island: MapIsland, { parentIndex }: MapNode): string {
  if (parentIndex === null) return island.key;
  return `${island.key}/${getItem(graph.nodes, parentIndex).device.id}`;
}

export function createSavedLayout(graph: MapGraph, layout: MapLayout): SavedLayout {
  const positions = graph.islands.flatMap((island) =>
    island.nodes.map((node) => ({
      deviceId: node.device.id,
      anchorKey: getAnchorKey(graph, island, node),
      circle: getItem(layout.circles, node.index),
    })),
  );
  return { unitsPerPoint: layout.unitsPerPoint, positions: positions.slice(0, MAX_POSITION_COUNT) };
}
