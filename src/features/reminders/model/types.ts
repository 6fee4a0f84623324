import type { ReminderType } from '@/shared/schedule/reminder';

type BuiltInTypeId =
  | 'class'
  | 'leaveHome'
  | 'rainGear'
  | 'morningDigest'
  | 'tomorrowPreview'
  | 'sundayPreview'
  | 'closure'
  | 'cut'
  | 'library';

function createType(
  id: BuiltInTypeId,
  icon: ReminderType['icon'],
  tone: ReminderType['tone'],
  { isOnByDefault = false } = {},
): ReminderType {
  return {
    id,
    icon,
    tone,
    isOnByDefault,
    titleKey: `reminders.type.${id}.title`,
    descriptionKey: `reminders.type.${id}.description`,
  };
}

export const reminderTypes: Record<BuiltInTypeId, ReminderType> = {
  class: createType('class', 'alarm-outline', 'green', { isOnByDefault: true }),
  leaveHome: createType('leaveHome', 'home-outline', 'orange', { isOnByDefault: true }),
  rainGear: createType('rainGear', 'umbrella-outline', 'blue'),
  morningDigest: createType('morningDigest', 'sunny-outline', 'yellow'),
  tomorrowPreview: createType('tomorrowPreview', 'moon-outline', 'purple'),
  sundayPreview: createType('sundayPreview', 'calendar-outline', 'teal'),
  closure: createType('closure', 'thunderstorm-outline', 'pink', { isOnByDefault: true }),
  cut: createType('cut', 'water-outline', 'blue'),
  library: createType('library', 'library-outline', 'purple'),
};
