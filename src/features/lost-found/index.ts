export { lostFoundAlertSource, lostFoundAlertType, lostFoundTopic } from './data/lostFoundTopic';
