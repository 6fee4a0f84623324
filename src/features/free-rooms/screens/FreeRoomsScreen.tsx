import { clockTimeSchema, toInstant, type Instant } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { QueryState } from '@/shared/api/QueryState';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { Column } from '@/shared/design-system/Layout';
import { GroupedRow, ListScreen } from '@/shared/design-system/ListScreen';
import { Reserved } from '@/shared/design-system/Reserved';
import { Segments } from '@/shared/design-system/Segments';
import { Text } from '@/shared/design-system/Text';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { formatDateTime, joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useNow, useToday } from '@/shared/runtime/useNow';
import { useCampusChoice } from '@/shared/schedule/useCampusChoice';
import { FreeRoomRow } from '../components/FreeRoomRow';
import { FreeRoomWarnings } from '../components/FreeRoomWarnings';
import { TimeChoice } from '../components/TimeChoice';
import { useFreeRooms } from '../data/useFreeRooms';

export function FreeRoomsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const campusChoice = useCampusChoice(schedule);
  const now = useNow();
  const today = useToday();
  const params = useDestinationParams();
  const linkedTime = clockTimeSchema.safeParse(params.time).data;
  const [selectedInstant, setSelectedInstant] = useState<Instant | null>(
    linkedTime ? toInstant(today, linkedTime) : null,
  );
  const [selectedBuildingId, setSelectedBuildingId] = useState(params.building ?? null);
  const instant = selectedInstant ?? now;
  const result = useFreeRooms(campusChoice.value, instant);

  const campusRooms = result.data?.rooms ?? [];
  const buildingOptions = schedule.campusData.campuses[campusChoice.value].buildings
    .filter(({ id }) => campusRooms.some(({ room }) => room.buildingCode === id))
    .map(({ id, name }) => ({ value: id, label: localizeText(name) }));
  const buildingOption = buildingOptions.find(({ value }) => value === selectedBuildingId);
  const buildingId = buildingOption?.value ?? null;
  const rooms = campusRooms.filter(
    ({ room }) => buildingId === null || room.buildingCode === buildingId,
  );

  const summary = (
    <>
      <GradientCard>
        <Column gap={4}>
          <Text variant="strong" color="onGradientSoft">
            {joinDetails(formatDateTime(instant, today), buildingOption?.label)}
          </Text>
          <Text variant="display" color="onGradient" isTabular>
            {t('lookups.freeRooms.count', { count: rooms.length })}
          </Text>
          <Text variant="caption" color="onGradientSoft">
            {t('lookups.freeRooms.hint')}
          </Text>
        </Column>
      </GradientCard>
      <Deferred>
        <ChipGroup
          label={t('lookups.freeRooms.building')}
          options={[{ value: null, label: t('common.all') }, ...buildingOptions]}
          value={buildingId}
          onChange={setSelectedBuildingId}
        />
      </Deferred>
    </>
  );

  return (
    <ListScreen
      title={t('lookups.freeRooms.title')}
      isRefreshable
      header={
        <>
          <Column gap={8}>
            <Segments {...campusChoice} />
            <Reserved height={MIN_TOUCH_SIZE}>
              <TimeChoice
                instant={instant}
                isNow={selectedInstant === null}
                onChange={setSelectedInstant}
              />
            </Reserved>
          </Column>
          <QueryState result={result}>
            {freeRooms => (
              <>
                <FreeRoomWarnings freeRooms={freeRooms} />
                {rooms.length > 0 ? (
                  summary
                ) : (
                  <EmptyState
                    icon="business-outline"
                    tone="teal"
                    title={t('lookups.freeRooms.emptyTitle')}
                    message={t('lookups.freeRooms.emptyMessage')}
                  />
                )}
              </>
            )}
          </QueryState>
        </>
      }
      data={rooms}
      firstFrameRowCount={0}
      keyExtractor={freeRoom => freeRoom.favouriteId}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === rooms.length - 1}>
          <FreeRoomRow
            freeRoom={item}
            instant={instant}
            onPress={() => navigate('lookupTimetable', { kind: 'room', id: item.id })}
          />
        </GroupedRow>
      )}
    />
  );
}
