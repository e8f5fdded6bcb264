import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { EmptyState } from '@/src/components/ui/EmptyState';
import { useContentPadding } from '@/src/components/ui/use-content-padding';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';

/** Takes the place of a view that has nothing to show. */
export function UnavailableView(props: ComponentProps<typeof EmptyState>): ReactNode {
  const padding = useContentPadding();
  return (
    <ScrollView contentContainerStyle={[layout.column, padding]}>
      <EmptyState color={colors.unknownText} {...props} />
    </ScrollView>
  );
}
