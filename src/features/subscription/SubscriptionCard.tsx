import type { ReactNode } from 'react';
import { View } from 'react-native';

import { STORE_NAMES } from '@/lib/wording/subscription';
import { AppText } from '@/src/components/ui/AppText';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { ListRow } from '@/src/components/ui/ListRow';
import { Pill } from '@/src/components/ui/Pill';
import { colors } from '@/src/design-system/colors';
import { layout } from '@/src/design-system/layout';
import { useAppNavigation } from '@/src/navigation/routes';
import { useServices } from '@/src/store/services-context';
import { useSetting } from '@/src/store/settings-store';

import { LegalLinks } from './LegalLinks';
import { useBillingActions } from './use-billing-actions';

export function SubscriptionCard(): ReactNode {
  const navigation = useAppNavigation();
  const storeName = STORE_NAMES[useServices().appInfo.platform];
  const [entitlement] = useSetting('entitlement');
  const { isBusy, message, startRestore, openManagement } = useBillingActions();
  return (
    <Card testID="subscription">
      <View style={[layout.wrappingRow, layout.spread]}>
        <AppText variant="cardTitle" role="heading">
          Subscription
        </AppText>
        {entitlement === 'premium' ? (
          <Pill label="Premium" color={colors.accent} />
        ) : (
          <Pill label="Free" />
        )}
      </View>
      {entitlement === 'free' && (
        <ListRow
          icon="star"
          title="Upgrade to Premium"
          detail="Trends, snapshots, weekly digest"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <ListRow
        icon="credit-card"
        title="Manage subscription"
        detail={`Opens ${storeName}`}
        onPress={openManagement}
      />
      <ListRow
        icon="rotate-ccw"
        title="Restore purchases"
        detail="After a reinstall or on a new phone"
        onPress={startRestore}
      />
      {isBusy && <InlineMessage text={`Waiting for ${storeName}`} />}
      {message && <InlineMessage {...message} />}
      <LegalLinks />
    </Card>
  );
}
