export { CourseSettings } from './components/CourseSettings';
export { MeetingSheet, OwnEntrySheet } from './components/lazySheets';
export { MeetingRow } from './components/MeetingRow';
export { ScheduleRefresh } from './components/ScheduleRefresh';
export { TimetableStatus } from './components/TimetableStatus';
export { getClassesQuery, getClassTimetableQuery } from './data/classQueries';
export { scheduleLocalDataSource } from './data/localData';
export { setWeekCleared } from './data/meetingChanges';
export {
  academicCalendarQuery,
  getCourseListingsQuery,
  getTimetableQuery,
  profileQuery,
  termsQuery,
} from './data/queries';
export { mutedCourseIdsRecord } from './data/records';
export { refreshSchedule } from './data/refreshSchedule';
export { getRollQuery } from './data/rollQuery';
export { scheduleService } from './data/scheduleService';
export { loadSchedule, useSchedule } from './data/useSchedule';
export { formatSlots } from './model/formatSlots';
export { getVenueLink } from './model/venueLink';
