import type { Instant, Position } from '@nextbell/contract';
import type { FoodPlace } from '@nextbell/contract/campus/food';
import { memo, type ReactNode } from 'react';
import { formatDistance } from '@/features/map';
import { IconButton } from '@/shared/design-system/IconButton';
import { IconTile } from '@/shared/design-system/IconTile';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { getDistanceMeters } from '@/shared/schedule/travel';
import type { Favourites } from '@/shared/sync';
import { CATEGORY_STYLES, formatPriceLevel } from '../model/categories';
import { formatStatus } from '../model/format';
import { getStatusReader } from '../model/openingHours';

const ACCESSORY_MARGIN = 4;

export const TONE_BY_STATUS = {
  alwaysOpen: 'green',
  open: 'green',
  closingSoon: 'orange',
  closed: 'neutral',
  unknown: 'neutral',
} as const;

export interface PlaceRowProps {
  place: FoodPlace;
  now: Instant;
  /** The phone's position, if known. */
  origin: Position | null;
  favourites: Favourites;
  onOpen: (placeId: string) => void;
}

function FavouriteButton({
  place,
  favourites,
}: Pick<PlaceRowProps, 'place' | 'favourites'>): ReactNode {
  const { t } = useTranslation();
  const isFavourite = favourites.isFavourite(place.id);
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'pink' : 'quiet'}
      label={t(isFavourite ? 'food.removeFavourite' : 'food.addFavourite', {
        name: localizeText(place.name),
      })}
      onPress={() => runAction(favourites.setFavourite(place.id, !isFavourite))}
    />
  );
}

export const PlaceRow = memo(function PlaceRow({
  place,
  now,
  origin,
  favourites,
  onOpen,
}: PlaceRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, category, priceLevel, position, hygieneGrade } = place;
  const status = getStatusReader(now)(place.hours);

  return (
    <>
      <Touchable style={styles.content} onPress={() => onOpen(id)}>
        <IconTile {...CATEGORY_STYLES[category]} />
        <Column isFlexible gap={2}>
          <Text variant="strong">{localizeText(place.name)}</Text>
          <Text variant="caption" color="quiet">
            {joinDetails(
              origin && position && formatDistance(getDistanceMeters(origin, position)),
              category !== 'other' && t(`food.category.${category}`),
              priceLevel && formatPriceLevel(priceLevel),
              t(`food.hygiene.${hygieneGrade ?? 'unrated'}`),
            )}
          </Text>
          {status.kind === 'unknown' ? (
            <Text variant="caption" color="quiet" numberOfLines={1}>
              {place.address || t('food.status.unknown')}
            </Text>
          ) : (
            <Text variant="label" color={TONE_BY_STATUS[status.kind]}>
              {formatStatus(status, now)}
            </Text>
          )}
        </Column>
      </Touchable>
      <Deferred>
        <Row style={styles.accessory}>
          <FavouriteButton place={place} favourites={favourites} />
        </Row>
      </Deferred>
    </>
  );
});

const useStyles = createStyles(() => ({
  accessory: { position: 'absolute', top: 0, right: ACCESSORY_MARGIN, bottom: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingLeft: 16,
    paddingRight: MIN_TOUCH_SIZE + ACCESSORY_MARGIN,
    paddingVertical: 12,
  },
}));
