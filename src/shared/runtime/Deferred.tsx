import type { ReactNode } from 'react';
import { useHasPainted } from './useHasPainted';

/** Mounts `children` after the first frame. Wrap the content below a screen's opening answer. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useHasPainted() ? children : null;
}
