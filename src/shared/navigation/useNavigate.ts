import {
  useNavigation,
  useRoute,
  type NavigationProp,
  type ParamListBase,
  type RouteProp,
} from '@react-navigation/native';
import { useCallback } from 'react';
import type { DestinationParams } from './destination';
import { isTab, TABS_ROUTE, type DestinationId } from './destinations';

export function useNavigate(): (id: DestinationId, params?: DestinationParams) => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return useCallback(
    (id, params) => {
      if (isTab(id)) navigation.navigate(TABS_ROUTE, { screen: id, params }, { pop: true });
      else navigation.navigate<string>(id, params);
    },
    [navigation],
  );
}

export function useDestinationParams(): DestinationParams {
  return useRoute<RouteProp<Record<string, DestinationParams | undefined>>>().params ?? {};
}
