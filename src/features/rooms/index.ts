export { roomsContribution } from './data/contribution';
export { bookingsQuery } from './data/queries';
