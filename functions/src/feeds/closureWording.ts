import {
  addDays,
  CAMPUS_IDS,
  HOUR_MS,
  MINUTE_MS,
  normalizeText,
  toDayInterval,
  toSchoolDate,
  type CampusId,
  type Instant,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import type { ClosureAlert, ClosureDecision } from '@nextbell/contract/closures';
import { inferDate, toHourOfDay } from '../parsing/timestamps';

const CITY_NAME = '臺北市';

/** Exact matches only: 臺北市士林區陽明山國民小學 closes one primary school, not the district. */
const CAMPUS_IDS_BY_AREA = new Map<string, CampusId[]>([
  [CITY_NAME, [...CAMPUS_IDS]],
  ['臺北市立大學', [...CAMPUS_IDS]],
  ['臺北市中正區', ['A']],
  ['臺北市士林區', ['B']],
]);

const IS_CLOSED_BY_STATUS = new Map([
  ['停止上班、停止上課', true],
  ['已達停止上班及上課標準', true],
  ['照常上班、停止上課', true],
  ['未達停止上班、已達停止上課標準', true],
  ['照常上班、照常上課', false],
  ['未達停止上班及上課標準', false],
]);

/** The agency states no hours for a bare day part; these are assumed. */
const START_HOUR_BY_DAY_PART: Record<string, number> = { 中午: 12, 下午: 12, 晚上: 18 };

const AREA_PATTERN = /^(?<area>[^:\d。]+):/;
const SENTENCE_PATTERN =
  /^(?<day>今天|明天|\d{1,2}\/\d{1,2})?(?<dayPart>上午|中午|下午|晚上)?(?:(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)起)?(?<status>.*)$/;
/** Decisions about the next day are announced from the late afternoon onward. */
const LAST_UNAMBIGUOUS_HOUR = 16;

function resolveDate(day: string | undefined, announcedAt: Instant): SchoolDate | null {
  const announcedDate = toSchoolDate(announcedAt);
  if (day === undefined) {
    const isAmbiguous =
      announcedAt >= toDayInterval(announcedDate).start + LAST_UNAMBIGUOUS_HOUR * HOUR_MS;
    return isAmbiguous ? null : announcedDate;
  }
  if (day === '今天') return announcedDate;
  if (day === '明天') return addDays(announcedDate, 1);
  const [month = 0, dayOfMonth = 0] = day.split('/').map(Number);
  return inferDate(month, dayOfMonth, announcedDate);
}

function resolveInterval(
  date: SchoolDate,
  { dayPart, hour, minute }: Record<string, string | undefined>,
): Interval {
  const day = toDayInterval(date);
  if (hour)
    return {
      ...day,
      start: day.start + toHourOfDay(dayPart, Number(hour)) * HOUR_MS + Number(minute) * MINUTE_MS,
    };
  if (dayPart === '上午') return { ...day, end: day.start + 12 * HOUR_MS };
  return { ...day, start: day.start + (START_HOUR_BY_DAY_PART[dayPart ?? ''] ?? 0) * HOUR_MS };
}

/** Returns null unless the whole sentence is a known form: unknown wording must cancel nothing. */
function parseDecision(sentence: string, announcedAt: Instant): ClosureDecision | null {
  const groups = SENTENCE_PATTERN.exec(sentence)?.groups ?? {};
  const isClosed = IS_CLOSED_BY_STATUS.get(groups.status ?? '');
  const date = resolveDate(groups.day, announcedAt);
  return isClosed === undefined || date === null
    ? null
    : { ...resolveInterval(date, groups), isClosed };
}

/** Parses `[停班停課通知]<area>:<day><part><status>。<agency>`. Returns null for other areas. */
export function parseClosureWording(
  summary: string,
  announcedAt: Instant,
): Omit<ClosureAlert, 'id' | 'announcedAt'> | null {
  const [sentence = ''] = summary.replace(/^\s*\[停班停課通知\]/, '').split('行政院人事行政總處');
  const text = normalizeText(sentence);
  const campusIds = CAMPUS_IDS_BY_AREA.get(AREA_PATTERN.exec(text)?.groups?.area ?? '');
  if (!campusIds) return null;

  const decisions: ClosureDecision[] = [];
  for (const part of text.replace(AREA_PATTERN, '').split('。')) {
    // The remaining sentences are about another area.
    if (AREA_PATTERN.test(part)) break;
    const decision = parseDecision(part, announcedAt);
    if (decision) decisions.push(decision);
  }
  return { sentence: sentence.trim(), campusIds, decisions };
}
