export { foodContribution } from './data/contribution';
