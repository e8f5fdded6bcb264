import type { ReactNode } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenFrame } from '@/src/components/ui/ScreenFrame';
import { useHomeStore } from '@/src/store/home-store';

import { useChatStore } from './chat-store';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useReplyAnnouncement } from './use-reply-announcement';

export function Chat(): ReactNode {
  const report = useHomeStore((state) => state.latestReport);
  const hasMessages = useChatStore((state) => state.messages.length > 0);
  const clearChat = useChatStore((state) => state.clearChat);
  useReplyAnnouncement();
  return (
    <ScreenFrame
      title="Assistant"
      action={
        hasMessages && <IconButton icon="edit" label="New chat" outlined onPress={clearChat} />
      }
    >
      <MessageList report={report} />
      <Composer report={report} />
    </ScreenFrame>
  );
}
