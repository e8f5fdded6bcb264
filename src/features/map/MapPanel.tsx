import { type ComponentType, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildScene } from '@/lib/map/scene';
import { NO_LINKS_TEXT } from '@/lib/wording/links';
import { describeIslands } from '@/lib/wording/map';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { FocusCard } from './FocusCard';
import { LegendBar } from './LegendBar';
import type { MapViewProps } from './map-view';
import { MapStage } from './MapStage';
import { SpareLinksSwitch } from './SpareLinksSwitch';
import type { MapDrawing } from './use-map-drawing';
import type { MapSelectionState } from './use-map-selection';

interface MapPanelProps {
  MapView: ComponentType<MapViewProps>;
  drawing: MapDrawing;
  selectionState: MapSelectionState;
}

/** The 2D or 3D view of the Map tab, above its legend or the card of what is in focus. */
export function MapPanel({ MapView, drawing, selectionState }: MapPanelProps): ReactNode {
  const { report, fonts } = drawing;
  const { focus, selection, setSelection } = selectionState;
  const [spareLinksVisible, setSpareLinksVisible] = useState(false);
  const scene = buildScene(report, drawing.layout, { focus, spareLinksVisible });
  const hasLinks = report.links.length > 0;
  return (
    <>
      <MapStage
        MapView={MapView}
        drawing={drawing}
        scene={scene}
        description={`Network map. ${describeIslands(scene.islands)} Search the map, or use the Tree view, to hear each device and its route.`}
        cameraResetKey={selection}
      >
        {hasLinks && <SpareLinksSwitch value={spareLinksVisible} onChange={setSpareLinksVisible} />}
      </MapStage>
      {!hasLinks && (
        <View style={[layout.column, styles.note]}>
          <InlineMessage text={NO_LINKS_TEXT} />
        </View>
      )}
      {focus ? (
        <FocusCard report={report} focus={focus} onClose={() => setSelection(null)} />
      ) : (
        <LegendBar fonts={fonts} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
});
