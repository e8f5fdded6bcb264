import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

import { parseAnswerLink } from '@/lib/assistant/answer-link';
import type { AnswerTopic } from '@/lib/model/voice-summary';
import { navigationRef } from '@/src/navigation/routes';

/** Opens the answer of the launch URL and of each later one. Returns the function that stops it. */
export function followAnswerLinks(): () => void {
  let pendingTopic: AnswerTopic | null = null;

  const openPendingAnswer = (): void => {
    if (!pendingTopic || !navigationRef.isReady()) return;
    navigationRef.navigate('Answer', { topic: pendingTopic });
    pendingTopic = null;
  };
  const handleUrl = (url: string | null): void => {
    const topic = url && parseAnswerLink(url);
    if (!topic) return;
    // The navigator mounts again after Delete all data, and must not find the link a second time.
    clearInitialURL();
    pendingTopic = topic;
    openPendingAnswer();
  };

  const removeReadyListener = navigationRef.addListener('ready', openPendingAnswer);
  const urlSubscription = addEventListener('url', ({ url }) => handleUrl(url));
  handleUrl(getLinkingURL());
  return () => {
    removeReadyListener();
    urlSubscription.remove();
  };
}
