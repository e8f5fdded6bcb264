import { indexBy } from '@/lib/util/collections';

import { type MapGraph, type MapIsland, type MapLayout, type MapNode, NODE_RADII } from '../graph';
import { computeLayout } from './compute-layout';
import { PartialLayout } from './partial-layout';
import { getAnchorKey, type SavedLayout } from './saved-layout';

/** When more nodes than both of these came, went or moved, a new layout reads better. */
const MAX_CHANGED_FRACTION = 0.25;
const MAX_CHANGED_COUNT = 2;

/** Returns null when the graph changed too much for `saved` to be of use. */
function extendSavedLayout(graph: MapGraph, saved: SavedLayout): MapLayout | null {
  const positionsById = indexBy(saved.positions, (position) => position.deviceId);
  const partial = new PartialLayout(graph, saved.unitsPerPoint);
  const pending: { node: MapNode; island: MapIsland }[] = [];
  for (const island of graph.islands) {
    for (const node of island.nodes) {
      const position = positionsById.get(node.device.id);
      const isCurrent =
        position?.anchorKey === getAnchorKey(graph, island, node) &&
        position.circle.radius === NODE_RADII[node.symbol.kind];
      if (isCurrent) partial.addNodeAt(node, island, position.circle);
      else pending.push({ node, island });
    }
    if (!partial.hasIsland(island) && island.nodes.length > MAX_CHANGED_COUNT) return null;
  }
  const unusedCount = saved.positions.length - (graph.nodes.length - pending.length);
  const maxChangeCount = Math.max(MAX_CHANGED_COUNT, MAX_CHANGED_FRACTION * graph.nodes.length);
  if (Math.max(pending.length, unusedCount) > maxChangeCount) return null;

  const parents = pending.filter(({ node }) => node.parentIndex === null);
  const children = pending.filter(({ node }) => node.parentIndex !== null);
  for (const { node, island } of [...parents, ...children]) {
    if (!partial.insertNode(node, island)) return null;
  }
  return partial.completeLayout();
}

/** Keeps every saved position that still applies, and finds free room for the other nodes. */
export function restoreLayout(graph: MapGraph, saved: SavedLayout | null): MapLayout {
  return (saved && extendSavedLayout(graph, saved)) ?? computeLayout(graph);
}
