import { splitTerms, type Term } from '../language/terms';
import { isBreak } from '../language/words';
import { isOffTopicRequest, reportsFault } from './off-topic-requests';
import { formatTaggedText } from './patterns';

/** Evidence that the subject is the user's mesh: bare, after "which" or "any", after "my" or "the". */
const SUBJECT_WEIGHTS: Partial<Record<Term['type'], Record<Definiteness, number>>> = {
  name: { bare: 4, quantified: 4, definite: 4 },
  mesh: { bare: 1, quantified: 3, definite: 3 },
  kind: { bare: 0, quantified: 1, definite: 2 },
  name_part: { bare: 0, quantified: 1, definite: 1 },
  vague_subject: { bare: 0, quantified: 1.5, definite: 1.5 },
  room: { bare: 1, quantified: 1, definite: 1 },
  home: { bare: 0, quantified: 0, definite: 1 },
};
/** "Where do I start?" and follow-ups name no subject, and in this chat they mean the scan. */
const IMPLIED_SUBJECT_WEIGHT = 0.5;
/** A question about interference rightly names something that the scan does not hold. */
const INTERFERENCE_WEIGHT = 3.5;
const SPECIFIC_TOPIC_WEIGHT = 2;
const GENERAL_TOPIC_WEIGHT = 1;
/** A fault reported of a definite device is what the assistant is for. */
const FAULT_REPORT_BONUS = 1;

const FOREIGN_WORD_PENALTY = 4;
const UNKNOWN_SUBJECT_PENALTY = 3;
const UNKNOWN_NOUN_PENALTY = 2;
const UNKNOWN_WORD_PENALTY = 1;
/** A long, chatty question about a device stays in scope however many of its words are unknown. */
const MAX_UNKNOWN_PENALTY = 3;
/** One clause with this margin puts a question in scope, whatever story the others tell. */
const MIN_CLAUSE_MARGIN = 2.5;

type Definiteness = 'bare' | 'quantified' | 'definite';

const DEFINITE_WORD = /^(my|our|the|this|that|these|those)$/;
const QUANTIFIER = /^(which|what|any|all|every|each|some|how many|anything|everything|nothing)$/;
const FUNCTION_WORD = /^(an?|is|are|was|do|does|of|in|on|at|to|for|with|and|or|about|[.,])$/;
const MAX_MODIFIER_COUNT = 3;

const SMALL_TALK = /\b(you|u|your)\b|^\S*( \S+)?$/;
const SUBJECT_POSITION = /\b(my|our|how (to|(do|can|should) (i|you|we)))$/;
const NOUN_POSITION = /(\b(the|an?|of|for|in|at|about|with|from)|#room|\ban? \w+)$/;

/** Read from the word that starts the noun phrase of the term at `index`. */
function findDefiniteness(terms: readonly Term[], index: number): Definiteness {
  for (const term of terms.slice(Math.max(0, index - MAX_MODIFIER_COUNT), index + 1).reverse()) {
    if (term.type === 'room' || DEFINITE_WORD.test(term.text)) return 'definite';
    if (QUANTIFIER.test(term.text)) return 'quantified';
    if (FUNCTION_WORD.test(term.text)) break;
  }
  return 'bare';
}

function weighSubject(term: Term, index: number, terms: readonly Term[]): number {
  const type = /\bscan$/.test(term.text) ? 'mesh' : term.type;
  return SUBJECT_WEIGHTS[type]?.[findDefiniteness(terms, index)] ?? 0;
}

function weighTopic(term: Term): number {
  if (term.type !== 'topic') return 0;
  if (term.text.startsWith('interfer')) return INTERFERENCE_WEIGHT;
  return term.isSpecific ? SPECIFIC_TOPIC_WEIGHT : GENERAL_TOPIC_WEIGHT;
}

/** An unknown word costs more as a noun, and most as the subject: "my toaster", "how to recycle". */
function getUnknownPenalty(term: Term, index: number, terms: readonly Term[]): number {
  if (term.type !== 'unknown') return 0;
  const precedingText = formatTaggedText(terms.slice(0, index));
  if (SUBJECT_POSITION.test(precedingText)) return UNKNOWN_SUBJECT_PENALTY;
  const isAdjective = /\ban?$/.test(precedingText) && terms[index + 1]?.type === 'topic';
  return NOUN_POSITION.test(precedingText) && !isAdjective
    ? UNKNOWN_NOUN_PENALTY
    : UNKNOWN_WORD_PENALTY;
}

/** The best subject and topic, less the words that neither the lexicon nor the scan accounts for. */
function computeMargin(terms: readonly Term[], hasImpliedSubject: boolean): number {
  const subjectWeight = Math.max(0, ...terms.map(weighSubject));
  const topicWeight = Math.max(0, ...terms.map(weighTopic));
  const hasDefiniteDevice = terms.some(
    ({ type }, index) =>
      (type === 'kind' || type === 'name_part') && findDefiniteness(terms, index) === 'definite',
  );
  const bonus = hasDefiniteDevice && reportsFault(terms) ? FAULT_REPORT_BONUS : 0;
  const evidence = subjectWeight + topicWeight + bonus;

  const unknownPenalty = terms.map(getUnknownPenalty).reduce((sum, penalty) => sum + penalty, 0);
  const foreignCount = terms.filter((term) => term.type === 'foreign').length;
  const penalty =
    foreignCount * FOREIGN_WORD_PENALTY + Math.min(unknownPenalty, MAX_UNKNOWN_PENALTY);
  return Math.max(evidence, hasImpliedSubject ? IMPLIED_SUBJECT_WEIGHT : 0) - penalty;
}

/** Off-topic subjects cannot be listed, but the scan's own can, so unknown words count against. */
export function isInScope(terms: readonly Term[], isFollowUp: boolean): boolean {
  if (isOffTopicRequest(terms)) return false;
  const hasImpliedSubject = isFollowUp || !SMALL_TALK.test(formatTaggedText(terms));
  return (
    computeMargin(terms, hasImpliedSubject) > 0 ||
    splitTerms(terms, isBreak).some((clause) => computeMargin(clause, false) >= MIN_CLAUSE_MARGIN)
  );
}
