export { CourseListSection } from './components/CourseListSection';
