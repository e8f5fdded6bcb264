import type { ReactNode } from 'react';

import { FINDING_TERMS } from '@/lib/wording/glossary';
import { DeviceListCard } from '@/src/components/mesh/DeviceListCard';
import { FindingCard } from '@/src/components/mesh/FindingCard';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Screen } from '@/src/components/ui/Screen';
import { TermButtons } from '@/src/components/ui/TermButtons';
import { EvidenceCard } from '@/src/features/findings/EvidenceCard';
import { FindingActions } from '@/src/features/findings/FindingActions';
import type { ScreenProps } from '@/src/navigation/routes';
import { useIsReadOnly, useReport } from '@/src/store/home-store';

export function FindingDetailScreen({ route }: ScreenProps<'FindingDetail'>): ReactNode {
  const report = useReport();
  const isReadOnly = useIsReadOnly();
  const finding = report?.findings.find(({ id }) => id === route.params.findingId);
  if (!report || !finding) {
    return (
      <Screen>
        <EmptyState
          icon="check-circle"
          title="This finding is gone"
          message="The latest scan no longer shows it."
        />
      </Screen>
    );
  }

  const culpritIds = new Set(finding.culpritDeviceIds);
  const terms = FINDING_TERMS[finding.kind];
  return (
    <Screen>
      <FindingCard report={report} finding={finding} pressable={false} />
      {!isReadOnly && <FindingActions finding={finding} />}
      <EvidenceCard title="Evidence" report={report} finding={finding}>
        {terms && <TermButtons terms={terms} />}
      </EvidenceCard>
      <DeviceListCard title="Where to look" report={report} deviceIds={finding.culpritDeviceIds} />
      <DeviceListCard
        title="Affected"
        testID="affected"
        report={report}
        deviceIds={finding.affectedDeviceIds.filter((id) => !culpritIds.has(id))}
      />
    </Screen>
  );
}
