export { facultyTopic } from './data/faculty';
