import { FOOD_CATEGORIES, PRICE_LEVELS } from '@nextbell/contract/campus/food';
import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatPriceLevel } from '../model/categories';
import type { PlaceFormValues } from '../model/placeForm';
import { HoursEditor } from './HoursEditor';
import { PositionPicker } from './PositionPicker';

const MARK_DIRTY = { shouldDirty: true };

interface PlaceDetailFieldsProps {
  form: UseFormReturn<PlaceFormValues>;
  canChangeLocation: boolean;
}

export function PlaceDetailFields({ form, canChangeLocation }: PlaceDetailFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const [campusId, category, priceLevel, hours, position] = useWatch({
    control,
    name: ['campusId', 'category', 'priceLevel', 'hours', 'position'],
  });

  return (
    <>
      {canChangeLocation && (
        <FormTextField control={control} name="address" label={t('food.form.address')} />
      )}
      <RowGroup>
        <ChoiceRow
          label={t('food.filter.category')}
          options={FOOD_CATEGORIES.map(value => ({ value, label: t(`food.category.${value}`) }))}
          value={category}
          onChange={value => setValue('category', value, MARK_DIRTY)}
        />
        <ChoiceRow
          label={t('food.filter.price')}
          options={[
            { value: null, label: t('food.form.noPrice') },
            ...PRICE_LEVELS.map(value => ({ value, label: formatPriceLevel(value) })),
          ]}
          value={priceLevel}
          onChange={value => setValue('priceLevel', value, MARK_DIRTY)}
        />
      </RowGroup>
      <HoursEditor hours={hours} onChange={value => setValue('hours', value, MARK_DIRTY)} />
      {canChangeLocation && (
        <PositionPicker
          campusId={campusId}
          position={position}
          onChange={value => setValue('position', value, MARK_DIRTY)}
        />
      )}
    </>
  );
}
