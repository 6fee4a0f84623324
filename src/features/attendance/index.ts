export { AbsenceBadge } from './components/AbsenceBadge';
export { CourseAbsenceCard, NearestLimitCard } from './components/AbsenceCards';
export { SkippedRowsBanner } from './components/SkippedRowsBanner';
export { attendanceContribution } from './data/contribution';
export { getRollQuery } from './data/queries';
export { formatPeriods } from './model/format';
