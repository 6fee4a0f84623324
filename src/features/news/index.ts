export { NewsRows } from './components/NewsRow';
export { newsAlertSource, newsAlertType } from './data/newsAlerts';
export { newsTopic } from './data/newsTopic';
export { useNews } from './data/useNews';
export { listTopicPosts } from './model/newsPosts';
