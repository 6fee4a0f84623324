import { MINUTE_MS, MINUTES_PER_DAY, toInstant } from '@nextbell/contract';
import type { Job, PostDetails, Shift } from '@nextbell/contract/boards';
import { parseProseIntervals } from '../website/proseIntervals';
import { findCategory, findDeadline, findField, type PostText } from './postText';

/** Selects vacancies on a general board, and rejects their results. */
export const JOB_TITLE_PATTERN =
  /^(?!.*(名單|錄取|結果)).*(徵才|徵人|誠徵|徵聘|工讀|職缺|實習生|實習機會)/;

const KIND_PATTERNS = {
  internship: /實習|\bintern(ship)?s?\b/i,
  partTime: /工讀|兼職|兼任|小老師|家教|教學助理|時薪|part.?time/i,
  fullTime: /全職|正職|專任|月薪|full.?time/i,
};

const WEEKDAY_NAMES = '一二三四五六日';
/** `週一`, `週一、三`, `週一至週五`, `週六日`. */
const WEEKDAY_LIST_PATTERN =
  /(週[一二三四五六日](?:[、,及和與至到~-]?週?[一二三四五六日](?![時點]))*)/;
/** Any date; the prose parser needs one to attach times to. */
const ANCHOR_DATE = '2024-01-01';

function parseWeekdays(text: string): number[] {
  const names = text
    .replaceAll('週', '')
    .replace(/(.)[至到~-](.)/g, (_range, first: string, last: string) => {
      const twoWeeks = WEEKDAY_NAMES.repeat(2);
      const startIndex = twoWeeks.indexOf(first);
      return twoWeeks.slice(startIndex, twoWeeks.indexOf(last, startIndex) + 1);
    });
  return [1, 2, 3, 4, 5, 6, 7].filter(weekday => names.includes(WEEKDAY_NAMES.charAt(weekday - 1)));
}

function parseTimeRanges(text: string): Omit<Shift, 'weekday'>[] {
  const toMinute = (instant: number): number => (instant - toInstant(ANCHOR_DATE)) / MINUTE_MS;
  return parseProseIntervals(`${ANCHOR_DATE} ${text}`, null)
    .map(({ start, end }) => ({ startMinute: toMinute(start), endMinute: toMinute(end) }))
    .filter(
      ({ startMinute, endMinute }) =>
        startMinute >= 0 &&
        startMinute < MINUTES_PER_DAY &&
        endMinute - startMinute < MINUTES_PER_DAY,
    );
}

/** Returns no shifts if any weekday lacks its hours, as the others alone could wrongly fit. */
export function parseShifts(hoursText: string): Shift[] {
  const [, ...parts] = hoursText
    .normalize('NFKC')
    .replace(/(?<!\d) | (?!\d)/g, '')
    .replace(/星期|禮拜|周/g, '週')
    .replaceAll('週天', '週日')
    .replaceAll('平日', '週一至五')
    .replace(/週末|(?<!國定)假日/g, '週六日')
    .split(WEEKDAY_LIST_PATTERN);

  const shifts: Shift[] = [];
  // `parts` alternates between a weekday list and the text that follows it.
  for (let index = 0; index < parts.length; index += 2) {
    const ranges = parseTimeRanges(parts[index + 1] ?? '');
    if (ranges.length === 0) return [];
    for (const weekday of parseWeekdays(parts[index] ?? '')) {
      shifts.push(...ranges.map(range => ({ weekday, ...range })));
    }
  }
  return shifts;
}

export function parseJob(text: PostText): PostDetails<Job> {
  const pay = findField(text, ['薪資待遇', '工作待遇', '薪資', '待遇']);
  const hoursText =
    findField(text, ['工作時間', '工作時段', '工讀時間', '上班時間', '實習時間']) ?? '';
  const kindText = findField(text, ['工作性質', '職缺類型']) ?? pay ?? '';
  return {
    kind: findCategory(KIND_PATTERNS, text.title) ?? findCategory(KIND_PATTERNS, kindText),
    employer: findField(text, ['徵才單位', '用人單位', '公司名稱', '單位']),
    pay,
    shifts: parseShifts(hoursText),
    hasFlexibleHours: /(?<![不無非][可能法]?)(彈性|配合課表|空堂)/.test(hoursText),
    deadline: findDeadline(text, ['截止日期', '申請截止', '申請期限', '報名期限', '收件期限']),
  };
}
