export function SubscriptionCard(): null {
  return null;
}
