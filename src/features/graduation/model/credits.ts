import { LANGUAGE_FIELD_ID, type GeneralField } from '@nextbell/contract/campus/curricula';
import { sumBy } from 'es-toolkit/math';
import { sumCredits } from '@/shared/schedule/credits';
import type { AuditCourse } from './courses';
import { CREDIT_CATEGORIES, type CreditCategory, type Rules } from './rules';

/** `earned + inProgress + missing` equals `target`. `trial` is the part of `missing` that is planned. */
export interface CreditProgress {
  target: number;
  earned: number;
  inProgress: number;
  trial: number;
  missing: number;
}

export interface CreditSummary {
  total: CreditProgress;
  /** Only the categories that the rules ask credits of. */
  categories: (CreditProgress & { category: CreditCategory })[];
  fields: (CreditProgress & { field: GeneralField })[];
}

function sumGroup(courses: AuditCourse[], group: string): number {
  return sumCredits(courses.filter(course => course.group === group));
}

function countFieldCredits(courses: AuditCourse[], field: GeneralField): number {
  return Math.min(sumGroup(courses, field.id), field.credits);
}

function countGeneralCredits(courses: AuditCourse[], rules: Rules): number {
  const surplus = sumBy(
    rules.generalFields.filter(field => field.id !== LANGUAGE_FIELD_ID),
    field => sumGroup(courses, field.id) - countFieldCredits(courses, field),
  );
  const fieldCredits = sumBy(rules.generalFields, field => countFieldCredits(courses, field));
  return fieldCredits + Math.min(surplus, rules.flexibleGeneralCredits);
}

/** Surplus required credits count as electives, and surplus electives as free credits. */
function allocateCredits(courses: AuditCourse[], rules: Rules): Record<CreditCategory, number> {
  const targets = rules.creditsByCategory;
  const requiredPool = sumGroup(courses, 'required');
  const required = Math.min(requiredPool, targets.required);
  const electivePool = sumGroup(courses, 'elective') + requiredPool - required;
  const elective = Math.min(electivePool, targets.elective);
  const free = Math.min(sumGroup(courses, 'free') + electivePool - elective, targets.free);
  return { required, elective, free, genEd: countGeneralCredits(courses, rules) };
}

export function summarizeCredits(courses: AuditCourse[], rules: Rules): CreditSummary {
  const earnedCourses = courses.filter(course => course.standing === 'earned');
  const enrolledCourses = courses.filter(course => course.standing !== 'trial');

  function measureProgress(
    target: number,
    countCredits: (subset: AuditCourse[]) => number,
  ): CreditProgress {
    const earned = countCredits(earnedCourses);
    const expected = countCredits(enrolledCourses);
    return {
      target,
      earned,
      inProgress: expected - earned,
      trial: countCredits(courses) - expected,
      missing: target - expected,
    };
  }

  return {
    total: measureProgress(rules.totalCredits, subset =>
      sumBy(Object.values(allocateCredits(subset, rules)), credits => credits),
    ),
    categories: CREDIT_CATEGORIES.map(category => ({
      category,
      ...measureProgress(
        rules.creditsByCategory[category],
        subset => allocateCredits(subset, rules)[category],
      ),
    })).filter(({ target }) => target > 0),
    fields: rules.generalFields.map(field => ({
      field,
      ...measureProgress(field.credits, subset => countFieldCredits(subset, field)),
    })),
  };
}
