import { stemmer } from 'stemmer';

import type { DeviceIndex } from './device-index';
import { getLexicon } from './lexicon';
import {
  isAdjacentKeyTypo,
  isOmission,
  isOneEdit,
  isTransposition,
  isTwoEdits,
  type TypoTest,
} from './typos';

/**
 * The most probable first. A short word is one edit away from other real words, as "store" is from
 * "score", so each kind has a minimum length. It is lower for the home's own words.
 */
const TYPO_KINDS: { isTypo: TypoTest; minLength: number; minHomeWordLength: number }[] = [
  { isTypo: isTransposition, minLength: 3, minHomeWordLength: 3 },
  { isTypo: isOmission, minLength: 4, minHomeWordLength: 3 },
  { isTypo: isAdjacentKeyTypo, minLength: 5, minHomeWordLength: 4 },
  { isTypo: isOneEdit, minLength: 7, minHomeWordLength: 5 },
  { isTypo: isTwoEdits, minLength: 9, minHomeWordLength: 8 },
];

const INFLECTION = /(?<=....)(s|ed|ing)$/;

function inflectWord(baseForm: string, suffix: string): string {
  return suffix === 's'
    ? `${baseForm.replace(/([^aeiou])y$/, '$1ie')}s`
    : baseForm.replace(/e$/, '') + suffix;
}

/** The known words with the same first letter, also with the same ending. The home's come first. */
function listCandidates(word: string, index: DeviceIndex): string[] {
  const baseForms = [...index.words, ...getLexicon().words].filter((form) => form[0] === word[0]);
  const suffix = INFLECTION.exec(word)?.[0];
  if (!suffix) return baseForms;
  const inflectedForms = baseForms
    .filter((form) => getLexicon().meaningsByText.get(form)?.type !== 'neutral')
    .map((form) => inflectWord(form, suffix));
  return [...baseForms, ...inflectedForms];
}

function isKnownWord(word: string, index: DeviceIndex): boolean {
  const { words, meaningsByStem } = getLexicon();
  const stem = stemmer(word);
  return (
    index.words.has(word) || index.keys.has(stem) || words.has(word) || meaningsByStem.has(stem)
  );
}

/** The known word of which `word` is a small typo, or else `word`. */
export function correctSpelling(word: string, index: DeviceIndex): string {
  if (/\d/.test(word) || isKnownWord(word, index)) return word;
  const candidates = listCandidates(word, index);
  for (const { isTypo, minLength, minHomeWordLength } of TYPO_KINDS) {
    const correction = candidates.find(
      (candidate) =>
        word.length >= (index.words.has(candidate) ? minHomeWordLength : minLength) &&
        isTypo(word, candidate),
    );
    if (correction) return correction;
  }
  return word;
}
