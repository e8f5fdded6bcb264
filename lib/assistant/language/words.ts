import { normalizeText } from '@/lib/util/text';

export const SENTENCE_BREAK = '.';
export const CLAUSE_BREAK = ',';

/** Applied in order to normalised text. */
const REWRITES: [pattern: RegExp, replacement: string][] = [
  [/\bwi[- ]fi\b/g, 'wifi'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(can'?t|cannot)\b/g, 'can not'],
  [/\b(is|are|was|were|do|does|did|has|have|had|could|should|would)n'?t\b/g, '$1 not'],
  [/\b(what|how|who|where|when|why|that|there|anything|everything|something)'?s\b/g, '$1 is'],
  [/\bit's\b/g, 'it is'],
  [/'(s|m|re|ve|ll|d)\b/g, ''],
  [/%/g, ' percent'],
  [/[!?\n。]|\.(?!\d)/g, ` ${SENTENCE_BREAK} `],
  [/[,:;()·—、]/g, ` ${CLAUSE_BREAK} `],
];

/** White space, the remaining punctuation, symbols and emoji. */
const SEPARATORS = /[\s"-+/<->@[-`{-~\u2000-\u2bff\ud83c-\ud83e\udc00-\udfff\ufe0f-]+/;

export function isBreak(word: string | undefined): boolean {
  return word === SENTENCE_BREAK || word === CLAUSE_BREAK;
}

export function isNumber(word: string | undefined): boolean {
  return word !== undefined && /^\d+(\.\d+)*$/.test(word);
}

/** Lower-case words without accents or contractions. Inner punctuation becomes a break word. */
export function splitWords(text: string): string[] {
  const words = REWRITES.reduce(
    (rewritten, [pattern, replacement]) => rewritten.replace(pattern, replacement),
    normalizeText(text),
  )
    .split(SEPARATORS)
    .filter(Boolean);
  while (isBreak(words[0])) words.shift();
  while (isBreak(words.at(-1))) words.pop();
  return words;
}
