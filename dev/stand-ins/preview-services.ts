import type { Services } from '@/lib/model/services';
import { memoizeByReference } from '@/lib/util/collections';
import { version } from '@/package.json';
import { hex } from '@scure/base';

import { createAssistantStandIns } from './assistant';
import { browserFiles, browserSystem } from './browser-files';
import { browserKeyValueStore, browserSecretStore } from './browser-storage';
import { SIMULATED_CERTIFICATIONS } from './certifications';
import { createSimulatedPhone } from './phone/simulated-phone';
import { createSeededSources } from './seeded-sources';
import { createSubscriptionStandIns } from './subscription';
import { homeControls } from '../controls/home-controls';
import { buildScenarioHome } from '../simulator/scenario';

const getScenarioHome = memoizeByReference(buildScenarioHome);

function createPhone(): Pick<Services, 'phoneSources' | 'homeAccess'> {
  const { phoneData, platform } = homeControls.getState();
  if (phoneData === 'none') return { phoneSources: [], homeAccess: null };
  const phone = createSimulatedPhone({
    platform,
    getState: () => ({
      ...homeControls.getState(),
      home: getScenarioHome(homeControls.getState().scenario),
    }),
  });
  return phoneData === 'simulated'
    ? phone
    : { ...phone, phoneSources: createSeededSources(phoneData) };
}

/** The stand-ins that the browser preview hands to the app. The Home Assistant client is the real one. */
export function createPreviewServices(): Services {
  return {
    appInfo: {
      platform: homeControls.getState().platform,
      version,
      supportEmail: homeControls.getState().supportEmail,
    },
    clock: { now: () => Date.now() + homeControls.getState().clockOffsetMs },
    ...createPhone(),
    network: {
      fetch: (url, init) => fetch(url, init),
      createWebSocket: (url) => new WebSocket(url),
    },
    loadCertifications: () => Promise.resolve(SIMULATED_CERTIFICATIONS),
    ...createAssistantStandIns(),
    ...createSubscriptionStandIns(),
    keyValueStore: browserKeyValueStore,
    secretStore: browserSecretStore,
    files: browserFiles,
    system: browserSystem,
    crypto: {
      getRandomBytes: (byteLength) => crypto.getRandomValues(new Uint8Array(byteLength)),
      computeSha256: async (bytes) =>
        hex.encode(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes as BufferSource))),
    },
  };
}
