import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import {
  destinations,
  STACK_IDS,
  TAB_IDS,
  TABS_ROUTE,
  type DestinationId,
} from '@/shared/navigation/destinations';

export const SIGN_IN_ROUTE = 'signIn';

function mapIdsToPaths(ids: readonly DestinationId[]): Record<string, string> {
  return Object.fromEntries(ids.map(id => [id, destinations[id].path]));
}

export const linking: LinkingOptions<Record<string, NavigatorScreenParams<ParamListBase>>> = {
  prefixes: ['nextbell://'],
  // Compiling the pattern of every path would delay a launch that has no link.
  getStateFromPath: (path, config) => (path === '/' ? undefined : getStateFromPath(path, config)),
  config: {
    // Gives a screen that a link opened somewhere to go back to.
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: { path: '', screens: mapIdsToPaths(TAB_IDS) },
      [SIGN_IN_ROUTE]: 'sign-in',
      ...mapIdsToPaths(STACK_IDS),
    },
  },
};
