import { Group, Path, Skia } from '@shopify/react-native-skia';
import { type ReactNode, useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Point } from '@/lib/map/geometry';
import { colors } from '@/src/design-system/colors';

const DRAW_TIMING = { duration: 900 };
const STROKES = [
  { strokeWidth: 20, opacity: 0.07 },
  { strokeWidth: 11, opacity: 0.16 },
  { strokeWidth: 1, opacity: 0.9 },
];

/** Animates a stroke along `points` once, and leaves it drawn. */
export function HighlightedPath({ points }: { points: Point[] }): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, DRAW_TIMING)), [progress]);
  const path = Skia.Path.Polygon(points, false);
  return (
    <Group style="stroke" strokeJoin="round" color={colors.textStrong}>
      {STROKES.map((stroke) => (
        <Path key={stroke.strokeWidth} path={path} end={progress} {...stroke} />
      ))}
    </Group>
  );
}
