export function SubscriptionFields(_props: { services: unknown }): null {
  return null;
}
