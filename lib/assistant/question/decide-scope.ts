import { splitTerms, type Term } from '../language/terms';
import { isBreak } from '../language/words';
import { isOffTopicRequest } from './off-topic-requests';
import { createMatcher, formatTaggedText } from './patterns';

/** Evidence that the subject is the user's mesh, without and with a word such as "my" or "the". */
const SUBJECT_WEIGHTS: Partial<Record<Term['type'], [bare: number, definite: number]>> = {
  name: [4, 4],
  mesh: [1.5, 3],
  kind: [1, 3],
  name_part: [0, 2],
  vague_subject: [1.5, 1.5],
  room: [1, 1],
  home: [0, 1],
};
/** A weaker subject needs a topic, or a question that asks after it. */
const MIN_STANDALONE_SUBJECT_WEIGHT = 3;
const FOLLOW_UP_WEIGHT = 1;
const SPECIFIC_TOPIC_WEIGHT = 2;
const GENERAL_TOPIC_WEIGHT = 1;

const FOREIGN_WORD_PENALTY = 3;
const UNKNOWN_TASK_PENALTY = 3;
const UNKNOWN_SUBJECT_PENALTY = 2;
const UNKNOWN_WORD_PENALTY = 1;
/** A long, chatty question about a device stays in scope however many of its words are unknown. */
const MAX_UNKNOWN_PENALTY = 3;
/** One clause with this margin puts a question in scope, whatever story the others tell. */
const MIN_CLAUSE_MARGIN = 2.5;

const DETERMINER = /^(my|our|the|which|what|any|all|every|each|this|that|these|those|how many)$/;
const FUNCTION_WORD = /^(an?|is|are|was|do|does|of|in|on|at|to|for|with|and|or|about|[.,])$/;
const MAX_MODIFIER_COUNT = 3;

const isOpenInquiry = createMatcher([
  '^(?:the |my )?\\S*#\\w+(?: \\S*#\\w+| \\d+)*$|^(?:devices|mesh|network)$',
  'how (?:is|are|about)|(?:me|what) about|what is (?:in|with)|check|show|(?:i|we) (?:have|got|need)',
  '^(?:is |has |does )?(?:anything|everything|something)|another|enough',
]);

/** Whether a determiner or a room starts the noun phrase that holds the term at `index`. */
function isDefinite(terms: readonly Term[], index: number): boolean {
  const preceding = terms.slice(Math.max(0, index - MAX_MODIFIER_COUNT), index).reverse();
  const boundary = preceding.find(
    ({ type, text }) => type === 'room' || DETERMINER.test(text) || FUNCTION_WORD.test(text),
  );
  return boundary !== undefined && !FUNCTION_WORD.test(boundary.text);
}

function weighSubject(term: Term, index: number, terms: readonly Term[]): number {
  const [bareWeight, definiteWeight] = SUBJECT_WEIGHTS[term.type] ?? [0, 0];
  return isDefinite(terms, index) ? definiteWeight : bareWeight;
}

function weighTopic(term: Term): number {
  if (term.type !== 'topic') return 0;
  return term.isSpecific ? SPECIFIC_TOPIC_WEIGHT : GENERAL_TOPIC_WEIGHT;
}

/** An unknown word costs more as the subject ("my toaster") or the task ("how do I recycle"). */
function getUnknownPenalty(term: Term, index: number, terms: readonly Term[]): number {
  if (term.type !== 'unknown') return 0;
  const precedingText = formatTaggedText(terms.slice(0, index));
  if (/\bhow (to|(do|can|should) (i|you|we))$/.test(precedingText)) return UNKNOWN_TASK_PENALTY;
  return /(\b(my|our|the|an?)|#room)$/.test(precedingText)
    ? UNKNOWN_SUBJECT_PENALTY
    : UNKNOWN_WORD_PENALTY;
}

/** The best subject and topic, less the words that neither the lexicon nor the scan accounts for. */
function computeMargin(terms: readonly Term[], isFollowUp: boolean): number {
  const topicWeight = Math.max(0, ...terms.map(weighTopic));
  const subjectWeight = Math.max(isFollowUp ? FOLLOW_UP_WEIGHT : 0, ...terms.map(weighSubject));
  const isQuestion =
    isFollowUp ||
    topicWeight > 0 ||
    subjectWeight >= MIN_STANDALONE_SUBJECT_WEIGHT ||
    isOpenInquiry(formatTaggedText(terms));
  if (!isQuestion) return 0;

  const unknownPenalty = terms.map(getUnknownPenalty).reduce((sum, penalty) => sum + penalty, 0);
  const foreignCount = terms.filter((term) => term.type === 'foreign').length;
  const penalty =
    foreignCount * FOREIGN_WORD_PENALTY + Math.min(unknownPenalty, MAX_UNKNOWN_PENALTY);
  return subjectWeight + topicWeight - penalty;
}

/** Off-topic subjects cannot be listed, but the scan's own can, so unknown words count against. */
export function isInScope(terms: readonly Term[], isFollowUp: boolean): boolean {
  if (isOffTopicRequest(terms)) return false;
  return (
    computeMargin(terms, isFollowUp) > 0 ||
    splitTerms(terms, isBreak).some((clause) => computeMargin(clause, false) >= MIN_CLAUSE_MARGIN)
  );
}
