import { AppState } from 'react-native';

import type { DiscoveryBridge } from '@/lib/sources/mdns/discovery-bridge';
import { raceWithAbort } from '@/lib/util/cancellation';

function waitUntilActive(): Promise<void> {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Starts each browse only while the app is active. iOS denies browsing while its local network
 * prompt is up, and the app is inactive until the user has answered it.
 */
export function createForegroundDiscovery(bridge: DiscoveryBridge): DiscoveryBridge {
  let waitController: AbortController | undefined;
  return {
    async browseServices(types, durationMs) {
      waitController = new AbortController();
      await raceWithAbort(waitUntilActive(), waitController.signal);
      return bridge.browseServices(types, durationMs);
    },
    stopBrowsing() {
      waitController?.abort();
      return bridge.stopBrowsing();
    },
  };
}
