import { instantSchema, termIdSchema, type Instant } from '@nextbell/contract';
import {
  gradeReportSchema,
  isBlankMark,
  type GradeReport,
  type TermGrades,
} from '@nextbell/contract/grades';
import { uniqBy } from 'es-toolkit/array';
import * as z from 'zod/mini';
import { sortBy } from '@/shared/collections';
import { getTermRank } from './terms';

/** All reports so far, merged. */
export const gradeHistorySchema = z.extend(gradeReportSchema, {
  /** When a refresh last found a mark that the phone had not seen. */
  lastNewMark: z.nullable(z.object({ termId: termIdSchema, foundAt: instantSchema })),
});
export type GradeHistory = z.infer<typeof gradeHistorySchema>;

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
  const terms = uniqBy([...refreshedTerms, ...(history?.terms ?? [])], term => term.termId);

  return {
    terms: sortBy(terms, term => getTermRank(term.termId)),
    unreadableTermIds: report.unreadableTermIds,
    lastNewMark:
      history && changedTerm
        ? { termId: changedTerm.termId, foundAt: Math.floor(now) }
        : (history?.lastNewMark ?? null),
  };
}
