import {
  getFocusedRouteNameFromRoute,
  StackRouter,
  type NavigationAction,
  type Route,
  type StackRouterOptions,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { DestinationId } from '@/shared/navigation/destinations';

const LIST_DETAIL_PAIRS: readonly (readonly [list: DestinationId, detail: DestinationId])[] = [
  ['timetable', 'course'],
  ['textbooks', 'course'],
  ['news', 'article'],
  ['events', 'event'],
  ['jobs', 'job'],
  ['department', 'teacher'],
  ['librarySearch', 'libraryBook'],
];
const DETAIL_CLOSING_ACTIONS = ['NAVIGATE', 'GO_BACK', 'POP'];

/** The name of `route`, or of its selected tab. */
export function getScreenName(route: Route<string>): string {
  return getFocusedRouteNameFromRoute(route) ?? route.name;
}

/** Whether `routes[index]` is a detail of the route below it. */
export function isDetailRoute(routes: readonly Route<string>[], index: number): boolean {
  const listRoute = routes[index - 1];
  if (!listRoute) return false;
  return LIST_DETAIL_PAIRS.some(
    ([list, detail]) => detail === routes[index]?.name && list === getScreenName(listRoute),
  );
}

/** The index of the open detail of the list that dispatched `action`, or null. */
function findSourceDetailIndex(
  routes: readonly Route<string>[],
  { source }: NavigationAction,
): number | null {
  if (source === undefined) return null;
  // A source that is not in this stack is a tab, and the tabs are the first route.
  const sourceIndex = Math.max(
    routes.findIndex(({ key }) => key === source),
    0,
  );
  return isDetailRoute(routes, sourceIndex + 1) ? sourceIndex + 1 : null;
}

/** A stack router in which navigating from a list replaces that list's open detail. */
export function createSplitRouter(options: StackRouterOptions): ReturnType<typeof StackRouter> {
  const router = StackRouter(options);
  return {
    ...router,
    getStateForAction(state, action, config) {
      const detailIndex = findSourceDetailIndex(state.routes, action);
      if (detailIndex === null || !DETAIL_CLOSING_ACTIONS.includes(action.type)) {
        return router.getStateForAction(state, action, config);
      }
      const detailRoute = state.routes[detailIndex];
      const isSameDetail =
        action.type === 'NAVIGATE' &&
        action.payload.name === detailRoute?.name &&
        shallow(action.payload.params, detailRoute.params);
      const routes = state.routes.slice(0, isSameDetail ? detailIndex + 1 : detailIndex);
      return router.getStateForAction(
        { ...state, routes, index: routes.length - 1 },
        action,
        config,
      );
    },
  };
}
