import { AppState } from 'react-native';

import type { NetworkAccess } from '@/lib/model/services';
import type { DiscoveryBridge } from '@/lib/sources/mdns/discovery-bridge';
import { raceWithAbort } from '@/lib/util/cancellation';

/** How long the prompt may take to appear after the request that it denied. */
const PROMPT_DELAY_MS = 500;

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

/** Repeats, once the user has answered, a request that iOS denied in order to show its prompt. */
export function createForegroundFetch(fetch: NetworkAccess['fetch']): NetworkAccess['fetch'] {
  return async (url, init) => {
    try {
      return await fetch(url, init);
    } catch (error) {
      await new Promise((resolve) => setTimeout(resolve, PROMPT_DELAY_MS));
      if (AppState.currentState !== 'inactive') throw error;
      await waitUntilActive();
      return fetch(url, init);
    }
  };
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
