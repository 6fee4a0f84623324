export { foodContribution } from './data/contribution';
export { ownPlacesRecord } from './data/records';
export { mergePlaces } from './model/places';
