import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Reserved } from './Reserved';
import { FIELD_HEIGHT } from './TextField';
import { MIN_TOUCH_SIZE } from './tokens';

const GAP = 8;

/** A search field above a row of chips. */
export function FilterControls({ children }: { children: ReactNode }): ReactNode {
  return (
    <Reserved height={FIELD_HEIGHT + GAP + MIN_TOUCH_SIZE}>
      <Column gap={GAP}>{children}</Column>
    </Reserved>
  );
}
