import { schoolDateSchema } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { formatSlots, getVenueLink, MeetingSheet } from '@/features/schedule';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { formatInterval, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { useNow, useToday } from '@/shared/runtime/useNow';
import {
  formatBuildingName,
  formatCampusName,
  formatFloors,
  formatPeriods,
  formatRoomLabels,
} from '@/shared/schedule/format';
import type { Meeting, Schedule, ScheduledSlot } from '@/shared/schedule/types';
import { findNextCourseMeeting, listCourseMeetingsOn } from '../model/courseMeetings';
import type { CourseTabProps } from './tabProps';

function getVenueKey(slot: ScheduledSlot): string {
  return joinDetails(slot.campusId, formatRoomLabels(slot.rooms));
}

function RoomRow({
  schedule,
  slot,
  times,
}: {
  schedule: Schedule;
  slot: ScheduledSlot;
  times: string | false;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const venue = { campusId: slot.campusId ?? schedule.homeCampusId, rooms: slot.rooms };
  const link = getVenueLink(venue);
  return (
    <ListRow
      icon="location-outline"
      title={joinDetails(formatRoomLabels(slot.rooms), formatFloors(slot.rooms))}
      subtitle={joinDetails(
        times,
        formatBuildingName(schedule.campusData, venue),
        formatCampusName(schedule.campusData, venue.campusId),
        slot.listedRooms && t('course.listedRoom', { room: formatRoomLabels(slot.listedRooms) }),
      )}
      trailing={link && <Badge label={t('schedule.takeMeThere')} />}
      onPress={link ? () => navigate(link.id, link.params) : undefined}
    />
  );
}

/** When, where and with whom the course meets. */
export function CourseFacts({
  schedule,
  course,
  officeHours,
}: CourseTabProps & { officeHours: string | undefined }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const today = useToday();
  const now = useNow();
  const linkedDate = schoolDateSchema.safeParse(useDestinationParams().date).data;
  const [openMeeting, setOpenMeeting] = useState<Meeting | null>(null);

  const nextMeeting = findNextCourseMeeting(schedule, course.id, now);
  const linkedMeetings = linkedDate ? listCourseMeetingsOn(schedule, course.id, linkedDate) : [];
  const meetings = linkedMeetings.length === 0 && nextMeeting ? [nextMeeting] : linkedMeetings;
  const venueSlots = uniqBy(course.slots, getVenueKey);
  if (venueSlots.length + course.teachers.length === 0) return null;

  function formatVenueTimes(slot: ScheduledSlot): string {
    return formatSlots(
      schedule,
      course.slots.filter(other => getVenueKey(other) === getVenueKey(slot)),
    );
  }

  return (
    <>
      <RowGroup>
        {meetings.map(meeting => (
          <ListRow
            key={meeting.id}
            icon="time-outline"
            tone="orange"
            title={formatInterval(meeting, today)}
            subtitle={joinDetails(
              meeting === nextMeeting && meeting.start > now && t('course.nextClass'),
              meeting.origin !== 'timetable' && t(`schedule.origin.${meeting.origin}`),
              meeting.cancellation
                ? t(`schedule.cancellation.${meeting.cancellation}`)
                : formatPeriods(meeting),
            )}
            onPress={() => setOpenMeeting(meeting)}
          />
        ))}
        {venueSlots.map(slot => (
          <RoomRow
            key={getVenueKey(slot)}
            schedule={schedule}
            slot={slot}
            times={venueSlots.length > 1 && formatVenueTimes(slot)}
          />
        ))}
        {course.teachers.map(name => (
          <ListRow
            key={name}
            icon="person-outline"
            tone="blue"
            title={name}
            // A syllabus does not say whose hours they are.
            subtitle={
              officeHours && course.teachers.length === 1
                ? t('course.syllabus.officeHours', { hours: officeHours })
                : undefined
            }
            onPress={() => navigate('teacher', { name })}
          />
        ))}
      </RowGroup>
      {openMeeting && (
        <MeetingSheet hidesLinks meeting={openMeeting} onClose={() => setOpenMeeting(null)} />
      )}
    </>
  );
}
