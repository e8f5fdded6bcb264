import { StyleSheet } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from './spacing';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  spread: { justifyContent: 'space-between' },
  stack: { gap: spacing.md },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
