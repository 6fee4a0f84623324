import { HOUR_MS, type Instant } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Column, Row } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { Touchable } from '@/shared/design-system/Touchable';
import { formatDuration, formatTimeRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import {
  formatBuildingName,
  formatCampusName,
  formatCourseName,
  formatFloors,
  formatRoomLabels,
} from '@/shared/schedule/format';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { listClassHints } from '../model/classHints';
import { MAX_BREAK_MS, type ClassStatus } from '../model/dayStatus';
import { HintRow } from './HintRow';

// Importing the folders feature statically would add it to the modules that launch loads.
const TakeClassPhotoButton = createLazyComponent(
  async () => (await import('@/features/folders')).TakeClassPhotoButton,
);

interface ClassCardProps {
  schedule: Schedule;
  status: ClassStatus;
  now: Instant;
  onOpenMeeting: (meeting: Meeting) => void;
}

function getBadgeKey(
  { kind, meeting, previous }: ClassStatus,
  now: Instant,
): 'inClass' | 'break' | 'firstClass' | 'nextClass' {
  if (kind === 'inClass') return 'inClass';
  if (previous) return meeting.start - previous.end <= MAX_BREAK_MS ? 'break' : 'nextClass';
  return meeting.start - now > HOUR_MS ? 'firstClass' : 'nextClass';
}

export function ClassCard({ schedule, status, now, onOpenMeeting }: ClassCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigate = useNavigate();
  const { meeting, previous, following, overlapping } = status;
  const { course, rooms, campusId } = meeting;
  const isInClass = status.kind === 'inClass';
  const title = formatCourseName(course);
  const missingRoomText = course.isOwnEntry ? null : t('today.card.notSet');
  const subtitle = joinDetails(
    isInClass && !course.isOwnEntry && !following && overlapping.length === 0
      ? t('today.card.lastClass')
      : title !== course.name && course.name,
    campusId !== schedule.homeCampusId && formatCampusName(schedule.campusData, campusId),
    formatBuildingName(schedule.campusData, meeting),
  );

  function openTarget(target: Meeting | 'transit'): void {
    const departureCampusId = isInClass || !previous ? campusId : previous.campusId;
    if (target === 'transit') navigate('transit', { campus: departureCampusId });
    else onOpenMeeting(target);
  }

  return (
    <GradientCard>
      <Row wraps justify="space-between">
        <Badge
          tone="onGradient"
          label={t(
            course.isOwnEntry
              ? 'schedule.ownEntry.label'
              : `today.card.${getBadgeKey(status, now)}`,
          )}
        />
        <Text variant="strong" color="onGradient" isTabular>
          {formatTimeRange(meeting)}
        </Text>
      </Row>
      <Row>
        <Column isFlexible>
          <Touchable hitSlop={8} onPress={() => onOpenMeeting(meeting)}>
            <Text variant="title" color="onGradient" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? <Text color="onGradientSoft">{subtitle}</Text> : null}
          </Touchable>
        </Column>
        {isInClass && !course.isOwnEntry && (
          <Column style={styles.cameraSlot}>
            <Deferred>
              <TakeClassPhotoButton course={course} iconColor="onGradient" />
            </Deferred>
          </Column>
        )}
      </Row>
      <GradientStats
        stats={[
          {
            label: t('today.card.room'),
            value: rooms.length > 0 ? formatRoomLabels(rooms) : missingRoomText,
          },
          { label: t('today.card.floor'), value: formatFloors(rooms) },
          {
            label: t(isInClass ? 'today.card.endsIn' : 'today.card.startsIn'),
            value: formatDuration((isInClass ? meeting.end : meeting.start) - now),
          },
        ]}
      />
      {isInClass && (
        <ProgressBar
          tone="onGradient"
          label={t('today.card.progress')}
          fraction={(now - meeting.start) / (meeting.end - meeting.start)}
        />
      )}
      {listClassHints(schedule, status, now).map(hint => (
        <HintRow key={hint.text} hint={hint} onOpen={openTarget} />
      ))}
    </GradientCard>
  );
}

const useStyles = createStyles(() => ({
  // Reserves the button's size, so that the title does not move when the button mounts.
  cameraSlot: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
}));
