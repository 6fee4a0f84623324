import {
  countDaysBetween,
  DAY_MS,
  MINUTE_MS,
  toDayInterval,
  toSchoolDate,
  type DateRange,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import { sortBy } from '@/shared/collections';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import type { Meeting, Schedule, ScheduledCourse } from '@/shared/schedule/types';

export type ExamKind = 'midterm' | 'final';

/** Spans `meeting`, or the whole exam week if the course does not meet in it. */
export interface Exam extends Interval {
  id: string;
  kind: ExamKind;
  course: ScheduledCourse;
  examWeek: DateRange;
  meeting: Meeting | null;
}

export type Countdown =
  | { kind: 'days'; dayCount: number }
  | { kind: 'minutes'; minuteCount: number }
  | { kind: 'started' };

function listWeekExams(
  schedule: Schedule,
  kind: ExamKind,
  examWeek: DateRange | null | undefined,
): Exam[] {
  if (!examWeek) return [];
  const meetings = listMeetings(schedule, examWeek).filter(
    meeting => isActiveMeeting(meeting) && meeting.origin !== 'added',
  );
  return schedule.courses
    .filter(course => course.credits > 0 && course.slots.length > 0)
    .map(course => {
      const meeting = meetings.find(candidate => candidate.course === course) ?? null;
      const { start, end } = meeting ?? toDayInterval(examWeek.startDate, examWeek.endDate);
      return { id: `${course.id}:${kind}`, kind, course, examWeek, meeting, start, end };
    });
}

/** The school publishes only exam weeks, so an exam is expected at the course's first meeting in one. */
export function listExpectedExams(schedule: Schedule): Exam[] {
  const exams = [
    ...listWeekExams(schedule, 'midterm', schedule.term?.midterms),
    ...listWeekExams(schedule, 'final', schedule.term?.finals),
  ];
  return sortBy(exams, exam => (exam.meeting ? exam.start : exam.end));
}

/** Counts calendar days, and within the last 24 hours minutes. */
export function getCountdown(exam: Exam, now: Instant): Countdown {
  const remainingMs = exam.start - now;
  if (remainingMs <= 0) return { kind: 'started' };
  if (remainingMs < DAY_MS && exam.meeting)
    return { kind: 'minutes', minuteCount: Math.ceil(remainingMs / MINUTE_MS) };
  return { kind: 'days', dayCount: countDaysBetween(toSchoolDate(now), toSchoolDate(exam.start)) };
}
