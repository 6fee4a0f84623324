import type { LocalizedText } from '@nextbell/contract';
import { getCourseKey } from '@nextbell/contract/grades';
import { isOutstanding, type Audit, type CourseRequirement } from './audit';
import type { CreditCategory } from './rules';

interface CreditGap {
  /** After the earned and the current courses. */
  missing: number;
  /** The part of `missing` that the trial courses would fill. */
  trial: number;
}

/** What the student still needs, assuming that the current courses are passed. */
export interface GraduationGaps {
  total: CreditGap;
  categories: (CreditGap & { category: CreditCategory })[];
  /** General-education fields. */
  fields: (CreditGap & { name: LocalizedText })[];
  /** Required courses, with standing `missing` or `trial`. */
  courses: CourseRequirement[];
}

export function listGaps({ total, categories, fields, requirements }: Audit): GraduationGaps {
  return {
    total,
    categories: categories.filter(({ missing }) => missing > 0),
    fields: fields
      .filter(({ missing }) => missing > 0)
      .map(({ field, missing, trial }) => ({ name: field.name, missing, trial })),
    courses: requirements.filter(isOutstanding),
  };
}

/** Which gap an offering would fill. `category` is the school's text, e.g. 藝術與美感領域. */
export function findFilledGap(
  gaps: GraduationGaps,
  offering: { name: string; category: string },
): 'course' | 'field' | null {
  const key = getCourseKey(offering.name);
  if (gaps.courses.some(course => course.keys.includes(key))) return 'course';
  return gaps.fields.some(field => offering.category.includes(field.name.zh)) ? 'field' : null;
}
