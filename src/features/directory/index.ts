export { getOfficeVenue } from './model/offices';
