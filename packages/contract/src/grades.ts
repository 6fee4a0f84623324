import * as z from 'zod/mini';
import { defineCall } from './call';
import { termIdSchema } from './course';
import { schoolDateSchema } from './schoolTime';
import { normalizeText } from './text';

export const MAX_TERM_COUNT = 100;
const MAX_NAME_COUNT = 200;
const nameSchema = z.string().check(z.maxLength(200));

export const termIdsSchema = z.array(termIdSchema).check(z.maxLength(MAX_TERM_COUNT));

const courseGradeSchema = z.object({
  name: z.string(),
  credits: z.number(),
  isRequired: z.boolean(),
  /** A year-long course has the same name in both terms, and earns credits in each. */
  isYearLong: z.boolean(),
  /** The school's text: a number, a word such as 通過, or empty. */
  midterm: z.string(),
  final: z.string(),
});
export type CourseGrade = z.infer<typeof courseGradeSchema>;

const termGradesSchema = z.object({
  termId: termIdSchema,
  courses: z.array(courseGradeSchema),
  average: z.nullable(z.number()),
  cumulativeAverage: z.nullable(z.number()),
  rank: z.nullable(z.int()),
  classSize: z.nullable(z.int()),
  conductMark: z.nullable(z.number()),
  releaseDate: z.nullable(schoolDateSchema),
  /** The school hides the term until the student completes the teaching survey. */
  isWithheld: z.boolean(),
  /** The term can no longer change, so later refreshes skip it. */
  isClosed: z.boolean(),
  skippedRowCount: z.int(),
});
export type TermGrades = z.infer<typeof termGradesSchema>;

export const gradeReportSchema = z.object({
  terms: z.array(termGradesSchema),
  unreadableTermIds: termIdsSchema,
});
export type GradeReport = z.infer<typeof gradeReportSchema>;

const gradesRequestSchema = z.object({
  /** The earliest ROC academic year to search. */
  firstYear: z.int(),
  today: schoolDateSchema,
  closedTermIds: termIdsSchema,
});
export type GradesRequest = z.infer<typeof gradesRequestSchema>;

export const getGradesCall = defineCall({
  name: 'getGrades',
  endpoint: 'personal',
  input: gradesRequestSchema,
  output: gradeReportSchema,
});

/** What the offerings say about a course that the grades page names. */
const catalogEntrySchema = z.object({
  nameEn: z.nullable(z.string()),
  /** The 類別 column, e.g. 藝術與美感領域. */
  category: z.string(),
  isOwnDepartment: z.boolean(),
});
export type CatalogEntry = z.infer<typeof catalogEntrySchema>;

/** Keyed by `getCourseKey`. Null if neither the department nor a common unit offered the course. */
export type CatalogEntries = Record<string, CatalogEntry | null>;

const catalogRequestSchema = z.object({
  department: nameSchema,
  terms: z
    .array(
      z.object({
        termId: termIdSchema,
        names: z.array(nameSchema).check(z.maxLength(MAX_NAME_COUNT)),
      }),
    )
    .check(z.maxLength(MAX_TERM_COUNT)),
});
export type CatalogRequest = z.infer<typeof catalogRequestSchema>;

export const findCatalogEntriesCall = defineCall({
  name: 'findCatalogEntries',
  endpoint: 'shared',
  input: catalogRequestSchema,
  output: z.record(z.string(), z.nullable(catalogEntrySchema)),
});

const ORDINAL_SPELLINGS = [
  ['1', '一', 'i'],
  ['2', '二', 'ii'],
  ['3', '三', 'iii'],
  ['4', '四', 'iv'],
  ['5', '五', 'v'],
  ['6', '六', 'vi'],
  ['7', '七', 'vii'],
  ['8', '八', 'viii'],
];
const BRACKETED_ORDINAL_PATTERN = /^(.+?)\(([1-8一二三四五六七八]|[iv]{1,4})\)(?::.*)?$/;
const BARE_ORDINAL_PATTERN = /^(.*\p{Script=Han})([1-8一二三四五六七八]|[iv]{1,4})(?::.*)?$/u;

/** Equal for all spellings of one course: 英文(三), 英文（III）, 英文Ⅲ and 英文(III)：教育. */
export function getCourseKey(name: string): string {
  const text = normalizeText(name);
  const [, stem = '', ordinal = ''] =
    BRACKETED_ORDINAL_PATTERN.exec(text) ?? BARE_ORDINAL_PATTERN.exec(text) ?? [];
  const ordinalIndex = ORDINAL_SPELLINGS.findIndex(spellings => spellings.includes(ordinal));
  return ordinalIndex < 0 ? text : `${stem}(${ordinalIndex + 1})`;
}

/** Whether a mark cell means "not given yet". */
export function isBlankMark(text: string): boolean {
  return /^([-*–—]*|未|未[到送輸評].*)$/.test(normalizeText(text));
}
