import type { SchoolDate } from '@nextbell/contract';
import { ROC_YEAR_OFFSET } from '@nextbell/contract/campus/calendar';
import { getTermNumber, getTermYear } from '@/features/grades';
import { sumCredits } from '@/shared/schedule/credits';
import type { AuditCourse } from './courses';
import type { Rules } from './rules';

const MIN_TERM_CREDITS = 9;
const MAX_TERM_CREDITS = 25;
const MIN_PACE_TERM_COUNT = 2;

export interface Projection {
  termId: string;
  /** A date in the month in which `termId` ends. */
  endDate: SchoolDate;
  /** The credits a term that the projection assumes. */
  creditsPerTerm: number;
  /** Null if the standard length of the programme is unknown. */
  lateTermCount: number | null;
}

/** Counts regular terms. A summer or winter session counts as the year's second term. */
function toTermIndex(termId: string): number {
  return getTermYear(termId) * 2 + Math.min(getTermNumber(termId), 2) - 1;
}

function toTermId(termIndex: number): string {
  return `${Math.floor(termIndex / 2)}-${(termIndex % 2) + 1}`;
}

/** The mean credits of the finished terms. Null until there are enough of them. */
function measurePace(courses: AuditCourse[]): number | null {
  const openTermIds = courses
    .filter(course => course.standing === 'inProgress')
    .map(course => course.termId);
  const finishedCourses = courses.filter(
    ({ standing, termId }) => standing === 'earned' && !openTermIds.includes(termId),
  );
  const termCount = new Set(finishedCourses.map(course => toTermIndex(course.termId))).size;
  return termCount < MIN_PACE_TERM_COUNT
    ? null
    : Math.round(sumCredits(finishedCourses) / termCount);
}

/**
 * Assumes that the current courses are passed, and then the student's pace so far. A student without
 * a pace is assumed to take the load that finishes on time. Never earlier than the standard term.
 */
export function projectGraduation(
  courses: AuditCourse[],
  rules: Rules,
  missingCredits: number,
  currentTermId: string,
): Projection {
  const enrolledIndexes = courses
    .filter(course => course.standing !== 'trial')
    .map(course => toTermIndex(course.termId));
  // A current term without courses can still take some of the missing credits.
  const lastUsedIndex = Math.max(toTermIndex(currentTermId) - 1, ...enrolledIndexes);
  const standardIndex = (rules.entryYear + rules.studyYears) * 2 - 1;
  const remainingTermCount = standardIndex - lastUsedIndex;
  const onTimeLoad = remainingTermCount > 0 ? Math.ceil(missingCredits / remainingTermCount) : 0;
  const pace = measurePace(courses) ?? onTimeLoad;
  const creditsPerTerm = Math.min(Math.max(pace, MIN_TERM_CREDITS), MAX_TERM_CREDITS);
  const termIndex = Math.max(
    lastUsedIndex + Math.ceil(missingCredits / creditsPerTerm),
    standardIndex,
  );

  const termId = toTermId(termIndex);
  const endYear = getTermYear(termId) + ROC_YEAR_OFFSET + 1;
  return {
    termId,
    endDate: `${endYear}-${getTermNumber(termId) === 1 ? '01' : '06'}-01`,
    creditsPerTerm,
    lateTermCount: rules.studyYears > 0 ? termIndex - standardIndex : null,
  };
}
