import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOCAL_HISTORY_TEXT } from '@/lib/wording/subscription';
import { AppText } from '@/src/components/ui/AppText';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { spacing } from '@/src/design-system/spacing';

import { LegalLinks } from './LegalLinks';
import { OfferCard } from './OfferCard';
import { PremiumBenefits } from './PremiumBenefits';

/** The content of a `Screen` for someone without Premium. */
export function Paywall({ headline }: { headline: string }): ReactNode {
  return (
    <>
      <View testID="paywall" style={styles.header}>
        <Pill label="Premium" color={colors.accent} />
        <AppText variant="title" role="heading" centered>
          {headline}
        </AppText>
        <AppText variant="detail" centered>
          Scanning, grades, maps and data exports stay free.
        </AppText>
      </View>
      <PremiumBenefits />
      <OfferCard />
      <InlineMessage text={LOCAL_HISTORY_TEXT} />
      <LegalLinks />
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm },
});
