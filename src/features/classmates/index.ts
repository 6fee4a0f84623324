export { classmatesContribution } from './data/contribution';
