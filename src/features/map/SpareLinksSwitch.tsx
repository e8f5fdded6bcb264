import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { MIN_TOUCH_SIZE } from '@/src/design-system/spacing';

/** Keeps the switch beside its title, where a full row would push it to the zoom buttons. */
const MAX_WIDTH = 156;

interface SpareLinksSwitchProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SpareLinksSwitch(props: SpareLinksSwitchProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.container, { maxWidth: MAX_WIDTH * Math.max(1, fontScale) }]}>
      <SwitchRow title="Spare links" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
