export { PasswordUseSheet } from './components/PasswordUseSheet';
export { signOut } from './data/session';
