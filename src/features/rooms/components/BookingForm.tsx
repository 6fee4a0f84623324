import {
  areOverlapping,
  HOUR_MS,
  toClockTime,
  toSchoolDate,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { Footnote } from '@/shared/design-system/Footnote';
import { Column, Row } from '@/shared/design-system/Layout';
import { Text } from '@/shared/design-system/Text';
import { createStyles } from '@/shared/design-system/theme';
import { formatDuration, formatTimeRange, joinList } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';
import { listActiveMeetingsOn } from '@/shared/schedule/meetings';
import { useTranslatedText } from '@/shared/translation/useTranslatedTexts';
import { findViolation, type RoomDay } from '../model/bookingRules';
import { listSteps } from '../model/selection';
import { ConfirmBookingSheet, type BookingDraft } from './ConfirmBookingSheet';
import { RoomPicker } from './RoomPicker';
import { Timeline } from './Timeline';

const GROUP_SIZES = Array.from({ length: 12 }, (_, index) => index + 1);

interface BookingFormProps {
  /** The rooms that have bookable hours on the date. */
  days: [RoomDay, ...RoomDay[]];
  selection: Interval | null;
  /** Null until the student chooses a room. */
  roomId: number | null;
  groupSize: number;
  onSelect: (selection: Interval | null) => void;
  onChangeRoom: (roomId: number) => void;
  onChangeGroupSize: (groupSize: number) => void;
}

function toTimeOptions(instants: Instant[]): { value: Instant; label: string }[] {
  return instants.map(value => ({ value, label: toClockTime(value) }));
}

export function BookingForm({
  days,
  selection,
  roomId,
  groupSize,
  onSelect,
  onChangeRoom,
  onChangeGroupSize,
}: BookingFormProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const schedule = useSchedule();
  const { rules, now } = days[0];
  // A linked time starts in a room that is free for it.
  const [defaultRoomId] = useState(
    () => days.find(day => selection && !findViolation(day, selection, groupSize))?.room.id,
  );
  const [draft, setDraft] = useState<BookingDraft | null>(null);

  const day = days.find(({ room }) => room.id === (roomId ?? defaultRoomId)) ?? days[0];
  const roomName = useTranslatedText(day.room.name);
  const allHours = days.flatMap(({ bookableHours }) => bookableHours);
  const range = {
    start: Math.min(...allHours.map(({ start }) => start)),
    end: Math.max(...allHours.map(({ end }) => end)),
  };
  const futureSteps = listSteps(range).filter(step => step >= now);
  const meetings = listActiveMeetingsOn(schedule, toSchoolDate(range.start));
  const clashes = meetings.filter(meeting => selection && areOverlapping(meeting, selection));
  const violation = selection && findViolation(day, selection, groupSize);

  function changeStart(start: Instant): void {
    const durationMs = selection ? selection.end - selection.start : rules.minHours * HOUR_MS;
    onSelect({ start, end: Math.min(start + durationMs, range.end) });
  }

  return (
    <Column gap={12}>
      <RoomPicker days={days} range={range} selectedRoomId={day.room.id} onChange={onChangeRoom} />
      <RowGroup>
        <Column gap={10} style={styles.timeline}>
          <Row wraps justify="space-between">
            <Text variant="headline" isTabular aria-live="polite">
              {selection ? formatTimeRange(selection) : t('rooms.dragHint')}
            </Text>
            {selection && (
              <Badge
                tone={violation ? 'red' : 'accent'}
                label={formatDuration(selection.end - selection.start)}
              />
            )}
          </Row>
          <Timeline
            day={day}
            range={range}
            meetings={meetings}
            selection={selection}
            isSelectionValid={!violation}
            onSelect={onSelect}
          />
        </Column>
        {futureSteps.length > 1 && (
          <ChoiceRow
            label={t('rooms.start')}
            options={toTimeOptions(futureSteps.slice(0, -1))}
            value={selection?.start ?? NaN}
            onChange={changeStart}
          />
        )}
        {selection && (
          <ChoiceRow
            label={t('rooms.end')}
            options={toTimeOptions(futureSteps.filter(step => step > selection.start))}
            value={selection.end}
            onChange={end => onSelect({ start: selection.start, end })}
          />
        )}
        <ChoiceRow
          label={t('rooms.groupSize')}
          options={GROUP_SIZES.map(count => ({
            value: count,
            label: t('rooms.people', { count }),
          }))}
          value={groupSize}
          onChange={onChangeGroupSize}
        />
      </RowGroup>
      {violation && <Banner tone="red" title={t(`rooms.violation.${violation}`, { ...rules })} />}
      {!violation && clashes.length > 0 && (
        <Banner
          tone="orange"
          title={t('rooms.classClash', {
            courses: joinList(clashes.map(({ course }) => formatCourseName(course))),
          })}
        />
      )}
      {selection && !violation && (
        <Button
          label={t('rooms.book', { roomName })}
          onPress={() => setDraft({ ...selection, room: day.room, groupSize })}
        />
      )}
      <Footnote>{t('rooms.rules', { ...rules })}</Footnote>
      {draft && (
        <ConfirmBookingSheet
          draft={draft}
          onBooked={() => onSelect(null)}
          onClose={() => setDraft(null)}
        />
      )}
    </Column>
  );
}

const useStyles = createStyles(() => ({ timeline: { padding: 16 } }));
