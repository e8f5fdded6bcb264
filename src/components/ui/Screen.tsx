import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useContentPadding } from './use-content-padding';

/** A screen that scrolls as one column of cards. */
export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactNode {
  const padding = useContentPadding();
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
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
