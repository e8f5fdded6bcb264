import type { Services } from '@/lib/model/services';
import type { DiscoveryBridge } from '@/lib/sources/mdns/discovery-bridge';
import { createDiscoverySource } from '@/lib/sources/mdns/discovery-source';

import { createHomeAccess } from './home-access';
import type { HomeBridge } from './home-bridge';
import { joinDiscoveryToHome } from './home-node-keys';
import { createHomeServiceSource } from './home-service-source';
import { createMatterSource } from './matter-source';
import type { ReadTimings } from './read-limits';

/** `homeBridge` is null on Android, which has no home service that works without an account. */
export function createPhoneServices(
  homeBridge: HomeBridge | null,
  discoveryBridge: DiscoveryBridge,
  timings?: ReadTimings,
): Pick<Services, 'phoneSources' | 'homeAccess'> {
  const discoverySource = createDiscoverySource(discoveryBridge);
  if (!homeBridge) return { phoneSources: [discoverySource], homeAccess: null };
  return {
    phoneSources: [
      createHomeServiceSource(homeBridge, timings),
      createMatterSource(homeBridge, timings),
      joinDiscoveryToHome(discoverySource, homeBridge),
    ],
    homeAccess: createHomeAccess(homeBridge),
  };
}
