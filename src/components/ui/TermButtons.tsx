import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GLOSSARY, type GlossaryKey } from '@/lib/wording/glossary';
import { colors } from '@/src/design-system/colors';
import { spacing } from '@/src/design-system/spacing';
import { useDialogStore } from '@/src/store/dialog-store';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function useExplainTerm(): (key: GlossaryKey) => void {
  const showDialog = useDialogStore((state) => state.showDialog);
  return (key) =>
    void showDialog({ title: GLOSSARY[key].term, message: GLOSSARY[key].definition, choices: [] });
}

/** Technical terms that explain themselves on a tap. */
export function TermButtons({ terms }: { terms: readonly GlossaryKey[] }): ReactNode {
  const explainTerm = useExplainTerm();
  return (
    <View style={styles.list}>
      {terms.map((key) => (
        <Touchable
          key={key}
          aria-label={`Explain ${GLOSSARY[key].term}`}
          onPress={() => explainTerm(key)}
          style={styles.term}
        >
          <Icon name="help-circle" size={14} color={colors.information} />
          <AppText variant="label" color={colors.information}>
            {GLOSSARY[key].term}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    marginVertical: -spacing.sm,
  },
  term: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
