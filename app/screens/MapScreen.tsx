import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ScanReport } from '@/lib/model/scan';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { Screen } from '@/src/components/ui/Screen';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';
import { MapActions } from '@/src/features/map/MapActions';
import { MapModeView } from '@/src/features/map/MapModeView';
import { useMapDrawing } from '@/src/features/map/use-map-drawing';
import { useMapSelection } from '@/src/features/map/use-map-selection';
import { useReport } from '@/src/store/home-store';

const MODE_OPTIONS = [
  { value: '2d', label: '2D' },
  { value: '3d', label: '3D' },
  { value: 'tree', label: 'Tree' },
  { value: 'fabrics', label: 'Fabrics' },
] as const;

function ScanMap({ report }: { report: ScanReport }): ReactNode {
  const drawing = useMapDrawing(report);
  const selectionState = useMapSelection(report);
  return (
    <ScreenFrame
      title="Map"
      action={drawing && <MapActions drawing={drawing} selectionState={selectionState} />}
    >
      <View style={[layout.column, styles.modes]}>
        <SegmentedControl
          label="Map view"
          options={MODE_OPTIONS}
          value={selectionState.mode}
          onChange={selectionState.setMode}
        />
      </View>
      {drawing ? (
        <MapModeView drawing={drawing} selectionState={selectionState} />
      ) : (
        <LoadingState message="Drawing the map" />
      )}
    </ScreenFrame>
  );
}

export function MapScreen(): ReactNode {
  const report = useReport();
  if (report && report.devices.length > 0) return <ScanMap report={report} />;
  return (
    <Screen title="Map">
      {report ? (
        <EmptyState
          icon="share-2"
          title="Nothing to draw"
          message="This scan found no devices. Scan again at home, or add Home Assistant or a diagnostics file in Settings."
        />
      ) : (
        <NoScanState message="A scan draws your devices and the links between them." />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  modes: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
