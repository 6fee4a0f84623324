import type { ReactNode } from 'react';
import { commuteRecord, getCommuteMinutes } from '@/features/commute';
import { reminderGroups } from '@/features/contributions';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { ListRow } from '@/shared/design-system/ListRow';
import { Screen } from '@/shared/design-system/Screen';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { ReminderStatus } from '../components/ReminderStatus';
import { ReminderSwitch } from '../components/ReminderSwitch';
import { ScheduledReminders } from '../components/ScheduledReminders';
import { reminderSettingsRecord, type ReminderSettings } from '../model/settings';
import { reminderTypes } from '../model/types';

const LEAD_MINUTE_CHOICES = [5, 10, 15, 20, 30, 60];

function ReminderOptions(): ReactNode {
  const { t } = useTranslation();
  const { campusData, records } = useRuntime();
  const navigate = useNavigate();
  const settings = useRecord(reminderSettingsRecord);
  const commuteMinutes = getCommuteMinutes(
    campusData,
    useRecord(commuteRecord),
    useSchedule().homeCampusId,
  );
  const saveSettings = (fields: Partial<ReminderSettings>): void =>
    runAction(records.patch(reminderSettingsRecord, fields));

  return (
    <>
      <Section title={t('reminders.group.classes')}>
        <RowGroup>
          <ReminderSwitch type={reminderTypes.class} />
          <ChoiceRow
            label={t('reminders.leadTime')}
            options={LEAD_MINUTE_CHOICES.map(value => ({ value, label: formatMinutes(value) }))}
            value={settings.classLeadMinutes}
            onChange={classLeadMinutes => saveSettings({ classLeadMinutes })}
          />
        </RowGroup>
      </Section>
      <Section title={t('reminders.group.travel')}>
        <RowGroup>
          <ReminderSwitch type={reminderTypes.leaveHome} />
          <ReminderSwitch type={reminderTypes.rainGear} />
          <ListRow
            title={t('commute.title')}
            subtitle={commuteMinutes === null ? t('reminders.needsCommute') : undefined}
            value={commuteMinutes === null ? t('commute.notSet') : formatMinutes(commuteMinutes)}
            onPress={() => navigate('commute')}
          />
        </RowGroup>
      </Section>
      <Section title={t('reminders.group.summaries')}>
        <RowGroup>
          <ReminderSwitch type={reminderTypes.morningDigest} />
          <ReminderSwitch type={reminderTypes.tomorrowPreview} />
          <ReminderSwitch type={reminderTypes.sundayPreview} />
          <DateTimeRow
            mode="time"
            label={t('reminders.morningTime')}
            value={settings.morningTime}
            onChange={morningTime => saveSettings({ morningTime })}
          />
          <DateTimeRow
            mode="time"
            label={t('reminders.eveningTime')}
            value={settings.eveningTime}
            onChange={eveningTime => saveSettings({ eveningTime })}
          />
        </RowGroup>
      </Section>
      <Section title={t('reminders.group.notices')}>
        <RowGroup>
          <ReminderSwitch type={reminderTypes.closure} />
          <ReminderSwitch type={reminderTypes.cut} />
          <ReminderSwitch type={reminderTypes.library} />
        </RowGroup>
      </Section>
      {reminderGroups.map(({ titleKey, types }) => (
        <Section key={titleKey} title={t(titleKey)}>
          <RowGroup>
            {types.map(type => (
              <ReminderSwitch key={type.id} type={type} />
            ))}
          </RowGroup>
        </Section>
      ))}
    </>
  );
}

export function RemindersScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('reminders.title')}>
      <ReminderStatus />
      <Deferred>
        <ScheduledReminders />
        <ReminderOptions />
      </Deferred>
    </Screen>
  );
}
