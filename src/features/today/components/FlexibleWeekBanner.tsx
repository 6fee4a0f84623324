import type { ReactNode } from 'react';
import { setWeekCleared } from '@/features/schedule';
import { Banner } from '@/shared/design-system/Banner';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { getWeekNumber } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';

export function FlexibleWeekBanner({
  schedule: { term, changes, courses },
}: {
  schedule: Schedule;
}): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const week = getWeekNumber(term, useToday());
  if (week === null || courses.length === 0 || !term?.flexibleWeeks.includes(week)) return null;

  const isCleared = changes.clearedWeeks.includes(week);
  return (
    <Banner
      icon="calendar-outline"
      tone="blue"
      title={t('today.flexibleWeek.title', { week })}
      message={t(isCleared ? 'today.flexibleWeek.cleared' : 'today.flexibleWeek.message')}
      action={{
        label: t(isCleared ? 'today.flexibleWeek.restore' : 'today.flexibleWeek.clear'),
        onPress: () => runAction(setWeekCleared(records, term.id, week, !isCleared)),
      }}
    />
  );
}
