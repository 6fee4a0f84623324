export { MeetingSheet } from './components/LazyMeetingSheet';
export { MeetingRow } from './components/MeetingRow';
export { setWeekCleared } from './data/meetingChanges';
export { getTimetableQuery, profileQuery } from './data/queries';
export { mutedCourseIdsRecord } from './data/records';
export { refreshSchedule, useScheduleRefresh } from './data/refreshSchedule';
export { loadSchedule, useSchedule } from './data/useSchedule';
