import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getLevelScale, getZoomLevel, placeMapLabels } from '@/lib/map/labels/map-labels';

import { createDrawableLabels, type DrawableLabel, drawLabels } from '../drawing/draw-labels';
import { recordPicture } from '../drawing/record-picture';
import type { MapViewProps } from '../map-view';
import { type AnimatedCamera, readCamera } from './use-animated-camera';

type LabelInputs = Pick<MapViewProps, 'scene' | 'viewport' | 'getLabelSprite'> & {
  fitScale: number;
};

interface LabelSet {
  zoomLevel: number;
  labels: DrawableLabel[];
}

/** The returned function adds one zoom level, and lists all that it has, highest first. */
function createLabelSetLoader({
  scene,
  viewport,
  getLabelSprite,
  fitScale,
}: LabelInputs): (zoomLevel: number) => LabelSet[] {
  const setsByLevel = new Map<number, LabelSet>();
  return (zoomLevel) => {
    if (!setsByLevel.has(zoomLevel)) {
      const scale = getLevelScale(zoomLevel, fitScale);
      const placedLabels = placeMapLabels(scene, scale, viewport, getLabelSprite);
      setsByLevel.set(zoomLevel, {
        zoomLevel,
        labels: createDrawableLabels(placedLabels, scale, getLabelSprite),
      });
    }
    return [...setsByLevel.values()].sort((first, second) => second.zoomLevel - first.zoomLevel);
  };
}

/**
 * The labels in view. A zoom level is placed on the JavaScript thread when it is first reached.
 * Until then the UI thread draws a lower level, whose labels cannot overlap either.
 */
export function useLabelPicture(
  camera: AnimatedCamera,
  { scene, viewport, getLabelSprite, fitScale }: LabelInputs,
): DerivedValue<SkPicture> {
  const loadLabelSets = useMemo(
    () => createLabelSetLoader({ scene, viewport, getLabelSprite, fitScale }),
    [scene, viewport, getLabelSprite, fitScale],
  );
  const labelSets = useSharedValue(loadLabelSets(0));
  const loadZoomLevel = useCallback(
    (zoomLevel: number) => labelSets.set(loadLabelSets(zoomLevel)),
    [labelSets, loadLabelSets],
  );

  useEffect(() => {
    loadZoomLevel(getZoomLevel(camera.scale.get(), fitScale));
  }, [loadZoomLevel, camera, fitScale]);
  useAnimatedReaction(
    () => {
      'worklet';
      return getZoomLevel(camera.scale.get(), fitScale);
    },
    (zoomLevel, previousLevel) => {
      'worklet';
      if (previousLevel !== null && zoomLevel !== previousLevel)
        scheduleOnRN(loadZoomLevel, zoomLevel);
    },
  );

  return useDerivedValue(() => {
    'worklet';
    const current = readCamera(camera);
    const currentLevel = getZoomLevel(current.scale, fitScale);
    const labelSet = labelSets.get().find(({ zoomLevel }) => zoomLevel <= currentLevel);
    return recordPicture({ x: 0, y: 0, width: viewport.width, height: viewport.height }, (canvas) =>
      drawLabels(canvas, labelSet?.labels ?? [], current, viewport),
    );
  });
}
