import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AssistantMessage } from '@/lib/model/assistant';
import type { ScanReport } from '@/lib/model/scan';
import { FALLBACK_TEXTS } from '@/lib/wording/assistant';
import { AppText } from '@/src/components/ui/AppText';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Pill } from '@/src/components/ui/Pill';
import { Sheet } from '@/src/components/ui/Sheet';
import { Touchable } from '@/src/components/ui/Touchable';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';

import { DeviceChips } from './DeviceChips';
import { AssistantBubble } from './MessageBubble';
import { ReplyText } from './ReplyText';

function FactsButton({ factsText }: { factsText: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.factsButton}>
        <AppText variant="label" color={colors.information}>
          See the facts
        </AppText>
      </Touchable>
      {isOpen && (
        <Sheet title="From your scan" onClose={() => setIsOpen(false)}>
          <ReplyText text={factsText} />
        </Sheet>
      )}
    </>
  );
}

interface ReplyBubbleProps {
  message: AssistantMessage;
  /** The latest scan, which may be newer than the message. */
  report: ScanReport | null;
}

export function ReplyBubble({ message, report }: ReplyBubbleProps): ReactNode {
  const { text, usesHomeData, citedDeviceIds, factsText, hasTruncatedList, fallbackReason } =
    message;
  return (
    <AssistantBubble testID="reply">
      {fallbackReason && <InlineMessage text={FALLBACK_TEXTS[fallbackReason]} />}
      <ReplyText text={text} />
      {hasTruncatedList && (
        <InlineMessage text="A long list was cut, so this covers only its start." />
      )}
      {report && <DeviceChips report={report} deviceIds={citedDeviceIds} />}
      {usesHomeData && (
        <View style={[layout.wrappingRow, layout.spread]}>
          <Pill label="Uses your home data" color={colors.accent} />
          {factsText !== undefined && <FactsButton factsText={factsText} />}
        </View>
      )}
    </AssistantBubble>
  );
}

const styles = StyleSheet.create({
  factsButton: { justifyContent: 'center' },
});
