import type { Services } from '@/lib/model/services';
export function createSubscriptionStandIns(): Pick<Services, 'billing' | 'reminders'> {
  return {} as Services;
}
