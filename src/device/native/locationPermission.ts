import { RESULTS, type PermissionStatus } from 'react-native-permissions';
import type { LocationPermission } from '../types';

/** The library's DENIED means "can be requested". Android reports BLOCKED only from `request`. */
export function toLocationPermission(status: PermissionStatus): LocationPermission {
  if (status === RESULTS.GRANTED) return 'granted';
  return status === RESULTS.DENIED ? 'undetermined' : 'denied';
}
