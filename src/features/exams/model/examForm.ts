import {
  addDays,
  clockTimeSchema,
  instantSchema,
  toClockTime,
  toInstant,
  toSchoolDate,
  type SchoolDate,
} from '@nextbell/contract';
import * as z from 'zod/mini';
import { examDetailsSchema, type StoredExam } from '@/shared/sync';
import type { Exam } from './exams';

const fieldsSchema = z.object({
  title: examDetailsSchema.shape.title.check(z.trim()),
  room: examDetailsSchema.shape.room.check(z.trim()),
  /** Empty for no course. */
  courseId: z.string(),
  date: z.string().check(z.refine(date => instantSchema.safeParse(toInstant(date)).success)),
  startTime: clockTimeSchema,
  endTime: clockTimeSchema,
});
export type ExamFormValues = z.infer<typeof fieldsSchema>;

export const examFormSchema = fieldsSchema.check(
  z.refine(({ title, courseId }) => title !== '' || courseId !== '', {
    path: ['title'],
    error: 'required',
  }),
  z.refine(({ startTime, endTime }) => endTime > startTime, { path: ['endTime'] }),
);

export function toExamFormValues(exam: Exam | null, today: SchoolDate): ExamFormValues {
  const hasTime = exam !== null && !exam.week;
  return {
    title: exam?.title ?? '',
    room: exam?.room ?? '',
    courseId: exam?.course?.id ?? '',
    date: exam ? toSchoolDate(exam.start) : addDays(today, 1),
    startTime: hasTime ? toClockTime(exam.start) : '10:00',
    endTime: hasTime ? toClockTime(exam.end) : '12:00',
  };
}

/** The end time that keeps the exam's length when it moves to `newStartTime`, within the same day. */
export function shiftEndTime(
  { date, startTime, endTime }: Pick<ExamFormValues, 'date' | 'startTime' | 'endTime'>,
  newStartTime: string,
): string {
  const end = toInstant(date, newStartTime) + toInstant(date, endTime) - toInstant(date, startTime);
  return toClockTime(Math.min(end, toInstant(date, '23:59')));
}

export function toStoredExam(
  id: string,
  source: StoredExam['source'],
  { title, room, courseId, date, startTime, endTime }: ExamFormValues,
): StoredExam {
  return {
    id,
    courseId: courseId || undefined,
    source,
    editedByUser: true,
    isRemoved: false,
    details: { title, room, start: toInstant(date, startTime), end: toInstant(date, endTime) },
  };
}
