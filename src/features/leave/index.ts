export { PendingLeaveCard } from './components/PendingLeaveCard';
export { leaveContribution } from './data/contribution';
export { useKindName } from './data/useDisplayTexts';
export { useLeaveDays } from './data/useRequests';
