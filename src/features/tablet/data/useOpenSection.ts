import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';
import { isTab, type DestinationId } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';

/** Opens a tab or a pin in place of the pushed screens, so that switching does not grow the stack. */
export function useOpenSection(): (id: DestinationId) => void {
  const container = use(NavigationContainerRefContext);
  const navigate = useNavigate();
  return useCallback(
    id => {
      const state = container?.getRootState();
      if (isTab(id) || !state) {
        navigate(id);
        return;
      }
      const openRoute = state.routes.find(({ name }) => name === id);
      const routes = [...state.routes.slice(0, 1), openRoute ?? { key: `${id}-pin`, name: id }];
      // One action, so that a form with unsaved input can block it and resume it.
      container?.resetRoot({ ...state, routes, index: 1 });
    },
    [container, navigate],
  );
}
