export { AbsenceBadge } from './components/AbsenceBadge';
export { CourseAbsenceCard, NearestLimitCard } from './components/AbsenceCards';
export { SkippedRowsBanner } from './components/SkippedRowsBanner';
export { attendanceContribution } from './data/contribution';
export { formatPeriods } from './model/format';
