import type { DeviceIndex } from './device-index';
import { groupIntoTerms, type Term } from './terms';
import { isNumber } from './words';

const POSITION_WORD = /^(front|back|side|left|right|top|bottom|middle|main|floor|wall|corner)$/;

interface NameMatch {
  term: Term;
  end: number;
}

/** The longest device name at `start`. "Hall Lamp 3" is not a match for "Hall Lamp". */
function matchName(words: readonly string[], start: number, index: DeviceIndex): NameMatch | null {
  for (let end = Math.min(start + index.maxNameWordCount, words.length); end > start; end--) {
    const text = words.slice(start, end).join(' ');
    const deviceIds = index.deviceIdsByName.get(text);
    if (deviceIds && !isNumber(words[end])) {
      return { term: { type: 'name', deviceIds, text, stem: text }, end };
    }
  }
  return null;
}

function canBeNamePart(term: Term, next: Term | undefined): boolean {
  if (term.type === 'unknown' || term.type === 'foreign') return true;
  return POSITION_WORD.test(term.text) && (next?.type === 'kind' || next?.type === 'room');
}

function parseBetweenNames(words: readonly string[], index: DeviceIndex): Term[] {
  return groupIntoTerms(words).map((term, termIndex, terms) =>
    canBeNamePart(term, terms[termIndex + 1]) && index.keys.has(term.stem)
      ? { ...term, type: 'name_part', key: term.stem }
      : term,
  );
}

/** Whole device names are matched first, so the words in a name carry no meaning of their own. */
export function parseTerms(words: readonly string[], index: DeviceIndex): Term[] {
  const terms: Term[] = [];
  let unparsedStart = 0;
  for (let start = 0; start < words.length; start = Math.max(start + 1, unparsedStart)) {
    const match = matchName(words, start, index);
    if (!match) continue;
    terms.push(...parseBetweenNames(words.slice(unparsedStart, start), index), match.term);
    unparsedStart = match.end;
  }
  return [...terms, ...parseBetweenNames(words.slice(unparsedStart), index)];
}
