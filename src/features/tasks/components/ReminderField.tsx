import {
  HOUR_MS,
  instantSchema,
  MINUTES_PER_DAY,
  toClockTime,
  toInstant,
  toSchoolDate,
  type Instant,
} from '@nextbell/contract';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { setMembership } from '@/shared/collections';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { Sheet } from '@/shared/design-system/Sheet';
import { Text } from '@/shared/design-system/Text';
import { FieldError } from '@/shared/design-system/TextField';
import { runAction } from '@/shared/design-system/toast';
import { formatDateTime, formatMinutes } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { NotificationSettingsBanner } from '@/shared/runtime/NotificationSettingsBanner';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { SYNC_LIMITS } from '@/shared/sync';
import { listReminderTimes, REMINDER_LEAD_MINUTES, type ReminderChoice } from '../model/taskForm';
import { DateRow } from './EditorRows';

function formatLeadTime(minutes: number): string {
  if (minutes === 0) return t('tasks.reminders.atDue');
  return minutes < MINUTES_PER_DAY
    ? t('tasks.reminders.before', { duration: formatMinutes(minutes) })
    : t('tasks.reminders.daysBefore', { count: minutes / MINUTES_PER_DAY });
}

function countReminders({ leadMinutes, fixedTimes }: ReminderChoice): number {
  return leadMinutes.length + fixedTimes.length;
}

interface FixedTimeSheetProps {
  onAdd: (fireAt: Instant) => void;
  onClose: () => void;
}

function FixedTimeSheet({ onAdd, onClose }: FixedTimeSheetProps): ReactNode {
  useTranslation();
  const now = useNow();
  const nextHour = (Math.floor(now / HOUR_MS) + 1) * HOUR_MS;
  const [date, setDate] = useState(toSchoolDate(nextHour));
  const [time, setTime] = useState(toClockTime(nextHour));
  const fireAt = toInstant(date, time);
  const isValid = fireAt > now && instantSchema.safeParse(fireAt).success;

  function addReminder(closeSheet: () => void): void {
    if (!isValid) return;
    onAdd(fireAt);
    closeSheet();
  }

  return (
    <Sheet title={t('tasks.reminders.otherTime')} onClose={onClose}>
      {closeSheet => (
        <>
          <RowGroup>
            <DateRow label={t('tasks.form.date')} date={date} onChange={setDate} />
            <DateTimeRow mode="time" label={t('tasks.form.time')} value={time} onChange={setTime} />
          </RowGroup>
          {!isValid && <FieldError message={t('tasks.reminders.notFuture')} />}
          <Button label={t('tasks.reminders.add')} onPress={() => addReminder(closeSheet)} />
        </>
      )}
    </Sheet>
  );
}

interface ReminderFieldProps {
  due: Instant;
  choice: ReminderChoice;
  onChange: (choice: ReminderChoice) => void;
}

export function ReminderField({ due, choice, onChange }: ReminderFieldProps): ReactNode {
  useTranslation();
  const { notifier } = useRuntime().device;
  const now = useNow();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const [isDenied, setIsDenied] = useState(false);
  const { leadMinutes, fixedTimes } = choice;
  const limit = SYNC_LIMITS.reminderCount;
  const pastCount = listReminderTimes(choice, due).filter(time => time <= now).length;

  function changeChoice(fields: Partial<ReminderChoice>): void {
    const nextChoice = { ...choice, ...fields };
    const nextCount = countReminders(nextChoice);
    setIsOverLimit(nextCount > limit);
    if (nextCount > limit) return;
    onChange(nextChoice);
    if (nextCount > countReminders(choice))
      runAction(
        notifier.requestPermission().then(({ status }) => setIsDenied(status === 'denied')),
      );
  }

  return (
    <Section title={t('tasks.reminders.title')} detail={`${countReminders(choice)} / ${limit}`}>
      <Row wraps style={{ rowGap: 0 }}>
        {REMINDER_LEAD_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            role="checkbox"
            label={formatLeadTime(minutes)}
            isSelected={leadMinutes.includes(minutes)}
            onPress={() =>
              changeChoice({
                leadMinutes: setMembership(leadMinutes, minutes, !leadMinutes.includes(minutes)),
              })
            }
          />
        ))}
        {fixedTimes.map(time => (
          <Chip
            key={time}
            role="checkbox"
            icon="close"
            label={formatDateTime(time, toSchoolDate(now))}
            isSelected
            onPress={() => changeChoice({ fixedTimes: setMembership(fixedTimes, time, false) })}
          />
        ))}
        <Chip
          icon="add"
          label={t('tasks.reminders.otherTime')}
          onPress={() =>
            countReminders(choice) < limit ? setIsSheetOpen(true) : setIsOverLimit(true)
          }
        />
      </Row>
      {isOverLimit && <FieldError message={t('tasks.reminders.limit', { limit })} />}
      {pastCount > 0 && (
        <Text variant="caption" color="orange">
          {t('tasks.reminders.past', { count: pastCount })}
        </Text>
      )}
      {isDenied && <NotificationSettingsBanner title={t('reminders.permission.off')} />}
      {isSheetOpen && (
        <FixedTimeSheet
          onAdd={time => changeChoice({ fixedTimes: setMembership(fixedTimes, time, true) })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
