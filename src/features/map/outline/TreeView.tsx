import type { ReactNode } from 'react';

import { buildTreeOutline } from '@/lib/map/outline/tree-outline';
import { describeTree } from '@/lib/wording/map';

import type { MapDrawing } from '../use-map-drawing';
import { OutlineList } from './OutlineList';

export function TreeView({ drawing: { report, fonts } }: { drawing: MapDrawing }): ReactNode {
  return (
    <OutlineList
      entries={buildTreeOutline(report)}
      fonts={fonts}
      introduction={describeTree(report)}
      terms={['borderRouter', 'partition', 'rssi']}
    />
  );
}
