import type { Term } from '../language/terms';

// Patterns match a question's words, in which a device name reads "#name", and a word for a kind,
// room, transport or part of a name carries its type, as in "border_router#kind".

export const WORD = '[^ .,]+';
export const TAG = '(?:#\\w+)?';
export const END = '(?=$| [.,])';

/** A regular expression group of alternatives. `_` in an entry stands for a space. */
export function listAlternatives(entries: string): string {
  return `(?:${entries.trim().split(/\s+/).join('|').replace(/_/g, '[ _]')})`;
}

/** Tests whether any of the patterns matches whole words of a tagged text. */
export function createMatcher(sources: readonly string[]): (taggedText: string) => boolean {
  // Compiled on first use, so that launch does not pay for it.
  let patterns: RegExp[] | undefined;
  return (taggedText) => {
    patterns ??= sources.map((source) => new RegExp(`(?:^| )(?:${source})(?:$|[ #])`));
    return patterns.some((pattern) => pattern.test(taggedText));
  };
}

function formatTerm(term: Term): string {
  if (term.type === 'name') return '#name';
  return 'key' in term ? `${term.text.replace(/ /g, '_')}#${term.type}` : term.text;
}

export function formatTaggedText(terms: readonly Term[]): string {
  return terms.map(formatTerm).join(' ');
}
