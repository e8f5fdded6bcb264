import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createDismissal } from '@/lib/analysis/findings/dismissals';
import type { Finding } from '@/lib/model/finding';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { layout } from '@/src/design-system/layout';
import { useAppNavigation } from '@/src/navigation/routes';
import { useHomeStore } from '@/src/store/home-store';

export function FindingActions({ finding }: { finding: Finding }): ReactNode {
  const navigation = useAppNavigation();
  const updateDecisions = useHomeStore((state) => state.updateDecisions);
  const hasDismissal = useHomeStore((state) =>
    state.decisions.dismissals.some(({ findingId }) => findingId === finding.id),
  );
  const isMuted = finding.dismissed && !hasDismissal;

  const toggleDismissal = (): void =>
    void updateDecisions(({ dismissals }) => ({
      dismissals: dismissals
        .filter(({ findingId }) => findingId !== finding.id)
        .concat(finding.dismissed ? [] : createDismissal(finding)),
    }));
  return (
    <>
      <View style={layout.wrappingRow}>
        <Button
          grow
          label="Check my fix"
          icon="check-circle"
          onPress={() => navigation.replace('CheckFix', { findingId: finding.id })}
        />
        {!isMuted && (
          <Button
            grow
            label={finding.dismissed ? 'Show again' : 'Dismiss'}
            weight="secondary"
            onPress={toggleDismissal}
          />
        )}
      </View>
      {finding.dismissed && (
        <InlineMessage
          text={
            isMuted
              ? 'Hidden from Home while its devices are muted.'
              : 'Hidden from Home until its evidence changes.'
          }
        />
      )}
    </>
  );
}
