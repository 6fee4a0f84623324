import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import {
  FOOD_CATEGORIES,
  foodPlaceSchema,
  PRICE_LEVELS,
  type FoodPlace,
} from '@nextbell/contract/campus/food';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { runAction, showToast } from '@/shared/design-system/toast';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { FormExitGuard } from '@/shared/navigation/FormExitGuard';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import { removeOwnPlace, saveOwnPlace } from '../data/places';
import { formatPriceLevel } from '../model/categories';
import { getListedPlaces } from '../model/places';
import { HoursEditor } from './HoursEditor';
import { PositionPicker } from './PositionPicker';

const MAX_NAME_LENGTH = 100;
const MAX_ADDRESS_LENGTH = 200;
const MARK_DIRTY = { shouldDirty: true };

const placeFormSchema = z.extend(foodPlaceSchema, {
  name: z
    .string()
    .check(z.trim(), z.minLength(1, 'required'), z.maxLength(MAX_NAME_LENGTH, 'tooLong')),
  address: z.string().check(z.trim(), z.maxLength(MAX_ADDRESS_LENGTH, 'tooLong')),
});

interface PlaceFormProps {
  place: FoodPlace;
  /** The student's stored copy of `place`, if there is one. */
  ownPlace: FoodPlace | undefined;
}

export function PlaceForm({ place, ownPlace }: PlaceFormProps): ReactNode {
  const { t } = useTranslation();
  const { campusData, records } = useRuntime();
  const hasPainted = useHasPainted();
  const [isFinished, setIsFinished] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(placeFormSchema),
    defaultValues: { ...place, name: place.name.zh },
  });
  const [category, priceLevel, hours, position] = useWatch({
    control,
    name: ['category', 'priceLevel', 'hours', 'position'],
  });
  const isListed = getListedPlaces(campusData).has(place.id);

  const submitForm = handleSubmit(async values => {
    // The grade is never stored: it must lapse when the city's list no longer has the place.
    await saveOwnPlace(records, { ...values, name: { zh: values.name }, hygieneGrade: null });
    showToast({ message: t('food.form.saved') });
    setIsFinished(true);
  });

  function removePlace(removedPlace: FoodPlace): void {
    runAction(
      removeOwnPlace(records, removedPlace.id).then(() => setIsFinished(true)),
      {
        message: t('food.form.removed'),
        undo: () => saveOwnPlace(records, removedPlace),
      },
    );
  }

  return (
    <>
      {isListed ? (
        <Column gap={2}>
          <Text variant="title">{localizeText(place.name)}</Text>
          <Text color="quiet">{place.address}</Text>
        </Column>
      ) : (
        <>
          <FormTextField control={control} name="name" label={t('food.form.name')} />
          {hasPainted && (
            <FormTextField control={control} name="address" label={t('food.form.address')} />
          )}
        </>
      )}
      {hasPainted && (
        <>
          <RowGroup>
            <ChoiceRow
              label={t('food.filter.category')}
              options={FOOD_CATEGORIES.map(value => ({
                value,
                label: t(`food.category.${value}`),
              }))}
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
          {!isListed && (
            <PositionPicker
              campusId={place.campusId}
              position={position}
              onChange={value => setValue('position', value, MARK_DIRTY)}
            />
          )}
          <Column gap={8}>
            <Button
              label={t('common.save')}
              isBusy={formState.isSubmitting}
              onPress={() => runAction(submitForm())}
            />
            {ownPlace && (
              <Button
                variant="danger"
                label={t(isListed ? 'food.form.reset' : 'common.delete')}
                onPress={() => removePlace(ownPlace)}
              />
            )}
          </Column>
        </>
      )}
      <FormExitGuard isDirty={formState.isDirty} isFinished={isFinished} />
    </>
  );
}
