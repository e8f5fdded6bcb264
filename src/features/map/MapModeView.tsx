import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { MapPanel } from './MapPanel';
import { FabricsView } from './outline/FabricsView';
import { TreeView } from './outline/TreeView';
import { UnavailableView } from './UnavailableView';
import type { MapDrawing } from './use-map-drawing';
import type { MapSelectionState } from './use-map-selection';
import { MapView2D } from './view-2d/MapView2D';
import { LazyMapView3D } from './view-3d/LazyMapView3D';

const UNAVAILABLE_3D = (
  <UnavailableView
    icon="box"
    title="3D is not available"
    message="This phone could not start 3D graphics. The 2D and Tree views show the same devices and links."
  />
);

export function MapModeView(props: {
  drawing: MapDrawing;
  selectionState: MapSelectionState;
}): ReactNode {
  switch (props.selectionState.mode) {
    case '2d':
      return <MapPanel MapView={MapView2D} {...props} />;
    case '3d':
      return (
        <ErrorBoundary fallback={UNAVAILABLE_3D}>
          <MapPanel MapView={LazyMapView3D} {...props} />
        </ErrorBoundary>
      );
    case 'tree':
      return <TreeView drawing={props.drawing} />;
    case 'fabrics':
      return <FabricsView drawing={props.drawing} />;
  }
}
