import type { Course } from '@nextbell/contract';
import {
  getCourseKey,
  type CatalogEntries,
  type CatalogEntry,
  type CourseGrade,
  type GradeReport,
  type TermGrades,
} from '@nextbell/contract/grades';
import { uniqBy } from 'es-toolkit/array';
import { sumCredits } from '@/shared/schedule/credits';
import { completesCourse, earnsCredits, isFailing, parseMark, type Mark } from './marks';
import { getTermNumber } from './terms';

const GENERAL_EDUCATION_PATTERN = /通識|領域|共同/;

/** One course in one term. */
export interface Attempt {
  /** Shared by all attempts at one course. */
  subjectId: string;
  termId: string;
  name: string;
  nameEn: string | null;
  credits: number;
  isRequired: boolean;
  category: Course['category'];
  catalogEntry: CatalogEntry | null;
  midterm: Mark;
  final: Mark;
}

export interface TranscriptTerm extends Omit<TermGrades, 'courses'> {
  attempts: Attempt[];
}

export interface Transcript {
  /** The terms in which the student was enrolled, oldest first. */
  terms: TranscriptTerm[];
  /** Oldest first. */
  attempts: Attempt[];
  /** Terms with rows, or a whole page, that could not be parsed. */
  incompleteTermIds: string[];
}

function toAttempt(termId: string, course: CourseGrade, catalog: CatalogEntries): Attempt {
  const { name, credits, isRequired, isYearLong } = course;
  const key = getCourseKey(name);
  const catalogEntry = catalog[key] ?? null;
  const isGeneral = GENERAL_EDUCATION_PATTERN.test(catalogEntry?.category ?? '');
  const ownCategory = isRequired ? 'required' : 'elective';
  return {
    subjectId: isYearLong ? `${key}/${getTermNumber(termId)}` : key,
    termId,
    name,
    nameEn: catalogEntry?.nameEn ?? null,
    credits,
    isRequired,
    category: isGeneral && !catalogEntry?.isOwnDepartment ? 'genEd' : ownCategory,
    catalogEntry,
    midterm: parseMark(course.midterm),
    final: parseMark(course.final),
  };
}

export function buildTranscript(report: GradeReport, catalog: CatalogEntries): Transcript {
  const terms = report.terms
    .filter(term => term.courses.length > 0 || term.isWithheld)
    .map(({ courses, ...term }) => ({
      ...term,
      attempts: courses.map(course => toAttempt(term.termId, course, catalog)),
    }));
  const partialTermIds = terms.filter(term => term.skippedRowCount > 0).map(term => term.termId);
  return {
    terms,
    attempts: terms.flatMap(term => term.attempts),
    incompleteTermIds: [...new Set([...report.unreadableTermIds, ...partialTermIds])],
  };
}

/** A course earns its credits once, however often it was passed. */
export function countEarnedCredits(attempts: Attempt[]): number {
  const passedAttempts = attempts.filter(attempt => earnsCredits(attempt.final));
  return sumCredits(uniqBy(passedAttempts, attempt => attempt.subjectId));
}

export type MakeUpState = 'madeUp' | 'retaking' | 'outstanding';

/** Null if `attempt` is not a fail. */
export function getMakeUpState({ attempts }: Transcript, attempt: Attempt): MakeUpState | null {
  if (!isFailing(attempt.final)) return null;
  const marks = attempts
    .filter(other => other.subjectId === attempt.subjectId)
    .map(other => other.final);
  if (marks.some(completesCourse)) return 'madeUp';
  return marks.at(-1)?.kind === 'pending' ? 'retaking' : 'outstanding';
}

/** The latest fail of each course that has not been passed. */
export function listCoursesToMakeUp(transcript: Transcript): Attempt[] {
  const fails = transcript.attempts.filter(
    attempt => isFailing(attempt.final) && getMakeUpState(transcript, attempt) !== 'madeUp',
  );
  return uniqBy(fails.reverse(), attempt => attempt.subjectId);
}
