import { Canvas, Picture } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LEGEND_SECTIONS, type LegendSection } from '@/lib/map/legend';
import { AppText } from '@/src/components/ui/AppText';
import { Sheet } from '@/src/components/ui/Sheet';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { drawLegendSample, LEGEND_SAMPLE_SIZE } from './drawing/draw-legend-sample';
import type { MapFonts } from './drawing/fonts';
import { recordPicture } from './drawing/record-picture';

const ROW_HEIGHT = 42;
const GLOW_MARGIN = 8;
const MIN_COLUMN_WIDTH = 140;

function LegendColumn({ section, fonts }: { section: LegendSection; fonts: MapFonts }): ReactNode {
  const textScale = Math.max(1, useWindowDimensions().fontScale);
  const rowHeight = ROW_HEIGHT * textScale;
  const size = {
    width: LEGEND_SAMPLE_SIZE,
    height: GLOW_MARGIN + rowHeight * section.items.length,
  };
  const picture = recordPicture({ x: 0, y: 0, ...size }, (canvas) =>
    section.items.forEach((item, index) =>
      drawLegendSample(canvas, fonts, item, {
        x: size.width / 2,
        y: GLOW_MARGIN + (index + 0.5) * rowHeight,
      }),
    ),
  );
  return (
    <View style={[styles.column, { flexBasis: MIN_COLUMN_WIDTH * textScale }]}>
      <AppText variant="caption" role="heading">
        {section.title}
      </AppText>
      <View style={styles.items}>
        <Canvas style={size}>
          <Picture picture={picture} />
        </Canvas>
        <View style={styles.labels}>
          {section.items.map(({ label }) => (
            <View key={label} style={[layout.row, { height: rowHeight }]}>
              <AppText variant="detail" color={colors.text} numberOfLines={2}>
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

export function LegendSheet({
  fonts,
  onClose,
}: {
  fonts: MapFonts;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title="Reading the map" onClose={onClose}>
      <AppText variant="detail">
        Tap a device to open it, or a link to see both directions. Positions follow links, not
        rooms: a weaker link between routers is drawn longer. In 3D, height is hops from a border
        router.
      </AppText>
      <View style={styles.columns}>
        {LEGEND_SECTIONS.map((section) => (
          <LegendColumn key={section.title} section={section} fonts={fonts} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg },
  column: { flexGrow: 1, flexShrink: 1 },
  labels: { flex: 1, paddingTop: GLOW_MARGIN },
  items: { flexDirection: 'row', gap: spacing.xs },
});
