import { DAY_MS, HOUR_MS, toDayInterval } from '@nextbell/contract';
import { t } from 'i18next';
import { refreshQuery } from '@/shared/api/queryClient';
import { buildPath } from '@/shared/navigation/link';
import type { Contribution } from '@/shared/schedule/contribution';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { defineItemSource } from '@/shared/schedule/itemSource';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import type { GradeHistory } from '../model/gradeHistory';
import { gradesQuery } from './gradesQuery';

/** Each background refresh may need an SIS login, which can end the student's browser session. */
const BACKGROUND_STALE_TIME_MS = 6 * HOUR_MS;

export const newGradeReminderType: ReminderType = {
  id: 'newGrade',
  titleKey: 'grades.alert.title',
  descriptionKey: 'grades.alert.description',
  icon: 'notifications-outline',
  tone: 'pink',
  isOnByDefault: false,
};

/** Names neither the mark nor the course, because a notification shows on the lock screen. */
function listNewGradeReminders({ history }: { history: GradeHistory | null }): Reminder[] {
  if (!history?.lastNewMark) return [];
  const { termId, foundAt } = history.lastNewMark;
  return [
    {
      id: `newGrade:${foundAt}`,
      type: newGradeReminderType,
      title: t('grades.alert.notificationTitle'),
      body: t('grades.alert.notificationBody'),
      path: buildPath({ id: 'grades', params: { term: termId } }),
      fireAt: foundAt,
      deliverUntil: foundAt + DAY_MS,
    },
  ];
}

function listReleaseItems({ history }: { history: GradeHistory | null }): DatedItem[] {
  return (history?.terms ?? []).flatMap(({ termId, releaseDate }): DatedItem[] => {
    if (!releaseDate) return [];
    return [
      {
        id: `gradeRelease:${termId}`,
        kind: 'grades',
        title: t('grades.releaseItem', { term: termId }),
        source: t('grades.title'),
        interval: toDayInterval(releaseDate),
        leadDays: 1,
        link: { id: 'grades', params: { term: termId } },
        icon: 'school-outline',
        tone: 'green',
      },
    ];
  });
}

const GRADE_RECORDS = { history: gradesQuery.record };

export const gradesContribution: Contribution = {
  datedItems: defineItemSource(() => GRADE_RECORDS, listReleaseItems),
  reminders: {
    titleKey: 'grades.title',
    types: [newGradeReminderType],
    source: defineItemSource(() => GRADE_RECORDS, listNewGradeReminders),
  },
  service: {
    refresh: runtime =>
      refreshQuery(runtime, { ...gradesQuery, staleTimeMs: BACKGROUND_STALE_TIME_MS }),
  },
};
