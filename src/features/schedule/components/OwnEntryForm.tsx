import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { weekParitySchema } from '@nextbell/contract';
import { useEffect, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { setMembership } from '@/shared/collections';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Column, Row } from '@/shared/design-system/Layout';
import { Segments } from '@/shared/design-system/Segments';
import { FieldError } from '@/shared/design-system/TextField';
import { runAction, showToast } from '@/shared/design-system/toast';
import { SwitchRow } from '@/shared/design-system/ToggleRows';
import { listWeekdays } from '@/shared/design-system/weekGridLayout';
import { formatWeekday } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { OwnEntry } from '@/shared/schedule/customizations';
import { useRecord } from '@/shared/storage/useRecord';
import { removeOwnEntry, saveOwnEntry } from '../data/customizations';
import { getCustomizationsRecord } from '../data/records';
import { ownEntryFormSchema } from '../model/ownEntryForm';
import { TonePicker } from './TonePicker';

const NEW_ENTRY: Omit<OwnEntry, 'id'> = {
  name: '',
  place: '',
  weekdays: [],
  startTime: '18:00',
  endTime: '20:00',
  weeks: 'every',
  tone: 'teal',
  followsSchoolCalendar: true,
};

interface OwnEntryFormProps {
  termId: string;
  /** Undefined for a new entry. */
  entryId?: string;
  onDirtyChange: (isDirty: boolean) => void;
  onDone: () => void;
}

export function OwnEntryForm({
  termId,
  entryId,
  onDirtyChange,
  onDone,
}: OwnEntryFormProps): ReactNode {
  const { t } = useTranslation();
  const { records, device } = useRuntime();
  const { ownEntries } = useRecord(getCustomizationsRecord(termId));
  const savedEntry = ownEntries.find(({ id }) => id === entryId);
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: standardSchemaResolver(ownEntryFormSchema),
    defaultValues: savedEntry ?? { ...NEW_ENTRY, id: `${termId}:own-${device.clock.getNow()}` },
  });
  const [weekdays, startTime, endTime, weeks, tone, followsSchoolCalendar] = useWatch({
    control,
    name: ['weekdays', 'startTime', 'endTime', 'weeks', 'tone', 'followsSchoolCalendar'],
  });
  const { errors, isDirty, isSubmitted, isSubmitting } = formState;
  const changeOptions = { shouldDirty: true, shouldValidate: isSubmitted };
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitForm = handleSubmit(async entry => {
    await saveOwnEntry(records, termId, entry);
    showToast({ message: t('schedule.ownEntry.saved') });
    onDone();
  });

  function setWeekday(weekday: number, isSelected: boolean): void {
    setValue('weekdays', setMembership(weekdays, weekday, isSelected).sort(), changeOptions);
  }

  function deleteEntry(entry: OwnEntry): void {
    runAction(removeOwnEntry(records, termId, entry.id).then(onDone), {
      message: t('schedule.ownEntry.deleted'),
      undo: () => saveOwnEntry(records, termId, entry),
    });
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('schedule.ownEntry.name')}
        placeholder={t('schedule.ownEntry.namePlaceholder')}
      />
      <FormTextField
        control={control}
        name="place"
        icon="location-outline"
        label={t('schedule.ownEntry.place')}
      />
      <Column>
        <Row wraps role="group" aria-label={t('schedule.ownEntry.days')} style={{ rowGap: 0 }}>
          {listWeekdays(1).map(weekday => (
            <Chip
              key={weekday}
              role="checkbox"
              label={formatWeekday(weekday)}
              isSelected={weekdays.includes(weekday)}
              onPress={() => setWeekday(weekday, !weekdays.includes(weekday))}
            />
          ))}
        </Row>
        {errors.weekdays && <FieldError message={t('schedule.ownEntry.noDays')} />}
      </Column>
      <Column gap={8}>
        <RowGroup>
          <DateTimeRow
            mode="time"
            label={t('schedule.meeting.starts')}
            value={startTime}
            onChange={time => setValue('startTime', time, changeOptions)}
          />
          <DateTimeRow
            mode="time"
            label={t('schedule.meeting.ends')}
            value={endTime}
            onChange={time => setValue('endTime', time, changeOptions)}
          />
        </RowGroup>
        {errors.endTime && endTime <= startTime && (
          <FieldError message={t('schedule.ownEntry.endsBeforeStart')} />
        )}
      </Column>
      <Segments
        label={t('schedule.ownEntry.repeats')}
        options={weekParitySchema.options.map(value => ({
          value,
          label: t(`schedule.weeks.${value}`),
        }))}
        value={weeks}
        onChange={value => setValue('weeks', value, changeOptions)}
      />
      <RowGroup>
        <TonePicker value={tone} onChange={value => setValue('tone', value, changeOptions)} />
        <SwitchRow
          title={t('schedule.ownEntry.skipHolidays')}
          isChecked={followsSchoolCalendar}
          onChange={isChecked => setValue('followsSchoolCalendar', isChecked, changeOptions)}
        />
      </RowGroup>
      <Button
        label={t('common.save')}
        isBusy={isSubmitting}
        onPress={() => runAction(submitForm())}
      />
      {entryId !== undefined && savedEntry && (
        <Button
          variant="danger"
          label={t('common.delete')}
          onPress={() => deleteEntry(savedEntry)}
        />
      )}
    </>
  );
}
