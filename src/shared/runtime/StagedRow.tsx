import { useDeferredValue, type ReactNode } from 'react';

/** About as many rows as fit between a search field and the keyboard. */
export const FIRST_FRAME_ROW_COUNT = 2;

interface StagedRowProps {
  index: number;
  children: ReactNode;
}

/**
 * Updates a list's first rows at once, and the others in a render that the next keystroke can
 * interrupt. Key it by `index`, so that new results update the rows instead of remounting them.
 */
export function StagedRow({ index, children }: StagedRowProps): ReactNode {
  const isUrgent = index < FIRST_FRAME_ROW_COUNT;
  const deferredChildren = useDeferredValue(isUrgent ? null : children);
  return isUrgent ? children : (deferredChildren ?? children);
}
