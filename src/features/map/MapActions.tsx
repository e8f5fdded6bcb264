import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { listOpenFindings } from '@/lib/map/findings';
import { IconButton } from '@/src/components/ui/IconButton';
import { SEVERITY_COLORS } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { useCanUseFeature } from '@/src/hooks/use-feature';
import { useAppNavigation } from '@/src/navigation/routes';

import { NetworkExportSheet } from './export/NetworkExportSheet';
import { MapFindingsSheet } from './MapFindingsSheet';
import { MapSearchSheet } from './MapSearchSheet';
import type { MapDrawing } from './use-map-drawing';
import type { MapSelection, MapSelectionState } from './use-map-selection';

interface MapActionsProps {
  drawing: MapDrawing;
  selectionState: MapSelectionState;
}

/** The buttons beside the Map tab's title, and the sheets that they open. */
export function MapActions({
  drawing,
  selectionState: { mode, setSelection },
}: MapActionsProps): ReactNode {
  const navigation = useAppNavigation();
  const canExport = useCanUseFeature('network_exports');
  const [openSheet, setOpenSheet] = useState<'findings' | 'search' | 'export' | null>(null);
  const { report } = drawing;
  const [worstFinding] = listOpenFindings(report);
  const closeSheet = (): void => setOpenSheet(null);
  const showOnMap = (selection: MapSelection): void => {
    closeSheet();
    setSelection(selection);
  };
  return (
    <View style={layout.wrappingRow}>
      {worstFinding && (
        <IconButton
          outlined
          icon="alert-circle"
          color={SEVERITY_COLORS[worstFinding.severity]}
          label="Findings on the map"
          onPress={() => setOpenSheet('findings')}
        />
      )}
      <IconButton
        outlined
        icon="search"
        label="Search the map"
        onPress={() => setOpenSheet('search')}
      />
      <IconButton
        outlined
        icon="share"
        label="Export"
        onPress={() => (canExport ? setOpenSheet('export') : navigation.navigate('Paywall'))}
      />
      {openSheet === 'findings' && (
        <MapFindingsSheet
          report={report}
          onSelect={(id) => showOnMap({ kind: 'finding', id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'search' && (
        <MapSearchSheet
          report={report}
          onSelect={(id) => showOnMap({ kind: 'device', id })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && canExport && (
        <NetworkExportSheet
          drawing={drawing}
          initialKind={mode === '2d' || mode === '3d' ? 'map' : mode}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
