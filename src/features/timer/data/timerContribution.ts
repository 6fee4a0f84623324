import { t } from 'i18next';
import { formatDuration, joinDetails } from '@/shared/i18n/format';
import { buildPath } from '@/shared/navigation/link';
import type { Contribution, LocalData } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import type { StudyHistory } from '../model/history';
import { formatSubject } from '../model/presentation';
import { getEndTime, type Timer } from '../model/timer';
import { studyHistoryRecords, timerRecord } from './records';

const TIMER_REMINDER_TYPE: ReminderType = {
  id: 'timer',
  titleKey: 'timer.reminder.title',
  descriptionKey: 'timer.reminder.description',
  icon: 'timer-outline',
  tone: 'orange',
  isOnByDefault: true,
};

function listReminders({ timer }: { timer: Timer | null }): Reminder[] {
  const fireAt = timer && getEndTime(timer);
  if (!timer || fireAt === null) return [];
  return [
    {
      id: `timer/${timer.id}`,
      type: TIMER_REMINDER_TYPE,
      title: t(`timer.finished.${timer.mode}`),
      body: joinDetails(
        formatSubject(timer.subject),
        timer.mode !== 'break' && formatDuration(timer.targetMs),
      ),
      path: buildPath({ id: 'timer' }),
      fireAt,
    },
  ];
}

function listLocalData({ sessionById, timer }: StudyHistory): LocalData[] {
  const hasUnstoredSession = timer && timer.mode !== 'break' && !sessionById.has(timer.id);
  const count = sessionById.size + (hasUnstoredSession ? 1 : 0);
  if (count === 0) return [];
  const value = { sessions: [...sessionById.values()], timer };
  return [{ label: t('timer.sessionCount', { count }), key: 'studyHistory', value }];
}

export const timerContribution: Contribution = {
  reminders: {
    titleKey: 'timer.title',
    types: [TIMER_REMINDER_TYPE],
    source: defineItemSource(() => ({ timer: timerRecord }), listReminders),
  },
  localData: defineItemSource(() => studyHistoryRecords, listLocalData),
};
