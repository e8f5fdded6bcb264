import { distance } from 'fastest-levenshtein';

const KEYBOARD_ROWS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'];

export type TypoTest = (typed: string, intended: string) => boolean;

function findFirstDifference(typed: string, intended: string): number {
  return typed.split('').findIndex((letter, index) => letter !== intended[index]);
}

function locateKey(letter: string): { row: number; column: number } {
  const row = KEYBOARD_ROWS.findIndex((keys) => keys.includes(letter));
  return { row, column: KEYBOARD_ROWS[row]?.indexOf(letter) ?? NaN };
}

/** True for the same key too. */
function areAdjacentKeys(firstLetter = ' ', secondLetter = ' '): boolean {
  const first = locateKey(firstLetter);
  const second = locateKey(secondLetter);
  return Math.abs(first.row - second.row) <= 1 && Math.abs(first.column - second.column) <= 1;
}

export const isOneEdit: TypoTest = (typed, intended) => distance(typed, intended) === 1;

export const isTwoEdits: TypoTest = (typed, intended) => distance(typed, intended) === 2;

export const isOmission: TypoTest = (typed, intended) =>
  intended.length > typed.length && isOneEdit(typed, intended);

export const isTransposition: TypoTest = (typed, intended) => {
  if (typed.length !== intended.length) return false;
  const index = findFirstDifference(typed, intended);
  const swapped = typed.charAt(index + 1) + typed.charAt(index);
  return typed.slice(0, index) + swapped + typed.slice(index + 2) === intended;
};

/** A neighbouring key was hit in place of, or as well as, the intended one. */
export const isAdjacentKeyTypo: TypoTest = (typed, intended) => {
  if (intended.length > typed.length || !isOneEdit(typed, intended)) return false;
  const index = findFirstDifference(typed, intended);
  return (
    areAdjacentKeys(typed[index], intended[index]) ||
    (typed.length > intended.length && areAdjacentKeys(typed[index], intended[index - 1]))
  );
};
