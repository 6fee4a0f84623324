export { PendingLeaveCard } from './components/PendingLeaveCard';
export { leaveContribution } from './data/contribution';
export { useLeaveDays } from './data/useRequests';
