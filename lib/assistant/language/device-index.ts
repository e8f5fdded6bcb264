import { stemmer } from 'stemmer';

import { type Device, isRouter, isRouteRoot } from '@/lib/model/device';
import { appendToGroup, memoizeByReference } from '@/lib/util/collections';

import { KINDS_BY_CATEGORY } from './subject-words';
import { getTermKey, groupIntoTerms, type Term } from './terms';
import { splitWords } from './words';

export interface DeviceEntry {
  device: Device;
  /** The term keys of its name, room, maker, model, kind, role and transport. */
  keys: Set<string>;
  roomKeys: string[];
  /** The stems of its name, room and model, without synonyms. */
  stems: Set<string>;
}

export interface DeviceIndex {
  entries: DeviceEntry[];
  /** By the name's words, joined with spaces. */
  deviceIdsByName: Map<string, string[]>;
  maxNameWordCount: number;
  /** Every word of a name, room, maker or model, and the keys of them all. */
  words: Set<string>;
  keys: Set<string>;
}

interface ParsedField {
  words: string[];
  terms: Term[];
  keys: string[];
}

function memoizeByText<Output>(compute: (text: string) => Output): (text: string) => Output {
  const cache = new Map<string, Output>();
  return (text) => {
    const output = cache.get(text) ?? compute(text);
    cache.set(text, output);
    return output;
  };
}

function listKindKeys(device: Device): string[] {
  const { category, threadRole, transport } = device;
  return [
    ...(category ? KINDS_BY_CATEGORY[category] : []),
    ...(isRouter(device) ? ['router'] : []),
    ...(isRouteRoot(device) ? ['border_router'] : []),
    ...(threadRole === 'leader' ? ['leader'] : []),
    ...(threadRole === 'end_device' || threadRole === 'sleepy_end_device' ? ['end_device'] : []),
    transport,
  ];
}

/** A name such as "Lamp" or "Kitchen" must not hide the other lamps or the rest of the room. */
function isDistinctiveName({ terms }: ParsedField): boolean {
  const [first] = terms;
  return terms.length > 1 || first?.type === 'unknown' || first?.type === 'neutral';
}

export const buildDeviceIndex = memoizeByReference((devices: readonly Device[]): DeviceIndex => {
  const index: DeviceIndex = {
    entries: [],
    deviceIdsByName: new Map(),
    maxNameWordCount: 0,
    words: new Set(),
    keys: new Set(),
  };
  // Rooms, makers, models and the words of names repeat throughout a home.
  const getStem = memoizeByText(stemmer);
  const parseField = memoizeByText((text): ParsedField => {
    const words = splitWords(text);
    const terms = groupIntoTerms(words, words.map(getStem));
    const keys = terms.map((term, termIndex) => getTermKey(term, terms[termIndex - 1]));
    words.forEach((word) => index.words.add(word));
    keys.forEach((key) => index.keys.add(key));
    return { words, terms, keys };
  });

  for (const device of devices) {
    const name = parseField(device.displayName);
    const room = parseField(device.room ?? '');
    const vendor = parseField(device.vendorName ?? '');
    const model = parseField(device.modelName ?? '');
    if (isDistinctiveName(name)) {
      appendToGroup(index.deviceIdsByName, name.words.join(' '), device.id);
      index.maxNameWordCount = Math.max(index.maxNameWordCount, name.words.length);
    }
    if (device.unidentified) continue;
    index.entries.push({
      device,
      keys: new Set(name.keys.concat(room.keys, vendor.keys, model.keys, listKindKeys(device))),
      roomKeys: room.keys,
      stems: new Set(name.terms.concat(room.terms, model.terms).map((term) => term.stem)),
    });
  }
  return index;
});
