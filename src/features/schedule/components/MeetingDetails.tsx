import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { formatInterval, joinDetails, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import {
  formatBuildingName,
  formatCampusName,
  formatFloors,
  formatPeriods,
  formatRoomLabels,
} from '@/shared/schedule/format';
import type { Meeting, Schedule } from '@/shared/schedule/types';

export function MeetingDetails({
  schedule: { campusData },
  meeting,
}: {
  schedule: Schedule;
  meeting: Meeting;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { course, rooms, cancellation } = meeting;
  const isOnCampus = !course.isOwnEntry || rooms.some(room => room.campusId !== null);

  return (
    <>
      {cancellation && (
        <Banner icon="close-circle-outline" title={t(`schedule.cancellation.${cancellation}`)} />
      )}
      <RowGroup>
        <ListRow
          icon="time-outline"
          tone={course.tone}
          title={formatInterval(meeting, today)}
          subtitle={course.isOwnEntry ? t('schedule.ownEntry.label') : formatPeriods(meeting)}
        />
        {(rooms.length > 0 || !course.isOwnEntry) && (
          <ListRow
            icon="location-outline"
            tone={course.tone}
            title={joinDetails(formatRoomLabels(rooms), formatFloors(rooms))}
            subtitle={joinDetails(
              formatBuildingName(campusData, meeting),
              isOnCampus && formatCampusName(campusData, meeting.campusId),
            )}
          />
        )}
        {course.teachers.length > 0 && (
          <ListRow
            icon="person-outline"
            tone={course.tone}
            title={joinList(course.teachers)}
            subtitle={joinDetails(
              t(`schedule.category.${course.category}`),
              t('schedule.credits', { count: course.credits }),
            )}
          />
        )}
      </RowGroup>
    </>
  );
}
