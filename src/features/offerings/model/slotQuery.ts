import { PERIOD_COUNT } from '@nextbell/contract';
import type { WeeklySlot } from '@/shared/schedule/clashes';

const CHINESE_WEEKDAYS = '一二三四五六日';
const ENGLISH_WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const WEEKDAY_FORMS = [
  `(?:[週周]|星期|[禮礼]拜)(?<named>[${CHINESE_WEEKDAYS}天])`,
  // A bare numeral is a weekday only before a period, because 英文(二) is a course name.
  String.raw`\(?(?<bare>[${CHINESE_WEEKDAYS}])\)?(?= ?\d\d?(?!\d))`,
  String.raw`\b(?<english>mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?(?![a-z])`,
];
const PERIODS = String.raw` ?第?(?<start>\d\d?)(?: ?[-~–到至,、] ?(?<end>\d\d?))?(?!\d)[節节]?`;
const SLOT_PATTERN = new RegExp(`(?:${WEEKDAY_FORMS.join('|')})(?:${PERIODS})?`);

/** Splits a typed slot such as `二3-4`, `週五` or `tue 3` from the rest of `query`. */
export function parseSlotQuery(query: string): { slot: WeeklySlot | null; text: string } {
  const normalizedQuery = query.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ');
  const groups: Partial<Record<string, string>> | undefined =
    SLOT_PATTERN.exec(normalizedQuery)?.groups;
  if (!groups) return { slot: null, text: query };

  const { named, bare = '', english, start, end = start } = groups;
  const weekdayIndex = english
    ? ENGLISH_WEEKDAYS.indexOf(english.slice(0, 3))
    : CHINESE_WEEKDAYS.indexOf((named ?? bare).replace('天', '日'));
  const periods = start ? [Number(start), Number(end)] : [1, PERIOD_COUNT];
  return {
    slot: {
      weekday: weekdayIndex + 1,
      periodStart: Math.min(...periods),
      periodEnd: Math.max(...periods),
    },
    text: normalizedQuery.replace(SLOT_PATTERN, ' '),
  };
}
