export { deadlineContribution } from './data/contribution';
