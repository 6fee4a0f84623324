import type { ReactNode } from 'react';
import { useWindowLayout } from '../design-system/useWindowLayout';
import { Draggable } from '../drag-drop/Draggable';
import type { DragSourceProps } from '../drag-drop/DragSource';
import { useTranslation } from '../i18n/useTranslation';
import { destinations, type DestinationId } from './destinations';
import { PINNABLE_IDS } from './pinnableIds';

/** Lets a feature's tile or row be dragged onto the sidebar. */
export function DraggableDestination({
  id,
  children,
}: Pick<DragSourceProps, 'children'> & { id: DestinationId }): ReactNode {
  const { t } = useTranslation();
  const { hasSidebar } = useWindowLayout();
  const { titleKey, icon, tone } = destinations[id];
  return (
    <Draggable
      isEnabled={hasSidebar && PINNABLE_IDS.includes(id)}
      item={{ kind: 'destination', id, label: t(titleKey), icon, tone }}
    >
      {children}
    </Draggable>
  );
}
