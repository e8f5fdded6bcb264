import type { Ref } from 'react';

import type { Size } from '@/lib/map/geometry';
import type { MapHit } from '@/lib/map/hit-test';
import type { MapScene } from '@/lib/map/scene';

import type { MapFonts } from './drawing/fonts';
import type { GetLabelSprite } from './drawing/text-sprites';

export interface CameraControls {
  zoomBy: (factor: number) => void;
  showWholeMap: () => void;
  /** Moves to the scene's highlighted nodes, or shows the whole map when there are none. */
  showHighlight: () => void;
}

/** The props of the 2D and the 3D view. */
export interface MapViewProps {
  ref: Ref<CameraControls>;
  scene: MapScene;
  viewport: Size;
  fonts: MapFonts;
  getLabelSprite: GetLabelSprite;
  /** In a scroll view one finger scrolls the page, so panning takes two. */
  isInScrollView: boolean;
  onPress: (hit: MapHit) => void;
}
