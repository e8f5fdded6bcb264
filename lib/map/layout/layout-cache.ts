import isEqual from 'fast-deep-equal';

import type { KeyValueStore } from '@/lib/model/services';
import { StorageError } from '@/lib/storage/storage-error';
import { KEY_PREFIX, readVersionedValue, writeVersionedValue } from '@/lib/storage/versioned-value';
import { memoizeByReference } from '@/lib/util/collections';

import type { MapGraph, MapLayout } from '../graph';
import { restoreLayout } from './restore-layout';
import { createSavedLayout, type SavedLayout, savedLayoutSchema } from './saved-layout';

export interface LayoutCache {
  /** The layout of `graph` that keeps the positions saved last. */
  getLayout: (graph: MapGraph) => MapLayout;
  saveLayout: (graph: MapGraph) => Promise<void>;
}

export function getLayoutKey(homeId: string): string {
  return `${KEY_PREFIX}map-layout/${homeId}`;
}

/** The positions of one home. They can always be computed again, so no storage error stops the map. */
export async function openLayoutCache(store: KeyValueStore, homeId: string): Promise<LayoutCache> {
  const key = getLayoutKey(homeId);
  let saved: SavedLayout | null = null;
  let isWritable = true;
  try {
    saved = await readVersionedValue(store, key, savedLayoutSchema);
  } catch (error) {
    isWritable = !(error instanceof StorageError && error.code === 'newer_version');
  }

  const getLayout = memoizeByReference((graph: MapGraph) => restoreLayout(graph, saved));
  return {
    getLayout,
    saveLayout: async (graph) => {
      const previous = saved;
      saved = createSavedLayout(graph, getLayout(graph));
      if (!isWritable || isEqual(previous, saved)) return;
      // After a failed write the positions still hold until the app closes.
      await writeVersionedValue(store, key, saved).catch(() => undefined);
    },
  };
}
