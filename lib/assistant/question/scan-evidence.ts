import { reportsFault } from './off-topic-requests';
import { formatTaggedText } from './patterns';
import { splitTerms, type Term } from '../language/terms';
import { isBreak } from '../language/words';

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
const DESCRIBED_DEVICE_BONUS = 1;

const FOREIGN_WORD_PENALTY = 4;
const UNKNOWN_SUBJECT_PENALTY = 3;
const UNKNOWN_NOUN_PENALTY = 2;
const UNKNOWN_WORD_PENALTY = 1;
/** A long question about a device stays in scope however many of its words are unknown. */
const MAX_UNKNOWN_PENALTY = 3;
const DECISIVE_CLAUSE_MARGIN = 2.5;

type Definiteness = 'bare' | 'quantified' | 'definite';

const DEFINITE_WORD = /^(my|our|the|this|that|these|those)$/;
const QUANTIFIER =
  /^(which|what|any|all|every|each|some|how many|anything|everything|nothing|stuff)$/;
const FUNCTION_WORD = /^(an?|is|are|was|do|does|of|in|on|at|to|for|with|and|or|about|[.,])$/;
const MAX_MODIFIER_COUNT = 3;

/** A question of three words or more that does not address the assistant. */
const OPEN_QUESTION =
  /^(?!.*\b(you|u|your)\b)((so|ok|and|but|hi|hey|please|,) )*(what|which|who|where|why|how|is|are|am|was|did|do|does|has|have|should|can|any|tell|show|give|explain)( \S+){2}/;
/** Stems of topic words that also name something of the user's. */
const TOPIC_NOUN = /^(link|signal|connect|grade|coverag|rout)$/;
const SUBJECT_POSITION = /\b(my|our|how (to|(do|can|should) (i|you|we)))$/;
const NOUN_POSITION =
  /(^|^(why )?(is|are|does|has|did)|\b(the|an?|of|for|in|at|about|with|from)|#room|\ban? \w+)$/;

/** Read from the word that starts the noun phrase of the term at `index`. */
function findDefiniteness(terms: readonly Term[], index: number): Definiteness {
  for (const term of terms.slice(Math.max(0, index - MAX_MODIFIER_COUNT), index + 1).reverse()) {
    if (term.type === 'room' || DEFINITE_WORD.test(term.text)) return 'definite';
    if (QUANTIFIER.test(term.text)) return 'quantified';
    if (FUNCTION_WORD.test(term.text)) break;
  }
  return 'bare';
}

function getSubjectType({ type, text, stem }: Term): Term['type'] {
  if (/\bscan$/.test(text)) return 'mesh';
  return TOPIC_NOUN.test(stem) ? 'vague_subject' : type;
}

function weighSubject(term: Term, index: number, terms: readonly Term[]): number {
  return SUBJECT_WEIGHTS[getSubjectType(term)]?.[findDefiniteness(terms, index)] ?? 0;
}

function weighTopic(term: Term): number {
  if (term.type !== 'topic') return 0;
  if (term.text.startsWith('interfer')) return INTERFERENCE_WEIGHT;
  return term.isSpecific ? SPECIFIC_TOPIC_WEIGHT : GENERAL_TOPIC_WEIGHT;
}

/** In "my calls keep dropping", a word that is otherwise neutral names the subject. */
function isPossessedSubject(terms: readonly Term[], index: number): boolean {
  return (
    terms[index]?.type === 'neutral' &&
    terms[index - 1]?.text === 'my' &&
    /^(is|are|keeps?|will|does)$/.test(terms[index + 1]?.text ?? '')
  );
}

/** An unknown word costs more as a noun, and most as the subject: "my toaster", "how to recycle". */
function getUnknownPenalty(term: Term, index: number, terms: readonly Term[]): number {
  if (term.type !== 'unknown' && !isPossessedSubject(terms, index)) return 0;
  const precedingText = formatTaggedText(terms.slice(0, index));
  if (SUBJECT_POSITION.test(precedingText)) return UNKNOWN_SUBJECT_PENALTY;
  const isAdjective = /\ban?$/.test(precedingText) && terms[index + 1]?.type === 'topic';
  return NOUN_POSITION.test(precedingText) && !isAdjective
    ? UNKNOWN_NOUN_PENALTY
    : UNKNOWN_WORD_PENALTY;
}

/** A definite device counts for more when it is given a room or a fault. */
function getDeviceBonus(terms: readonly Term[]): number {
  const hasDefiniteDevice = terms.some(
    ({ type }, index) =>
      (type === 'kind' || type === 'name_part') && findDefiniteness(terms, index) === 'definite',
  );
  const hasRoom = terms.some((term) => term.type === 'room');
  return hasDefiniteDevice && (hasRoom || reportsFault(terms)) ? DESCRIBED_DEVICE_BONUS : 0;
}

/** The best subject and topic, less the words that neither the lexicon nor the scan accounts for. */
function computeMargin(terms: readonly Term[], minEvidence: number): number {
  const subjectWeight = Math.max(0, ...terms.map(weighSubject)) + getDeviceBonus(terms);
  const topicWeight = Math.max(0, ...terms.map(weighTopic));
  const unknownPenalty = terms.map(getUnknownPenalty).reduce((sum, penalty) => sum + penalty, 0);
  const foreignCount = terms.filter((term) => term.type === 'foreign').length;
  const penalty =
    foreignCount * FOREIGN_WORD_PENALTY + Math.min(unknownPenalty, MAX_UNKNOWN_PENALTY);
  return Math.max(subjectWeight + topicWeight, minEvidence) - penalty;
}

function isClauseBoundary(word: string): boolean {
  return isBreak(word) || /^(since|before|after|because|but|while|whenever)$/.test(word);
}

function hasImpliedSubject(terms: readonly Term[]): boolean {
  return terms.some((term) => term.type === 'kind') || OPEN_QUESTION.test(formatTaggedText(terms));
}

/** Off-topic subjects cannot be listed, but the scan's own can, so unknown words count against. */
export function hasScanEvidence(terms: readonly Term[], isFollowUp: boolean): boolean {
  const minEvidence = isFollowUp || hasImpliedSubject(terms) ? IMPLIED_SUBJECT_WEIGHT : 0;
  if (computeMargin(terms, minEvidence) > 0) return true;

  // One in-scope clause is sufficient.
  const hasOtherSubject = terms.some(
    (term, index) =>
      term.type === 'foreign' || getUnknownPenalty(term, index, terms) >= UNKNOWN_NOUN_PENALTY,
  );
  const minMargin = hasOtherSubject ? DECISIVE_CLAUSE_MARGIN : GENERAL_TOPIC_WEIGHT;
  return splitTerms(terms, isClauseBoundary).some(
    (clause) => computeMargin(clause, 0) >= minMargin,
  );
}
