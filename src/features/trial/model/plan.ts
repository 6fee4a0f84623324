import type { Offering } from '@nextbell/contract/offerings';
import { sumCredits } from '@/shared/schedule/credits';
import { occupiesPeriod } from '@/shared/schedule/meetings';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';

export interface TrialOffering extends Offering {
  /** The sort key of the wish list. */
  rank: number;
}

export type PlannedCourse = ScheduledCourse | Offering;

/** One term's timetable with the trial courses added to it. */
export interface Plan {
  schedule: Schedule;
  /** Excludes the courses that the student has since enrolled in. */
  trialCourses: TrialOffering[];
  /** Whatever takes up periods: courses, own entries, and the trial courses that are not cancelled. */
  courses: PlannedCourse[];
  totalCredits: number;
}

export function buildPlan(schedule: Schedule, storedTrialCourses: TrialOffering[]): Plan {
  const enrolledIds = new Set(schedule.courses.map(course => course.id));
  const trialCourses = storedTrialCourses.filter(course => !enrolledIds.has(course.id));
  const courses = [
    ...schedule.courses,
    ...schedule.ownEntries.filter(({ slots }) =>
      slots.some(slot => occupiesPeriod(schedule, slot)),
    ),
    ...trialCourses.filter(course => !course.isCancelled),
  ];
  const totalCredits = sumCredits(courses);
  return { schedule, trialCourses, courses, totalCredits };
}
