export type { GradingItem, Syllabus, Textbook, WeeklyPlanItem } from '@nextbell/contract/syllabus';
export { getSyllabusQuery } from './data/syllabusQuery';
