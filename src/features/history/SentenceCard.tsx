import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceSentence } from '@/lib/wording/comparison';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { PagedRows } from '@/src/components/ui/PagedRows';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { spacing } from '@/src/design-system/spacing';

import { type SentenceAppearance, SentenceIcon, SentenceRow } from './SentenceRow';
import { useDeviceLink } from './use-device-link';

interface SentenceCardProps {
  title: string;
  appearance: SentenceAppearance;
  sentences: readonly DeviceSentence[];
  /** Without it, a card with no sentences renders nothing. */
  emptyText?: string;
  testID?: string;
}

export function SentenceCard({
  title,
  appearance,
  sentences,
  emptyText,
  testID,
}: SentenceCardProps): ReactNode {
  const getDeviceLink = useDeviceLink();
  if (sentences.length === 0 && emptyText === undefined) return null;
  return (
    <Card testID={testID} style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <SentenceIcon
          {...appearance}
          color={sentences.length > 0 ? appearance.color : colors.unknownText}
        />
        <AppText variant="cardTitle" role="heading" style={layout.fill}>
          {title}
        </AppText>
      </View>
      {sentences.length === 0 && <AppText>{emptyText}</AppText>}
      <PagedRows
        items={sentences}
        renderRow={({ text, detail, deviceId }, index) => (
          <View key={index} style={styles.row}>
            <SentenceRow text={text} detail={detail} onPress={getDeviceLink(deviceId)} />
          </View>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { paddingBottom: spacing.xs },
  row: {
    borderTopColor: colors.divider,
    borderTopWidth: StyleSheet.hairlineWidth,
    paddingTop: spacing.sm,
  },
});
