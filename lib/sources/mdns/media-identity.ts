import { findFirstValue } from '@/lib/util/collections';

import { type RawService, SERVICE_TYPE } from './discovery-bridge';
import { parseTxtRecord, readTxtText } from './txt-record';

/** How a border router that is also a speaker, display or TV box names itself. */
export interface MediaIdentity {
  userName: string | null;
  modelName: string | null;
}

/** By identifier pattern. The last two rows name the product line of a model not yet listed. */
const APPLE_MODEL_NAMES: [RegExp, string][] = [
  [/^AudioAccessory(Single)?5,1$/, 'HomePod mini'],
  [/^AudioAccessory6,1$/, 'HomePod (2nd generation)'],
  [/^(AppleTV11,1|J305AP)$/, 'Apple TV 4K (2nd generation)'],
  [/^(AppleTV14,1|J255AP)$/, 'Apple TV 4K (3rd generation)'],
  [/^AudioAccessory/, 'HomePod'],
  [/^AppleTV/, 'Apple TV'],
];

/** By lower-case Cast model. Only the second generation of Nest Hub is a border router. */
const CAST_MODEL_NAMES = new Map([
  ['google nest hub', 'Nest Hub (2nd gen)'],
  ['google nest hub max', 'Nest Hub Max'],
  ['google tv streamer', 'Google TV Streamer (4K)'],
]);

/** A speaker also announces each speaker group that it leads. */
const CAST_GROUP_MODEL = 'google cast group';

function decodeAirPlayIdentity(service: RawService): MediaIdentity | null {
  const identifier = readTxtText(parseTxtRecord(service.txtHex), 'model') ?? '';
  const modelName = APPLE_MODEL_NAMES.find(([pattern]) => pattern.test(identifier))?.[1];
  return modelName ? { userName: service.name, modelName } : null;
}

function decodeCastIdentity(service: RawService): MediaIdentity | null {
  const txt = parseTxtRecord(service.txtHex);
  const model = readTxtText(txt, 'md');
  if (model === null || model.toLowerCase() === CAST_GROUP_MODEL) return null;
  return {
    userName: readTxtText(txt, 'fn'),
    modelName: CAST_MODEL_NAMES.get(model.toLowerCase()) ?? model,
  };
}

/** `hostServices` are the announcements of one border router's host. */
export function findMediaIdentity(
  hostServices: RawService[],
  vendorName: string | null,
): MediaIdentity | null {
  // AirPlay receiver software on other makers' hubs announces Apple's model identifiers.
  const isAppleDevice = vendorName?.startsWith('Apple') ?? false;
  return findFirstValue(hostServices, (service) => {
    if (service.type === SERVICE_TYPE.cast) return decodeCastIdentity(service);
    const isAppleAirPlay = isAppleDevice && service.type === SERVICE_TYPE.airPlay;
    return isAppleAirPlay ? decodeAirPlayIdentity(service) : null;
  });
}
