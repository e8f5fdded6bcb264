import { Canvas, Group, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import {
  convertToScreen,
  getFitCamera,
  getIslandCamera,
  getSceneCamera,
  zoomCamera,
} from '@/lib/map/camera';
import { getItem } from '@/lib/map/get-item';
import { findHit, type MapHit } from '@/lib/map/hit-test';

import type { MapViewProps } from '../map-view';
import { createCameraGesture } from './create-camera-gesture';
import { HighlightedPath } from './HighlightedPath';
import { animateCamera, readCamera, useAnimatedCamera } from './use-animated-camera';
import { useLabels } from './use-labels';
import { useScenePictures } from './use-scene-pictures';

export function MapView2D({
  ref,
  scene,
  viewport,
  fonts,
  getLabelSprite,
  isInScrollView,
  onPress,
}: MapViewProps): ReactNode {
  const { bounds, circles } = scene.layout;
  const fitCamera = getFitCamera(bounds, viewport);
  const fitScale = fitCamera.scale;
  const sceneCamera = getSceneCamera(scene, viewport);
  const camera = useAnimatedCamera(sceneCamera);
  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => {
      const current = readCamera(camera);
      animateCamera(camera, zoomCamera(current, current, factor, fitScale));
    },
    showWholeMap: () => animateCamera(camera, fitCamera),
    showHighlight: () => animateCamera(camera, sceneCamera),
  }));

  const transform = useDerivedValue(() => {
    'worklet';
    const current = readCamera(camera);
    const origin = convertToScreen({ x: 0, y: 0 }, current, viewport);
    return [{ translateX: origin.x }, { translateY: origin.y }, { scale: current.scale }];
  });
  const labels = useLabels(camera, { scene, viewport, getLabelSprite, fitScale });
  const { edgePicture, nodePicture } = useScenePictures(camera, { scene, fonts, fitScale });
  const pathPoints = scene.pathIndexes.map((index) => getItem(circles, index));

  const gesture = createCameraGesture({
    camera,
    viewport,
    bounds,
    minScale: fitScale,
    minPanPointerCount: isInScrollView ? 2 : 1,
    onTap: (point, scale) => {
      const labelledIndex = labels.findNodeIndex(point, scale);
      const hit: MapHit | null =
        labelledIndex === null
          ? findHit(scene, circles, point, scale)
          : { kind: 'node', node: getItem(scene.nodes, labelledIndex) };
      if (hit) return onPress(hit);
      const islandCamera = getIslandCamera(scene.layout, point, viewport);
      if (islandCamera && islandCamera.scale > scale) animateCamera(camera, islandCamera);
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction={isInScrollView ? 'pan-y' : 'none'}>
      <View collapsable={false}>
        <Canvas style={viewport}>
          <Group transform={transform}>
            <Picture picture={edgePicture} />
            {pathPoints.length > 1 && (
              <HighlightedPath key={scene.pathIndexes.join()} points={pathPoints} />
            )}
            <Picture picture={nodePicture} />
          </Group>
          <Picture picture={labels.picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
}
