import { normalizeText } from '@nextbell/contract';
import { countSeatsLeft, type Offering } from '@nextbell/contract/offerings';
import { sortBy } from '@/shared/collections';
import { listClashingCourses } from '@/shared/schedule/clashes';
import { findTightCampusChange } from './campusChanges';
import type { Plan } from './plan';

/** Each penalty outweighs all the smaller ones together. */
const PENALTY = { tightCampusChange: 8, full: 4, otherCategory: 2, otherClass: 1 };

function isSameSubject(first: Offering, second: Offering): boolean {
  const hasSameCredits =
    first.credits === second.credits || !first.hasKnownCredits || !second.hasKnownCredits;
  return hasSameCredits && normalizeText(first.name) === normalizeText(second.name);
}

/** The best other section of `course` that has a fixed time and clashes with nothing else in `plan`. */
export function findAlternativeSection(
  plan: Plan,
  course: Offering,
  offerings: readonly Offering[],
): Offering | null {
  const remainingPlan = { ...plan, courses: plan.courses.filter(({ id }) => id !== course.id) };
  const excludedIds = new Set([course, ...plan.courses].map(({ id }) => id));
  const candidates = offerings.filter(
    section =>
      !excludedIds.has(section.id) &&
      !section.isCancelled &&
      section.slots.length > 0 &&
      isSameSubject(section, course) &&
      listClashingCourses(section, remainingPlan.courses).length === 0,
  );
  const getPenalty = (section: Offering): number =>
    (findTightCampusChange(remainingPlan, section) ? PENALTY.tightCampusChange : 0) +
    (countSeatsLeft(section) === 0 ? PENALTY.full : 0) +
    (section.categoryName === course.categoryName ? 0 : PENALTY.otherCategory) +
    (section.className === course.className ? 0 : PENALTY.otherClass);
  return sortBy(candidates, getPenalty)[0] ?? null;
}
