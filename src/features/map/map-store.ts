import { type LayoutCache, openLayoutCache } from '@/lib/map/layout/layout-cache';
import { getStorageHomeId } from '@/lib/model/settings';
import type { ScanRunner } from '@/lib/scan/scan-runner';
import { defineStore } from '@/src/store/define-store';
import { getSettingsStore } from '@/src/store/settings-store';

import { loadMapFonts, type MapFonts } from './drawing/fonts';

export interface MapResources {
  /** Identifies the open home. Switching homes or deleting all data replaces the runner. */
  runner: ScanRunner;
  fonts: MapFonts;
  layoutCache: LayoutCache;
}

interface MapState {
  resources: MapResources | null;
  loadResources: (runner: ScanRunner) => Promise<void>;
}

export const [, useMapStore] = defineStore<MapState>((services) => (set, get) => ({
  resources: null,
  loadResources: async (runner) => {
    const homeId = getStorageHomeId(getSettingsStore(services).getState().settings);
    const [fonts, layoutCache] = await Promise.all([
      get().resources?.fonts ?? loadMapFonts(),
      openLayoutCache(services.keyValueStore, homeId),
    ]);
    set({ resources: { runner, fonts, layoutCache } });
  },
}));
