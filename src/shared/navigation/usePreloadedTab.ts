import {
  useFocusEffect,
  useNavigation,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import type { DestinationId } from './destinations';

/** Long enough for the calling tab to mount its own content. */
const PRELOAD_DELAY_MS = 1200;

/** Mounts the tab `id` in the background while the calling tab is focused. */
export function usePreloadedTab(id: DestinationId): void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  // A second preload would reset the parameters of a tab that has been opened since.
  const isPreloadedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isPreloadedRef.current) return;
      const timer = setTimeout(() => {
        isPreloadedRef.current = true;
        navigation.preload<string>(id);
      }, PRELOAD_DELAY_MS);
      return () => clearTimeout(timer);
    }, [navigation, id]),
  );
}
