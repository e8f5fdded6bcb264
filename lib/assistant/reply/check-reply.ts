import type { AssistantReply } from '@/lib/model/assistant';
import type { ScanReport } from '@/lib/model/scan';
import { listUnique } from '@/lib/util/collections';

import { hasFalseAllClear, hasFalseDeviceClaim } from './claims';
import { hasUnknownFigure } from './figure-sources';
import { type ContextNames, hasUngroundedName, hasUngroundedNoun, resolveMentions } from './names';
import type { AssistantContext } from '../context/build-context';
import { unquoteSentence } from '../context/quoted-report';
import { buildDeviceIndex } from '../language/device-index';
import { parseTerms } from '../language/parse-terms';
import { listNamedIds, splitTerms } from '../language/terms';
import { SENTENCE_BREAK, splitWords } from '../language/words';

const MAX_REPLY_LENGTH = 1500;
const TAG = / ?[[(](d\d+)[\])]/g;

export type ReplyFault =
  'bad_length' | 'unknown_citation' | 'unknown_name' | 'unknown_figure' | 'false_claim';

export type ReplyCheck = { fault: ReplyFault } | { fault: null; text: string; deviceIds: string[] };

/** Checks a reply against its context. A valid reply is returned without tags, and with device ids. */
export function checkReply(
  report: ScanReport,
  context: AssistantContext,
  reply: AssistantReply,
): ReplyCheck {
  const { quoted, facts, plainFacts } = context;
  const index = buildDeviceIndex(report.devices);
  const factWords = facts.map((fact) => splitWords(fact.text));
  const names: ContextNames = {
    deviceIds: new Set(facts.flatMap((fact) => fact.deviceIds)),
    wordsText: ` ${factWords.flat().join(' ')} `,
  };

  const text = unquoteSentence(quoted, reply.text)
    .text.replace(TAG, '')
    .replace(/\*\*/g, '')
    .trim();
  if (text.length === 0 || text.length > MAX_REPLY_LENGTH) return { fault: 'bad_length' };

  const citedIds = reply.citedDeviceIds.map(
    (tag) => quoted.devicesByTag.get(tag.replace(/[[\]]/g, ''))?.id ?? '',
  );
  if (!citedIds.every((id) => names.deviceIds.has(id))) return { fault: 'unknown_citation' };

  const words = splitWords(text);
  const terms = resolveMentions(parseTerms(words, index), index, names);
  if (!terms || hasUngroundedName(text, names) || hasUngroundedNoun(terms, names))
    return { fault: 'unknown_name' };

  const sentences = splitTerms(terms, (word) => word === SENTENCE_BREAK);
  const parsedFacts = facts.map(({ deviceIds }, factIndex) => ({
    deviceIds,
    terms: parseTerms(factWords[factIndex] ?? [], index),
  }));
  if (hasUnknownFigure(sentences, parsedFacts, citedIds.length === 1 ? citedIds : []))
    return { fault: 'unknown_figure' };

  if (
    hasFalseAllClear(words.join(' '), plainFacts) ||
    sentences.some((sentence) => hasFalseDeviceClaim(sentence, report, facts))
  ) {
    return { fault: 'false_claim' };
  }
  return { fault: null, text, deviceIds: listUnique([...listNamedIds(terms), ...citedIds]) };
}
