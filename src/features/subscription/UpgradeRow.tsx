import type { ReactNode } from 'react';

import { colors } from '@/src/design-system/colors';
import { useAppNavigation } from '@/src/navigation/routes';

import { SentenceRow } from '../history/SentenceRow';

/** Takes the place of something that needs Premium, and opens the paywall. */
export function UpgradeRow({ title, detail }: { title: string; detail: string }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <SentenceRow
      text={title}
      detail={detail}
      appearance={{ icon: 'lock', color: colors.information }}
      onPress={() => navigation.navigate('Paywall')}
    />
  );
}
