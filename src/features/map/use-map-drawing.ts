import { useEffect } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { buildMapGraph } from '@/lib/map/build-graph';
import type { MapLayout } from '@/lib/map/graph';
import { computeLayout } from '@/lib/map/layout/compute-layout';
import type { ScanReport } from '@/lib/model/scan';
import { memoizeByReference } from '@/lib/util/collections';
import { useHomeStore, useIsReadOnly } from '@/src/store/home-store';

import type { MapFonts } from './drawing/fonts';
import { type MapResources, useMapStore } from './map-store';

/** A scan with all that is needed to draw it. */
export interface MapDrawing {
  report: ScanReport;
  layout: MapLayout;
  fonts: MapFonts;
}

const getUnsavedLayout = memoizeByReference(computeLayout);

function useMapResources(): MapResources | null {
  const runner = useHomeStore((state) => state.runner);
  const resources = useMapStore((state) =>
    state.resources?.runner === runner ? state.resources : null,
  );
  const loadResources = useMapStore((state) => state.loadResources);
  const { showBoundary } = useErrorBoundary();
  useEffect(() => {
    if (runner && !resources) loadResources(runner).catch(showBoundary);
  }, [runner, resources, loadResources, showBoundary]);
  return resources;
}

/** Null while loading. A snapshot or guest home neither reads nor writes saved positions. */
export function useMapDrawing(report: ScanReport): MapDrawing | null {
  const resources = useMapResources();
  const layoutCache = useIsReadOnly() ? undefined : resources?.layoutCache;
  const graph = buildMapGraph(report);
  useEffect(() => void layoutCache?.saveLayout(graph), [layoutCache, graph]);
  if (!resources) return null;
  const layout = layoutCache ? layoutCache.getLayout(graph) : getUnsavedLayout(graph);
  return { report, layout, fonts: resources.fonts };
}
