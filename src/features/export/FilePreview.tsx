import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExportFile } from '@/lib/export/create-export-file';
import { AppText } from '@/src/components/ui/AppText';
import { VirtualList } from '@/src/components/ui/VirtualList';
import { codeTypography } from '@/src/design-system/code-typography';
import { colors } from '@/src/design-system/colors';
import { radius } from '@/src/design-system/radius';
import { spacing } from '@/src/design-system/spacing';

/** The JSON of a large home has too many lines for one list item each. */
const LINES_PER_BLOCK = 12;

interface FilePreviewProps {
  file: ExportFile | null;
  /** Scrolls with the preview, above it. */
  header: ReactNode;
  /** Shown while `file` is null. */
  placeholder: ReactElement;
}

function listBlockOffsets(lineCount: number): number[] {
  const length = Math.ceil(lineCount / LINES_PER_BLOCK);
  return Array.from({ length }, (_value, index) => index * LINES_PER_BLOCK);
}

/** Every line of a file. Only the lines near the viewport are mounted. */
export function FilePreview({ file, header, placeholder }: FilePreviewProps): ReactNode {
  const lines = file ? file.content.trim().replaceAll('\r\n', '\n').split('\n') : [];
  const digitCount = String(lines.length).length;
  return (
    <VirtualList
      data={listBlockOffsets(lines.length)}
      renderItem={({ item: offset }) => (
        <View style={styles.panel}>
          {lines.slice(offset, offset + LINES_PER_BLOCK).map((line, index) => (
            <View key={index} style={styles.line}>
              <AppText aria-hidden style={styles.lineNumber}>
                {String(offset + index + 1).padStart(digitCount)}
              </AppText>
              <AppText testID="preview-line" style={styles.lineText}>
                {line}
              </AppText>
            </View>
          ))}
        </View>
      )}
      ItemSeparatorComponent={null}
      ListHeaderComponentStyle={null}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {file && (
            <View style={[styles.panel, styles.panelTop]}>
              <AppText variant="strong" role="heading">
                Exactly what leaves your phone
              </AppText>
              <AppText variant="caption">{file.name}</AppText>
              <View style={styles.divider} />
            </View>
          )}
        </View>
      }
      ListFooterComponent={file && <View style={[styles.panel, styles.panelBottom]} />}
      ListEmptyComponent={placeholder}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  panel: {
    backgroundColor: colors.raised,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingHorizontal: spacing.lg,
  },
  panelTop: {
    gap: spacing.xs,
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  panelBottom: {
    height: radius.lg,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  divider: {
    height: 1,
    marginTop: spacing.sm,
    marginBottom: spacing.md,
    backgroundColor: colors.divider,
  },
  line: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.xs },
  lineText: { ...codeTypography, flex: 1, minWidth: 0 },
  lineNumber: { ...codeTypography, flexShrink: 0, color: colors.accent },
});
