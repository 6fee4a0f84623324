export { ExamCountdownCard } from './components/ExamCountdownCard';
export { examItemSource } from './data/examItemSource';
