import { buildSchoolDate, getWeekday, type SchoolDate } from '@nextbell/contract';
import { ROC_YEAR_OFFSET } from '@nextbell/contract/campus/calendar';
import { toArabicDigits } from '../parsing/numbers';
import { inferDate, toHourOfDay } from '../parsing/timestamps';

/** `isRangeEnd` is true if only a word for "to" separates the token from the previous one. */
export type ProseToken = { isRangeEnd: boolean } & (
  { kind: 'date'; date: SchoolDate } | { kind: 'time'; minuteOfDay: number; hasDayPart: boolean }
);

type Groups = Record<string, string | undefined>;

const WEEKDAY_NAMES = '一二三四五六日';

const DATE_FORMS = [
  String.raw`(?<year>20\d\d|1\d\d)[年/.-](?<monthAfterYear>\d\d?)[月/.-](?<dayAfterYear>\d\d?)[日號]?`,
  String.raw`(?<month>\d\d?)[月/](?<dayAfterMonth>\d\d?)(?![\d樓F/])[日號]?`,
  String.raw`(?<=[至到~、及和與-])(?<dayAlone>\d\d?)日`,
];
const WEEKDAY = String.raw`(?:\((?:星期|[週周])?|星期|[週周])(?<weekday>[${WEEKDAY_NAMES}])\)?`;
const TIME = String.raw`(?<dayPart>凌晨|清晨|早上|上午|中午|下午|傍晚|晚上|晚間|夜間)?(?<!\d)(?<hour>\d\d?)(?::(?<minute>\d\d)時?|[時點](?:(?<spokenMinute>\d\d?)分|(?<half>半)|整)?|(?=[至到~-]\d\d?[時點]))`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(?<![\dA-Za-z])(?:${DATE_FORMS.join('|')})(?:${WEEKDAY})?|${TIME}`,
  'g',
);
const RANGE_CONNECTOR_PATTERN = /^起?,?[至到迄~-]+([翌隔次當][日天])?$/;

function normalizeProse(text: string): string {
  return (
    text
      .normalize('NFKC')
      .replace(/[‐-―−─〜]/g, '-')
      // A space between digits separates a date from a time; any other space is padding.
      .replace(/\s+/g, ' ')
      .replace(/(?<!\d) | (?!\d)/g, '')
      .replace(/[本今明翌]\((\d+)\)/g, '$1')
      .replace(/(?<!星期|[週周])[〇一二三四五六七八九十]+(?=[年月日時點分])/g, toArabicDigits)
      // 10/24~25 becomes 10/24~25日, and 0800-1200 becomes 08:00-12:00.
      .replace(/(\/\d\d?(?:\(.{1,3}\))?[至~、-]\d\d?)(?![\d/.:年月日時點])/g, '$1日')
      .replace(
        /(?<![\d-])([01]\d|2[0-4])([0-5][05])([至~-])([01]\d|2[0-4])([0-5][05])(?![\d-])/g,
        '$1:$2$3$4:$5',
      )
  );
}

function resolveDate(groups: Groups, referenceDate: SchoolDate | null): SchoolDate | null {
  if (groups.year) {
    const year = Number(groups.year) + (groups.year.length === 3 ? ROC_YEAR_OFFSET : 0);
    return buildSchoolDate(year, Number(groups.monthAfterYear), Number(groups.dayAfterYear));
  }
  if (!referenceDate) return null;
  const month = groups.month ?? referenceDate.slice(5, 7);
  return inferDate(Number(month), Number(groups.dayAfterMonth ?? groups.dayAlone), referenceDate);
}

function resolveMinuteOfDay({ dayPart, hour, minute, spokenMinute, half }: Groups): number | null {
  const minutes = half ? 30 : Number(minute ?? spokenMinute ?? 0);
  const minuteOfDay = toHourOfDay(dayPart, Number(hour)) * 60 + minutes;
  return minutes < 60 && minuteOfDay <= 24 * 60 ? minuteOfDay : null;
}

/**
 * Finds the dates and times in Chinese prose. A date without a year takes it from the previous date,
 * or else from `referenceDate`. Returns no tokens if any is impossible or contradicts its weekday.
 */
export function tokenizeProse(text: string, referenceDate: SchoolDate | null): ProseToken[] {
  const prose = normalizeProse(text);
  const tokens: ProseToken[] = [];
  let previousDate = referenceDate;
  let previousEndIndex = 0;

  for (const match of prose.matchAll(TOKEN_PATTERN)) {
    const groups: Groups = match.groups ?? {};
    const isRangeEnd =
      tokens.length > 0 && RANGE_CONNECTOR_PATTERN.test(prose.slice(previousEndIndex, match.index));
    previousEndIndex = match.index + match[0].length;

    if (groups.hour) {
      const minuteOfDay = resolveMinuteOfDay(groups);
      if (minuteOfDay === null) return [];
      tokens.push({
        kind: 'time',
        minuteOfDay,
        hasDayPart: groups.dayPart !== undefined,
        isRangeEnd,
      });
    } else {
      const date = resolveDate(groups, previousDate);
      if (!date || (groups.weekday && groups.weekday !== WEEKDAY_NAMES[getWeekday(date) - 1]))
        return [];
      previousDate = date;
      tokens.push({ kind: 'date', date, isRangeEnd });
    }
  }
  return tokens;
}
