import { type ComponentType, type ReactNode, useEffect, useRef, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Size } from '@/lib/map/geometry';
import { getItem } from '@/lib/map/get-item';
import type { MapHit } from '@/lib/map/hit-test';
import type { MapScene } from '@/lib/map/scene';
import { IconButton } from '@/src/components/ui/IconButton';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';
import { useAppNavigation } from '@/src/navigation/routes';

import { createLabelSpriteCache } from './drawing/text-sprites';
import { LinkSheet, type SelectedLink } from './LinkSheet';
import type { CameraControls, MapViewProps } from './map-view';
import type { MapDrawing } from './use-map-drawing';

const ZOOM_STEP = 1.7;

interface MapStageProps {
  MapView: ComponentType<MapViewProps>;
  drawing: MapDrawing;
  scene: MapScene;
  /** Read by screen readers in place of the drawing. */
  description: string;
  /** The camera returns to the scene's highlight whenever this value changes. */
  cameraResetKey?: unknown;
  isInScrollView?: boolean;
  /** Shown beside the zoom buttons. */
  children: ReactNode;
}

/** A 2D or 3D view with its zoom buttons. A tap opens a device, or shows a link. */
export function MapStage({
  MapView,
  drawing: { report, fonts },
  scene,
  description,
  cameraResetKey,
  isInScrollView = false,
  children,
}: MapStageProps): ReactNode {
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const controlsRef = useRef<CameraControls>(null);
  const [viewport, setViewport] = useState<Size | null>(null);
  const [selectedLink, setSelectedLink] = useState<SelectedLink | null>(null);
  const getLabelSprite = createLabelSpriteCache(fonts, fontScale);

  const { width: mapWidth, height: mapHeight } = scene.layout.bounds;
  useEffect(
    () => controlsRef.current?.showHighlight(),
    [cameraResetKey, viewport, mapWidth, mapHeight],
  );

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    const isUnchanged = width === viewport?.width && height === viewport.height;
    if (width > 0 && height > 0 && !isUnchanged) setViewport({ width, height });
  };
  const handlePress = (hit: MapHit): void => {
    if (hit.kind === 'node') {
      navigation.navigate('DeviceDetail', { deviceId: hit.node.device.id });
      return;
    }
    const { edge } = hit;
    const from = getItem(scene.nodes, edge.fromIndex).device;
    setSelectedLink({ edge, from, to: getItem(scene.nodes, edge.toIndex).device });
  };

  return (
    <View style={layout.fill}>
      <View
        accessible
        role="img"
        aria-label={description}
        testID="map-canvas"
        onLayout={handleLayout}
        style={styles.canvasArea}
      >
        {viewport && (
          <View style={StyleSheet.absoluteFill}>
            <MapView
              ref={controlsRef}
              scene={scene}
              viewport={viewport}
              fonts={fonts}
              getLabelSprite={getLabelSprite}
              isInScrollView={isInScrollView}
              onPress={handlePress}
            />
          </View>
        )}
      </View>
      <View style={[layout.column, styles.toolbar]}>
        <View style={layout.fill}>{children}</View>
        <IconButton
          icon="minus"
          label="Zoom out"
          onPress={() => controlsRef.current?.zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon="plus"
          label="Zoom in"
          onPress={() => controlsRef.current?.zoomBy(ZOOM_STEP)}
        />
        <IconButton
          icon="maximize"
          label="Fit the whole map"
          onPress={() => controlsRef.current?.showWholeMap()}
        />
      </View>
      {selectedLink && (
        <LinkSheet report={report} link={selectedLink} onClose={() => setSelectedLink(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  canvasArea: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.background,
    borderColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
