export { handoffService } from './data/handoffService';
export { timelineService } from './data/timelineService';
