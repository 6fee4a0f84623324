import type { FoodPlace } from '@nextbell/contract/campus/food';
import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Column } from '@/shared/design-system/Layout';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { StagedRow } from '@/shared/runtime/StagedRow';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import { PlaceRow, type PlaceRowProps } from './PlaceRow';

const PAGE_SIZE = 20;

interface PlaceListProps extends Omit<PlaceRowProps, 'place'> {
  places: FoodPlace[];
}

/** Paged, not virtualized: a virtualized list measures its rows before it paints the first one. */
export function PlaceList({ places, ...rowProps }: PlaceListProps): ReactNode {
  const { t } = useTranslation();
  const hasPainted = useHasPainted();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <Column gap={12}>
      <RowGroup>
        {places.slice(0, hasPainted ? rowCount : 1).map((place, index) => (
          <StagedRow key={index} index={index}>
            <PlaceRow place={place} {...rowProps} />
          </StagedRow>
        ))}
      </RowGroup>
      {hasPainted && places.length > rowCount && (
        <Button
          variant="secondary"
          label={t('food.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
