import type { DateRange } from '@nextbell/contract';
import type { ScheduledCourse } from '@/shared/schedule/types';

export interface RankedCourse {
  course: Pick<ScheduledCourse, 'name' | 'nameEn'>;
  value: number;
}

/** Highest value first. */
export type CourseRanking = [RankedCourse, ...RankedCourse[]];

/** `minutesByDay` covers the term's days so far, and `minutesByWeekday` starts on Monday. */
export type StatisticCard =
  | { kind: 'classHours'; hours: number; classCount: number; minutesByDay: number[] }
  | { kind: 'busiestDay'; weekday: number; minutes: number; minutesByWeekday: number[] }
  | { kind: 'topCourse'; ranking: CourseRanking }
  | { kind: 'streak'; dayCount: number; minutes: number; minutesByDay: number[] }
  | { kind: 'tasks'; doneCount: number; totalCount: number }
  | { kind: 'books'; titles: string[] }
  | { kind: 'grades'; average: number | null; ranking: CourseRanking };

export type ReviewCard =
  | { kind: 'cover'; range: DateRange; isFinished: boolean; courses: ScheduledCourse[] }
  | StatisticCard
  | { kind: 'summary'; statistics: StatisticCard[] };
