import type { ReactNode } from 'react';
import { MeetingRow } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { Section } from '@/shared/design-system/Section';
import { joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useLastBoundary, useToday } from '@/shared/runtime/useNow';
import { formatCourseName } from '@/shared/schedule/format';
import { listMeetingsOn } from '@/shared/schedule/meetings';
import { buildDayList } from '../model/dayList';
import { FlexibleWeekBanner } from './FlexibleWeekBanner';
import { GapRow } from './GapRow';
import { MeetingMarker } from './MeetingMarker';
import { NoteRow } from './NoteRow';
import type { TodayCardProps } from './StatusCard';

export function ClassListCard({ schedule, onOpenMeeting }: TodayCardProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const now = useLastBoundary(listMeetingsOn(schedule, useToday()));
  const items = buildDayList(schedule, now);
  const untimedCourseNames = schedule.courses
    .filter(course => course.slots.length === 0)
    .map(formatCourseName);
  if (items.length === 0) return <FlexibleWeekBanner schedule={schedule} />;

  return (
    <Section
      title={t('today.cards.classes')}
      action={{ label: t('timetable.title'), onPress: () => navigate('timetable', {}) }}
    >
      <FlexibleWeekBanner schedule={schedule} />
      <RowGroup>
        {items.flatMap(item => {
          const { meeting, gapBefore } = item;
          return [
            gapBefore && <GapRow key={`gap-${meeting.id}`} gap={gapBefore} nextMeeting={meeting} />,
            <MeetingRow
              key={meeting.id}
              schedule={schedule}
              meeting={meeting}
              isPast={item.phase === 'past'}
              trailing={<MeetingMarker item={item} />}
              onPress={() => onOpenMeeting(meeting)}
            />,
          ];
        })}
        {untimedCourseNames.length > 0 && (
          <NoteRow
            icon="hourglass-outline"
            text={t('today.list.untimed', { courses: joinList(untimedCourseNames) })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
