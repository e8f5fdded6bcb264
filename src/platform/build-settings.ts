// Expo inlines these variables into the bundle. See docs/building.md.

export const SUBSCRIPTION_PRODUCT_ID: string =
  process.env.EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID || 'hopsight_premium';

export const SUPPORT_EMAIL: string | null = process.env.EXPO_PUBLIC_SUPPORT_EMAIL || null;
