export { addTrialCourse, removeTrialCourse, useTrialCourses } from './data/trialCourses';
