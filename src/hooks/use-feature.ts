import { canUseFeature, type Feature } from '@/lib/model/tier';
import { useSettingsStore } from '@/src/store/settings-store';

export function useCanUseFeature(feature: Feature): boolean {
  return useSettingsStore((state) => canUseFeature(state.settings.entitlement, feature));
}
