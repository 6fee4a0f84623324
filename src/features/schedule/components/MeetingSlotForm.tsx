import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { periodSchema, schoolDateSchema } from '@nextbell/contract';
import { parseRoom } from '@nextbell/contract/campus/room';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { FormTextField, translateFieldError } from '@/shared/design-system/FormTextField';
import { FieldError } from '@/shared/design-system/TextField';
import { runAction } from '@/shared/design-system/toast';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import type { MeetingSlot } from '../data/meetingChanges';

const MAX_ROOM_LENGTH = 100;

const slotFormSchema = z.object({
  date: schoolDateSchema,
  periodStart: periodSchema,
  periodEnd: periodSchema,
  room: z.string().check(z.maxLength(MAX_ROOM_LENGTH, 'tooLong')),
});

const CHANGE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface MeetingSlotFormProps {
  schedule: Schedule;
  meeting: Meeting;
  onDirtyChange: (isDirty: boolean) => void;
  onSubmit: (slot: MeetingSlot) => Promise<void>;
}

export function MeetingSlotForm({
  schedule,
  meeting,
  onDirtyChange,
  onSubmit,
}: MeetingSlotFormProps): ReactNode {
  const { t } = useTranslation();
  // After its last day a term is no longer shown, so a later meeting would never appear.
  const lastDate = schedule.term?.endDate ?? meeting.date;
  const dateSchema = schoolDateSchema.check(z.refine(date => date <= lastDate, 'afterTermEnd'));
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(z.extend(slotFormSchema, { date: dateSchema })),
    defaultValues: {
      date: meeting.date,
      periodStart: meeting.periodStart,
      periodEnd: meeting.periodEnd,
      room: '',
    },
  });
  const [date, periodStart, periodEnd] = useWatch({
    control,
    name: ['date', 'periodStart', 'periodEnd'],
  });
  const { isDirty } = formState;
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const bellTimes = getBellTimes(schedule, meeting.campusId);
  const toOption = (time: string, index: number): { value: number; label: string } => ({
    value: index + 1,
    label: joinDetails(t('schedule.period', { start: index + 1 }), time),
  });

  function changeStart(newStart: number): void {
    setValue('periodStart', newStart, CHANGE_OPTIONS);
    setValue(
      'periodEnd',
      Math.min(newStart + periodEnd - periodStart, bellTimes.length),
      CHANGE_OPTIONS,
    );
  }

  const submitForm = handleSubmit(({ room: roomText, ...time }) => {
    const room = parseRoom(roomText, meeting.campusId);
    const typedRooms = room ? [room] : [];
    return onSubmit({
      ...time,
      campusId: room?.campusId ?? meeting.campusId,
      rooms: roomText.trim() ? typedRooms : meeting.rooms,
    });
  });

  return (
    <>
      <RowGroup>
        <DateTimeRow
          mode="date"
          label={t('schedule.meeting.date')}
          value={date}
          onChange={value => setValue('date', value, CHANGE_OPTIONS)}
        />
        <ChoiceRow
          label={t('schedule.meeting.starts')}
          options={bellTimes.map(([start], index) => toOption(start, index))}
          value={periodStart}
          onChange={changeStart}
        />
        <ChoiceRow
          label={t('schedule.meeting.ends')}
          options={bellTimes.map(([, end], index) => toOption(end, index)).slice(periodStart - 1)}
          value={periodEnd}
          onChange={value => setValue('periodEnd', value, CHANGE_OPTIONS)}
        />
      </RowGroup>
      <FieldError message={translateFieldError(formState.errors.date)} />
      <FormTextField
        control={control}
        name="room"
        icon="location-outline"
        label={t('schedule.meeting.room')}
        placeholder={meeting.rooms[0]?.label}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <Button
        label={t('common.save')}
        isBusy={formState.isSubmitting}
        onPress={() => runAction(submitForm())}
      />
    </>
  );
}
