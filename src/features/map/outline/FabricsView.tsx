import type { ReactNode } from 'react';

import { buildFabricsOutline } from '@/lib/map/outline/fabrics-outline';
import { describeFabrics } from '@/lib/wording/map';

import { UnavailableView } from '../UnavailableView';
import type { MapDrawing } from '../use-map-drawing';
import { OutlineList } from './OutlineList';

export function FabricsView({ drawing: { report, fonts } }: { drawing: MapDrawing }): ReactNode {
  const entries = buildFabricsOutline(report);
  if (entries.length === 0) {
    return (
      <UnavailableView
        icon="layers"
        title="Fabrics not measured"
        message="No device said which ecosystems it is paired with. Home Assistant or a diagnostics file adds them."
      />
    );
  }
  return (
    <OutlineList
      entries={entries}
      fonts={fonts}
      introduction={describeFabrics(report)}
      terms={['fabric']}
    />
  );
}
