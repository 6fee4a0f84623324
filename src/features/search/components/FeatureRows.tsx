import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, type DestinationId } from '@/shared/navigation/destinations';
import { DraggableDestination } from '@/shared/navigation/DraggableDestination';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useFavouriteFeatures } from '../data/useFavouriteFeatures';

export function FeatureRows({ ids }: { ids: DestinationId[] }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const favourites = useFavouriteFeatures();

  return (
    <RowGroup>
      {ids.map(id => {
        const { icon, tone, titleKey } = destinations[id];
        const name = t(titleKey);
        const isFavourite = favourites.isFavourite(id);
        return (
          <DraggableDestination key={id} id={id}>
            {isDragging => (
              <ListRow
                icon={icon}
                tone={tone}
                title={name}
                onPress={() => {
                  if (!isDragging) navigate(id);
                }}
                accessory={
                  <IconButton
                    icon={isFavourite ? 'star' : 'star-outline'}
                    color={isFavourite ? 'accent' : 'quiet'}
                    label={t(isFavourite ? 'search.features.remove' : 'search.features.add', {
                      name,
                    })}
                    onPress={() => runAction(favourites.setFavourite(id, !isFavourite))}
                  />
                }
              />
            )}
          </DraggableDestination>
        );
      })}
    </RowGroup>
  );
}
