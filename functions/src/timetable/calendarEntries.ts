import { type SchoolDate } from '@nextbell/contract';
import type { CalendarEntry } from '@nextbell/contract/calendarEntries';
import { inferDate } from '../parsing/timestamps';
import type { DayNote } from './calendarPdf';
import { getEntryTitle } from './calendarTitles';

/** A semicolon outside parentheses. */
const SEPARATOR_PATTERN = /[;；](?![^(（]*[)）])/;
const RANGE_PATTERN = /^(?:\d+月)?\d+日\s*[-–—~～至]\s*(?:(?<month>\d+)月)?(?<day>\d+)日/;

/** In order of precedence. `[^(]*` skips a remark such as 畢業典禮(於4月2日彈性放假). */
const KIND_PATTERNS: [CalendarEntry['kind'], RegExp][] = [
  ['makeupDay', /^[^(]*補行?(上班)?、?上?課/],
  ['holiday', /^[^(]*(?<!不)[放補]假|\([放補]假/],
  ['staff', /會議$|排休/],
  ['classesStart', /開學日|開始上課/],
  ['vacationStart', /^[寒暑]假開始/],
  ['midterms', /期中考試?(週|$|[,(])/],
  ['finals', /期末考試?(週|$|[,(])/],
  ['flexibleWeeks', /彈性.*教學/],
  ['deadline', /截止/],
];

function findEndDate(text: string, startDate: SchoolDate): SchoolDate {
  const { month = startDate.slice(5, 7), day } = RANGE_PATTERN.exec(text)?.groups ?? {};
  const endDate = day ? inferDate(Number(month), Number(day), startDate) : null;
  return endDate && endDate > startDate ? endDate : startDate;
}

function classifyEntry(title: string): CalendarEntry['kind'] {
  const text = title.normalize('NFKC');
  return KIND_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'other';
}

/** Splits `【教】a；b；【學】c` into entries. One without an office has the previous one's. */
export function parseEntries({ date, text }: DayNote): CalendarEntry[] {
  const entries: CalendarEntry[] = [];
  for (const part of text.split(SEPARATOR_PATTERN)) {
    const [, office, body = ''] = /^\s*(?:【(.*?)】)?\s*(.*)/.exec(part) ?? [];
    const title = body.replace(RANGE_PATTERN, '').trim();
    if (title === '') continue;
    entries.push({
      startDate: date,
      endDate: findEndDate(body, date),
      office: office ?? entries.at(-1)?.office ?? '',
      title: getEntryTitle(title),
      kind: classifyEntry(title),
    });
  }
  return entries;
}
