import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import { clampValue } from '@/lib/map/geometry';
import {
  addRowTransitions,
  type AnimatedRow,
  listVisibleRows,
  type OutlineEntry,
} from '@/lib/map/outline/outline';

const FOLD_TIMING = { duration: 240 };

/** `animatedCount` follows `foldCount`, so new rows begin at progress 0 without a reset to race. */
export interface FoldAnimation {
  foldCount: number;
  animatedCount: SharedValue<number>;
}

interface Folding {
  rows: AnimatedRow[];
  animation: FoldAnimation;
  toggleRow: (key: string) => void;
}

export function getFoldProgress({ foldCount, animatedCount }: FoldAnimation): number {
  'worklet';
  return clampValue(animatedCount.get() - foldCount + 1, 0, 1);
}

export function useFolding(entries: readonly OutlineEntry[]): Folding {
  const [{ foldCount, collapsedKeys, previousKeys }, setState] = useState({
    foldCount: 0,
    collapsedKeys: new Set<string>(),
    previousKeys: new Set<string>(),
  });
  const animatedCount = useSharedValue(0);
  useEffect(
    () => animatedCount.set(withTiming(foldCount, FOLD_TIMING)),
    [animatedCount, foldCount],
  );

  const toggleRow = (key: string): void => {
    const newKeys = new Set(collapsedKeys);
    if (collapsedKeys.has(key)) newKeys.delete(key);
    else newKeys.add(key);
    setState({ foldCount: foldCount + 1, collapsedKeys: newKeys, previousKeys: collapsedKeys });
  };
  const rows = addRowTransitions(
    listVisibleRows(entries, collapsedKeys),
    listVisibleRows(entries, previousKeys),
  );
  return { rows, animation: { foldCount, animatedCount }, toggleRow };
}
