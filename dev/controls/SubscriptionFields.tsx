import type { Services } from '@/lib/model/services';
import { ENTITLEMENTS } from '@/lib/model/settings';
import { formatDateTime } from '@/lib/wording/format';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { CheckboxField, SelectField } from './fields';
import { historyControls } from '../history/seed-history';
import { subscriptionControls } from '../stand-ins/subscription';

const SEEDED_DAY_COUNT = 90;

function restartWithHistory(): void {
  historyControls.setState({ dayCount: SEEDED_DAY_COUNT });
  location.reload();
}

export function SubscriptionFields({ services }: { services: Services }): ReactNode {
  const controls = useStore(subscriptionControls);
  const nextReminder = controls.scheduledReminders.find(({ at }) => at > services.clock.now());
  return (
    <fieldset>
      <legend>Subscription and history</legend>
      <SelectField
        label="Entitlement"
        value={controls.entitlement}
        options={ENTITLEMENTS}
        onChange={(entitlement) => subscriptionControls.setState({ entitlement })}
      />
      <SelectField
        label="Store"
        value={controls.storeStatus}
        options={['available', 'store_unreachable', 'store_refused', 'product_unavailable']}
        onChange={(storeStatus) => subscriptionControls.setState({ storeStatus })}
      />
      <SelectField
        label="Next purchase"
        value={controls.purchaseOutcome}
        options={['purchased', 'pending', 'cancelled']}
        onChange={(purchaseOutcome) => subscriptionControls.setState({ purchaseOutcome })}
      />
      <CheckboxField
        label="A purchase to restore"
        value={controls.hasRestorablePurchase}
        onChange={(hasRestorablePurchase) =>
          subscriptionControls.setState({ hasRestorablePurchase })
        }
      />
      <CheckboxField
        label="Notification permission"
        value={controls.notificationPermission}
        onChange={(notificationPermission) =>
          subscriptionControls.setState({ notificationPermission })
        }
      />
      {nextReminder && (
        <button onClick={() => subscriptionControls.setState({ hasUndeliveredTap: true })}>
          Tap the reminder of {formatDateTime(nextReminder.at)}
        </button>
      )}
      <button onClick={restartWithHistory}>
        Replace data with {SEEDED_DAY_COUNT} days of scans
      </button>
    </fieldset>
  );
}
