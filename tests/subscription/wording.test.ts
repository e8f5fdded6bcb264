import { expect, it } from 'vitest';

import { StorageError } from '@/lib/storage/storage-error';
import { describeBillingError, describeRenewalTerms } from '@/lib/wording/subscription';

it('states the App Store’s price, period and cancellation deadline', () => {
  expect(
    describeRenewalTerms({ displayPrice: '24,99 €', periodUnit: 'year', periodCount: 1 }, 'ios'),
  ).toBe(
    'Renews automatically at 24,99 € per year, charged by the App Store, unless you cancel there at least 24 hours before the period ends.',
  );
});

it('states a Google Play period of several months', () => {
  expect(
    describeRenewalTerms({ displayPrice: '¥900', periodUnit: 'month', periodCount: 3 }, 'android'),
  ).toBe(
    'Renews automatically at ¥900 every 3 months, charged by Google Play, unless you cancel there before the period ends.',
  );
});

it('does not attribute a full disk to the store', () => {
  expect(describeBillingError(new StorageError('write_failed', 'settings'), 'ios')).toContain(
    'storage is full',
  );
});
