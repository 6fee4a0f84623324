import {
  AppError,
  buildSchoolDate,
  clockTimeSchema,
  countDaysBetween,
  toInstant,
  type Instant,
  type SchoolDate,
} from '@nextbell/contract';

const HALF_YEAR_DAYS = 183;
const TIMESTAMP_PATTERN =
  /^(\d{4})[-/]?(\d{1,2})[-/]?(\d{1,2})[ T]?(\d{1,2}):?(\d\d)(?::?(\d\d)(?:\.\d+)?)?$/;
const UTC_OFFSET_PATTERN = /T.+(Z|[+-]\d\d:\d\d)$/;

/** Parses the feeds' year-first timestamps. One without a UTC offset is in school time. */
export function parseTimestamp(text: string): Instant | null {
  const trimmedText = text.normalize('NFKC').trim();
  if (UTC_OFFSET_PATTERN.test(trimmedText)) return Date.parse(trimmedText) || null;

  const [, year, month, day, hour = '', minute = '', second = 0] =
    TIMESTAMP_PATTERN.exec(trimmedText) ?? [];
  const date = buildSchoolDate(Number(year), Number(month), Number(day));
  const time = clockTimeSchema.safeParse(`${hour.padStart(2, '0')}:${minute}`).data;
  return date && time ? toInstant(date, time) + Number(second) * 1000 : null;
}

export function parseRequiredTimestamp(text: string | undefined, fieldName: string): Instant {
  const instant = parseTimestamp(text ?? '');
  if (instant === null)
    throw new AppError('page-unrecognized', `${fieldName} is not a year-first timestamp`);
  return instant;
}

/** Completes a date that has no year with the year that puts it nearest to `referenceDate`. */
export function inferDate(
  month: number,
  day: number,
  referenceDate: SchoolDate,
): SchoolDate | null {
  const year = Number(referenceDate.slice(0, 4));
  const candidates = [year, year + 1, year - 1].flatMap(
    candidate => buildSchoolDate(candidate, month, day) ?? [],
  );
  return (
    candidates.find(date => Math.abs(countDaysBetween(referenceDate, date)) <= HALF_YEAR_DAYS) ??
    null
  );
}

/** Converts an hour that follows a Chinese day part (上午, 下午, …) to the range 0-24. */
export function toHourOfDay(dayPart: string | undefined, hour: number): number {
  switch (dayPart) {
    case '凌晨':
      return hour % 12;
    case '中午':
      return hour < 11 ? hour + 12 : hour;
    case '下午':
    case '傍晚':
      return hour < 12 ? hour + 12 : hour;
    case '晚上':
    case '晚間':
    case '夜間':
      return hour <= 12 ? hour + 12 : hour;
    default:
      return hour;
  }
}
