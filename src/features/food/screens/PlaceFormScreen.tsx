import type { CampusId } from '@nextbell/contract';
import type { FoodPlace } from '@nextbell/contract/campus/food';
import { nanoid } from 'nanoid/non-secure';
import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { PlaceForm } from '../components/PlaceForm';
import { ownPlacesRecord } from '../data/records';
import { MAX_OWN_PLACE_COUNT, mergePlaces } from '../model/places';

function createBlankPlace(campusId: CampusId): FoodPlace {
  return {
    id: nanoid(),
    name: { zh: '' },
    campusId,
    address: '',
    position: null,
    category: 'other',
    priceLevel: null,
    hours: [],
    hygieneGrade: null,
  };
}

/** Reads `savedPlaces` once, so that saving or deleting does not change the page while it closes. */
function PlaceFormPage({
  placeId,
  savedPlaces,
}: {
  placeId?: string;
  savedPlaces: FoodPlace[];
}): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const campusId = useCampusChoice(useSchedule()).value;
  const [ownPlaces] = useState(savedPlaces);
  const [blankPlace] = useState(() => createBlankPlace(campusId));
  const place =
    placeId === undefined
      ? undefined
      : mergePlaces(campusData, ownPlaces).find(({ id }) => id === placeId);
  const ownPlace = ownPlaces.find(({ id }) => id === placeId);

  const title = t(place ? 'food.form.editTitle' : 'food.form.addTitle');
  if (ownPlace || ownPlaces.length < MAX_OWN_PLACE_COUNT)
    return <PlaceForm title={title} place={place ?? blankPlace} ownPlace={ownPlace} />;

  return (
    <Screen title={title}>
      <EmptyState
        icon="storefront-outline"
        tone="orange"
        title={t('food.form.full', { limit: MAX_OWN_PLACE_COUNT })}
        message={t('food.form.fullHint')}
      />
    </Screen>
  );
}

export function PlaceFormScreen(): ReactNode {
  const { id } = useDestinationParams();
  const savedPlaces = useRecordEntry(ownPlacesRecord)?.value;
  return savedPlaces && <PlaceFormPage key={id} placeId={id} savedPlaces={savedPlaces} />;
}
