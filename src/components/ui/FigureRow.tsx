import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/src/design-system/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface Figure {
  label: string;
  /** Null was not measured. */
  value: string | number | null;
  color?: string;
  onPress?: () => void;
}

function FigureCell({ label, value, color, onPress }: Figure): ReactNode {
  const containerProps = {
    'aria-label': `${label}: ${value ?? 'not measured'}`,
    style: styles.cell,
  };
  const content = (
    <>
      <AppText variant="figure" color={color}>
        {value ?? '–'}
      </AppText>
      <AppText variant="caption" centered>
        {label}
      </AppText>
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps} accessible role="group">
      {content}
    </View>
  );
}

export function FigureRow({ figures }: { figures: readonly Figure[] }): ReactNode {
  return (
    <View style={layout.wrappingRow}>
      {figures.map((figure) => (
        <FigureCell key={figure.label} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, alignItems: 'center', minWidth: 72 },
});
