import { answerQuestion, createTextContent } from '@/lib/assistant/answer-question';
import type { PreviousTurn } from '@/lib/assistant/question/interpret-question';
import type { AssistantMessage, MessageContent } from '@/lib/model/assistant';
import { CancelledError } from '@/lib/util/cancellation';
import { CANCELLED_TEXT } from '@/lib/wording/assistant';
import { describeError } from '@/lib/wording/errors';
import { defineStore } from '@/src/store/define-store';
import { getHomeStore } from '@/src/store/home-store';

/** Older messages are dropped, which bounds the rows that the chat mounts. */
export const MAX_MESSAGE_COUNT = 40;

interface ChatState {
  messages: AssistantMessage[];
  isPending: boolean;
  /** Ignored for a blank question and while a reply is pending. Never rejects. */
  askQuestion: (question: string) => Promise<void>;
  cancelReply: () => void;
  clearChat: () => void;
}

/** The chat is kept in memory only. */
export const [getChatStore, useChatStore] = defineStore<ChatState>((services) => (set, get) => {
  const homeStore = getHomeStore(services);
  let activeController: AbortController | null = null;
  let previous: PreviousTurn | null = null;
  let nextMessageId = 1;

  // Delete all data and a change of home both replace the runner.
  homeStore.subscribe((state, previousState) => {
    if (state.runner !== previousState.runner) get().clearChat();
  });

  const appendMessage = (
    role: AssistantMessage['role'],
    scanId: string | null,
    content: MessageContent,
  ): void => {
    const message = { ...content, id: `m${nextMessageId++}`, scanId, role };
    set({
      messages: [...get().messages, message].slice(-MAX_MESSAGE_COUNT),
      isPending: role === 'user',
    });
  };

  return {
    messages: [],
    isPending: false,
    askQuestion: async (typedQuestion) => {
      const question = typedQuestion.trim();
      if (question === '' || get().isPending) return;
      const report = homeStore.getState().latestReport;
      const scanId = report?.scan.id ?? null;
      const controller = new AbortController();
      activeController = controller;
      appendMessage('user', scanId, createTextContent(question));

      const answer = await answerQuestion(
        services.assistant,
        { report, question, previous },
        controller.signal,
      ).catch((error: unknown) => {
        const text = error instanceof CancelledError ? CANCELLED_TEXT : describeError(error);
        return { content: createTextContent(text), turn: previous };
      });
      if (activeController !== controller) return;
      previous = answer.turn;
      appendMessage('assistant', scanId, answer.content);
    },
    cancelReply: () => activeController?.abort(),
    clearChat: () => {
      activeController?.abort();
      activeController = null;
      previous = null;
      set({ messages: [], isPending: false });
    },
  };
});
