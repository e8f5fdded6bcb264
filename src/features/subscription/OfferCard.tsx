import { type ReactNode, useEffect, useEffectEvent } from 'react';

import type { SubscriptionOffer } from '@/lib/model/billing';
import {
  describeBillingError,
  describeBillingPeriod,
  describeRenewalTerms,
  STORE_NAMES,
} from '@/lib/wording/subscription';
import { AppText } from '@/src/components/ui/AppText';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { InlineMessage } from '@/src/components/ui/InlineMessage';
import { LoadingState } from '@/src/components/ui/LoadingState';
import { useTask } from '@/src/hooks/use-task';
import { useServices } from '@/src/store/services-context';

import { useBillingActions } from './use-billing-actions';

/** The store's own price and terms. Nothing can be bought until they are on screen. */
export function OfferCard(): ReactNode {
  const { billing, appInfo } = useServices();
  const { isBusy, message, startPurchase, startRestore } = useBillingActions();
  const { state: offer, runTask } = useTask<SubscriptionOffer>();

  const loadOffer = (): void => runTask(() => billing.getOffer());
  const loadFirstOffer = useEffectEvent(loadOffer);
  useEffect(() => loadFirstOffer(), []);

  const offerError =
    offer.status === 'failed' ? describeBillingError(offer.error, appInfo.platform) : null;
  return (
    <Card testID="offer">
      {offer.status === 'running' && (
        <LoadingState message={`Asking ${STORE_NAMES[appInfo.platform]} for the price`} />
      )}
      {offerError !== null && (
        <>
          <InlineMessage tone="error" text={offerError} />
          <Button label="Try again" weight="secondary" onPress={loadOffer} />
        </>
      )}
      {offer.status === 'succeeded' && (
        <>
          <AppText variant="figure" centered>
            {offer.result.displayPrice} <AppText>{describeBillingPeriod(offer.result)}</AppText>
          </AppText>
          <Button label="Subscribe" busy={isBusy} onPress={startPurchase} />
          <AppText variant="detail" centered>
            {describeRenewalTerms(offer.result, appInfo.platform)}
          </AppText>
        </>
      )}
      {message && message.text !== offerError && <InlineMessage {...message} />}
      <Button label="Restore purchases" weight="plain" disabled={isBusy} onPress={startRestore} />
    </Card>
  );
}
