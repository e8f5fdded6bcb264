import { Canvas as FiberCanvas, invalidate, useThree } from '@react-three/fiber/native';
import { Canvas as SkiaCanvas, Picture } from '@shopify/react-native-skia';
import { type ReactNode, useEffect, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { Color } from 'three';

import { findHit } from '@/lib/map/hit-test';
import { colors } from '@/src/design-system/colors';

import { recordPicture } from '../drawing/record-picture';
import type { MapViewProps } from '../map-view';
import { buildMeshes, disposeMesh } from './build-meshes';
import { createOrbitGesture } from './create-orbit-gesture';
import { OrbitCamera } from './orbit-camera';
import { recordLabels } from './record-labels';
import { buildSpatialScene, type SpatialScene } from './spatial-scene';

const SCENE_OPTIONS = { background: new Color(colors.background) };
const EMPTY_PICTURE = recordPicture({ x: 0, y: 0, width: 1, height: 1 }, () => undefined);

function SceneMeshes({ spatialScene }: { spatialScene: SpatialScene }): null {
  const rootScene = useThree((state) => state.scene);
  useEffect(() => {
    const meshes = buildMeshes(spatialScene);
    rootScene.add(...meshes);
    invalidate();
    return () => meshes.forEach(disposeMesh);
  }, [rootScene, spatialScene]);
  return null;
}

export default function MapView3D({
  ref,
  scene,
  viewport,
  getLabelSprite,
  onPress,
}: MapViewProps): ReactNode {
  const spatialScene = buildSpatialScene(scene);
  const [orbitCamera] = useState(() => new OrbitCamera(spatialScene, viewport));
  const [hasRenderer, setHasRenderer] = useState(false);
  const labelPicture = useSharedValue(EMPTY_PICTURE);

  // Labels are placed for one camera position, so they are hidden while a gesture moves it.
  const drawWithoutLabels = (): void => {
    labelPicture.set(EMPTY_PICTURE);
    invalidate();
  };
  const drawWithLabels = (): void => {
    labelPicture.set(recordLabels(spatialScene, orbitCamera, viewport, getLabelSprite));
    invalidate();
  };
  useEffect(drawWithLabels);

  useImperativeHandle(ref, () => ({
    zoomBy: (factor) => {
      orbitCamera.zoomBy(factor);
      drawWithLabels();
    },
    showWholeMap: () => {
      orbitCamera.showWholeScene(spatialScene, viewport);
      drawWithLabels();
    },
    showHighlight: () => {
      orbitCamera.showHighlight(spatialScene, viewport);
      drawWithLabels();
    },
  }));

  const gesture = createOrbitGesture(orbitCamera, {
    onMove: drawWithoutLabels,
    onMoveEnd: drawWithLabels,
    onTap: (point) => {
      const circles = spatialScene.orbs.map((orb) => orbitCamera.projectOrb(orb));
      const hit = findHit(scene, circles, point, 1);
      if (hit) onPress(hit);
    },
  });

  return (
    <View style={viewport}>
      <FiberCanvas
        flat
        frameloop="demand"
        pointerEvents="none"
        camera={orbitCamera.camera}
        scene={SCENE_OPTIONS}
        onCreated={() => setHasRenderer(true)}
      >
        <SceneMeshes spatialScene={spatialScene} />
      </FiberCanvas>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {hasRenderer && (
            <SkiaCanvas style={viewport}>
              <Picture picture={labelPicture} />
            </SkiaCanvas>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
