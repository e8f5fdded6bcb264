export const ENTITLEMENTS = ['free', 'premium'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export interface Settings {
  localOnly: boolean;
  haUrl: string | null;
  /** The token itself is in the secret store. */
  hasHaToken: boolean;
  digestReminder: boolean;
  /** The last entitlement that the store confirmed. */
  entitlement: Entitlement;
  hasEverSubscribed: boolean;
  anonymizeDefault: boolean;
  autoScan: boolean;
  onboardingComplete: boolean;
  selectedHomeId: string | null;
}

export const DEFAULT_SETTINGS: Settings = {
  localOnly: false,
  haUrl: null,
  hasHaToken: false,
  digestReminder: false,
  entitlement: 'free',
  hasEverSubscribed: false,
  anonymizeDefault: true,
  autoScan: true,
  onboardingComplete: false,
  selectedHomeId: null,
};
