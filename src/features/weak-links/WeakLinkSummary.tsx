import type { ReactNode } from 'react';

import type { WeakLink, WeakLinkGroup } from '@/lib/analysis/topology/weak-links';
import { formatCount } from '@/lib/wording/format';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { FigureRow } from '@/src/components/ui/FigureRow';
import { TermButtons } from '@/src/components/ui/TermButtons';
import { colors } from '@/src/design-system/colors';

export function WeakLinkSummary({ weakLinks }: { weakLinks: readonly WeakLink[] }): ReactNode {
  const countGroup = (group: WeakLinkGroup): number =>
    weakLinks.filter((weakLink) => weakLink.group === group).length;
  const harmfulCount = countGroup('harmful_in_use');
  return (
    <Card
      title={
        harmfulCount > 0
          ? `${formatCount(harmfulCount, 'link is', 'links are')} worth fixing`
          : 'None is doing harm'
      }
    >
      <AppText variant="detail">
        Even in a healthy mesh about half of all links count as weak. Each direction is listed on
        its own.
      </AppText>
      <FigureRow
        figures={[
          {
            label: 'Harmful',
            value: harmfulCount,
            color: harmfulCount > 0 ? colors.error : colors.accent,
          },
          { label: 'Others in use', value: countGroup('in_use') },
          { label: 'Not in use', value: countGroup('spare') + countGroup('last_known') },
        ]}
      />
      <TermButtons terms={['rssi', 'lqi', 'frameErrors']} />
    </Card>
  );
}
