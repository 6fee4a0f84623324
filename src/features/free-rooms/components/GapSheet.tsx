import { toClockTime, toSchoolDate, type CampusData } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { formatDuration, formatMinutes, formatTimestamp, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DestinationParams } from '@/shared/navigation/destination';
import type { DestinationId } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { estimateWalkFromVenue, findLibraryBuilding, type Venue } from '@/shared/schedule/travel';
import { useGapSuggestions, type GapProps } from '../data/useGapSuggestions';
import { FreeRoomRow } from './FreeRoomRow';
import { FreeRoomWarnings } from './FreeRoomWarnings';

/** Null if the library's building is unknown. */
function estimateLibraryWalkMinutes(campusData: CampusData, venue: Venue): number | null {
  const building = findLibraryBuilding(campusData, venue.campusId);
  return building ? estimateWalkFromVenue(campusData, venue, building.position) : null;
}

export function GapSheet({ onClose, ...props }: GapProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const navigate = useNavigate();
  const { gap, nextMeeting } = props;
  const { freeRoomsResult, nearestRooms, libraryClosesAt, task, workInterval } =
    useGapSuggestions(props);
  const walkMinutes = estimateLibraryWalkMinutes(campusData, nextMeeting);

  function openDestination(id: DestinationId, params: DestinationParams): void {
    onClose();
    navigate(id, params);
  }

  return (
    <Sheet title={t('lookups.freeRooms.until', { time: toClockTime(gap.end) })} onClose={onClose}>
      {(task !== null || libraryClosesAt !== null) && (
        <RowGroup>
          {task && (
            <ListRow
              icon="checkbox-outline"
              tone="orange"
              title={task.title}
              subtitle={t('lookups.gap.taskDetails', {
                time: formatTimestamp(task.due, toSchoolDate(gap.start)),
                duration: formatDuration(workInterval.end - workInterval.start),
              })}
              trailing={<Icon name="play-circle" size={28} color="accent" />}
              onPress={() => openDestination('timer', { taskId: task.id, courseId: task.courseId })}
            />
          )}
          {libraryClosesAt !== null && (
            <ListRow
              icon="library-outline"
              tone="purple"
              title={t('lookups.gap.library')}
              subtitle={joinDetails(
                t('lookups.gap.openUntil', { time: toClockTime(libraryClosesAt) }),
                walkMinutes !== null &&
                  t('lookups.gap.walk', { duration: formatMinutes(walkMinutes) }),
              )}
              onPress={() => openDestination('library', { campus: nextMeeting.campusId })}
            />
          )}
        </RowGroup>
      )}
      <Section
        title={t('lookups.gap.roomsNear')}
        action={{
          label: t('common.seeAll'),
          onPress: () =>
            openDestination('freeRooms', {
              campus: nextMeeting.campusId,
              time: toClockTime(gap.start),
            }),
        }}
      >
        <QueryState result={freeRoomsResult}>
          {freeRooms => (
            <>
              <FreeRoomWarnings freeRooms={freeRooms} />
              <RowGroup>
                {nearestRooms.length === 0 && (
                  <ListRow
                    icon="business-outline"
                    tone="neutral"
                    title={t('lookups.freeRooms.emptyTitle')}
                  />
                )}
                {nearestRooms.map(freeRoom => (
                  <FreeRoomRow
                    key={freeRoom.id}
                    freeRoom={freeRoom}
                    instant={gap.start}
                    onPress={() =>
                      openDestination('lookupTimetable', { kind: 'room', id: freeRoom.id })
                    }
                  />
                ))}
              </RowGroup>
            </>
          )}
        </QueryState>
      </Section>
    </Sheet>
  );
}
