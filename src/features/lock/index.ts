export { lockSettingsRecord } from './data/settings';
