import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { createGlow } from '@/src/design-system/shadows';

interface OrbProps {
  color: string;
  size: number;
  glowing?: boolean;
  children: ReactNode;
}

/** A tinted, ringed circle. It grows with large text. */
export function Orb({ color, size, glowing, children }: OrbProps): ReactNode {
  return (
    <View
      style={[
        styles.orb,
        {
          minWidth: size,
          minHeight: size,
          borderColor: color,
          backgroundColor: applyOpacity(color, 0.1),
        },
        glowing && { borderWidth: 2, boxShadow: createGlow(color) },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  orb: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1,
  },
});
