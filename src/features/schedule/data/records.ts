import { courseSchema, type Course } from '@nextbell/contract';
import * as z from 'zod/mini';
import {
  customizationsSchema,
  NO_CUSTOMIZATIONS,
  type Customizations,
} from '@/shared/schedule/customizations';
import { meetingChangesSchema, type MeetingChanges } from '@/shared/schedule/types';
import { defineRecord, type RecordDefinition } from '@/shared/storage/record';

const NO_CHANGES: MeetingChanges = { cancelledIds: [], extraMeetings: [], clearedWeeks: [] };
const NO_COURSES: Course[] = [];
const coursesSchema = z.array(courseSchema);

export function getMeetingChangesRecord(termId: string): RecordDefinition<MeetingChanges> {
  return {
    key: `meetingChanges/${termId}`,
    version: 1,
    schema: meetingChangesSchema,
    initialValue: NO_CHANGES,
  };
}

export function getCustomizationsRecord(termId: string): RecordDefinition<Customizations> {
  return {
    key: `customizations/${termId}`,
    version: 1,
    schema: customizationsSchema,
    initialValue: NO_CUSTOMIZATIONS,
  };
}

/** Courses picked from class timetables, for when the personal timetable is unreadable. */
export function getPickedCoursesRecord(termId: string): RecordDefinition<Course[]> {
  return {
    key: `pickedCourses/${termId}`,
    version: 1,
    schema: coursesSchema,
    initialValue: NO_COURSES,
  };
}

export const mutedCourseIdsRecord = defineRecord({
  key: 'mutedCourseIds',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});
