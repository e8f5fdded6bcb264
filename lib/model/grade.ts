/** Ordered from best to worst. */
export const GRADES = ['A', 'B', 'C', 'D', 'F'] as const;
export type Grade = (typeof GRADES)[number];

export const SUB_GRADE_KEYS = ['coverage', 'depth', 'linkQuality', 'partition'] as const;
export type SubGradeKey = (typeof SUB_GRADE_KEYS)[number];

/** A null sub-grade was not measured. */
export type SubGrades = Record<SubGradeKey, Grade | null>;

/** 0 for A up to 4 for F. */
export function getGradeRank(grade: Grade): number {
  return GRADES.indexOf(grade);
}
