export { LockGate } from './components/LockGate';
export { lockOnLaunch } from './data/lockState';
export { lockSettingsRecord, shouldHideReminderDetails } from './data/settings';
