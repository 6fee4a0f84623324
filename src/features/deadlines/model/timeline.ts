import {
  DAY_MS,
  toInstant,
  toSchoolDate,
  type DateRange,
  type Instant,
  type Interval,
  type Term,
} from '@nextbell/contract';
import { takeWhile, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { sortBy } from '@/shared/collections';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { getTermWeekRange, getWeekRange } from '@/shared/schedule/calendar';
import type { DatedItem } from '@/shared/schedule/datedItem';

export const CATEGORIES = ['tasks', 'exams', 'school', 'library', 'activities', 'notices'] as const;
export type Category = (typeof CATEGORIES)[number];

const CATEGORY_BY_KIND: Record<DatedItem['kind'], Category> = {
  task: 'tasks',
  exam: 'exams',
  deadline: 'school',
  enrolment: 'school',
  grades: 'school',
  absence: 'school',
  loan: 'library',
  booking: 'library',
  event: 'activities',
  job: 'activities',
  closure: 'notices',
  cut: 'notices',
  library: 'notices',
};

/** An exam takes more work than a hand-in, and a notice takes none. */
const LOAD_BY_CATEGORY: Record<Category, number> = {
  tasks: 1,
  exams: 2,
  school: 1,
  library: 1,
  activities: 1,
  notices: 0,
};
const HEAVY_LOAD = 6;
const WEEK_MS = 7 * DAY_MS;

export interface Deadline extends DatedItem {
  interval: Interval;
  category: Category;
  /** Where it stands on the timeline: a notice's start, and anything else's last moment. */
  due: Instant;
}

export interface DeadlineWeek extends DateRange {
  deadlines: Deadline[];
}

export interface TermWeek extends DeadlineWeek {
  week: number;
  load: number;
  isHeavy: boolean;
}

/** The items that have a date, in time order. */
export const listDeadlines = memoizeByKey((items: readonly DatedItem[]): Deadline[] => {
  const deadlines = uniqBy(items, ({ id }) => id).flatMap(item => {
    const { interval } = item;
    if (!interval) return [];
    const category = CATEGORY_BY_KIND[item.kind];
    const due =
      category === 'notices' ? interval.start : Math.max(interval.start, interval.end - 1);
    return [{ ...item, interval, category, due }];
  });
  return sortBy(deadlines, ({ due }) => due);
});

/** Only tasks and loans stay open after their time. */
export function listOverdue(deadlines: Deadline[], now: Instant): Deadline[] {
  return takeWhile(deadlines, ({ due }) => due <= now).filter(
    ({ kind, interval }) => (kind === 'task' || kind === 'loan') && interval.end <= now,
  );
}

/** The weeks that have something still to come. A notice in progress counts in the current week. */
export function listUpcomingWeeks(
  deadlines: Deadline[],
  now: Instant,
  limit = Infinity,
): DeadlineWeek[] {
  const weeks: (DeadlineWeek & { end: Instant })[] = [];
  for (const deadline of deadlines) {
    if (deadline.interval.end <= now) continue;
    const due = Math.max(deadline.due, now);
    const lastWeek = weeks.at(-1);
    if (lastWeek && due < lastWeek.end) {
      lastWeek.deadlines.push(deadline);
    } else {
      if (weeks.length === limit) break;
      const range = getWeekRange(toSchoolDate(due));
      weeks.push({ ...range, end: toInstant(range.startDate) + WEEK_MS, deadlines: [deadline] });
    }
  }
  return weeks;
}

export function sumLoad(deadlines: Deadline[]): number {
  return sumBy(deadlines, ({ category }) => LOAD_BY_CATEGORY[category]);
}

export function listTermWeeks(term: Term, deadlines: Deadline[]): TermWeek[] {
  return Array.from({ length: term.weekCount }, (_, index) => {
    const range = getTermWeekRange(term, index + 1);
    const start = toInstant(range.startDate);
    const weekDeadlines = deadlines.filter(
      ({ due, category }) => category !== 'notices' && due >= start && due < start + WEEK_MS,
    );
    const load = sumLoad(weekDeadlines);
    return {
      ...range,
      week: index + 1,
      deadlines: weekDeadlines,
      load,
      isHeavy: load >= HEAVY_LOAD,
    };
  });
}
