import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import type { PreparedExport } from './use-export-file';

export function ShareBar({ file, shareState, shareFile }: PreparedExport): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View style={[layout.column, layout.stack, styles.content]}>
        {shareState.status === 'failed' && (
          <InlineMessage
            tone="error"
            text="The file could not be shared. Check that this phone has free space, and try again."
          />
        )}
        <Button
          label="Share"
          icon="share"
          disabled={!file}
          busy={shareState.status === 'running'}
          onPress={shareFile}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopColor: colors.divider, borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
