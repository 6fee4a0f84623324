import { AppError, buildSchoolDate, type SchoolDate } from '@nextbell/contract';
import { ROC_YEAR_OFFSET } from '@nextbell/contract/campus/calendar';

const SEPARATED_PATTERN = /^(\d{2,4})[-/.年](\d{1,2})[-/.月](\d{1,2})(?!\d)/;
const COMPACT_PATTERN = /^(\d{3})(\d\d)(\d\d)(?!\d)/;

/** Parses the date that starts `text`: `1150521`, `115/05/21(四)` or `2026-05-21`. */
export function parseRocDate(text: string): SchoolDate | null {
  const normalizedText = text.normalize('NFKC').trim();
  const match = SEPARATED_PATTERN.exec(normalizedText) ?? COMPACT_PATTERN.exec(normalizedText);
  if (!match) return null;
  const [, year = 0, month = 0, day = 0] = match.map(Number);
  return buildSchoolDate(year < ROC_YEAR_OFFSET ? year + ROC_YEAR_OFFSET : year, month, day);
}

/** The first year-first date in `text`, in the Gregorian or the ROC calendar. */
export function findDate(text: string): SchoolDate | null {
  const [dateText = ''] = /\d{3,4}[-/.]\d{1,2}[-/.]\d{1,2}/.exec(text.normalize('NFKC')) ?? [];
  return parseRocDate(dateText);
}

export function parseRequiredRocDate(text: string): SchoolDate {
  const date = parseRocDate(text);
  if (!date) throw new AppError('page-unrecognized', 'A date cell is not an ROC date');
  return date;
}

/** The zero-padded ROC year, month and day. */
export function toRocParts(date: SchoolDate): [year: string, month: string, day: string] {
  const year = Number(date.slice(0, 4)) - ROC_YEAR_OFFSET;
  return [String(year).padStart(3, '0'), date.slice(5, 7), date.slice(8)];
}

export function formatRocDate(date: SchoolDate, separator = ''): string {
  return toRocParts(date).join(separator);
}
