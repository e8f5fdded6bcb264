import type { ScanReport } from '@/lib/model/scan';
import { listUnique } from '@/lib/util/collections';

import { buildDeviceIndex, type DeviceIndex } from '../language/device-index';
import {
  findMentions,
  getMentionText,
  isSpecificMention,
  matchMention,
} from '../language/mentions';
import { parseTerms } from '../language/parse-terms';
import { correctSpelling } from '../language/spelling';
import type { Term } from '../language/terms';
import { splitWords } from '../language/words';
import { type Topic, TOPICS } from '../topics';
import { isOffTopicRequest, isUnanswerableRequest } from './off-topic-requests';
import { hasScanEvidence } from './scan-evidence';

export const MAX_QUESTION_LENGTH = 300;

/** What a question asks for. */
export interface Query {
  topics: Topic[];
  /** Topics that the wording only hints at. */
  secondaryTopics: Topic[];
  /** Empty for the whole home. */
  deviceIds: string[];
  /** Descriptions in the question that fit no device, such as "garden camera". */
  unmatchedPhrases: string[];
  asksForCause: boolean;
  /** The question that this one follows up. */
  previousQuestion: string | null;
}

/** What a follow-up can refer to. */
export interface PreviousTurn {
  question: string;
  query: Query;
  /** The devices that the answer was about. */
  subjectDeviceIds: string[];
}

const CONTINUATION =
  /^(and|but|so|also|what about|how about)\b|^(why|how come|how so|which|where|when|since when|how long|really|what else|i do not (understand|get|follow)|how do you know|go on|simpler|shorter|again|(tell me |show me )?more|(can you |please )?(explain|elaborate)|details?|are you sure|what now|what next|then what)( \S+){0,2}$/;
const PRONOUN = /\b(it|its|that|this(?! week| morning| scan)|they|them|their|in there)\b/;
const CAUSE_QUESTION = /\b(why|how come|caus\w+|reason|evidence)\b/;
const DEMONSTRATIVE =
  /\b(those|these|(of|on|to|with|through|from|about) (it|them)|(that|this) (one|device|thing))\b/;

function mentionsWholeHome(terms: readonly Term[]): boolean {
  return terms.some(({ type }) => type === 'mesh' || type === 'vague_subject' || type === 'home');
}

/** Specific words decide the topics. Without any, the general word of highest precedence does. */
function findTopics(terms: readonly Term[]): Pick<Query, 'topics' | 'secondaryTopics'> {
  const topicTerms = terms.filter((term) => term.type === 'topic');
  const allTopics = TOPICS.filter((topic) => topicTerms.some((term) => term.topic === topic));
  const specificTopics = allTopics.filter((topic) =>
    topicTerms.some((term) => term.topic === topic && term.isSpecific),
  );
  const topics = specificTopics.length > 0 ? specificTopics : allTopics.slice(0, 1);
  return { topics, secondaryTopics: allTopics.filter((topic) => !topics.includes(topic)) };
}

function findDevices(
  terms: readonly Term[],
  index: DeviceIndex,
): Pick<Query, 'deviceIds' | 'unmatchedPhrases'> {
  const mentions = findMentions(terms);
  // In "which router does the hall sensor use", "router" is the answer and not a second subject.
  const subjects = mentions.some(isSpecificMention) ? mentions.filter(isSpecificMention) : mentions;
  const matches = subjects.map((mention) => ({ mention, ...matchMention(mention, index) }));
  return {
    deviceIds: listUnique(matches.flatMap((match) => match.deviceIds)),
    unmatchedPhrases: matches
      .filter((match) => !match.isExact)
      .map((match) => getMentionText(terms, match.mention)),
  };
}

/** Fills what a follow-up leaves out from the turn before it. */
function completeFollowUp(query: Query, previous: PreviousTurn, refersBack: boolean): Query {
  const { topics, deviceIds } = previous.query;
  // "Is that normal?" asks for no new kind of fact.
  const hasTopic = query.topics.some((topic) => topic !== 'health' || !refersBack);
  const hasSubject = query.deviceIds.length > 0 || query.unmatchedPhrases.length > 0;
  if (hasSubject) return hasTopic ? query : { ...query, topics };
  if (!hasTopic) return { ...previous.query, asksForCause: true };
  return {
    ...query,
    secondaryTopics: [...query.secondaryTopics, ...topics],
    deviceIds: refersBack && deviceIds.length === 0 ? previous.subjectDeviceIds : deviceIds,
  };
}

/** Returns null for a question that is not about the scan. */
export function interpretQuestion(
  report: ScanReport,
  question: string,
  previous: PreviousTurn | null,
): Query | null {
  const index = buildDeviceIndex(report.devices);
  const typedWords = splitWords(question.slice(0, MAX_QUESTION_LENGTH));
  const words = typedWords.map((word) => correctSpelling(word, index));
  const terms = parseTerms(words, index);
  // A correction can reveal a request ("trun on") or hide one ("blink" becomes "blind").
  if (isOffTopicRequest(terms) || isUnanswerableRequest(parseTerms(typedWords, index))) return null;

  const text = words.join(' ');
  const refersBack = DEMONSTRATIVE.test(text) || (PRONOUN.test(text) && !mentionsWholeHome(terms));
  const isFragment = terms.length === 1 && terms[0]?.type === 'topic';
  const continues = isFragment || (CONTINUATION.test(text) && !mentionsWholeHome(terms));
  const isFollowUp = previous !== null && (refersBack || continues);
  if (!hasScanEvidence(terms, isFollowUp)) return null;

  const query: Query = {
    ...findTopics(terms),
    ...findDevices(terms, index),
    asksForCause: CAUSE_QUESTION.test(text),
    previousQuestion: null,
  };
  return isFollowUp
    ? { ...completeFollowUp(query, previous, refersBack), previousQuestion: previous.question }
    : query;
}
