export { campusStatusQuery } from './campusStatusQuery';
