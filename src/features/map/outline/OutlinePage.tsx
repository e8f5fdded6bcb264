import { Canvas, Picture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import type { AnimatedRow } from '@/lib/map/outline/outline';

import { createDrawableRows, drawRows } from './draw-rows';
import type { OutlineMetrics } from './outline-metrics';
import { OutlineRowView } from './OutlineRowView';
import { type FoldAnimation, getFoldProgress } from './use-folding';
import type { MapFonts } from '../drawing/fonts';
import { recordPicture } from '../drawing/record-picture';

/** Each canvas is a GPU surface, so rows share one by the page. */
export const PAGE_ROW_COUNT = 12;

interface OutlinePageProps {
  /** The rows of every page. */
  rows: readonly AnimatedRow[];
  firstIndex: number;
  fonts: MapFonts;
  metrics: OutlineMetrics;
  animation: FoldAnimation;
  onToggle: (key: string) => void;
}

export function OutlinePage({
  rows,
  firstIndex,
  fonts,
  metrics,
  animation,
  onToggle,
}: OutlinePageProps): ReactNode {
  const { rowHeight, canvasWidth: width } = metrics;
  const pageRows = rows.slice(firstIndex, firstIndex + PAGE_ROW_COUNT);
  const height = pageRows.length * rowHeight;
  const range = { firstIndex, lastIndex: firstIndex + PAGE_ROW_COUNT - 1 };
  const drawableRows = createDrawableRows(rows, range, fonts, metrics);
  const picture = useDerivedValue(() => {
    'worklet';
    return recordPicture({ x: 0, y: 0, width, height }, (canvas) => {
      canvas.translate(0, -firstIndex * rowHeight);
      drawRows(canvas, drawableRows, rowHeight, getFoldProgress(animation));
    });
  });
  return (
    <View>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Canvas style={{ width, height }}>
          <Picture picture={picture} />
        </Canvas>
      </View>
      {pageRows.map((row) => (
        <OutlineRowView
          key={row.entry.key}
          row={row}
          metrics={metrics}
          animation={animation}
          onToggle={onToggle}
        />
      ))}
    </View>
  );
}
