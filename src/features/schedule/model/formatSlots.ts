import { t } from 'i18next';
import { formatWeekday, joinList } from '@/shared/i18n/format';
import { listSlotTimes } from '@/shared/schedule/meetings';
import type { Schedule, ScheduledSlot } from '@/shared/schedule/types';

/** `10:10–12:00`. */
function formatSlotTimes(schedule: Schedule, slot: ScheduledSlot): string {
  const times = listSlotTimes(schedule, slot).flat();
  return [times[0], times.at(-1)].join('–');
}

function formatSlot(schedule: Schedule, slot: ScheduledSlot): string {
  return t(`schedule.slot.${slot.weeks}`, {
    weekday: formatWeekday(slot.weekday),
    time: formatSlotTimes(schedule, slot),
  });
}

/** `Tue 10:10–12:00, Thu 13:10–14:00 (odd weeks)`. */
export function formatSlots(schedule: Schedule, slots: ScheduledSlot[]): string {
  return joinList(slots.map(slot => formatSlot(schedule, slot))) || t('schedule.noFixedTime');
}
