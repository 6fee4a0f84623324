import { instantSchema, termIdSchema, type Instant } from '@nextbell/contract';
import {
  gradeReportSchema,
  isBlankMark,
  type GradeReport,
  type TermGrades,
} from '@nextbell/contract/grades';
import * as z from 'zod/mini';
import { sortBy, uniqueBy } from '@/shared/collections';
import { getTermRank } from './terms';

const STUDY_YEAR_NUMERALS = '一二三';
const MAX_SUSPENSION_YEARS = 2;
/** Four years, two of extension and two of suspension, the current one included. */
const MAX_ENROLLED_YEARS = 8;

/** All reports so far, merged. */
export const gradeHistorySchema = z.extend(gradeReportSchema, {
  /** When a refresh last found a mark that the phone had not seen. */
  lastNewMark: z.nullable(z.object({ termId: termIdSchema, foundAt: instantSchema })),
});
export type GradeHistory = z.infer<typeof gradeHistorySchema>;

/** No page states the entry year, so the search is bounded by the year in a class name like 資科系三. */
export function getEarliestEntryYear(className: string, currentYear: number): number {
  const numeral = /([一二三四])[^一二三四]*$/.exec(className)?.[1] ?? '四';
  const completedYears = STUDY_YEAR_NUMERALS.indexOf(numeral);
  if (completedYears < 0) return currentYear - MAX_ENROLLED_YEARS + 1;
  return currentYear - completedYears - MAX_SUSPENSION_YEARS;
}

function listMarkKeys(term: TermGrades | undefined): string[] {
  return (term?.courses ?? []).flatMap(course =>
    (['midterm', 'final'] as const)
      .filter(column => !isBlankMark(course[column]))
      .map(column => [course.name, column, course[column]].join('/')),
  );
}

export function mergeGradeReport(
  history: GradeHistory | null,
  report: GradeReport,
  now: Instant,
): GradeHistory {
  const findStoredTerm = ({ termId }: TermGrades): TermGrades | undefined =>
    history?.terms.find(term => term.termId === termId);

  const refreshedTerms = report.terms.map(term => {
    const storedTerm = findStoredTerm(term);
    // A withheld or suddenly empty page must not erase the marks that the student already has.
    const wouldEraseCourses = term.courses.length === 0 && storedTerm?.courses.length;
    return wouldEraseCourses ? { ...storedTerm, isWithheld: term.isWithheld } : term;
  });
  const changedTerm = report.terms.find(term => {
    const storedKeys = listMarkKeys(findStoredTerm(term));
    return listMarkKeys(term).some(key => !storedKeys.includes(key));
  });
  const terms = uniqueBy([...refreshedTerms, ...(history?.terms ?? [])], term => term.termId);

  return {
    terms: sortBy(terms, term => getTermRank(term.termId)),
    unreadableTermIds: report.unreadableTermIds,
    lastNewMark:
      history && changedTerm
        ? { termId: changedTerm.termId, foundAt: Math.floor(now) }
        : (history?.lastNewMark ?? null),
  };
}
