import type { ReactNode } from 'react';

import { LoadingState } from '@/src/components/ui/LoadingState';
import { Screen } from '@/src/components/ui/Screen';
import { Chat } from '@/src/features/assistant/Chat';
import { UnavailableState } from '@/src/features/assistant/UnavailableState';
import { useAvailability } from '@/src/features/assistant/use-availability';
import { ViewedScanState } from '@/src/features/assistant/ViewedScanState';
import { AnswerLinksCard } from '@/src/features/voice/AnswerLinksCard';
import { useIsReadOnly } from '@/src/store/home-store';

export function AssistantScreen(): ReactNode {
  const { availability, checkAvailability } = useAvailability();
  const isReadOnly = useIsReadOnly();

  if (availability === 'checking') {
    return (
      <Screen title="Assistant">
        <LoadingState message="Checking the on-device model…" />
      </Screen>
    );
  }
  if (availability !== 'available') {
    return (
      <Screen title="Assistant">
        <UnavailableState reason={availability} onCheckAgain={checkAvailability} />
        <AnswerLinksCard />
      </Screen>
    );
  }
  if (isReadOnly) {
    return (
      <Screen title="Assistant">
        <ViewedScanState />
      </Screen>
    );
  }
  return <Chat />;
}
