import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../types';

// The default reachability probe contacts a third-party host; a failed call gives the same signal.
NetInfo.configure({ reachabilityShouldRun: () => false });

// `isConnected` is null while unknown, which must not block requests.
export const network: Network = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
