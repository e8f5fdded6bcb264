import { jest } from '@jest/globals';
import { Platform } from 'react-native';

import { buildScenarioHome, DEFAULT_SCENARIO } from '@/dev/simulator/scenario';
import { PHONE_AT_HOME } from '@/dev/stand-ins/phone/phone-state';
import { createSimulatedDiscoveryBridge } from '@/dev/stand-ins/phone/simulated-discovery-bridge';
import { createSimulatedHomeBridge } from '@/dev/stand-ins/phone/simulated-home-bridge';
import { SUBSCRIPTION_PRODUCT_ID } from '@/src/platform/build-settings';

const isIos = Platform.OS === 'ios';

export const simulatedHome = buildScenarioHome(DEFAULT_SCENARIO);

const phoneState = {
  home: simulatedHome,
  ...PHONE_AT_HOME,
};

export const homeModule = isIos ? createSimulatedHomeBridge(() => phoneState) : null;

export const discoveryModule = createSimulatedDiscoveryBridge(Platform.OS, () => phoneState);

export const billingModule = {
  getProduct: async () => ({ displayPrice: '€1.99', period: 'P1M' }),
  listPurchases: async () => [
    { productIds: [SUBSCRIPTION_PRODUCT_ID], token: '1', state: 'purchased', isAcknowledged: true },
  ],
  addListener: () => ({ remove: jest.fn() }),
};

export const assistantModule = isIos
  ? {
      getAvailability: async () => 'available',
      writeSummary: jest.fn(async () => {}),
      removeSummary: jest.fn(async () => {}),
    }
  : null;
