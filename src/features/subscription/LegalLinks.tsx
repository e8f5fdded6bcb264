import { openURL } from 'expo-linking';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/lib/wording/errors';
import { type LegalDocument, listLegalDocuments } from '@/lib/wording/legal';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Sheet } from '@/src/components/ui/Sheet';
import { layout } from '@/src/design-system/layout';
import { useTask } from '@/src/hooks/use-task';
import { useServices } from '@/src/store/services-context';

function LegalText({ paragraphs, link }: LegalDocument): ReactNode {
  const { state, runTask } = useTask<unknown>();
  return (
    <>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph}>{paragraph}</AppText>
      ))}
      {link && (
        <Button
          label={link.label}
          icon="external-link"
          weight="secondary"
          onPress={() => runTask(() => openURL(link.url))}
        />
      )}
      {state.status === 'failed' && (
        <InlineMessage tone="error" text={describeError(state.error)} />
      )}
    </>
  );
}

export function LegalLinks(): ReactNode {
  const { platform } = useServices().appInfo;
  const [openDocument, setOpenDocument] = useState<LegalDocument | null>(null);
  return (
    <View style={[layout.wrappingRow, styles.links]}>
      {listLegalDocuments(platform).map((legalDocument) => (
        <Button
          key={legalDocument.title}
          label={legalDocument.title}
          weight="plain"
          onPress={() => setOpenDocument(legalDocument)}
        />
      ))}
      {openDocument && (
        <Sheet title={openDocument.title} onClose={() => setOpenDocument(null)}>
          <LegalText {...openDocument} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', gap: 0 },
});
