export { LockGate } from './components/LockGate';
export { lockOnLaunch } from './data/lockState';
export { lockSettingsRecord } from './data/settings';
