import pLimit from 'p-limit';

import { DEFAULT_SETTINGS, type Settings } from '@/lib/model/settings';
import { LocalOnlyGate } from '@/lib/sources/home-assistant/local-only-gate';
import { loadSettings, saveSettings } from '@/lib/storage/settings-repository';
import { removeToken } from '@/lib/storage/token-repository';

import { defineStore } from './define-store';
import { useDialogStore } from './dialog-store';

interface SettingsState {
  settings: Settings;
  /** Follows `settings.localOnly`. */
  gate: LocalOnlyGate;
  restoreSettings: () => Promise<void>;
  /** Applies `change` optimistically, and rolls back if the save fails. */
  updateSettings: (change: Partial<Settings>) => Promise<void>;
}

export const [getSettingsStore, useSettingsStore] = defineStore<SettingsState>(
  (services) => (set, get) => {
    const gate = new LocalOnlyGate();
    const enqueue = pLimit(1);
    const applySettings = (settings: Settings): void => {
      gate.setLocalOnly(settings.localOnly);
      set({ settings });
    };
    return {
      settings: DEFAULT_SETTINGS,
      gate,
      restoreSettings: () =>
        enqueue(async () => {
          const stored = await loadSettings(services.keyValueStore);
          // The iOS keychain outlives the app, so a reinstall finds the old token.
          if (!stored) await removeToken(services.secretStore);
          applySettings(stored ?? DEFAULT_SETTINGS);
        }),
      updateSettings: (change) =>
        enqueue(async () => {
          const previous = get().settings;
          applySettings({ ...previous, ...change });
          try {
            await saveSettings(services.keyValueStore, get().settings);
          } catch (error) {
            applySettings(previous);
            throw error;
          }
        }),
    };
  },
);

/** One setting and its setter, which reports a failed save to the user. */
export function useSetting<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const value = useSettingsStore((state) => state.settings[key]);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showError = useDialogStore((state) => state.showError);
  return [value, (newValue) => void updateSettings({ [key]: newValue }).catch(showError)];
}
