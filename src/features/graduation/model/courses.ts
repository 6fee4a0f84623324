import type { Course } from '@nextbell/contract';
import { getCourseKey, type CatalogEntries } from '@nextbell/contract/grades';
import { groupBy, uniqBy } from 'es-toolkit/array';
import { completesCourse, earnsCredits, getTermNumber, type Attempt } from '@/features/grades';
import { sortBy } from '@/shared/collections';
import type { Rules } from './rules';
import type { AuditSettings } from './settings';

/** From the most certain to the least. */
export const STANDINGS = ['earned', 'inProgress', 'trial'] as const;
export type Standing = (typeof STANDINGS)[number];

/** A course's group is one of these, or the id of a general-education field. */
export const FIXED_GROUPS = ['required', 'elective', 'free', 'uncounted'] as const;

export interface TakenCourse extends Omit<Attempt, 'category' | 'midterm' | 'final'> {
  isGeneralEducation: boolean;
  standing: Standing;
}

export interface AuditCourse extends TakenCourse {
  group: string;
}

export interface CourseSources {
  attempts: Attempt[];
  /** This term's timetable, because the grades page may list a course only once it has a mark. */
  enrolledCourses: readonly Course[];
  trialCourses: readonly Course[];
  /** Entries for `enrolledCourses` and `trialCourses`. */
  catalog: CatalogEntries;
}

function fromAttempt(attempt: Attempt): TakenCourse[] {
  const isCompleted = completesCourse(attempt.final);
  if (!isCompleted && attempt.final.kind !== 'pending') return [];
  return [
    {
      ...attempt,
      credits: isCompleted && !earnsCredits(attempt.final) ? 0 : attempt.credits,
      isGeneralEducation: attempt.category === 'genEd',
      standing: isCompleted ? 'earned' : 'inProgress',
    },
  ];
}

function fromCourse(
  attemptsByKey: Map<string, Attempt[]>,
  catalog: CatalogEntries,
  course: Course,
  standing: Standing,
): TakenCourse[] {
  const { termId, name, credits, category } = course;
  const key = getCourseKey(name);
  const sameNameAttempts = attemptsByKey.get(key) ?? [];
  if (sameNameAttempts.some(attempt => attempt.termId === termId)) return [];
  const isYearLong = sameNameAttempts.some(attempt => attempt.subjectId !== key);
  const catalogEntry = catalog[key] ?? null;
  return [
    {
      subjectId: isYearLong ? `${key}/${getTermNumber(termId)}` : key,
      termId,
      name,
      nameEn: catalogEntry?.nameEn ?? null,
      credits,
      isRequired: category === 'required',
      isGeneralEducation: category === 'genEd',
      catalogEntry,
      standing,
    },
  ];
}

/** Every passed, current and trial course, repeats included. */
export function listTakenCourses(sources: CourseSources): TakenCourse[] {
  const { attempts, catalog } = sources;
  const attemptsByKey = new Map(
    Object.entries(groupBy(attempts, ({ name }) => getCourseKey(name))),
  );
  return [
    ...attempts.flatMap(fromAttempt),
    ...sources.enrolledCourses.flatMap(course =>
      fromCourse(attemptsByKey, catalog, course, 'inProgress'),
    ),
    ...sources.trialCourses.flatMap(course => fromCourse(attemptsByKey, catalog, course, 'trial')),
  ];
}

function classifyCourse(course: TakenCourse, rules: Rules): string {
  const key = getCourseKey(course.name);
  const listedCourse = rules.requiredCourses.find(({ keys }) => keys.includes(key));
  if (listedCourse) return listedCourse.group;
  if (course.credits === 0) return 'uncounted';

  const { category = '', isOwnDepartment = false } = course.catalogEntry ?? {};
  // A curriculum lists its required courses; without one, the school's 必修 mark decides.
  const isRequired = course.isRequired && !rules.curriculum;
  if (isOwnDepartment) return isRequired ? 'required' : 'elective';
  const field = rules.generalFields.find(({ name }) => category.includes(name.zh));
  if (field) return field.id;
  if (course.isGeneralEducation) return 'uncounted';
  return isRequired ? 'required' : 'free';
}

export function listGroups(rules: Rules): string[] {
  const [required, elective, ...otherGroups] = FIXED_GROUPS;
  return [required, elective, ...rules.generalFields.map(field => field.id), ...otherGroups];
}

/** Counts each course once, in its most certain standing, and in exactly one group. */
export function assignGroups(
  courses: TakenCourse[],
  rules: Rules,
  settings: AuditSettings,
): AuditCourse[] {
  const groups = listGroups(rules);
  const byCertainty = sortBy(courses, course => STANDINGS.indexOf(course.standing));
  return uniqBy(byCertainty, course => course.subjectId).map(course => {
    const chosenGroup = groups.find(group => group === settings.groupBySubjectId[course.subjectId]);
    return { ...course, group: chosenGroup ?? classifyCourse(course, rules) };
  });
}
