import { createContext, use, type ReactNode } from 'react';
import { useHasPainted } from './useHasPainted';

const IsOpeningContext = createContext(false);

export function ScreenOpeningProvider({ children }: { children: ReactNode }): ReactNode {
  return <IsOpeningContext value={!useHasPainted()}>{children}</IsOpeningContext>;
}

/** True in a pushed route's first frame. Unlike `useHasPainted`, it does not restart when the caller remounts. */
export function useIsScreenOpening(): boolean {
  return use(IsOpeningContext);
}
