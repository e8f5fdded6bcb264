import { SourceError } from '@/lib/model/source-issue';
import { assertNotAborted, raceWithAbort, waitForDelay } from '@/lib/util/cancellation';

import type { HomeBridge, RawAccessory } from './home-bridge';

export interface LoadedHome {
  homeId: string;
  accessories: RawAccessory[];
}

/** A selected home that no longer exists is an error: another home would corrupt the history. */
export async function loadHome(
  bridge: HomeBridge,
  selectedHomeId: string | null,
  reachabilityDelayMs: number,
  signal: AbortSignal,
): Promise<LoadedHome> {
  assertNotAborted(signal);
  const isAuthorized = await raceWithAbort(bridge.requestAuthorization(), signal);
  if (!isAuthorized) throw new SourceError({ code: 'home_permission_denied' });

  const homes = await raceWithAbort(bridge.listHomes(), signal);
  const home = selectedHomeId === null ? homes[0] : homes.find(({ id }) => id === selectedHomeId);
  if (!home) throw new SourceError({ code: 'no_home' });

  let accessories = await raceWithAbort(bridge.listAccessories(home.id), signal);
  if (reachabilityDelayMs > 0 && accessories.some((accessory) => !accessory.isReachable)) {
    await waitForDelay(reachabilityDelayMs, signal);
    accessories = await raceWithAbort(bridge.listAccessories(home.id), signal);
  }
  return { homeId: home.id, accessories };
}
