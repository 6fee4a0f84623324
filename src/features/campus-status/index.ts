export { campusStatusQuery } from './campusStatusQuery';
export { isStatusLoading } from './isStatusLoading';
