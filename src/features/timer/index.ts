export { studyHistoryRecords, timerRecord, timerSettingsRecord } from './data/records';
export { timerContribution } from './data/timerContribution';
export { listStudySessions, type StudySession } from './model/history';
export { formatSubject } from './model/presentation';
export { getStreak, listCourseTotals, sumMinutes } from './model/statistics';
export { getElapsedMs, getEndTime, getTimerStatus, type Timer } from './model/timer';
