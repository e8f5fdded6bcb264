import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import type { Point } from '@/lib/map/geometry';

import type { OrbitCamera } from './orbit-camera';

interface OrbitListeners {
  onMove: () => void;
  onMoveEnd: () => void;
  onTap: (point: Point) => void;
}

/** three renders on the JavaScript thread, so these gestures run there too. */
export function createOrbitGesture(
  orbitCamera: OrbitCamera,
  { onMove, onMoveEnd, onTap }: OrbitListeners,
): ComposedGesture {
  const orbit = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      orbitCamera.rotateBy(changeX, changeY);
      onMove();
    })
    .onEnd(() => onMoveEnd());
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      orbitCamera.zoomBy(scaleChange);
      onMove();
    })
    .onEnd(() => onMoveEnd());
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, succeeded) => {
      if (succeeded) onTap({ x, y });
    });
  return Gesture.Race(Gesture.Simultaneous(orbit, pinch), tap);
}
