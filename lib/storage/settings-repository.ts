import { z } from 'zod';

import type { KeyValueStore } from '@/lib/model/services';
import { ENTITLEMENTS, type Settings } from '@/lib/model/settings';

import { KEY_PREFIX, readVersionedValue, writeVersionedValue } from './versioned-value';

const SETTINGS_KEY = `${KEY_PREFIX}settings`;

const settingsSchema: z.ZodType<Settings> = z.object({
  localOnly: z.boolean(),
  haUrl: z.string().nullable(),
  hasHaToken: z.boolean(),
  haTokenRejected: z.boolean(),
  haHomeId: z.string(),
  digestReminder: z.boolean(),
  entitlement: z.enum(ENTITLEMENTS),
  hasEverSubscribed: z.boolean(),
  anonymizeDefault: z.boolean(),
  autoScan: z.boolean(),
  onboardingComplete: z.boolean(),
  selectedHomeId: z.string().nullable(),
  selectedHomeName: z.string().nullable(),
  firstSelectedHomeId: z.string().nullable(),
});

/** Null on a first launch. */
export function loadSettings(store: KeyValueStore): Promise<Settings | null> {
  return readVersionedValue(store, SETTINGS_KEY, settingsSchema);
}

export function saveSettings(store: KeyValueStore, settings: Settings): Promise<void> {
  return writeVersionedValue(store, SETTINGS_KEY, settings);
}
