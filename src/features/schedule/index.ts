export { MeetingSheet } from './components/LazyMeetingSheet';
export { MeetingRow } from './components/MeetingRow';
export { getClassesQuery, getClassTimetableQuery, getUnitsQuery } from './data/classQueries';
export { setWeekCleared } from './data/meetingChanges';
export {
  academicCalendarQuery,
  getCourseListingsQuery,
  getTimetableQuery,
  profileQuery,
  termsQuery,
} from './data/queries';
export { getCustomizationsRecord, mutedCourseIdsRecord } from './data/records';
export { refreshSchedule, useScheduleRefresh } from './data/refreshSchedule';
export { loadSchedule, useSchedule } from './data/useSchedule';
export { formatSlots } from './model/formatSlots';
