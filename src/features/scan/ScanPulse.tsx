import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppText } from '@/src/components/ui/AppText';
import { Orb } from '@/src/components/ui/Orb';
import { colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';

const PULSE_ANIMATION = {
  animationName: {
    from: { opacity: 0.6, transform: [{ scale: 1 }] },
    to: { opacity: 0, transform: [{ scale: 1.45 }] },
  },
  animationDuration: '1800ms',
  animationIterationCount: 'infinite',
} as const;

/** The running device count, inside a pulsing ring. */
export function ScanPulse({ deviceCount }: { deviceCount: number }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <View style={styles.container}>
      {!isMotionReduced && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.ring, PULSE_ANIMATION]} />
      )}
      <Orb color={colors.accent} size={132} glowing>
        <AppText variant="title">{deviceCount}</AppText>
        <AppText variant="caption">{deviceCount === 1 ? 'device' : 'devices'} so far</AppText>
      </Orb>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginVertical: spacing.xl },
  ring: { borderColor: colors.accent, borderRadius: radius.pill, borderWidth: 2 },
});
