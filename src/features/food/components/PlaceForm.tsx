import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type FoodPlace } from '@nextbell/contract/campus/food';
import { type ReactNode } from 'react';
import { EditorScreen } from '@/shared/design-system/EditorScreen';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Column } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { showToast } from '@/shared/design-system/toast';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { removeOwnPlace, saveOwnPlace } from '../data/places';
import { placeFormSchema, type PlaceFormValues } from '../model/placeForm';
import { getListedPlaces } from '../model/places';
import { PlaceDetailFields } from './PlaceDetailFields';

interface PlaceFormProps {
  title: string;
  place: FoodPlace;
  /** The student's stored copy of `place`, if there is one. */
  ownPlace: FoodPlace | undefined;
}

export function PlaceForm({ title, place, ownPlace }: PlaceFormProps): ReactNode {
  const { t } = useTranslation();
  const { campusData, records } = useRuntime();
  const isListed = getListedPlaces(campusData).has(place.id);
  const formOptions = {
    resolver: standardSchemaResolver(placeFormSchema),
    defaultValues: { ...place, name: place.name.zh },
  };

  async function savePlace(values: PlaceFormValues): Promise<void> {
    // The grade is never stored: it must lapse when the city's list no longer has the place.
    await saveOwnPlace(records, { ...values, name: { zh: values.name }, hygieneGrade: null });
    showToast({ message: t('food.form.saved') });
  }

  async function removePlace(removedPlace: FoodPlace): Promise<void> {
    await removeOwnPlace(records, removedPlace.id);
    showToast({ message: t('food.form.removed'), undo: () => saveOwnPlace(records, removedPlace) });
  }

  return (
    <EditorScreen
      title={title}
      formOptions={formOptions}
      onSave={savePlace}
      actions={[
        ownPlace !== undefined && {
          variant: 'danger',
          icon: isListed ? 'refresh-outline' : 'trash-outline',
          label: t(isListed ? 'food.form.reset' : 'common.delete'),
          run: () => removePlace(ownPlace),
        },
      ]}
    >
      {form => (
        <>
          {isListed ? (
            <Column gap={2}>
              <Text variant="title">{localizeText(place.name)}</Text>
              <Text color="quiet">{place.address}</Text>
            </Column>
          ) : (
            <FormTextField control={form.control} name="name" label={t('food.form.name')} />
          )}
          <Deferred>
            <PlaceDetailFields form={form} canChangeLocation={!isListed} />
          </Deferred>
        </>
      )}
    </EditorScreen>
  );
}
