import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { convertToMap, zoomCamera } from '@/lib/map/camera';
import { getNearestPointInRect, type Point, type Rect, type Size } from '@/lib/map/geometry';

import { type AnimatedCamera, readCamera, writeCamera } from './use-animated-camera';

interface CameraGestureOptions {
  camera: AnimatedCamera;
  viewport: Size;
  /** The centre of the view stays inside these, so the map cannot be lost. */
  bounds: Rect;
  minScale: number;
  minPanPointerCount: number;
  /** Called on the JavaScript thread, with `point` in map units. */
  onTap: (point: Point, scale: number) => void;
}

/** Pan and pinch run on the UI thread and change only `camera`, so they cause no React render. */
export function createCameraGesture(options: CameraGestureOptions): ComposedGesture {
  const { camera, viewport, bounds, minScale, minPanPointerCount, onTap } = options;
  const moveCamera = (center: Point, scale: number): void => {
    'worklet';
    const { x, y } = getNearestPointInRect(bounds, center);
    writeCamera(camera, { x, y, scale });
  };

  const pan = Gesture.Pan()
    .minPointers(minPanPointerCount)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      const { x, y, scale } = readCamera(camera);
      moveCamera({ x: x - changeX / scale, y: y - changeY / scale }, scale);
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const scale = camera.scale.get();
      camera.x.set(
        withDecay({ velocity: -velocityX / scale, clamp: [bounds.x, bounds.x + bounds.width] }),
      );
      camera.y.set(
        withDecay({ velocity: -velocityY / scale, clamp: [bounds.y, bounds.y + bounds.height] }),
      );
    });

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    'worklet';
    const current = readCamera(camera);
    const pivot = convertToMap({ x: focalX, y: focalY }, current, viewport);
    const zoomed = zoomCamera(current, pivot, scaleChange, minScale);
    moveCamera(zoomed, zoomed.scale);
  });

  const tap = Gesture.Tap().onEnd(({ x, y }, succeeded) => {
    'worklet';
    const current = readCamera(camera);
    if (succeeded) scheduleOnRN(onTap, convertToMap({ x, y }, current, viewport), current.scale);
  });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
