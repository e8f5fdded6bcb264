import { stemmer } from 'stemmer';

import { getLexicon, type Meaning } from './lexicon';
import { isBreak, isNumber } from './words';

/** A word or phrase with its meaning. */
export type Term = Meaning & { text: string; stem: string };

const GRADE_LETTER = /^[bcdf]$/;

function findMeaning(text: string, stem: string): Meaning | undefined {
  if (isBreak(text) || GRADE_LETTER.test(text)) return { type: 'neutral' };
  if (isNumber(text)) return { type: 'number' };
  const { meaningsByText, meaningsByStem } = getLexicon();
  // The stemmer leaves superlatives as they are.
  const positive = text.replace(/iest$/, 'y').replace(/(?<=...)est$/, '');
  return meaningsByText.get(text) ?? meaningsByStem.get(stem) ?? meaningsByText.get(positive);
}

/** Groups `words` into the longest entries of the lexicon, from left to right. */
export function groupIntoTerms(words: readonly string[], stems = words.map(stemmer)): Term[] {
  const { maxLengthsByFirstStem } = getLexicon();
  const terms: Term[] = [];
  let start = 0;
  while (start < words.length) {
    const maxLength = maxLengthsByFirstStem.get(stems[start] ?? '') ?? 1;
    for (let end = Math.min(start + maxLength, words.length); end > start; end--) {
      const text = words.slice(start, end).join(' ');
      const stem = stems.slice(start, end).join(' ');
      const meaning = findMeaning(text, stem);
      if (meaning || end === start + 1) {
        terms.push({ ...(meaning ?? { type: 'unknown' }), text, stem });
        start = end;
      }
    }
  }
  return terms;
}

/** Splits at, and drops, each term whose text is a boundary. */
export function splitTerms(
  terms: readonly Term[],
  isBoundary: (text: string) => boolean,
): Term[][] {
  const parts: Term[][] = [[]];
  for (const term of terms) {
    if (isBoundary(term.text)) parts.push([]);
    else parts.at(-1)?.push(term);
  }
  return parts;
}

/** What a term is matched by. A number includes the term before it, as in "Lamp 2". */
export function getTermKey(term: Term, previous?: Term): string {
  if (term.type === 'number' && previous) return `${getTermKey(previous)} ${term.text}`;
  return 'key' in term ? term.key : term.stem;
}

export function listNamedIds(terms: readonly Term[]): string[] {
  return terms.flatMap((term) => (term.type === 'name' ? term.deviceIds : []));
}
