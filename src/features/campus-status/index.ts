export { campusStatusQuery } from './campusStatusQuery';
export { isStatusLoading, MAX_STATUS_AGE_MS } from './isStatusLoading';
