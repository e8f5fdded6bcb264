import type { ReactNode } from 'react';

import { compareReports } from '@/lib/history/compare-reports';
import type { ScanReport } from '@/lib/model/scan';
import {
  describeChanges,
  describeFindings,
  describeReroute,
  describeSourceDifference,
} from '@/lib/wording/comparison';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { colors } from '@/src/design-system/colors';

import { SentenceCard } from './SentenceCard';
import { CHANGE_APPEARANCE, WORSE_APPEARANCE } from '../changes/change-appearance';

export function DifferenceCards({
  before,
  after,
}: {
  before: ScanReport;
  after: ScanReport;
}): ReactNode {
  const comparison = compareReports(before, after);
  const sourceCaveat = describeSourceDifference(before.scan, after.scan);
  const sections = [
    {
      title: 'New findings',
      appearance: { icon: 'alert-triangle', color: colors.caution },
      sentences: describeFindings(after, comparison.newFindings),
    },
    {
      title: 'No longer found',
      appearance: CHANGE_APPEARANCE.recovered,
      sentences: describeFindings(before, comparison.resolvedFindings),
    },
    {
      title: 'Got worse',
      appearance: WORSE_APPEARANCE,
      sentences: describeChanges(after, comparison.worse),
    },
    {
      title: 'Improved',
      appearance: CHANGE_APPEARANCE.grade_up,
      sentences: describeChanges(after, comparison.improved),
    },
    {
      title: 'Other changes',
      appearance: CHANGE_APPEARANCE.role_changed,
      sentences: [
        ...describeChanges(after, comparison.neutral),
        ...comparison.reroutes.map((reroute) => describeReroute(after, reroute)),
      ],
    },
  ] as const;

  if (sections.every(({ sentences }) => sentences.length === 0)) {
    return (
      <EmptyState
        icon="check-circle"
        title="No device changed"
        message={
          before.scan.id === after.scan.id
            ? 'This snapshot is of your latest scan. Scan again from Home to have something to compare.'
            : 'Devices, their grades, routes and findings are as they were.'
        }
      />
    );
  }
  return (
    <>
      {sourceCaveat !== null && <InlineMessage tone="caution" text={sourceCaveat} />}
      {sections.map((section) => (
        <SentenceCard key={section.title} {...section} />
      ))}
    </>
  );
}
