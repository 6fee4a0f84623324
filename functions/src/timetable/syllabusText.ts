import { parseIsbn } from '@nextbell/contract/isbn';
import type { GradingItem, Textbook, WeeklyPlanItem } from '@nextbell/contract/syllabus';
import { toArabicDigits } from '../parsing/numbers';

const MAX_WEEK = 25;
const WEEK_NUMBER = '(\\d{1,2}|[一二三四五六七八九十]{1,3})';
const WEEK_RANGE = `${WEEK_NUMBER}(?:\\s*[-~–至]\\s*${WEEK_NUMBER})?`;
const WEEK_CELL_PATTERN = new RegExp(`^(?:第|weeks?|w)?\\s*${WEEK_RANGE}(?![\\d/])`, 'i');
const WEEK_LINE_PATTERN = new RegExp(
  `^(?<week>第\\s*${WEEK_RANGE}\\s*[週周]|(?:weeks?|w)\\s*${WEEK_RANGE}|\\d{1,2}(?=[.、)]))[\\s:：.、)]*(?<topic>.+)`,
  'i',
);

const EXAM_PATTERNS = {
  midterm: /期中(考|測驗|筆試|會考|上機考|評量)|mid-?\s?term/i,
  final: /(期末|學期)(考|測驗|筆試|會考|上機考|評量)|\bfinal\s+(exam|test)|^\s*finals?\s*$/i,
};
/** A clause that prepares for an exam, returns it, or replaces it with other work. */
const NOT_AN_EXAM_PATTERN =
  /複習|復習|檢討|考前|考後|準備|範圍|解答|講解|報告|取消|不舉行|[無免]期[中末]|review|feedback|prepar|project|report|presentation|paper|\bno\b/i;

const WEIGHT_PATTERN = /(\d{1,3}(?:\.\d+)?)\s*%/g;
const LIST_MARKER_PATTERN = /^(?:[(（[]?\d{1,2}[.、)）\]](?!\d)|[-*•●■□])\s*/;
const EDGE_PUNCTUATION_PATTERN = /^[\s,，、;；。.:：+/)）]+|[\s,，、;；。.:：+/(（佔占]+$/g;
const ISBN_PATTERN =
  /ISBN(?:-?1[03](?=[\s:：]))?[\s:：]*((?:\d[- ]?){12}\d|(?:\d[- ]?){9}[\dX])|(97[89](?:-?\d){10})/i;
const MARKED_TITLE_PATTERN = /[《「『“"]([^》」』”"]+)[》」』”"]|\(\d{4}\)[.。]\s*([^.。(（]+)/;
const NO_BOOK_PATTERN =
  /^(無|none|n\/?a|無指定.*|(教師)?自編(講義|教材)?|(課堂|上課)?講義)[。.]?$/i;

function parseWeekNumber(text: string): number {
  if (/^\d+$/.test(text)) return Number(text);
  // Adjacent digits list weeks: 第一二週 starts in week 1, not week 12.
  return Number(toArabicDigits(text.replace(/([^十])[^十]+/, '$1')));
}

export function findExamKind(text: string): WeeklyPlanItem['examKind'] {
  const clauses = text
    .normalize('NFKC')
    .split(/[,;、。/+&(\n]|及|與| and /)
    .filter(clause => !NOT_AN_EXAM_PATTERN.test(clause));
  if (clauses.some(clause => EXAM_PATTERNS.midterm.test(clause))) return 'midterm';
  return clauses.some(clause => EXAM_PATTERNS.final.test(clause)) ? 'final' : null;
}

/** `weekText` is `7`, `第七週`, `Week 7` or a range, which gives one item per week. */
export function parsePlanItems(weekText: string, topic: string): WeeklyPlanItem[] {
  const [, firstText, lastText] = WEEK_CELL_PATTERN.exec(weekText.normalize('NFKC')) ?? [];
  if (firstText === undefined || topic === '') return [];
  const firstWeek = parseWeekNumber(firstText);
  const lastWeek = parseWeekNumber(lastText ?? firstText);
  if (firstWeek < 1 || lastWeek > MAX_WEEK) return [];
  return Array.from({ length: lastWeek - firstWeek + 1 }, (_, index) => ({
    week: firstWeek + index,
    topic,
    examKind: findExamKind(topic),
  }));
}

/** For a plan that is written as text, one week per line. */
export function parsePlanLines(lines: string[]): WeeklyPlanItem[] {
  return lines.flatMap(line => {
    const { week = '', topic = '' } = WEEK_LINE_PATTERN.exec(line)?.groups ?? {};
    return parsePlanItems(week, topic);
  });
}

function cleanLabel(text: string): string {
  return text.replace(EDGE_PUNCTUATION_PATTERN, '').replace(LIST_MARKER_PATTERN, '');
}

/** Returns no items unless the weights add up to 100, because a partial bar would mislead. */
export function parseGrading(text: string): GradingItem[] {
  // With its capture group, the split alternates between texts and weights.
  const parts = text.normalize('NFKC').split(WEIGHT_PATTERN);
  const labels = parts.filter((_, index) => index % 2 === 0).map(cleanLabel);
  const weights = parts.filter((_, index) => index % 2 === 1).map(Number);
  const labelOffset = labels[0] === '' ? 1 : 0;
  const items = weights
    .map((percent, index) => {
      const label = cleanLabel(labels[index + labelOffset]?.split('\n').at(-1) ?? '');
      return { label, percent, examKind: findExamKind(label) };
    })
    .filter(item => item.percent > 0);
  const totalPercent = items.reduce((sum, item) => sum + item.percent, 0);
  const isComplete = Math.abs(totalPercent - 100) <= 1 && items.every(item => item.label !== '');
  return isComplete ? items : [];
}

export function parseTextbooks(lines: string[], isRequired: boolean): Textbook[] {
  const citations = lines
    .join('\n')
    // An ISBN on a line of its own belongs to the book above it.
    .replace(/\n(?=[(（]?ISBN)/gi, ' ')
    .split('\n')
    .map(line => line.replace(LIST_MARKER_PATTERN, ''))
    .filter(line => line !== '' && !NO_BOOK_PATTERN.test(line));

  return [...new Set(citations)].map(citation => {
    const [, labeledIsbn, bareIsbn] = ISBN_PATTERN.exec(citation.normalize('NFKC')) ?? [];
    const { isbn } = parseIsbn(labeledIsbn ?? bareIsbn ?? '');
    const [, quotedTitle, titleAfterYear] = MARKED_TITLE_PATTERN.exec(citation) ?? [];
    const textWithoutIsbn = citation.replace(ISBN_PATTERN, '').replace(/[(（]\s*[)）]/, '');
    const title = cleanLabel(quotedTitle ?? titleAfterYear ?? textWithoutIsbn) || citation;
    return { title, citation, isbn, isRequired };
  });
}
