import isEqual from 'fast-deep-equal';

import type { KeyValueStore } from '@/lib/model/services';
import { StorageError } from '@/lib/storage/storage-error';
import { memoizeByReference } from '@/lib/util/collections';

import type { MapGraph, MapLayout } from '../graph';
import { restoreLayout } from './restore-layout';
import { listPositions, loadPositions, type SavedPosition, savePositions } from './saved-positions';

export interface LayoutCache {
  /** The layout of `graph` that keeps the positions saved last. */
  getLayout: (graph: MapGraph) => MapLayout;
  saveLayout: (graph: MapGraph) => Promise<void>;
}

/** The positions of one home. They can always be computed again, so no storage error stops the map. */
export async function openLayoutCache(store: KeyValueStore, homeId: string): Promise<LayoutCache> {
  let positions: SavedPosition[] = [];
  let isWritable = true;
  try {
    positions = await loadPositions(store, homeId);
  } catch (error) {
    isWritable = !(error instanceof StorageError && error.code === 'newer_version');
  }

  const getLayout = memoizeByReference((graph: MapGraph) => restoreLayout(graph, positions));
  return {
    getLayout,
    saveLayout: async (graph) => {
      const previous = positions;
      positions = listPositions(graph, getLayout(graph));
      if (!isWritable || isEqual(previous, positions)) return;
      // After a failed write the positions still hold until the app closes.
      await savePositions(store, homeId, positions).catch(() => undefined);
    },
  };
}
