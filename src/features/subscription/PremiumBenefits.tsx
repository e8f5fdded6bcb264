import type { ReactNode } from 'react';

import { FREE_FEED_DAY_COUNT } from '@/lib/model/tier';
import { Card } from '@/src/components/ui/Card';
import { ListRow, type ListRowProps } from '@/src/components/ui/ListRow';

const BENEFITS: ListRowProps[] = [
  {
    icon: 'trending-up',
    title: 'Trends and full history',
    detail: `Scores and changes beyond ${FREE_FEED_DAY_COUNT} days`,
  },
  { icon: 'bookmark', title: 'Saved snapshots', detail: 'Compare before and after a move' },
  { icon: 'calendar', title: 'Weekly digest', detail: 'What got worse, and what improved' },
  { icon: 'image', title: 'Network exports', detail: 'The map as an image, and reports' },
  { icon: 'life-buoy', title: 'Priority support', detail: 'Write to us from inside the app' },
];

export function PremiumBenefits(): ReactNode {
  return (
    <Card tone="neutral">
      {BENEFITS.map((benefit) => (
        <ListRow key={benefit.title} {...benefit} />
      ))}
    </Card>
  );
}
