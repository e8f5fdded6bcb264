import type { KeyValueStore } from '@/lib/model/services';

import { MANIFEST_KEY_SUFFIX } from './document-store';
import { KEY_PREFIX } from './versioned-value';

/** Removes the settings and every home, readable or not. */
export async function deleteStoredData(store: KeyValueStore): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  // Manifests go first, so that an interruption leaves orphans and not a broken home.
  await store.removeItems(keys.filter((key) => key.endsWith(MANIFEST_KEY_SUFFIX)));
  await store.removeItems(keys);
}
