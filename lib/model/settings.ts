export const ENTITLEMENTS = ['free', 'premium'] as const;
export type Entitlement = (typeof ENTITLEMENTS)[number];

export interface Settings {
  localOnly: boolean;
  haUrl: string | null;
  /** The token itself is in the secret store. */
  hasHaToken: boolean;
  /** Only a scan that the user starts sends a rejected token again, as failed logins get a phone banned. */
  haTokenRejected: boolean;
  /** The stored home that Home Assistant was connected for. */
  haHomeId: string;
  digestReminder: boolean;
  /** The last entitlement that the store confirmed. */
  entitlement: Entitlement;
  hasEverSubscribed: boolean;
  anonymizeDefault: boolean;
  autoScan: boolean;
  onboardingComplete: boolean;
  /** The home service's home to scan. */
  selectedHomeId: string | null;
  selectedHomeName: string | null;
  /** The home whose history is the primary one. */
  firstSelectedHomeId: string | null;
}

export const PRIMARY_HOME_ID = 'primary';

export const DEFAULT_SETTINGS: Settings = {
  localOnly: false,
  haUrl: null,
  hasHaToken: false,
  haTokenRejected: false,
  haHomeId: PRIMARY_HOME_ID,
  digestReminder: false,
  entitlement: 'free',
  hasEverSubscribed: false,
  anonymizeDefault: true,
  autoScan: true,
  onboardingComplete: false,
  selectedHomeId: null,
  selectedHomeName: null,
  firstSelectedHomeId: null,
};

/** The home id in storage keys. Each further home of the home service has a history of its own. */
export function getStorageHomeId({ selectedHomeId, firstSelectedHomeId }: Settings): string {
  return selectedHomeId === null || selectedHomeId === firstSelectedHomeId
    ? PRIMARY_HOME_ID
    : selectedHomeId;
}

export function isFurtherHomeSelected(settings: Settings): boolean {
  return getStorageHomeId(settings) !== PRIMARY_HOME_ID;
}

/** Null when Home Assistant is not connected, or is connected for another home. */
export function getActiveHaUrl(settings: Settings): string | null {
  return settings.haHomeId === getStorageHomeId(settings) ? settings.haUrl : null;
}
