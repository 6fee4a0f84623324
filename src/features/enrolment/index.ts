export { enrolmentContribution } from './data/contribution';
