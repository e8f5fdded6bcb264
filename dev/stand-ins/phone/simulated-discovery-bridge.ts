import type { AppInfo } from '@/lib/model/services';
import { type DiscoveryBridge, POLICY_DENIED_CODE } from '@/lib/sources/mdns/discovery-bridge';

import { createSimulatedHome } from '@/dev/simulator/create-home';

import { listAnnouncedServices } from './announced-services';
import { type SimulatedPhoneState, simulateLatency } from './phone-state';

const OTHER_HOUSEHOLD = { seed: 9001, deviceCount: 4 };
const BROWSE_LATENCY_FACTOR = 5;

export function createSimulatedDiscoveryBridge(
  platform: AppInfo['platform'],
  getState: () => SimulatedPhoneState,
): DiscoveryBridge {
  return {
    async browseServices(types) {
      const { home, atHome, localNetworkPermission, latencyMs } = getState();
      await simulateLatency(latencyMs * BROWSE_LATENCY_FACTOR);
      if (!localNetworkPermission) {
        return {
          services: [],
          failures: types.map((type) => ({ type, code: POLICY_DENIED_CODE })),
        };
      }
      const services = listAnnouncedServices(atHome ? home : createSimulatedHome(OTHER_HOUSEHOLD))
        .filter((service) => types.includes(service.type))
        // Android gives no host names before version 16.
        .map((service) => (platform === 'android' ? { ...service, hostName: null } : service));
      return { services, failures: [] };
    },
    stopBrowsing: () => Promise.resolve(),
  };
}
