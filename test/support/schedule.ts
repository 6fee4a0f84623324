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

/** Term 115-1 (2026-09-07 to 2027-01-10), with only the given calendar `events`. */
export function createSchedule(
  courses,
  { events = [], alerts = [], changes = {}, customizations = {}, profile = null } = {},
) {
  return buildSchedule({ ...campusData, calendar: { ...campusData.calendar, events } }, '115-1', {
    timetable: { termId: '115-1', courses, skippedRowCount: 0 },
    pickedCourses: [],
    listings: null,
    profile,
    campusStatus: { closures: { alerts } },
    changes: { cancelledIds: [], extraMeetings: [], clearedWeeks: [], ...changes },
    customizations: { ownEntries: [], overrideByCourseId: {}, ...customizations },
  });
}

export function createEvent(kind, date, fields = {}) {
  return { kind, startDate: date, endDate: date, title: { zh: kind }, ...fields };
}
