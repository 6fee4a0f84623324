import { HOUR_MS, toClockTime, type Instant } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { IconButton } from '@/shared/design-system/IconButton';
import { Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { runAction } from '@/shared/design-system/toast';
import { Touchable } from '@/shared/design-system/Touchable';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatBuildingName, formatFloors } from '@/shared/schedule/format';
import { useFavourites } from '@/shared/sync';
import { FAVOURITE_ROOM_KIND, type FreeRoom } from '../model/freeRooms';
import { RoomTimeline } from './RoomTimeline';

interface FreeRoomRowProps {
  freeRoom: FreeRoom;
  instant: Instant;
  onPress: () => void;
}

export function FreeRoomRow({ freeRoom, instant, onPress }: FreeRoomRowProps): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const styles = useStyles();
  const { setFavourite } = useFavourites(FAVOURITE_ROOM_KIND);
  const { room, campusId, capacity, freeUntil, isFavourite, favouriteId } = freeRoom;
  const isEndingSoon = freeUntil !== null && freeUntil - instant < HOUR_MS;

  return (
    <Row gap={4} style={styles.row}>
      <Touchable onPress={onPress} style={styles.content}>
        <Row wraps gap={4} justify="space-between">
          <Text variant="section">{room.label}</Text>
          <Text variant="label" color={isEndingSoon ? 'orange' : 'accent'} isTabular>
            {freeUntil === null
              ? t('lookups.freeRooms.restOfDay')
              : t('lookups.freeRooms.until', { time: toClockTime(freeUntil) })}
          </Text>
        </Row>
        <Text variant="caption" color="quiet">
          {joinDetails(
            formatBuildingName(campusData, { campusId, rooms: [room] }),
            formatFloors([room]),
            capacity !== null && t('lookups.freeRooms.capacity', { capacity }),
          )}
        </Text>
        <RoomTimeline freeRoom={freeRoom} instant={instant} />
      </Touchable>
      <IconButton
        icon={isFavourite ? 'star' : 'star-outline'}
        color={isFavourite ? 'accent' : 'quiet'}
        label={t(
          isFavourite ? 'lookups.freeRooms.removeFavourite' : 'lookups.freeRooms.addFavourite',
          { room: room.label },
        )}
        onPress={() => runAction(setFavourite(favouriteId, !isFavourite))}
      />
    </Row>
  );
}

const useStyles = createStyles(() => ({
  row: { paddingRight: 4 },
  content: { flex: 1, paddingLeft: 16, paddingTop: 10, paddingBottom: 14 },
}));
