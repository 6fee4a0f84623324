export { ExamCountdownCard } from './components/ExamCountdownCard';
export { NextExamCard } from './components/NextExamCard';
export { examContribution, refreshSyllabuses } from './data/contribution';
export { removeExam } from './data/examChanges';
export { useTermExams, useUpcomingExams } from './data/useExams';
export { getExamDue, type Exam } from './model/exams';
export { formatExamOrigin, formatExamTime, formatExamTitle } from './model/format';
