import type { LocalizedText } from '@nextbell/contract';
import { isOutstanding, type Audit, type CourseRequirement } from './audit';
import type { CreditCategory } from './rules';

export interface CreditGap {
  /** After the earned and the current courses. */
  missing: number;
  /** The part of `missing` that the trial courses would fill. */
  trial: number;
}

/** What the student still needs, assuming that the current courses are passed. */
export interface GraduationGaps {
  categories: (CreditGap & { category: CreditCategory })[];
  /** General-education fields. */
  fields: (CreditGap & { name: LocalizedText })[];
  /** Required courses, with standing `missing` or `trial`. */
  courses: CourseRequirement[];
  /** Passed and current courses. Taking one again fills no gap. */
  countedSubjectIds: ReadonlySet<string>;
}

export function listGaps({ categories, fields, requirements, courses }: Audit): GraduationGaps {
  const countedCourses = courses.filter(course => course.standing !== 'trial');
  return {
    categories: categories.filter(({ missing }) => missing > 0),
    fields: fields
      .filter(({ missing }) => missing > 0)
      .map(({ field, missing, trial }) => ({ name: field.name, missing, trial })),
    courses: requirements.filter(isOutstanding),
    countedSubjectIds: new Set(countedCourses.map(course => course.subjectId)),
  };
}
