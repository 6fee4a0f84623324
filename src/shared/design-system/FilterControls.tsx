import type { ReactNode } from 'react';
import { Deferred } from '../runtime/Deferred';
import { Column } from './Layout';
import { createStyles } from './theme';

/** A search field above a row of chips. The first frame only reserves their height. */
export function FilterControls({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={8} style={styles.controls}>
      <Deferred>{children}</Deferred>
    </Column>
  );
}

const useStyles = createStyles(() => ({ controls: { minHeight: 104 } }));
