import { addDays, AppError, getErrorCode, type SchoolDate } from '@nextbell/contract';
import { getOfficialTermRange } from '@nextbell/contract/campus/termRange';
import {
  isBlankMark,
  type CourseGrade,
  type GradeReport,
  type GradesRequest,
  type TermGrades,
} from '@nextbell/contract/grades';
import { getVisibleText, type HtmlDocument } from '../parsing/html';
import { parseNumberInRange } from '../parsing/numbers';
import { parseRocDate } from '../parsing/rocDate';
import type { ParsedTable } from '../parsing/table';
import { COURSE_COLUMNS } from '../sis/course';
import type { MenuTarget } from '../sis/menu';
import type { SisSession } from '../sis/session';
import { openTermSelector, splitTermId } from '../sis/terms';
import { mapConcurrently } from './mapConcurrently';
import { getNoticeText, parseRecordTable } from './recordTable';

export const GRADES_TARGET: MenuTarget = { labels: ['學期成績'], id: 'AG008' };
const SURVEY_MARKER = '教學評量';
/** Ranks and corrected marks can still arrive this long after a term's official end. */
const CORRECTION_DAYS = 45;
const MAX_COURSE_CREDITS = 30;

export type GradePage = Omit<TermGrades, 'termId' | 'isClosed'>;

function parseCourseGrades($: HtmlDocument): ParsedTable<CourseGrade> {
  return parseRecordTable($, {
    columns: {
      ...COURSE_COLUMNS,
      midterm: ['期中成績', '期中'],
      final: ['學期成績', '總成績', '期末成績', '成績'],
    },
    requiredColumns: ['name', 'credits', 'final'],
    parseRow(row) {
      const name = row.getText('name');
      const credits = parseNumberInRange(row.getText('credits'), 0, MAX_COURSE_CREDITS);
      if (!name || credits === null) {
        throw new AppError('page-unrecognized', 'A grade row lacks its name or credits');
      }
      return {
        name,
        credits,
        isRequired: row.getText('required').includes('必'),
        isYearLong: row.getText('span').includes('學年'),
        midterm: row.getText('midterm'),
        final: row.getText('final'),
      };
    },
  });
}

/** Before release the school prints a label with nothing, or 0, after it. */
function findMark(text: string, pattern: RegExp): number | null {
  return parseNumberInRange(pattern.exec(text)?.[1], 0, 100) || null;
}

export function parseGradePage($: HtmlDocument): GradePage {
  const text = getVisibleText($).normalize('NFKC');
  const hasGradeTable = $('tr:has(> :nth-child(3)):contains(學分)').length > 0;
  const isWithheld = !hasGradeTable && getNoticeText($).includes(SURVEY_MARKER);
  const table = isWithheld ? { items: [], skippedRowCount: 0 } : parseCourseGrades($);
  const [, rank, classSize] = /班名次\/班人數: ?(\d{1,4}) ?\/ ?(\d{1,4})/.exec(text) ?? [];
  return {
    courses: table.items,
    average: findMark(text, /(?<!歷年|累計)總平均: ?([\d.]+)/),
    cumulativeAverage: findMark(text, /(?:歷年|累計)總?平均: ?([\d.]+)/),
    conductMark: findMark(text, /操行成績: ?([\d.]+)/),
    rank: Number(rank) || null,
    classSize: Number(classSize) || null,
    releaseDate: parseRocDate(/成績(?:公布|公告|開放查詢)日期: ?(\S+)/.exec(text)?.[1] ?? ''),
    isWithheld,
    skippedRowCount: table.skippedRowCount,
  };
}

function isTermClosed(termId: string, page: GradePage, today: SchoolDate): boolean {
  const isComplete =
    !page.isWithheld &&
    page.skippedRowCount === 0 &&
    page.courses.every(course => !isBlankMark(course.final));
  return isComplete && today > addDays(getOfficialTermRange(termId).endDate, CORRECTION_DAYS);
}

/** Opens the term selector once, then fetches the terms that can still change in parallel. */
export async function fetchGrades(
  session: SisSession,
  { firstYear, today, closedTermIds }: GradesRequest,
): Promise<GradeReport> {
  const selector = await openTermSelector(session, GRADES_TARGET);
  if (selector.terms.length === 0) {
    throw new AppError('page-unrecognized', 'The term selector has no options');
  }
  const termIds = selector.terms
    .map(term => term.id)
    .filter(id => Number(splitTermId(id).year) >= firstYear)
    .filter(id => getOfficialTermRange(id).startDate <= today && !closedTermIds.includes(id));

  const results = await mapConcurrently(termIds, async termId => {
    try {
      const page = parseGradePage((await selector.fetchTermPage(termId)).$);
      return { ...page, termId, isClosed: isTermClosed(termId, page, today) };
    } catch (error) {
      if (getErrorCode(error) !== 'page-unrecognized') throw error;
      return null;
    }
  });

  const terms = results.filter(term => term !== null);
  if (terms.length === 0 && termIds.length > 0) {
    throw new AppError('page-unrecognized', `None of ${termIds.length} grade pages is parsable`);
  }
  return { terms, unreadableTermIds: termIds.filter((_, index) => results[index] === null) };
}
