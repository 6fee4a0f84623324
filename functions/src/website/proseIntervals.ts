import {
  countDaysBetween,
  DAY_MS,
  listDates,
  MINUTE_MS,
  MINUTES_PER_DAY,
  toDayInterval,
  toInstant,
  type DateRange,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import { tokenizeProse, type ProseToken } from './proseTokens';

const MAX_RANGE_DAYS = 120;
const MAX_TOKEN_COUNT = 60;

interface TimeRange {
  startMinute: number;
  /** Null if the text gives only a start. */
  endMinute: number | null;
}

/** Dates followed by the hours that apply to each of them. */
interface DateGroup {
  dateRanges: DateRange[];
  timeRanges: TimeRange[];
  /** True if this group is the end of a span that the previous group's time starts. */
  endsPreviousGroup: boolean;
}

/** In 下午1時至5時 the end inherits the afternoon; in 22:00至06:00 it is on the next day. */
function resolveEndMinute(
  startMinute: number,
  end: { minuteOfDay: number; hasDayPart: boolean },
): number {
  if (end.minuteOfDay > startMinute) return end.minuteOfDay;
  const afternoonMinute = end.minuteOfDay + MINUTES_PER_DAY / 2;
  const isAfternoon =
    !end.hasDayPart && afternoonMinute > startMinute && afternoonMinute <= MINUTES_PER_DAY;
  return isAfternoon ? afternoonMinute : end.minuteOfDay + MINUTES_PER_DAY;
}

function groupTokens(tokens: ProseToken[]): DateGroup[] {
  const groups: DateGroup[] = [];
  for (const token of tokens) {
    const group = groups.at(-1);
    const lastDateRange = group?.dateRanges.at(-1);
    const lastTimeRange = group?.timeRanges.at(-1);

    if (token.kind === 'time') {
      if (token.isRangeEnd && lastTimeRange)
        lastTimeRange.endMinute = resolveEndMinute(lastTimeRange.startMinute, token);
      else group?.timeRanges.push({ startMinute: token.minuteOfDay, endMinute: null });
    } else if (!group || lastTimeRange) {
      const dateRanges = [{ startDate: token.date, endDate: token.date }];
      groups.push({ dateRanges, timeRanges: [], endsPreviousGroup: token.isRangeEnd });
    } else if (token.isRangeEnd && lastDateRange) {
      lastDateRange.endDate = token.date;
    } else {
      group.dateRanges.push({ startDate: token.date, endDate: token.date });
    }
  }
  return groups;
}

function toMinuteInstant(date: SchoolDate, minuteOfDay: number): number {
  return toInstant(date) + minuteOfDay * MINUTE_MS;
}

function expandDateRange(range: DateRange, timeRanges: TimeRange[]): Interval[] {
  const { startDate, endDate } = range;
  const [firstTimeRange] = timeRanges;
  if (countDaysBetween(startDate, endDate) > MAX_RANGE_DAYS) return [];
  if (!firstTimeRange) return [toDayInterval(startDate, endDate)];
  // In 21日至22日17時 the single time is when the span ends.
  if (startDate < endDate && firstTimeRange.endMinute === null) {
    return [
      { start: toInstant(startDate), end: toMinuteInstant(endDate, firstTimeRange.startMinute) },
    ];
  }
  return listDates(range).flatMap(date =>
    timeRanges.map(({ startMinute, endMinute }) => ({
      start: toMinuteInstant(date, startMinute),
      end: toMinuteInstant(date, endMinute ?? MINUTES_PER_DAY),
    })),
  );
}

/** Notices repeat their date, often once without the hours; the most precise mention is kept. */
function removeRepeatedMentions(intervals: Interval[]): Interval[] {
  const distinct = [
    ...new Map(intervals.map(interval => [`${interval.start}-${interval.end}`, interval])).values(),
  ];
  return distinct.filter(outer => {
    const isWholeDay = outer.end - outer.start === DAY_MS;
    return (
      !isWholeDay ||
      !distinct.some(
        inner => inner !== outer && inner.start >= outer.start && inner.end <= outer.end,
      )
    );
  });
}

/** The time spans that Chinese prose states, in start order. */
export function parseProseIntervals(text: string, referenceDate: SchoolDate | null): Interval[] {
  const tokens = tokenizeProse(text, referenceDate);
  if (tokens.length > MAX_TOKEN_COUNT) return [];

  const intervals: Interval[] = [];
  for (const { dateRanges, timeRanges, endsPreviousGroup } of groupTokens(tokens)) {
    const expanded = dateRanges.flatMap(range => expandDateRange(range, timeRanges));
    const previous = intervals.at(-1);
    const spanEnd = endsPreviousGroup && previous ? expanded.shift() : undefined;
    if (previous && spanEnd) previous.end = timeRanges.length > 0 ? spanEnd.start : spanEnd.end;
    intervals.push(...expanded);
  }
  return removeRepeatedMentions(intervals.filter(({ start, end }) => start < end)).sort(
    (first, second) => first.start - second.start,
  );
}
