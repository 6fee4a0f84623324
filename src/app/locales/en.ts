import { en as auth } from '@/features/auth/locales/en';
import { en as campus } from '@/features/campus/locales/en';
import { en as commute } from '@/features/commute/locales/en';
import { en as exams } from '@/features/exams/locales/en';
import { en as highlights } from '@/features/highlights/locales/en';
import { en as notices } from '@/features/notices/locales/en';
import { en as reminders } from '@/features/reminders/locales/en';
import { en as schedule } from '@/features/schedule/locales/en';
import { en as settings } from '@/features/settings/locales/en';
import { en as today } from '@/features/today/locales/en';
import { en as transit } from '@/features/transit/locales/en';
import { en as weather } from '@/features/weather/locales/en';
import { en as shared } from '@/shared/i18n/locales/en';

export { enUS as dateLocale } from 'date-fns/locale/en-US';

export const translation = {
  ...shared,
  auth,
  campus,
  commute,
  exams,
  highlights,
  notices,
  reminders,
  schedule,
  settings,
  today,
  transit,
  weather,
};
