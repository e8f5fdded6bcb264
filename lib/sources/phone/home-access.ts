import type { HomeAccess } from '@/lib/model/services';

import type { HomeBridge } from './home-bridge';

export function createHomeAccess(bridge: HomeBridge): HomeAccess {
  return {
    requestPermission: () => bridge.requestAuthorization(),
    listHomes: async () => ((await bridge.requestAuthorization()) ? bridge.listHomes() : []),
  };
}
