import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { ListRow } from '@/shared/design-system/ListRow';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import type { Layer, LayerItem } from '../model/layers';

interface LayerListProps {
  layer: Exclude<Layer, 'buildings'>;
  items: LayerItem[];
  onSelectItem: (item: LayerItem) => void;
}

export function LayerList({ layer, items, onSelectItem }: LayerListProps): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0) {
    return (
      <EmptyState
        icon="map-outline"
        title={t(`map.emptyLayer.${layer}`)}
        message={t('map.emptyLayer.hint')}
      />
    );
  }
  return (
    <>
      <RowGroup role="region" aria-label={t(`map.layer.${layer}`)}>
        {items.map(item => {
          const ItemRow = item.isTranslatable ? TranslatedRow : ListRow;
          return (
            <ItemRow
              key={item.id}
              icon={item.icon}
              tone={item.tone}
              title={item.title}
              subtitle={item.subtitle}
              onPress={() => onSelectItem(item)}
            />
          );
        })}
      </RowGroup>
      {items.some(item => item.isTranslatable) && <TranslationNotice />}
    </>
  );
}
