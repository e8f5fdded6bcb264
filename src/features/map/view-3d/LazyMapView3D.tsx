import { lazy, type ReactNode, Suspense } from 'react';

import { LoadingState } from '@/src/components/ui/LoadingState';

import type { MapViewProps } from '../map-view';

// three and fiber are evaluated when the 3D view is first opened, and not at launch.
const MapView3D = lazy(() => import('./MapView3D'));

export function LazyMapView3D(props: MapViewProps): ReactNode {
  return (
    <Suspense fallback={<LoadingState message="Preparing the 3D view" />}>
      <MapView3D {...props} />
    </Suspense>
  );
}
