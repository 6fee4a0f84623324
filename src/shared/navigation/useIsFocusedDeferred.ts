import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { runAfterPaint } from '../runtime/useHasPainted';

/** Like `useIsFocused`, but re-renders after the navigation's first frame instead of delaying it. */
export function useIsFocusedDeferred(): boolean {
  const [isFocused, setIsFocused] = useState(false);
  useFocusEffect(
    useCallback(() => {
      runAfterPaint(() => setIsFocused(true));
      return () => runAfterPaint(() => setIsFocused(false));
    }, []),
  );
  return isFocused;
}
