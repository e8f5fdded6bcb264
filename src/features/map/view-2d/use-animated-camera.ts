import { useMemo } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { Camera } from '@/lib/map/camera';

export type AnimatedCamera = Record<keyof Camera, SharedValue<number>>;

/** Reanimated skips this and every other animation when the system asks for reduced motion. */
const MOVE_TIMING = { duration: 380 };

export function readCamera({ x, y, scale }: AnimatedCamera): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), scale: scale.get() };
}

/** Also stops any animation of `camera`. */
export function writeCamera(camera: AnimatedCamera, { x, y, scale }: Camera): void {
  'worklet';
  camera.x.set(x);
  camera.y.set(y);
  camera.scale.set(scale);
}

export function animateCamera(camera: AnimatedCamera, { x, y, scale }: Camera): void {
  camera.x.set(withTiming(x, MOVE_TIMING));
  camera.y.set(withTiming(y, MOVE_TIMING));
  camera.scale.set(withTiming(scale, MOVE_TIMING));
}

export function useAnimatedCamera(initialCamera: Camera): AnimatedCamera {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  return useMemo(() => ({ x, y, scale }), [x, y, scale]);
}
