import type { ReactNode } from 'react';

import { checkFix, type FixVerdict } from '@/lib/analysis/compare/check-fix';
import { listConcernedIds } from '@/lib/analysis/findings/dismissals';
import type { Finding } from '@/lib/model/finding';
import type { ScanReport } from '@/lib/model/scan';
import { describeChange } from '@/lib/wording/changes';
import { FIX_VERDICT_TEXTS } from '@/lib/wording/findings';
import { describeConnection } from '@/lib/wording/links';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { IconName } from '@/src/components/ui/Icon';
import { colors } from '@/src/design-system/colors';

import { EvidenceCard } from './EvidenceCard';

const MAX_DEVICE_COUNT = 3;
const MAX_CHANGE_COUNT = 8;

const VERDICT_APPEARANCE: Record<FixVerdict, { icon: IconName; color: string }> = {
  fixed: { icon: 'check', color: colors.accent },
  better: { icon: 'trending-up', color: colors.information },
  same: { icon: 'minus', color: colors.caution },
  worse: { icon: 'trending-down', color: colors.error },
  not_refreshed: { icon: 'clock', color: colors.unknownText },
};

interface FixResultProps {
  finding: Finding;
  before: ScanReport;
  after: ScanReport;
}

export function FixResult({ finding, before, after }: FixResultProps): ReactNode {
  const { verdict, findingAfter, changes } = checkFix(finding, before, after);
  const { title, detail } = FIX_VERDICT_TEXTS[verdict];
  const renderConnections = (report: ScanReport): ReactNode =>
    listConcernedIds(finding)
      .slice(0, MAX_DEVICE_COUNT)
      .map((deviceId) => (
        <AppText key={deviceId} variant="detail">
          {describeConnection(report, deviceId)}
        </AppText>
      ));
  return (
    <>
      <EmptyState {...VERDICT_APPEARANCE[verdict]} title={title} message={detail} />
      <EvidenceCard title="Before" report={before} finding={finding}>
        {renderConnections(before)}
      </EvidenceCard>
      {verdict !== 'not_refreshed' && (
        <EvidenceCard title="After" report={after} finding={findingAfter}>
          {renderConnections(after)}
        </EvidenceCard>
      )}
      {changes.length > 0 && (
        <Card title="What changed">
          {changes.slice(0, MAX_CHANGE_COUNT).map((change, index) => (
            <AppText key={index}>{describeChange(after, change)}</AppText>
          ))}
          {changes.length > MAX_CHANGE_COUNT && (
            <AppText variant="detail">And {changes.length - MAX_CHANGE_COUNT} more.</AppText>
          )}
        </Card>
      )}
    </>
  );
}
