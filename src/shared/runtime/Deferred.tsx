import type { ReactNode } from 'react';
import { useHasPainted } from './useHasPainted';

/**
 * Mounts `children` after the first frame. Wrap the content below a screen's opening answer.
 * Pass a function if the elements themselves are costly to build.
 */
export function Deferred({ children }: { children: ReactNode | (() => ReactNode) }): ReactNode {
  if (!useHasPainted()) return null;
  return typeof children === 'function' ? children() : children;
}
