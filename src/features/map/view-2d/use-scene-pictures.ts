import type { SkPicture } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { type DerivedValue, useDerivedValue } from 'react-native-reanimated';

import { expandRect } from '@/lib/map/geometry';

import { drawIslandsAndEdges, drawNodes } from '../drawing/draw-scene';
import { recordPicture } from '../drawing/record-picture';
import type { MapViewProps } from '../map-view';
import type { AnimatedCamera } from './use-animated-camera';

/** In map units: room for island borders and glows. */
const PICTURE_MARGIN = 40;
/** Below this scale an end device is under 8 points wide, and its letter cannot be read. */
const MIN_DETAIL_SCALE = 0.36;

/** Records the map once, in map units. Panning and zooming only transform these pictures. */
export function useScenePictures(
  camera: AnimatedCamera,
  { scene, fonts, fitScale }: Pick<MapViewProps, 'scene' | 'fonts'> & { fitScale: number },
): { edgePicture: SkPicture; nodePicture: DerivedValue<SkPicture> } {
  const { edgePicture, detailPicture, overviewPicture } = useMemo(() => {
    const bounds = expandRect(scene.layout.bounds, PICTURE_MARGIN);
    return {
      edgePicture: recordPicture(bounds, (canvas) => drawIslandsAndEdges(canvas, scene, fitScale)),
      detailPicture: recordPicture(bounds, (canvas) => drawNodes(canvas, scene, fonts)),
      overviewPicture: recordPicture(bounds, (canvas) =>
        drawNodes(canvas, scene, fonts, { isOverview: true }),
      ),
    };
  }, [scene, fonts, fitScale]);
  const nodePicture = useDerivedValue(() => {
    'worklet';
    return camera.scale.get() < MIN_DETAIL_SCALE ? overviewPicture : detailPicture;
  });
  return { edgePicture, nodePicture };
}
