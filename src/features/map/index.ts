export { CampusMap } from './components/CampusMap';
export { formatDistance } from './model/formatDistance';
