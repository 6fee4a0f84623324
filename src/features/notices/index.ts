export { ClosureStatusRow } from './components/ClosureStatusRow';
export { noticeItemSource } from './data/noticeItemSource';
