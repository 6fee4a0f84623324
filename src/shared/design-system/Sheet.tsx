import type { ReactNode } from 'react';
import { createLazyComponent } from '../runtime/lazyComponent';
import type { SheetProps } from './SheetModal';

// Lazy, so that launch does not evaluate the gesture and animation libraries.
const LazySheetModal = createLazyComponent(async () => (await import('./SheetModal')).SheetModal);

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactNode {
  return <LazySheetModal {...props} />;
}
