import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIGNAL_LEGEND } from '@/lib/map/legend';
import { AppText } from '@/src/components/ui/AppText';
import { Touchable } from '@/src/components/ui/Touchable';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';

import { getEdgeAppearance } from './appearance';
import type { MapFonts } from './drawing/fonts';
import { LegendSheet } from './LegendSheet';

/** The link colours at a glance. A press opens the whole legend. */
export function LegendBar({ fonts }: { fonts: MapFonts }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label="Legend"
        onPress={() => setIsSheetOpen(true)}
        style={[layout.column, layout.row, styles.bar]}
      >
        <View style={[layout.fill, styles.items]}>
          {SIGNAL_LEGEND.map((item) => {
            const { color, width } = getEdgeAppearance(item.edge);
            return (
              <View key={item.label} style={styles.item}>
                <View style={[styles.swatch, { backgroundColor: color, height: width }]} />
                <AppText variant="caption">{item.label}</AppText>
              </View>
            );
          })}
        </View>
        <AppText variant="caption" color={colors.information}>
          Legend
        </AppText>
      </Touchable>
      {isSheetOpen && <LegendSheet fonts={fonts} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg },
  items: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 12, borderRadius: radius.pill },
});
