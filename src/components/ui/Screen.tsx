import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useContentPadding } from './use-content-padding';

interface ScreenProps extends ScreenFrameProps {
  /** The screen returns to its top whenever this changes. */
  scrollResetKey?: number;
}

/** A screen that scrolls as one column of cards. */
export function Screen({ children, scrollResetKey, ...frameProps }: ScreenProps): ReactNode {
  const padding = useContentPadding();

  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        key={scrollResetKey}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.content, padding]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg },
});
