import type { ReactNode } from 'react';
import { RowGroup } from '../design-system/Card';
import { ListRow } from '../design-system/ListRow';
import { useTranslation } from '../i18n/useTranslation';
import { destinations, type DestinationId } from './destinations';
import { DraggableDestination } from './DraggableDestination';
import { useNavigate } from './useNavigate';

export function DestinationRows({ ids }: { ids: readonly DestinationId[] }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <RowGroup>
      {ids.map(id => (
        <DraggableDestination key={id} id={id}>
          {isDragging => (
            <ListRow
              icon={destinations[id].icon}
              tone={destinations[id].tone}
              title={t(destinations[id].titleKey)}
              onPress={() => {
                if (!isDragging) navigate(id);
              }}
            />
          )}
        </DraggableDestination>
      ))}
    </RowGroup>
  );
}
