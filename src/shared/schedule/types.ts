import {
  campusIdSchema,
  periodSchema,
  roomSchema,
  schoolDateSchema,
  type CampusData,
  type CampusId,
  type ClassSlot,
  type ClockTime,
  type Course,
  type Interval,
  type Room,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';
import * as z from 'zod/mini';
import type { CourseTone } from '../design-system/tokens';
import type { Closure } from './closures';

const extraMeetingSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  date: schoolDateSchema,
  periodStart: periodSchema,
  periodEnd: periodSchema,
  campusId: campusIdSchema,
  rooms: z.array(roomSchema),
  /** The timetable meeting that this one replaces, if it was moved rather than added. */
  movedFromId: z.nullable(z.string()),
});
export type ExtraMeeting = z.infer<typeof extraMeetingSchema>;

/** The student's changes to single meetings of one term. */
export const meetingChangesSchema = z.object({
  cancelledIds: z.array(z.string()),
  extraMeetings: z.array(extraMeetingSchema),
  clearedWeeks: z.array(z.int()),
});
export type MeetingChanges = z.infer<typeof meetingChangesSchema>;

export interface ScheduledSlot extends ClassSlot {
  /** An own entry's exact times. Its periods are then only the ones that it overlaps. */
  times?: readonly [start: ClockTime, end: ClockTime];
  /** The rooms that the school lists, if the student has corrected `rooms`. */
  listedRooms?: Room[];
}

export interface ScheduledCourse extends Course {
  nameEn: string | null;
  tone: CourseTone;
  slots: ScheduledSlot[];
  /** A hidden course keeps its credits and slots, but has no meetings. */
  isHidden?: boolean;
  /** A job, a club or the like, with 0 credits. It has no exams, attendance or leave. */
  isOwnEntry?: boolean;
  /** An own entry that also takes place on holidays and during closures. */
  ignoresSchoolCalendar?: boolean;
}

/** Everything that determines one term's meetings. */
export interface Schedule {
  campusData: CampusData;
  termId: string;
  /** Null if the calendar has no dates for `termId`. */
  term: Term | null;
  /** False until a timetable is loaded or picked; empty `courses` then means "unknown". */
  hasTimetable: boolean;
  /** The school's courses only. */
  courses: ScheduledCourse[];
  /** The student's own weekly entries. They have meetings too; see `isOwnEntry`. */
  ownEntries: ScheduledCourse[];
  /** The campus with most of the student's classes. */
  homeCampusId: CampusId;
  isEveningProgram: boolean;
  closures: Closure[];
  changes: MeetingChanges;
}

/** One occurrence of a course on one date. */
export interface Meeting extends Interval {
  id: string;
  course: ScheduledCourse;
  date: SchoolDate;
  periodStart: number;
  periodEnd: number;
  /** The taught parts. Breaks lie between them. */
  segments: Interval[];
  campusId: CampusId;
  rooms: Room[];
  origin: 'timetable' | 'moved' | 'added';
  cancellation: 'closure' | 'student' | 'clearedWeek' | null;
}
