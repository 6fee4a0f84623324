export { FirstWeekdayRow } from './components/FirstWeekdayRow';
export { timetableService } from './data/timetableService';
