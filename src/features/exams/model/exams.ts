import {
  addDays,
  countDaysBetween,
  DAY_MS,
  isDateInRange,
  MINUTE_MS,
  toDayInterval,
  toSchoolDate,
  type DateRange,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import { memoize } from 'es-toolkit/function';
import type { Syllabus } from '@/features/syllabus';
import { sortBy } from '@/shared/collections';
import { getTermWeekRange } from '@/shared/schedule/calendar';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import type { StoredExam } from '@/shared/sync';

const EXAM_KINDS = ['midterm', 'final'] as const;
type ExamKind = (typeof EXAM_KINDS)[number];

export interface Exam extends Interval {
  id: string;
  /** Null for an exam that the student added. */
  kind: ExamKind | null;
  origin: 'expected' | 'syllabus' | 'edited' | 'added';
  /** Empty unless the student named it. */
  title: string;
  course: ScheduledCourse | null;
  room: string;
  /** Set if only the week is known, because the course does not meet in it. The exam then spans it. */
  week: DateRange | null;
  isRemoved: boolean;
}

/** By course id. Null if it is not cached. */
export type Syllabuses = Record<string, Syllabus | null>;

export type Countdown =
  | { kind: 'days'; dayCount: number }
  | { kind: 'minutes'; minuteCount: number }
  | { kind: 'started' };

export function listExamCourses(schedule: Schedule): ScheduledCourse[] {
  return schedule.courses.filter(
    course => !course.isHidden && course.credits > 0 && course.slots.length > 0,
  );
}

function findExamWeek(
  { term }: Schedule,
  kind: ExamKind,
  syllabus: Syllabus | null | undefined,
): { week: DateRange; origin: Exam['origin'] } | null {
  if (!term) return null;
  const planItem = syllabus?.weeklyPlan.find(
    item => item.examKind === kind && item.week >= 1 && item.week <= term.weekCount,
  );
  const schoolWeek = kind === 'midterm' ? term.midterms : term.finals;
  if (!planItem) return schoolWeek && { week: schoolWeek, origin: 'expected' };

  const planWeek = getTermWeekRange(term, planItem.week);
  // If both mean the same week, the school's dates are better: they make up for its holidays.
  const isSameWeek = schoolWeek && isDateInRange(addDays(planWeek.startDate, 2), schoolWeek);
  return { week: isSameWeek ? schoolWeek : planWeek, origin: 'syllabus' };
}

/** The school and the syllabuses name only weeks, so an exam is expected at the first class in its week. */
function listAutomaticExams(schedule: Schedule, syllabuses: Syllabuses): Exam[] {
  const listWeekMeetings = memoize((week: DateRange) => listMeetings(schedule, week), {
    getCacheKey: ({ startDate, endDate }) => `${startDate}/${endDate}`,
  });
  return listExamCourses(schedule).flatMap(course =>
    EXAM_KINDS.flatMap((kind): Exam[] => {
      const examWeek = findExamWeek(schedule, kind, syllabuses[course.id]);
      if (!examWeek) return [];
      const { week, origin } = examWeek;
      const meeting = listWeekMeetings(week).find(
        other => other.course === course && isActiveMeeting(other) && other.origin !== 'added',
      );
      const { start, end } = meeting ?? toDayInterval(week.startDate, week.endDate);
      return [
        {
          // The same on every device, so that an edit or a removal never creates a second exam.
          id: `${course.id}:${kind}`,
          kind,
          origin,
          title: '',
          course,
          start,
          end,
          room: meeting?.rooms.map(({ label }) => label).join(' / ') ?? '',
          week: meeting ? null : week,
          isRemoved: false,
        },
      ];
    }),
  );
}

function applyStoredExam(exam: Exam, { details, isRemoved }: StoredExam): Exam {
  return details
    ? { ...exam, ...details, origin: 'edited', week: null, isRemoved }
    : { ...exam, isRemoved };
}

/** When the exam is at the latest, for sorting and grouping. */
export function getExamDue(exam: Exam): Instant {
  return exam.week ? exam.end - 1 : exam.start;
}

/** The automatic exams with the student's changes, and the added ones. Includes removed exams. */
export function listExams(
  schedule: Schedule,
  syllabuses: Syllabuses,
  storedExams: readonly StoredExam[],
): Exam[] {
  const examById = new Map(listAutomaticExams(schedule, syllabuses).map(exam => [exam.id, exam]));

  for (const stored of storedExams) {
    const { id, details, isRemoved } = stored;
    const automaticExam = examById.get(id);
    const course = schedule.courses.find(other => other.id === stored.courseId) ?? null;
    if (automaticExam) examById.set(id, applyStoredExam(automaticExam, stored));
    // An edit outlives its automatic exam for as long as the student takes the course.
    else if (details && (stored.source === 'user' || course))
      examById.set(id, {
        id,
        kind: null,
        origin: 'added',
        course,
        week: null,
        isRemoved,
        ...details,
      });
  }
  return sortBy([...examById.values()], getExamDue);
}

/** Counts calendar days, and within the last 24 hours minutes. */
export function getCountdown(exam: Exam, now: Instant): Countdown {
  const remainingMs = exam.start - now;
  if (remainingMs <= 0) return { kind: 'started' };
  if (remainingMs < DAY_MS && !exam.week)
    return { kind: 'minutes', minuteCount: Math.ceil(remainingMs / MINUTE_MS) };
  return { kind: 'days', dayCount: countDaysBetween(toSchoolDate(now), toSchoolDate(exam.start)) };
}
