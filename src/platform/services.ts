import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Services } from '@/lib/model/services';
import { createPhoneServices } from '@/lib/sources/phone/phone-services';
import { assistantModule } from '@/modules/assistant';
import { billingModule } from '@/modules/billing';
import { discoveryModule } from '@/modules/discovery';
import { homeModule } from '@/modules/home';

import { createAssistantServices } from './assistant';
import { createBilling } from './billing';
import { SUBSCRIPTION_PRODUCT_ID, SUPPORT_EMAIL } from './build-settings';
import { loadCertifications } from './certifications';
import { cryptoAccess } from './crypto';
import { files } from './files';
import { createForegroundDiscovery, createForegroundFetch } from './local-network-prompt';
import { createReminders } from './reminders';
import { keyValueStore, secretStore } from './storage';
import { system } from './system';

/** Call once, from the entry point. */
export function createPlatformServices(): Services {
  return {
    appInfo: {
      platform: Platform.OS === 'ios' ? 'ios' : 'android',
      version: Constants.expoConfig?.version ?? 'unknown',
      supportEmail: SUPPORT_EMAIL,
    },
    clock: { now: () => Date.now() },
    ...createPhoneServices(homeModule, createForegroundDiscovery(discoveryModule)),
    ...createAssistantServices(assistantModule),
    network: { fetch: createForegroundFetch(fetch), createWebSocket: (url) => new WebSocket(url) },
    loadCertifications,
    billing: createBilling(billingModule, SUBSCRIPTION_PRODUCT_ID),
    keyValueStore,
    secretStore,
    files,
    system,
    reminders: createReminders(),
    crypto: cryptoAccess,
  };
}
