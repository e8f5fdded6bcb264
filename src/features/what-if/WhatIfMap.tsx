import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildWhatIfScene, listOutcomeGroups } from '@/lib/map/what-if-scene';
import { getDeviceName } from '@/lib/wording/device-names';
import { describeOutcomeGroup } from '@/lib/wording/what-if';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { Pill } from '@/src/components/ui/Pill';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import type { WhatIfProps } from './what-if-props';
import { NODE_APPEARANCES } from '../map/appearance';
import { MapStage } from '../map/MapStage';
import { useMapDrawing } from '../map/use-map-drawing';
import { MapView2D } from '../map/view-2d/MapView2D';

export function WhatIfMap({ report, result }: WhatIfProps): ReactNode {
  const drawing = useMapDrawing(report);
  const title = `The mesh without ${getDeviceName(report, result.removedDeviceId)}`;
  return (
    <Card style={styles.card}>
      <View style={[layout.wrappingRow, styles.legend]}>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        {listOutcomeGroups(result).map((group) => (
          <Pill
            key={group.outcome}
            label={describeOutcomeGroup(group)}
            color={NODE_APPEARANCES[group.outcome].color}
          />
        ))}
      </View>
      <View style={styles.stage}>
        {drawing ? (
          <MapStage
            isInScrollView
            MapView={MapView2D}
            drawing={drawing}
            scene={buildWhatIfScene(report, drawing.layout, result)}
            description={`${title}. Any affected devices are listed below.`}
          >
            <AppText variant="caption">Two fingers move the map</AppText>
          </MapStage>
        ) : (
          <LoadingState message="Drawing the map" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  legend: { padding: spacing.md },
  title: { width: '100%' },
  stage: { height: 420 },
});
