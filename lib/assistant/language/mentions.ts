import type { DeviceEntry, DeviceIndex } from './device-index';
import { getTermKey, type Term } from './terms';

/** A phrase that refers to devices: a name, or a description such as "the lamp in the hall". */
export interface Mention {
  /** The describing terms, without the words that join them. */
  terms: Term[];
  /** The indexes of its first term and of the term after its last. */
  start: number;
  end: number;
}

export interface MentionMatch {
  deviceIds: string[];
  /** False when no device fits every term, and `deviceIds` holds the closest. */
  isExact: boolean;
}

const LOCATION_JOINER = /^((thing|thingy|one|device) )?(in|at|on|by|from)( (the|my|our))?$/;
const INDEFINITE_ENDING =
  /(?<!\b(have|got|there) )\b(a|an|another|extra|more|second)( (new|smart|thread|mains powered))*$/;
const BROAD_SYNONYM = /^(hub|gateway|(light ?)?bulb|socket|outlet|detector)s?$/;
const TRANSPORT_PREPOSITION = /^(on|over|via|use|uses|using|are)$/;

function joinTexts(terms: readonly Term[]): string {
  return terms.map((term) => term.text).join(' ');
}

function isDescribingTerm(terms: readonly Term[], index: number): boolean {
  const type = terms[index]?.type;
  if (type !== 'transport') return type === 'kind' || type === 'room' || type === 'name_part';
  const next = terms[index + 1];
  return (
    next?.type === 'kind' ||
    next?.type === 'mesh' ||
    next?.type === 'vague_subject' ||
    TRANSPORT_PREPOSITION.test(terms[index - 1]?.text ?? '')
  );
}

/** Leaves out indefinite phrases such as "another plug", which mean no existing device. */
export function findMentions(terms: readonly Term[]): Mention[] {
  const mentions: Mention[] = [];
  terms.forEach((term, index) => {
    const last = mentions.at(-1);
    const open = last?.terms[0]?.type === 'name' ? undefined : last;
    const isAdjacent = open?.end === index;
    const isDescribing = isDescribingTerm(terms, index) || (term.type === 'number' && isAdjacent);
    if (
      isDescribing &&
      open &&
      (isAdjacent || LOCATION_JOINER.test(joinTexts(terms.slice(open.end, index))))
    ) {
      open.terms.push(term);
      open.end = index + 1;
    } else if (isDescribing || term.type === 'name') {
      mentions.push({ terms: [term], start: index, end: index + 1 });
    }
  });
  return mentions.filter(
    (mention) =>
      isSpecificMention(mention) ||
      !INDEFINITE_ENDING.test(joinTexts(terms.slice(0, mention.start))),
  );
}

/** Whether it says more than a kind or a transport. */
export function isSpecificMention({ terms }: Mention): boolean {
  return terms.some((term) => term.type !== 'kind' && term.type !== 'transport');
}

export function getMentionText(terms: readonly Term[], { start, end }: Mention): string {
  return joinTexts(terms.slice(start, end));
}

function keepHighest(
  entries: DeviceEntry[],
  rateEntry: (entry: DeviceEntry) => number,
): DeviceEntry[] {
  const ratings = entries.map(rateEntry);
  const highest = ratings.reduce((max, rating) => Math.max(max, rating), 0);
  return entries.filter((_, index) => ratings[index] === highest);
}

/** "Lamp" is narrower than its key, "light", so it prefers the devices that are named so. */
function isNarrowerThanKey(term: Term): boolean {
  if (term.type === 'room') return true;
  return (
    'key' in term &&
    !BROAD_SYNONYM.test(term.text) &&
    !term.text.startsWith(term.key.replace(/_/g, ' '))
  );
}

export function matchMention({ terms }: Mention, index: DeviceIndex): MentionMatch {
  const [first] = terms;
  if (first?.type === 'name') return { deviceIds: first.deviceIds, isExact: true };

  const keys = terms.map((term, termIndex) => getTermKey(term, terms[termIndex - 1]));
  const narrowerStems = terms.filter(isNarrowerThanKey).map((term) => term.stem);
  const countKeys = (entry: DeviceEntry): number =>
    keys.filter((key) => entry.keys.has(key)).length;
  const ratings: ((entry: DeviceEntry) => number)[] = [
    countKeys,
    // "Bedroom" means that room before "Master Bedroom".
    ({ roomKeys }) => Number(roomKeys.length > 0 && roomKeys.every((key) => keys.includes(key))),
    ({ stems }) => narrowerStems.filter((stem) => stems.has(stem)).length,
  ];
  const entries = ratings.reduce(keepHighest, index.entries.filter(countKeys));
  return {
    deviceIds: entries.map((entry) => entry.device.id),
    isExact: entries.some((entry) => countKeys(entry) === keys.length),
  };
}
