import type { ReactNode } from 'react';

import { listConcernedIds } from '@/lib/analysis/findings/dismissals';
import { FindingCard } from '@/src/components/mesh/FindingCard';
import { Screen } from '@/src/components/ui/Screen';
import { AvailabilityCard } from '@/src/features/device-detail/AvailabilityCard';
import { DeviceHeader } from '@/src/features/device-detail/DeviceHeader';
import { DevicePreferencesCard } from '@/src/features/device-detail/DevicePreferencesCard';
import { MissingDeviceScreen } from '@/src/features/device-detail/MissingDeviceScreen';
import { NeighborsCard } from '@/src/features/device-detail/NeighborsCard';
import { PathCard } from '@/src/features/device-detail/PathCard';
import { ScoreCard } from '@/src/features/device-detail/ScoreCard';
import { SourceRecordsCard } from '@/src/features/device-detail/SourceRecordsCard';
import { TechnicalDetailsCard } from '@/src/features/device-detail/TechnicalDetailsCard';
import { DeviceTrendCard } from '@/src/features/history/DeviceTrendCard';
import { LabelProposalCards } from '@/src/features/router-naming/LabelProposalCards';
import { useDevice } from '@/src/hooks/use-device';
import type { ScreenProps } from '@/src/navigation/routes';
import { useIsReadOnly } from '@/src/store/home-store';

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>): ReactNode {
  const subject = useDevice(route.params.deviceId);
  const isReadOnly = useIsReadOnly();
  if (!subject) return <MissingDeviceScreen />;

  const { report, device } = subject;
  const findings = report.findings.filter(
    (finding) => !finding.dismissed && listConcernedIds(finding).includes(device.id),
  );
  const hasOwnHistory = !isReadOnly && !device.unidentified;
  return (
    <Screen>
      <DeviceHeader {...subject} />
      {!isReadOnly && <LabelProposalCards report={report} deviceId={device.id} />}
      {findings.map((finding) => (
        <FindingCard key={finding.id} report={report} finding={finding} />
      ))}
      <ScoreCard {...subject} />
      <AvailabilityCard {...subject} />
      <PathCard {...subject} />
      <NeighborsCard {...subject} />
      {hasOwnHistory && <DeviceTrendCard deviceId={device.id} />}
      <SourceRecordsCard {...subject} />
      <TechnicalDetailsCard {...subject} />
      {hasOwnHistory && <DevicePreferencesCard {...subject} />}
    </Screen>
  );
}
