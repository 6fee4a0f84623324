import {
  getWeekday,
  isDateInRange,
  isInInterval,
  listDates,
  MINUTE_MS,
  toDayInterval,
  toSchoolDate,
  type DateRange,
  type Instant,
  type SchoolDate,
} from '@nextbell/contract';
import { groupBy } from 'es-toolkit/array';
import { sum, sumBy } from 'es-toolkit/math';
import type { Transcript } from '@/features/grades';
import { getStreak, sumMinutes, type StudySession } from '@/features/timer';
import { sortBy } from '@/shared/collections';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import type { Task } from '@/shared/sync';
import type { CourseRanking, RankedCourse, ReviewCard, StatisticCard } from './types';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const MAX_RANKING_LENGTH = 4;

type CoverCard = Extract<ReviewCard, { kind: 'cover' }>;

export interface ReviewSources {
  schedule: Schedule;
  sessions: readonly StudySession[];
  tasks: readonly Task[];
  loans: readonly { title: string; loanDate: SchoolDate | null }[];
  /** Null unless the student chose to include grades. */
  grades: Transcript['terms'][number] | null;
}

/** Excludes the breaks between periods. */
function sumTaughtMinutes(meetings: Meeting[] = []): number {
  const durationMs = sumBy(meetings, ({ segments }) =>
    sumBy(segments, ({ start, end }) => end - start),
  );
  return durationMs / MINUTE_MS;
}

function rankCourses(courses: RankedCourse[]): CourseRanking | null {
  const candidates = courses.filter(({ value }) => value > 0);
  const [first, ...others] = sortBy(candidates, ({ value }) => -value).slice(0, MAX_RANKING_LENGTH);
  return first ? [first, ...others] : null;
}

function buildClassCards(schedule: Schedule, range: DateRange, now: Instant): StatisticCard[] {
  const meetings = listMeetings(schedule, range).filter(
    meeting => isActiveMeeting(meeting) && !meeting.course.isOwnEntry && meeting.end <= now,
  );
  const meetingsByCourseId = groupBy(meetings, ({ course }) => course.id);
  const ranking = rankCourses(
    schedule.courses.map(course => ({
      course,
      value: sumTaughtMinutes(meetingsByCourseId[course.id]),
    })),
  );
  if (!ranking) return [];

  const meetingsByDate = groupBy(meetings, ({ date }) => date);
  const days = listDates(range).map(date => ({
    weekday: getWeekday(date),
    minutes: sumTaughtMinutes(meetingsByDate[date]),
  }));
  const minutesByWeekday = WEEKDAYS.map(weekday =>
    sumBy(days, day => (day.weekday === weekday ? day.minutes : 0)),
  );
  const busiestMinutes = Math.max(...minutesByWeekday);
  return [
    {
      kind: 'classHours',
      hours: Math.round(sum(minutesByWeekday) / 60),
      classCount: meetings.length,
      minutesByDay: days.map(day => day.minutes),
    },
    {
      kind: 'busiestDay',
      weekday: minutesByWeekday.indexOf(busiestMinutes) + 1,
      minutes: busiestMinutes,
      minutesByWeekday,
    },
    { kind: 'topCourse', ranking },
  ];
}

function buildStreakCard({ sessions }: ReviewSources, range: DateRange): StatisticCard | null {
  const bounds = toDayInterval(range.startDate, range.endDate);
  const termSessions = sessions.filter(session => isInInterval(session.start, bounds));
  const minutes = sumMinutes(termSessions, bounds);
  if (minutes === 0) return null;
  return {
    kind: 'streak',
    dayCount: getStreak(termSessions, range.endDate).longestDays,
    minutes,
    minutesByDay: listDates(range).map(date => sumMinutes(termSessions, toDayInterval(date))),
  };
}

/** A task has no completion time, so it belongs to the term in which it is due. */
function buildTasksCard({ tasks }: ReviewSources, term: DateRange): StatisticCard | null {
  const bounds = toDayInterval(term.startDate, term.endDate);
  const termTasks = tasks.filter(task => isInInterval(task.due, bounds));
  const doneCount = termTasks.filter(task => task.state === 'done').length;
  return doneCount > 0 ? { kind: 'tasks', doneCount, totalCount: termTasks.length } : null;
}

function buildBooksCard({ loans }: ReviewSources, term: DateRange): StatisticCard | null {
  const termLoans = loans.filter(
    ({ loanDate }) => loanDate !== null && isDateInRange(loanDate, term),
  );
  const titles = [...new Set(termLoans.map(loan => loan.title))];
  return titles.length > 0 ? { kind: 'books', titles } : null;
}

function buildGradesCard({ grades }: ReviewSources): StatisticCard | null {
  if (!grades) return null;
  const ranking = rankCourses(
    grades.attempts.map(attempt => ({ course: attempt, value: attempt.final.score ?? 0 })),
  );
  return ranking && { kind: 'grades', average: grades.average, ranking };
}

/** Null before the term starts. */
export function buildCover({ term, courses }: Schedule, now: Instant): CoverCard | null {
  const today = toSchoolDate(now);
  if (!term || today < term.startDate) return null;
  const isFinished = today > term.endDate;
  const range = { startDate: term.startDate, endDate: isFinished ? term.endDate : today };
  return { kind: 'cover', range, isFinished, courses };
}

/** The term's story up to `now`. A statistic without data has no card; with none, the story is empty. */
export function buildReview(sources: ReviewSources, now: Instant): ReviewCard[] {
  const { term } = sources.schedule;
  const cover = buildCover(sources.schedule, now);
  if (!term || !cover) return [];

  const statistics = [
    ...buildClassCards(sources.schedule, cover.range, now),
    buildStreakCard(sources, cover.range),
    buildTasksCard(sources, term),
    buildBooksCard(sources, term),
    buildGradesCard(sources),
  ].filter(card => card !== null);
  return statistics.length === 0 ? [] : [cover, ...statistics, { kind: 'summary', statistics }];
}
