import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useChatStore } from './chat-store';

/** Has a screen reader speak each reply. iOS has no live regions. */
export function useReplyAnnouncement(): void {
  const lastMessage = useChatStore((state) => state.messages.at(-1));
  useEffect(() => {
    if (lastMessage?.role === 'assistant')
      AccessibilityInfo.announceForAccessibility(lastMessage.text);
  }, [lastMessage]);
}
