import { campusData } from '@nextbell/contract/campus/data';
import { buildSchedule } from '@/features/schedule/model/buildSchedule';

export function createSlot(weekday, periodStart, periodEnd, fields = {}) {
  const rooms = [{ label: 'G312', campusId: 'A', buildingCode: 'G', floor: 3 }];
  return { weekday, periodStart, periodEnd, weeks: 'every', campusId: 'A', rooms, ...fields };
}

export function createCourse(name, slots, fields = {}) {
  const defaults = {
    termId: '115-1',
    className: '',
    sectionCode: '',
    credits: 2,
    category: 'required',
    teachers: [],
  };
  return { ...defaults, id: `115-1:${name}`, code: name, name, slots, ...fields };
}

/** By default term 115-1 (2026-09-07 to 2027-01-10), with only the given calendar `events`. */
export function createSchedule(
  courses,
  {
    termId = '115-1',
    events = [],
    alerts = [],
    changes = {},
    customizations = {},
    profile = null,
  } = {},
) {
  return buildSchedule({ ...campusData, calendar: { ...campusData.calendar, events } }, termId, {
    timetable: { termId, courses, skippedRowCount: 0 },
    pickedCourses: [],
    listings: null,
    profile,
    campusStatus: { closures: { alerts } },
    changes: { cancelledIds: [], extraMeetings: [], clearedWeeks: [], ...changes },
    customizations: { ownEntries: [], overrideByCourseId: {}, ...customizations },
  });
}

/** Tuesdays from 18:30 to 21:45. */
export function createOwnEntry(fields = {}) {
  return {
    id: '115-1:own-1',
    name: 'Job',
    place: '',
    weekdays: [2],
    startTime: '18:30',
    endTime: '21:45',
    weeks: 'every',
    tone: 'teal',
    followsSchoolCalendar: true,
    ...fields,
  };
}

export function createEvent(kind, date, fields = {}) {
  return { kind, startDate: date, endDate: date, title: { zh: kind }, ...fields };
}
