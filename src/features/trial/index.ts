export {
  removeTrialCourse,
  reorderTrialCourses,
  replaceTrialCourse,
  saveTrialCourse,
  useTrialCourses,
} from './data/trialCourses';
export { findTightCampusChange } from './model/campusChanges';
export { buildPlan, type Plan, type PlannedCourse, type TrialOffering } from './model/plan';
export { buildPlanBlocks } from './model/planBlocks';
export { findAlternativeSection } from './model/sections';
