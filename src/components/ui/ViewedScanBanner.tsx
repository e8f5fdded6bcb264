import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';
import { useAppNavigation } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Says that a snapshot or someone else's scan is on screen, and leads back to the latest scan. */
export function ViewedScanBanner(): ReactNode {
  const navigation = useAppNavigation();
  const viewedScan = useHomeStore((state) => state.viewedScan);
  const setViewedScan = useHomeStore((state) => state.setViewedScan);
  if (!viewedScan) return null;

  const closeViewedScan = (): void => {
    // Device ids in open screens mean something else in another scan.
    navigation.popTo('Tabs', { screen: 'Home' });
    setViewedScan(null);
  };
  return (
    <View style={[layout.row, styles.banner]}>
      <Icon name="eye" size={18} color={colors.information} />
      <AppText variant="label" color={colors.information} numberOfLines={2} style={layout.fill}>
        {viewedScan.kind === 'guest' ? 'Guest home' : 'Snapshot'}, read-only: {viewedScan.title}
      </AppText>
      <IconButton icon="x" label="Back to my latest scan" onPress={closeViewedScan} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: applyOpacity(colors.information, 0.14),
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
});
