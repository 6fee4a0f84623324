import type { CampusId } from '@nextbell/contract';
import type { FoodPlace } from '@nextbell/contract/campus/food';
import { memo, useCallback, useMemo, useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { ChoiceLink } from '@/shared/design-system/ChoiceLink';
import { FilterControls } from '@/shared/design-system/FilterControls';
import { GradientLink } from '@/shared/design-system/GradientLink';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column, Row } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { ScreenFrame, useContentPadding } from '@/shared/design-system/ScreenFrame';
import { SearchField } from '@/shared/design-system/SearchField';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useBackgroundBatches } from '@/shared/runtime/useBackgroundBatches';
import { useNow } from '@/shared/runtime/useNow';
import { usePosition } from '@/shared/runtime/usePosition';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { FilterBar } from '../components/FilterBar';
import { NoPlacesState } from '../components/NoPlacesState';
import { PlaceList } from '../components/PlaceList';
import { PlaceMap } from '../components/PlaceMap';
import { PlaceSheet } from '../components/PlaceSheet';
import { SortControl } from '../components/SortControl';
import { useFavouritePlaces, useFoodPlaces } from '../data/places';
import { EMPTY_FILTERS, filterPlaces, placeSearcher } from '../model/filters';
import { getStatusReader } from '../model/openingHours';
import { sortByDistance } from '../model/places';

const WheelLink = memo(function WheelLink({ campusId }: { campusId: CampusId }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <GradientLink
      icon="aperture-outline"
      title={t('food.wheel.prompt')}
      message={t('food.wheel.promptHint')}
      onPress={() => navigate('wheel', { campus: campusId })}
    />
  );
});

export function FoodScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const now = useNow();
  const campusChoice = useCampusChoice(useSchedule());
  const campusId = campusChoice.value;
  const allPlaces = useFoodPlaces(campusId);
  const favourites = useFavouritePlaces();
  const positionState = usePosition();
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  // The search field is uncontrolled, so a new `key` clears it.
  const [searchKey, setSearchKey] = useState(0);
  const [isSortedByDistance, setIsSortedByDistance] = useState(true);
  const [isMapShown, setIsMapShown] = useState(false);
  const [openPlaceId, setOpenPlaceId] = useState(useDestinationParams().id ?? null);

  // Prepares for the first search and the first filter by opening hours.
  const readStatus = useCallback(({ hours }: FoodPlace) => getStatusReader(now)(hours), [now]);
  useBackgroundBatches(allPlaces, readStatus);
  useBackgroundBatches(allPlaces, placeSearcher.indexItem);

  const sortOrigin = isSortedByDistance ? positionState.position : null;
  const places = useMemo(() => {
    const matches = filterPlaces(allPlaces, filters, { now, favouriteIds: favourites.ids });
    return sortOrigin ? sortByDistance(matches, sortOrigin, Number.MAX_VALUE) : matches;
  }, [allPlaces, filters, now, favourites, sortOrigin]);

  const frameProps = { title: t('food.title'), actions: <ChoiceLink {...campusChoice} /> };
  const padding = useContentPadding(frameProps);
  const rowProps = { now, favourites, origin: positionState.position, onOpen: setOpenPlaceId };
  const openPlace = allPlaces.find(({ id }) => id === openPlaceId);

  const setQuery = useCallback(
    (query: string) => setFilters(current => ({ ...current, query })),
    [],
  );

  function clearFilters(): void {
    setFilters(EMPTY_FILTERS);
    setSearchKey(key => key + 1);
  }

  const controls = (
    <FilterControls>
      <Row>
        <Column isFlexible>
          <PlaceSearchField key={searchKey} query={filters.query} onChange={setQuery} />
        </Column>
        <IconButton
          isRaised
          icon={isMapShown ? 'list-outline' : 'map-outline'}
          color="accent"
          label={t(isMapShown ? 'food.showList' : 'food.showMap')}
          onPress={() => setIsMapShown(!isMapShown)}
        />
      </Row>
      <FilterBar filters={filters} onChange={setFilters} />
    </FilterControls>
  );
  const emptyState = <NoPlacesState filters={filters} onClearFilters={clearFilters} />;

  return (
    <>
      {isMapShown ? (
        <ScreenFrame {...frameProps}>
          <Column isFlexible gap={12} style={[padding, styles.mapPage]}>
            {controls}
            {places.length > 0 ? (
              <PlaceMap campusId={campusId} places={places} {...rowProps} />
            ) : (
              emptyState
            )}
          </Column>
        </ScreenFrame>
      ) : (
        <Screen
          {...frameProps}
          floatingAction={{
            icon: 'add',
            label: t('food.form.addTitle'),
            onPress: () => navigate('foodPlace', { campus: campusId }),
          }}
        >
          <WheelLink campusId={campusId} />
          <Column gap={8}>
            {controls}
            <Row wraps justify="space-between" style={styles.controlRow}>
              <Text variant="section">{t('food.placeCount', { count: places.length })}</Text>
              <Deferred>
                <SortControl
                  {...positionState}
                  isSorted={isSortedByDistance}
                  onChange={setIsSortedByDistance}
                />
              </Deferred>
            </Row>
            {places.length > 0 ? <PlaceList places={places} {...rowProps} /> : emptyState}
          </Column>
          <Deferred>
            <Text variant="caption" color="quiet">
              {t('food.credit')}
            </Text>
          </Deferred>
        </Screen>
      )}
      {openPlace && <PlaceSheet place={openPlace} onClose={() => setOpenPlaceId(null)} />}
    </>
  );
}

/** Keeps its text when switching between the list and the map remounts it. */
function PlaceSearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [initialQuery] = useState(query);
  return <SearchField label={t('food.search')} defaultValue={initialQuery} onChange={onChange} />;
}

const useStyles = createStyles(() => ({
  mapPage: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  // Reserves the height of the deferred sort control.
  controlRow: { minHeight: MIN_TOUCH_SIZE, alignContent: 'center' },
}));
