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
import type { Customizations } from '@/shared/schedule/customizations';
import type { CourseNames } from '@/shared/schedule/format';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { MeetingChanges, Schedule } from '@/shared/schedule/types';
import type { Translations } from '@/shared/translation/records';
import { applyOverride, toOwnEntryCourse } from './customizeCourses';

export interface ScheduleSources {
  timetable: Timetable | null;
  pickedCourses: Course[];
  listings: Record<string, CourseListing> | null;
  profile: Profile | null;
  campusStatus: CampusStatus | null;
  changes: MeetingChanges;
  customizations: Customizations;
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
  translatedNames: Translations = {},
): Schedule {
  // Courses with a fixed time come first, so that they get the distinct colors.
  const courses = sortBy(selectCourses(sources.timetable, sources.pickedCourses), course =>
    Number(course.slots.length === 0),
  );
  const { ownEntries, overrideByCourseId } = sources.customizations;
  const homeCampusId = findHomeCampusId(courses);
  const isEveningProgram = sources.profile?.isEveningProgram ?? false;
  const bellTimes = getBellTimes({ campusData, isEveningProgram }, homeCampusId);
  return {
    campusData,
    termId,
    term: findTerm(campusData.calendar, termId),
    hasTimetable: sources.timetable !== null || courses.length > 0,
    courses: courses.map((course, index) => {
      const names: CourseNames = {
        name: course.name,
        nameEn: sources.listings?.[course.id]?.nameEn ?? null,
        nameTranslated: translatedNames[course.name],
      };
      const tone = COURSE_TONES[index % COURSE_TONES.length] ?? 'green';
      return applyOverride({ ...course, ...names, tone }, overrideByCourseId[course.id]);
    }),
    ownEntries: ownEntries.map(entry => toOwnEntryCourse(entry, termId, homeCampusId, bellTimes)),
    homeCampusId,
    isEveningProgram,
    closures: resolveClosures(campusData.calendar, sources.campusStatus?.closures.alerts ?? []),
    changes: sources.changes,
  };
}
