import type { AppInfo, Services } from '@/lib/model/services';
import { createPhoneServices } from '@/lib/sources/phone/phone-services';
import { DEFAULT_READ_TIMINGS } from '@/lib/sources/phone/read-limits';

import type { SimulatedPhoneState } from './phone-state';
import { createSimulatedDiscoveryBridge } from './simulated-discovery-bridge';
import { createSimulatedHomeBridge } from './simulated-home-bridge';

export interface SimulatedPhoneOptions {
  platform: AppInfo['platform'];
  /** Called at each native call, so the state can change between scans. */
  getState: () => SimulatedPhoneState;
}

/** The app's real sources, on stand-ins for the native modules. */
export function createSimulatedPhone({
  platform,
  getState,
}: SimulatedPhoneOptions): Pick<Services, 'phoneSources' | 'homeAccess'> {
  return createPhoneServices(
    platform === 'ios' ? createSimulatedHomeBridge(getState) : null,
    createSimulatedDiscoveryBridge(platform, getState),
    { ...DEFAULT_READ_TIMINGS, reachabilityDelayMs: 0 },
  );
}
