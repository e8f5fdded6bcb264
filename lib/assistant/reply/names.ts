import type { DeviceIndex } from '../language/device-index';
import {
  findMentions,
  getMentionText,
  isSpecificMention,
  matchMention,
} from '../language/mentions';
import { groupIntoTerms, type Term } from '../language/terms';
import { splitWords } from '../language/words';

/** Quoted text, a capitalised word, or a run of characters of a script other than Latin. */
const NAME_LIKE_TEXT = /[“"][^”"]+[”"]|\w*[A-ZÀ-Þ][\wÀ-ɏ'’-]*|[\u0370-\u1fff\u3040-\ud7ff]+/g;
const DETERMINER = /^(the|your)$/;
const STATE_VERB = /^(is|are|has|have|went|keeps)$/;

/** What a reply may name. */
export interface ContextNames {
  deviceIds: Set<string>;
  /** The words of all facts, each with a space on both sides. */
  wordsText: string;
}

function isInContext(text: string, { wordsText }: ContextNames): boolean {
  return wordsText.includes(` ${text} `);
}

function isForeignTerm(term: Term, names: ContextNames): boolean {
  return (term.type === 'unknown' || term.type === 'foreign') && !isInContext(term.text, names);
}

/** Whether `text` writes like a name a word that is in neither the context nor the lexicon. */
export function hasUngroundedName(text: string, names: ContextNames): boolean {
  return (text.match(NAME_LIKE_TEXT) ?? []).some((nameLike) =>
    groupIntoTerms(splitWords(nameLike)).some((term) => isForeignTerm(term, names)),
  );
}

/** Whether such a word is a subject or a definite noun, as in "restart the aquarium pump". */
export function hasUngroundedNoun(terms: readonly Term[], names: ContextNames): boolean {
  return terms.some((term, index) => {
    if (!isForeignTerm(term, names)) return false;
    const next = terms[index + 1];
    const isAdjective = next?.type === 'mesh' || next?.type === 'topic';
    return (
      STATE_VERB.test(next?.text ?? '') ||
      (DETERMINER.test(terms[index - 1]?.text ?? '') && !isAdjective)
    );
  });
}

/**
 * Replaces each description of one device, such as "hall sensor", with a name term. Returns null if
 * a name or description fits no device of the context.
 */
export function resolveMentions(
  terms: readonly Term[],
  index: DeviceIndex,
  names: ContextNames,
): Term[] | null {
  const resolved = [...terms];
  for (const mention of findMentions(terms).reverse()) {
    const text = getMentionText(terms, mention);
    const match = matchMention(mention, index);
    const deviceIds = match.isExact ? match.deviceIds.filter((id) => names.deviceIds.has(id)) : [];
    // The facts use some kind words in their advice, as in "look for a wall switch".
    const isQuotedAdvice = mention.terms[0]?.type !== 'name' && isInContext(text, names);
    if (deviceIds.length === 0 && !isQuotedAdvice) return null;

    const namesOneDevice =
      deviceIds.length === 1 &&
      isSpecificMention(mention) &&
      mention.terms.some((term) => term.type === 'kind');
    if (namesOneDevice) {
      const name: Term = { type: 'name', deviceIds, text, stem: text };
      resolved.splice(mention.start, mention.end - mention.start, name);
    }
  }
  return resolved;
}
