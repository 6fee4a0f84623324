import { AppError, PERIOD_COUNT, type WeekParity } from '@nextbell/contract';
import { collapseWhitespace } from '../parsing/html';

/** One teacher in one slot, as the SIS prints it. */
export interface MeetingEntry {
  teacher: string;
  weeks: WeekParity;
  /** Null when the time is undecided. */
  weekday: number | null;
  periods: number[];
  room: string;
}

const MAX_CELL_LENGTH = 10_000;
const WEEKDAY_NAMES = '一二三四五六日';
const PARITY_PATTERN = /^\((單|雙)週\)/;

const PERIODS = String.raw`\d{1,2}(?: ?[-,] ?\d{1,2})*(?![\d:])`;
// One nested pair of parentheses, because a room can end with a weekday look-alike: 舞蹈教室(一).
const ROOM = String.raw`\((?![${WEEKDAY_NAMES}]\))(?<room>(?:[^()]|\([^()]*\))*)\)`;
const TIME = String.raw`\((?<weekday>[${WEEKDAY_NAMES}])\) ?(?<periods>${PERIODS})?|時間未定|(?<= )${PERIODS}(?= ?\(|$)`;
const SLOT_PATTERN = new RegExp(`(?:${TIME}) ?(?:${ROOM})?`, 'g');

function parsePeriods(text: string): number[] {
  return text.split(',').flatMap(range => {
    const [first = 0, last = first, ...extraBounds] = range.split('-').map(Number);
    if (first < 1 || last < first || last > PERIOD_COUNT || extraBounds.length > 0) {
      throw new AppError('page-unrecognized', `Period range ${range} is outside 1-${PERIOD_COUNT}`);
    }
    return Array.from({ length: last - first + 1 }, (_, index) => first + index);
  });
}

function parseParity(line: string): WeekParity {
  const mark = PARITY_PATTERN.exec(line)?.[1];
  if (!mark) return 'every';
  return mark === '單' ? 'odd' : 'even';
}

function parseLine(line: string): MeetingEntry[] {
  const weeks = parseParity(line);
  const text = line.replace(PARITY_PATTERN, '');
  const slots = [...text.matchAll(SLOT_PATTERN)];
  const teacher = text.slice(0, slots[0]?.index).trim();
  if (slots.length === 0) return [{ teacher, weeks, weekday: null, periods: [], room: '' }];

  return slots.map(({ groups: { weekday, periods, room } = {} }) => ({
    teacher,
    weeks,
    weekday: weekday ? WEEKDAY_NAMES.indexOf(weekday) + 1 : null,
    periods: periods ? parsePeriods(periods) : [],
    room: room?.trim() ?? '',
  }));
}

/**
 * Parses the teacher/time/room cell, which has one line per teacher:
 *
 *     line = ["(單週)" | "(雙週)"] teacher {slot}
 *     slot = ("(" weekday ")" periods | "時間未定") ["(" room ")"]
 */
export function parseMeetingCell(text: string): MeetingEntry[] {
  if (text.length > MAX_CELL_LENGTH) {
    throw new AppError('page-unrecognized', `Meeting cell exceeds ${MAX_CELL_LENGTH} characters`);
  }
  return text
    .normalize('NFKC')
    .split('\n')
    .map(collapseWhitespace)
    .filter(Boolean)
    .flatMap(parseLine);
}
