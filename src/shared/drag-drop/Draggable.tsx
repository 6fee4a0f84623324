import type { ReactNode } from 'react';
import { createOnDemandComponent } from '../runtime/onDemandComponent';
import type { DragSourceProps } from './DragSource';

const DragSource = createOnDemandComponent(async () => (await import('./DragSource')).DragSource);

/** Lifts its content on a long press. It loads no gesture code unless `isEnabled`. */
export function Draggable({
  isEnabled,
  ...props
}: DragSourceProps & { isEnabled: boolean }): ReactNode {
  return isEnabled ? <DragSource {...props} /> : props.children(false);
}
