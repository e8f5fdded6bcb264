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
  /** The home service's home to scan. */
  selectedHomeId: string | null;
  /** The home that shares the primary history with Home Assistant and files. */
  firstSelectedHomeId: string | null;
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
  firstSelectedHomeId: null,
};

export const PRIMARY_HOME_ID = 'primary';

/** The home id in storage keys. Each further home of the home service has a history of its own. */
export function getStorageHomeId({ selectedHomeId, firstSelectedHomeId }: Settings): string {
  return selectedHomeId === null || selectedHomeId === firstSelectedHomeId
    ? PRIMARY_HOME_ID
    : selectedHomeId;
}
