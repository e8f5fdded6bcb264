import type { Term } from '../language/terms';

const NUMBER_WORDS = new Map(
  Object.entries({
    zero: '0',
    two: '2',
    twice: '2 times',
    three: '3',
    four: '4',
    five: '5',
    six: '6',
    seven: '7',
    eight: '8',
    nine: '9',
    ten: '10',
    eleven: '11',
    twelve: '12',
  }),
);
/** No fact spells these out, so each is a figure that the context lacks. */
const LARGE_NUMBER_WORD =
  /\b(?:(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|dozens?|hundreds?|thousands?|half)\b/g;
/** Elsewhere, "one" is more often a pronoun than a count. */
const COUNT_OF_ONE = /\bone(?= (?:device|problem|warning|hop|change)\b)/g;

const LABEL = '(?:\\b(score|channel|of)(?: is| of| your| these| the)? )?';
const UNIT = '(?: ?(dbm|percent|hop|second|minute|hour|day|week|month|year|time))?';
const STATE =
  '(?=(?:(?: of(?: \\w+)? \\d+)?(?: devices?)?(?: is| are)?(?: \\w+ly)? (offline|online))?)';
const NUMBER = new RegExp(`${LABEL}(\\d+(?:\\.\\d+)*)${UNIT}${STATE}`, 'g');
const GRADE =
  /\b(?:(mesh )?(?:graded?(?: is| of)?(?: an?)?|an) ([abcdf])|(?:from|to) (a)(?= to|$| [.,])|([bcdf]))\b/g;

function formatNumber([, label, value, unit, state]: RegExpMatchArray): string {
  if (unit) return `${value} ${unit}`;
  if (label) return `${label} ${value}`;
  return state ? `${state} ${value}` : `${value}`;
}

function formatGrade([, mesh = '', ...letters]: RegExpMatchArray): string {
  return `${mesh}grade ${letters.find(Boolean)}`;
}

/** Figures with their unit or label, such as "91 dbm", "of 40" and "grade b". Signs are ignored. */
export function listFigures(terms: readonly Term[]): string[] {
  const text = terms
    .map((term) => (term.type === 'name' ? '#' : (NUMBER_WORDS.get(term.text) ?? term.text)))
    .join(' ')
    .replace(COUNT_OF_ONE, '1');
  return [
    ...[...text.matchAll(NUMBER)].map(formatNumber),
    ...[...text.matchAll(GRADE)].map(formatGrade),
    ...(text.match(LARGE_NUMBER_WORD) ?? []),
  ];
}

/** A reply may drop the label of a fact's figure or add "of" to a count, but not change a unit. */
export function isSameFigure(replyFigure: string, factFigure: string): boolean {
  return (
    replyFigure === factFigure ||
    replyFigure === `of ${factFigure}` ||
    replyFigure === factFigure.replace(/^(score|channel|offline|online|mesh) /, '')
  );
}
