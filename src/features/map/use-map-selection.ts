import { type RouteProp, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { listOpenFindings } from '@/lib/map/findings';
import type { MapFocus } from '@/lib/map/scene';
import { indexDevices } from '@/lib/model/report-index';
import type { ScanReport } from '@/lib/model/scan';
import type { TabParamList } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

export type MapMode = '2d' | '3d' | 'tree' | 'fabrics';

export interface MapSelection {
  kind: MapFocus['kind'];
  id: string;
}

export interface MapSelectionState {
  mode: MapMode;
  setMode: (mode: MapMode) => void;
  selection: MapSelection | null;
  /** Also switches to 2D from a view that cannot show a selection. */
  setSelection: (selection: MapSelection | null) => void;
  /** Null also when the scan no longer holds what was selected. */
  focus: MapFocus | null;
}

function findFocus(report: ScanReport, { kind, id }: MapSelection): MapFocus | null {
  if (kind === 'device') {
    const device = indexDevices(report.devices).get(id);
    return device ? { kind, device } : null;
  }
  const finding = listOpenFindings(report).find((candidate) => candidate.id === id);
  return finding ? { kind, finding } : null;
}

/** The Map tab's view, and the device or finding that the user or "Show on map" selected. */
export function useMapSelection(report: ScanReport): MapSelectionState {
  const { params } = useRoute<RouteProp<TabParamList, 'Map'>>();
  const viewedScan = useHomeStore((state) => state.viewedScan);
  const [mode, setMode] = useState<MapMode>('2d');
  const [selection, storeSelection] = useState<MapSelection | null>(null);
  const setSelection = (newSelection: MapSelection | null): void => {
    storeSelection(newSelection);
    if (mode !== '3d') setMode('2d');
  };

  const [handledScan, setHandledScan] = useState(viewedScan);
  if (viewedScan !== handledScan) {
    setHandledScan(viewedScan);
    // An id means something else in another home.
    storeSelection(null);
  }
  // Each "Show on map" brings a new params object, also for the same device.
  const [handledParams, setHandledParams] = useState<typeof params>();
  if (params !== handledParams) {
    setHandledParams(params);
    if (params?.focusDeviceId) setSelection({ kind: 'device', id: params.focusDeviceId });
  }

  return {
    mode,
    setMode,
    selection,
    setSelection,
    focus: selection && findFocus(report, selection),
  };
}
