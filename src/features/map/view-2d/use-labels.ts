import type { SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';
import {
  type DerivedValue,
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/lib/map/geometry';
import { getLevelScale, getZoomLevel, placeMapLabels } from '@/lib/map/labels/map-labels';

import {
  createDrawableLabels,
  type DrawableLabel,
  drawLabels,
  findLabelledNodeIndex,
} from '../drawing/draw-labels';
import { recordPicture } from '../drawing/record-picture';
import type { MapViewProps } from '../map-view';
import { type AnimatedCamera, readCamera } from './use-animated-camera';

type LabelInputs = Pick<MapViewProps, 'scene' | 'viewport' | 'getLabelSprite'> & {
  fitScale: number;
};

interface Labels {
  picture: DerivedValue<SkPicture>;
  /** The node whose label is drawn at `point`, which is in map units. */
  findNodeIndex: (point: Point, scale: number) => number | null;
}

interface LabelSet {
  zoomLevel: number;
  labels: DrawableLabel[];
}

function selectLabels(labelSets: readonly LabelSet[], currentLevel: number): DrawableLabel[] {
  'worklet';
  return labelSets.find(({ zoomLevel }) => zoomLevel <= currentLevel)?.labels ?? [];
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
export function useLabels(
  camera: AnimatedCamera,
  { scene, viewport, getLabelSprite, fitScale }: LabelInputs,
): Labels {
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

  const picture = useDerivedValue(() => {
    'worklet';
    const current = readCamera(camera);
    const labels = selectLabels(labelSets.get(), getZoomLevel(current.scale, fitScale));
    return recordPicture({ x: 0, y: 0, width: viewport.width, height: viewport.height }, (canvas) =>
      drawLabels(canvas, labels, current, viewport),
    );
  });
  const findNodeIndex: Labels['findNodeIndex'] = (point, scale) => {
    const zoomLevel = getZoomLevel(scale, fitScale);
    return findLabelledNodeIndex(selectLabels(loadLabelSets(zoomLevel), zoomLevel), point, scale);
  };
  return { picture, findNodeIndex };
}
