import { type Grade, GRADES } from '@/lib/model/grade';

import { THRESHOLDS } from '../thresholds';

/** `minimums` are the lowest values that earn A, B, C and D. */
export function gradeByMinimum(value: number, minimums: readonly number[]): Grade {
  return GRADES[minimums.findIndex((minimum) => value >= minimum)] ?? 'F';
}

/** `maximums` are the highest values that earn A, B, C and D. */
export function gradeByMaximum(value: number, maximums: readonly number[]): Grade {
  return GRADES[maximums.findIndex((maximum) => value <= maximum)] ?? 'F';
}

export function gradeScore(score: number): Grade {
  return gradeByMinimum(score, THRESHOLDS.minScoreByGrade);
}
