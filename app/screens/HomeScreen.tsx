import type { ReactNode } from 'react';

import { listScanCaveats } from '@/lib/wording/mesh';
import { NoScanState } from '@/src/components/mesh/NoScanState';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Screen } from '@/src/components/ui/Screen';
import { WhatChangedCard } from '@/src/features/changes/WhatChangedCard';
import { AttentionCards } from '@/src/features/home/AttentionCards';
import { HomeFigures } from '@/src/features/home/HomeFigures';
import { LeadFinding } from '@/src/features/home/LeadFinding';
import { MeshGradeCard } from '@/src/features/home/MeshGradeCard';
import { OutdatedReadingsCard } from '@/src/features/home/OutdatedReadingsCard';
import { ScanSummary } from '@/src/features/home/ScanSummary';
import { ToolGrid } from '@/src/features/home/ToolGrid';
import { useScanLauncher } from '@/src/features/scan/use-scan-launcher';
import { LocalOnlyCard } from '@/src/features/settings/LocalOnlyCard';
import { useIsReadOnly, useReport } from '@/src/store/home-store';

export function HomeScreen(): ReactNode {
  const report = useReport();
  const isReadOnly = useIsReadOnly();
  const { launchScan } = useScanLauncher();

  if (!report) {
    return (
      <Screen title="Home">
        <NoScanState message="A scan reads what your devices already publish, grades your mesh and names what to fix." />
        <HomeFigures report={null} />
        <LocalOnlyCard />
      </Screen>
    );
  }
  return (
    <Screen
      scrollResetKey={report.scan.finishedAt}
      title="Home"
      action={!isReadOnly && <Button label="Scan" icon="refresh-cw" onPress={launchScan} />}
    >
      <ScanSummary scan={report.scan} />
      <OutdatedReadingsCard report={report} />
      <LeadFinding report={report} />
      <HomeFigures report={report} />
      <MeshGradeCard report={report} />
      {listScanCaveats(report).map((caveat) => (
        <InlineMessage key={caveat} text={caveat} />
      ))}
      {!isReadOnly && <LocalOnlyCard />}
      <AttentionCards report={report} />
      <WhatChangedCard report={report} />
      <ToolGrid />
    </Screen>
  );
}
