import { AppError, HOUR_MS, normalizeText } from '@nextbell/contract';
import type { Syllabus, WeeklyPlanItem } from '@nextbell/contract/syllabus';
import { createSharedCache } from '../http/sharedCache';
import { getLines, getVisibleText, type HtmlDocument } from '../parsing/html';
import { parseTable } from '../parsing/table';
import { loadSharedPage } from '../sis/catalog';
import type { SisSession } from '../sis/session';
import { splitTermId } from '../sis/terms';
import { limitBulkRequest } from '../sis/units';
import { parseGrading, parsePlanItems, parsePlanLines, parseTextbooks } from './syllabusText';

// The page's markup is unconfirmed, so each field accepts the labels that are usual for it.
const FIELD_LABELS = {
  objectives: ['教學目標', '課程目標', '課程概述', '課程簡介'],
  officeHours: ['office hour', '請益時間', '輔導時間', '晤談時間', '諮詢時間'],
  weeklyPlan: ['教學進度', '課程進度', '授課進度', '每週進度'],
  grading: ['評量方式', '成績評量', '評分方式', '評分標準', '成績考核'],
  textbooks: ['教科書', '指定用書', '指定教材', '主要教材'],
  references: ['參考書', '參考資料', '參考教材'],
};
const PLAN_COLUMNS = {
  week: ['週次', '週別', 'Week'],
  topic: ['教學進度', '課程內容', '教學內容', '授課內容', '單元主題', '進度', '主題', '內容'],
};
const UNPUBLISHED_PATTERN = /查無.{0,8}(資料|綱要)|尚未(填寫|輸入|上傳|登錄)/;

export const UNPUBLISHED_SYLLABUS: Syllabus = {
  isPublished: false,
  objectives: '',
  officeHours: '',
  weeklyPlan: [],
  grading: [],
  gradingText: '',
  textbooks: [],
};

const syllabusCache = createSharedCache<Syllabus>({ ttlMs: 6 * HOUR_MS });

/** A label can have a number before it, and a short suffix or an English translation after it. */
function isLabel(cellText: string, labels: string[]): boolean {
  const text = normalizeText(cellText).replace(/^[\d一二三四五六七八九十]+[、.]/, '');
  return labels
    .map(normalizeText)
    .some(
      label =>
        text.startsWith(label) &&
        /^\p{Script=Han}{0,3}[a-z():/&]*$/u.test(text.slice(label.length)),
    );
}

/** The lines beside the label or, if the label fills its row, below it. Null without the label. */
function findFieldLines($: HtmlDocument, labels: string[]): string[] | null {
  const labelCell = $('td, th')
    .filter((_, cell) => isLabel($(cell).text(), labels))
    .first();
  if (labelCell.length === 0) return null;
  const value = (
    labelCell.next().length > 0 ? labelCell.next() : labelCell.parent().next()
  ).clone();
  value.find('td, th').append(' ');
  value.find('p, li, div, tr').append('\n');
  return getLines(value);
}

function parseWeeklyPlan($: HtmlDocument): WeeklyPlanItem[] {
  const hasPlanTable = $('td, th').is((_, cell) => isLabel($(cell).text(), ['週次', '週別']));
  if (!hasPlanTable) return parsePlanLines(findFieldLines($, FIELD_LABELS.weeklyPlan) ?? []);
  return parseTable($, {
    columns: PLAN_COLUMNS,
    requiredColumns: ['week', 'topic'],
    parseRow: row => parsePlanItems(row.getText('week'), getLines(row.getCell('topic')).join('\n')),
  }).items.flat();
}

export function parseSyllabus($: HtmlDocument): Syllabus {
  if (Object.values(FIELD_LABELS).every(labels => findFieldLines($, labels) === null)) {
    if (UNPUBLISHED_PATTERN.test(getVisibleText($))) return UNPUBLISHED_SYLLABUS;
    throw new AppError('page-unrecognized', 'The page has none of the syllabus labels');
  }

  const getFieldLines = (field: keyof typeof FIELD_LABELS): string[] =>
    findFieldLines($, FIELD_LABELS[field]) ?? [];
  const gradingText = getFieldLines('grading').join('\n');
  const content = {
    objectives: getFieldLines('objectives').join('\n'),
    officeHours: getFieldLines('officeHours').join(' '),
    weeklyPlan: parseWeeklyPlan($),
    grading: parseGrading(gradingText),
    gradingText,
    textbooks: [
      ...parseTextbooks(getFieldLines('textbooks'), true),
      ...parseTextbooks(getFieldLines('references'), false),
    ],
  };
  return { isPublished: Object.values(content).some(value => value.length > 0), ...content };
}

export function loadSyllabus(
  session: SisSession,
  termId: string,
  syllabusKey: string,
): Promise<Syllabus> {
  const { year, termNumber } = splitTermId(termId);
  const fields = { uid: 'null', arg01: year, arg02: termNumber, arg04: syllabusKey };
  return loadSharedPage(syllabusCache, session, `${termId}/${syllabusKey}`, () =>
    limitBulkRequest(async () =>
      parseSyllabus((await session.fetchPage('ag_pro/ag064_print.jsp', fields)).$),
    ),
  );
}
