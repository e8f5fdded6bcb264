import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { useContentPadding } from './use-content-padding';

/** A new filter should show its first results, not keep an old row in view. */
const NO_SCROLL_ANCHORING = { disabled: true };

function Separator(): ReactNode {
  return <View style={styles.gap} />;
}

/** A list of any length inside a `ScreenFrame`. It mounts only the rows near the viewport. */
export function VirtualList<Item>(listProps: FlashListProps<Item>): ReactNode {
  const padding = useContentPadding();
  return (
    <View style={[layout.fill, layout.column]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        ItemSeparatorComponent={Separator}
        ListHeaderComponentStyle={styles.gap}
        contentContainerStyle={padding}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  gap: { paddingBottom: spacing.md },
});
