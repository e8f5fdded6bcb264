import { Fragment, type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, StyleSheet, View } from 'react-native';

import type { ScanReport } from '@/lib/model/scan';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { useChatStore } from './chat-store';
import { ChatIntro } from './ChatIntro';
import { PendingBubble, QuestionBubble } from './MessageBubble';
import { NewScanDivider } from './NewScanDivider';
import { ReplyBubble } from './ReplyBubble';
import { SuggestedQuestions } from './SuggestedQuestions';

export function MessageList({ report }: { report: ScanReport | null }): ReactNode {
  const messages = useChatStore((state) => state.messages);
  const isPending = useChatStore((state) => state.isPending);
  const scrollViewRef = useRef<ScrollView>(null);
  const anchorOffsetRef = useRef(0);
  const lastQuestion = messages.findLast((message) => message.role === 'user');
  const latestScanId = report?.scan.id ?? null;

  // Scrolling to the last question, and not to the end, shows a long reply from its start.
  const scrollToAnchor = (): void => {
    if (lastQuestion && lastQuestion.scanId !== latestScanId) scrollViewRef.current?.scrollToEnd();
    else scrollViewRef.current?.scrollTo({ y: lastQuestion ? anchorOffsetRef.current : 0 });
  };
  const updateAnchor = ({ nativeEvent }: LayoutChangeEvent): void => {
    anchorOffsetRef.current = nativeEvent.layout.y - spacing.sm;
    scrollToAnchor();
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onContentSizeChange={scrollToAnchor}
      contentContainerStyle={[layout.column, styles.content]}
    >
      {messages.length === 0 && <ChatIntro hasScan={report !== null} />}
      {messages.map((message, index) => {
        const nextMessage = messages[index + 1];
        const nextScanId = nextMessage ? nextMessage.scanId : latestScanId;
        return (
          <Fragment key={message.id}>
            {message.role === 'user' ? (
              <View onLayout={message === lastQuestion ? updateAnchor : undefined}>
                <QuestionBubble text={message.text} />
              </View>
            ) : (
              <ReplyBubble message={message} report={report} />
            )}
            {nextScanId !== message.scanId && <NewScanDivider />}
          </Fragment>
        );
      })}
      {isPending ? <PendingBubble /> : report && <SuggestedQuestions report={report} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
