import {
  CAMPUS_IDS,
  type CampusData,
  type CampusId,
  type Course,
  type CourseListing,
  type Profile,
  type Timetable,
} from '@nextbell/contract';
import type { CampusStatus } from '@nextbell/contract/campusStatus';
import { sortBy } from '@/shared/collections';
import { COURSE_TONES } from '@/shared/design-system/tokens';
import { findTerm } from '@/shared/schedule/calendar';
import { resolveClosures } from '@/shared/schedule/closures';
import type { MeetingChanges, Schedule } from '@/shared/schedule/types';

export interface ScheduleSources {
  timetable: Timetable | null;
  pickedCourses: Course[];
  listings: Record<string, CourseListing> | null;
  profile: Profile | null;
  campusStatus: CampusStatus | null;
  changes: MeetingChanges;
}

/** The school's own timetable takes precedence over picked courses. */
export function selectCourses(timetable: Timetable | null, pickedCourses: Course[]): Course[] {
  return timetable?.courses.length ? timetable.courses : pickedCourses;
}

function findHomeCampusId(courses: Course[]): CampusId {
  const slots = courses.flatMap(course => course.slots);
  const [busiestCampusId = 'A'] = sortBy(
    CAMPUS_IDS,
    id => -slots.filter(slot => slot.campusId === id).length,
  );
  return busiestCampusId;
}

export function buildSchedule(
  campusData: CampusData,
  termId: string,
  sources: ScheduleSources,
): Schedule {
  // Courses with a fixed time come first, so that they get the distinct colors.
  const courses = sortBy(selectCourses(sources.timetable, sources.pickedCourses), course =>
    Number(course.slots.length === 0),
  );
  return {
    campusData,
    termId,
    term: findTerm(campusData.calendar, termId),
    hasTimetable: sources.timetable !== null || courses.length > 0,
    courses: courses.map((course, index) => ({
      ...course,
      nameEn: sources.listings?.[course.id]?.nameEn ?? null,
      tone: COURSE_TONES[index % COURSE_TONES.length] ?? 'green',
    })),
    homeCampusId: findHomeCampusId(courses),
    isEveningProgram: sources.profile?.isEveningProgram ?? false,
    closures: resolveClosures(campusData.calendar, sources.campusStatus?.closures.alerts ?? []),
    changes: sources.changes,
  };
}
