import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { isTab, type DestinationId } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';

/** Opens a tab or a pin in place of the pushed screens, so that switching does not grow the stack. */
export function useOpenSection(): (id: DestinationId) => void {
  const navigation = useNavigation();
  const navigate = useNavigate();
  return useCallback(
    id => {
      if (isTab(id)) {
        navigate(id);
        return;
      }
      navigation.dispatch(state => {
        const openRoute = state.routes.find(({ name }) => name === id);
        const routes = [...state.routes.slice(0, 1), openRoute ?? { key: `${id}-pin`, name: id }];
        return CommonActions.reset({ ...state, routes, index: 1 });
      });
    },
    [navigation, navigate],
  );
}
