import type { ReactNode } from 'react';

import { FREE_FEED_DAY_COUNT } from '@/lib/model/tier';

import { UpgradeRow } from '../subscription/UpgradeRow';

export function HiddenChangesPrompt(): ReactNode {
  return (
    <UpgradeRow
      title="Upgrade to see older changes"
      detail={`Changes from more than ${FREE_FEED_DAY_COUNT} days ago are part of Premium`}
    />
  );
}
