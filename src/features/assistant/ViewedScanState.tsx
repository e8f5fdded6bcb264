import type { ReactNode } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { colors } from '@/src/design-system/colors';
import { useHomeStore } from '@/src/store/home-store';

/** Replaces the chat while a guest home or snapshot is open, where its chips would open other devices. */
export function ViewedScanState(): ReactNode {
  const isGuest = useHomeStore((state) => state.viewedScan?.kind === 'guest');
  const setViewedScan = useHomeStore((state) => state.setViewedScan);
  return (
    <EmptyState
      icon="eye"
      color={colors.information}
      title={isGuest ? 'A guest home is open' : 'A snapshot is open'}
      message="The assistant answers only from your own latest scan."
    >
      <Button label="Close it and chat" icon="message-circle" onPress={() => setViewedScan(null)} />
    </EmptyState>
  );
}
