import type { Device } from '@/lib/model/device';

import type { FindingContext } from './finding-context';

/** The returned function gives the rise in `counter` that most of a device's peers reached. */
export function createSharedRiseLookup(
  context: FindingContext,
  counter: 'rebootCount' | 'detachCount',
  isPeer: (device: Device) => boolean,
): (deviceId: string) => number {
  const peers = context.deviceScores
    .filter(({ deviceId }) => isPeer(context.devicesById.get(deviceId) as Device))
    .sort((first, second) => second.evidence[counter] - first.evidence[counter]);
  const indexById = new Map(peers.map(({ deviceId }, index) => [deviceId, index]));
  return (deviceId) => {
    // The device itself is left out, so that it cannot set its own baseline in a small home.
    const ownIndex = indexById.get(deviceId) ?? Infinity;
    const majorityIndex = Math.floor((ownIndex === Infinity ? peers.length : peers.length - 1) / 2);
    return (
      peers[ownIndex <= majorityIndex ? majorityIndex + 1 : majorityIndex]?.evidence[counter] ?? 0
    );
  };
}
