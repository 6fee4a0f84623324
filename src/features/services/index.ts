export { servicesContribution } from './data/contribution';
