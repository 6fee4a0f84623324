import type { ClassSlot } from '@nextbell/contract';
import { t } from 'i18next';
import { formatWeekday, joinList } from '@/shared/i18n/format';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';

function formatSlot(schedule: Schedule, slot: ClassSlot): string {
  const times = getBellTimes(schedule, slot.campusId ?? schedule.homeCampusId)
    .slice(slot.periodStart - 1, slot.periodEnd)
    .flat();
  return t(`schedule.slot.${slot.weeks}`, {
    weekday: formatWeekday(slot.weekday),
    time: [times[0], times.at(-1)].join('–'),
  });
}

/** `Tue 10:10–12:00, Thu 13:10–14:00 (odd weeks)`. */
export function formatSlots(schedule: Schedule, slots: ClassSlot[]): string {
  return joinList(slots.map(slot => formatSlot(schedule, slot))) || t('schedule.noFixedTime');
}
