import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';

import type { DeviceIndex } from './device-index';
import { getLexicon } from './lexicon';

const MIN_CORRECTED_LENGTH = 3;
/** Below this length, a wrong or extra letter usually gives another real word. */
const MIN_LENGTH_FOR_ANY_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

const INFLECTION = /(?<=....)(s|ed|ing)$/;

function inflectWord(baseForm: string, suffix: string): string {
  if (suffix === 's') return `${baseForm.replace(/([^aeiou])y$/, '$1ie')}s`;
  return suffix === '' ? baseForm : baseForm.replace(/e$/, '') + suffix;
}

function isTransposition(word: string, candidate: string): boolean {
  const index = [...word].findIndex((letter, position) => letter !== candidate[position]);
  const swapped = word.charAt(index + 1) + word.charAt(index);
  return word.slice(0, index) + swapped + word.slice(index + 2) === candidate;
}

/** Kinds of typing error, the most probable first. */
const TYPO_TESTS: ((word: string, candidate: string) => boolean)[] = [
  isTransposition,
  (word, candidate) => candidate.length > word.length && distance(word, candidate) === 1,
  (word, candidate) => word.length >= MIN_LENGTH_FOR_ANY_EDIT && distance(word, candidate) === 1,
  (word, candidate) => word.length >= MIN_LENGTH_FOR_TWO_EDITS && distance(word, candidate) === 2,
];

/** The known word of which `word` is a small typo, preferring the home's own words; else `word`. */
export function correctSpelling(word: string, index: DeviceIndex): string {
  const lexicon = getLexicon();
  const stem = stemmer(word);
  const isKnown =
    index.words.has(word) ||
    index.keys.has(stem) ||
    lexicon.words.has(word) ||
    lexicon.meaningsByStem.has(stem);
  if (isKnown || word.length < MIN_CORRECTED_LENGTH || /\d/.test(word)) return word;

  const baseForms = [...index.words, ...lexicon.words].filter((form) => form[0] === word[0]);
  const suffix = INFLECTION.exec(word)?.[0] ?? '';
  const inflectedForms = baseForms
    .filter((form) => lexicon.meaningsByText.get(form)?.type !== 'neutral')
    .map((form) => inflectWord(form, suffix));
  const candidates = [...baseForms, ...inflectedForms];
  for (const isTypo of TYPO_TESTS) {
    const correction = candidates.find((candidate) => isTypo(word, candidate));
    if (correction) return correction;
  }
  return word;
}
