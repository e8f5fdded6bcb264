import { type Device, isRouter } from '@/lib/model/device';
import type { RouteCertainty } from '@/lib/model/scan';
import { groupBy } from '@/lib/util/collections';

/**
 * Apple and Aqara border routers announce an address that their radio does not use, and a file
 * announces none. There, the network's unidentified routers are marked to stand in.
 */
export function markPossibleBorderRouters(
  devices: readonly Device[],
  linkedIds: ReadonlySet<string>,
): RouteCertainty {
  let certainty: RouteCertainty = 'measured';
  const candidates = devices.filter(
    (device) => device.isBorderRouter || (device.unidentified && isRouter(device)),
  );
  for (const routers of groupBy(candidates, (device) => device.networkId).values()) {
    const announced = routers.filter(
      (router) => router.isBorderRouter && router.reachable !== false,
    );
    const hiddenCount = announced.filter((router) => !linkedIds.has(router.id)).length;
    const hasLostHiddenRouter = routers.some(
      (router) => router.isBorderRouter && router.reachable === false && !linkedIds.has(router.id),
    );
    const needsStandIn = announced.length === 0 || hiddenCount > 0;
    const standIns = routers.filter(
      (router) =>
        router.unidentified &&
        (needsStandIn || (hasLostHiddenRouter && router.reachable === false)),
    );
    for (const standIn of standIns) standIn.possibleBorderRouter = true;
    const currentCount = standIns.filter((standIn) => standIn.reachable !== false).length;
    if (currentCount > hiddenCount) certainty = 'at_best';
    else if (currentCount > 0 && certainty === 'measured') certainty = 'estimated';
  }
  return certainty;
}
