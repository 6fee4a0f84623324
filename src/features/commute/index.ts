export { commuteRecord, getCommuteMinutes, type Commute } from './model/commute';
