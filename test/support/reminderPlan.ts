import { applyLanguage } from '@/app/locales';
import { commuteRecord } from '@/features/commute';
import { planReminders } from '@/features/reminders/model/planReminders';
import { reminderSettingsRecord } from '@/features/reminders/model/settings';

await applyLanguage('en');

/** Plans with default settings and the type `typeId` switched on, and returns that type's reminders. */
export function planRemindersOfType(typeId, data, now) {
  const defaults = {
    mutedCourseIds: [],
    commute: commuteRecord.initialValue,
    forecasts: null,
    datedItems: [],
    featureReminders: [],
    pauses: [],
  };
  const settings = { ...reminderSettingsRecord.initialValue, toggles: { [typeId]: true } };
  return planReminders({ ...defaults, ...data }, settings, now).filter(
    ({ type }) => type.id === typeId,
  );
}
