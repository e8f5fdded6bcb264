import type { ReactNode } from 'react';

import { type Digest, hasEnoughScans } from '@/lib/model/digest';
import type { ScanReport } from '@/lib/model/scan';
import {
  describeDigestSections,
  describeMissingScans,
  describeWeekScore,
  type DigestSection,
  formatDigestText,
  NOT_ENOUGH_SCANS,
} from '@/lib/wording/digest';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { FigureRow } from '@/src/components/ui/FigureRow';
import { colors } from '@/src/design-system/colors';
import { useTask } from '@/src/hooks/use-task';
import { useDialogStore } from '@/src/store/dialog-store';
import { useServices } from '@/src/store/services-context';

import { CHANGE_APPEARANCE, WORSE_APPEARANCE } from '../changes/change-appearance';
import { SentenceCard } from '../history/SentenceCard';
import type { SentenceAppearance } from '../history/SentenceRow';

const SECTION_APPEARANCE: Record<DigestSection['key'], SentenceAppearance> = {
  worse: WORSE_APPEARANCE,
  flapping: { icon: 'activity', color: colors.caution },
  improved: CHANGE_APPEARANCE.grade_up,
};

export function DigestCards({ report, digest }: { report: ScanReport; digest: Digest }): ReactNode {
  const { files } = useServices();
  const showError = useDialogStore((state) => state.showError);
  const { runTask } = useTask();
  if (!hasEnoughScans(digest)) {
    return (
      <EmptyState
        icon="calendar"
        color={colors.unknownText}
        title={NOT_ENOUGH_SCANS}
        message={describeMissingScans(digest)}
      />
    );
  }

  const sections = describeDigestSections(report, digest);
  const shareDigest = (): void =>
    runTask(() => files.shareText(formatDigestText(report, digest)).catch(showError));
  return (
    <>
      <Card>
        <FigureRow
          figures={sections.map(({ key, shortTitle, sentences }) => ({
            label: shortTitle,
            value: sentences.length,
            color: sentences.length > 0 ? SECTION_APPEARANCE[key].color : colors.unknownText,
          }))}
        />
        <AppText centered>{describeWeekScore(digest)}</AppText>
        <Button label="Share as text" icon="share" onPress={shareDigest} />
      </Card>
      {sections.map(({ key, title, emptyText, sentences }) => (
        <SentenceCard
          key={`${digest.weekStart}/${key}`}
          testID={`digest-${key}`}
          title={title}
          appearance={SECTION_APPEARANCE[key]}
          sentences={sentences}
          emptyText={emptyText}
        />
      ))}
    </>
  );
}
