import { buildTranscript } from '@/features/grades/model/transcript';

export function createGrade(name, credits, final, fields = {}) {
  return {
    name,
    credits,
    final: String(final),
    midterm: '',
    isRequired: false,
    isYearLong: false,
    ...fields,
  };
}

export function createTermGrades(termId, courses, fields = {}) {
  const summary = {
    average: null,
    cumulativeAverage: null,
    rank: null,
    classSize: null,
    conductMark: null,
    releaseDate: null,
  };
  return {
    termId,
    courses,
    ...summary,
    isWithheld: false,
    isClosed: false,
    skippedRowCount: 0,
    ...fields,
  };
}

export function createTranscript(terms, catalog = {}) {
  return buildTranscript({ terms, unreadableTermIds: [] }, catalog);
}
