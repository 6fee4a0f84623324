import { zhHant as auth } from '@/features/auth/locales/zh-Hant';
import { zhHant as campus } from '@/features/campus/locales/zh-Hant';
import { zhHant as commute } from '@/features/commute/locales/zh-Hant';
import { zhHant as exams } from '@/features/exams/locales/zh-Hant';
import { zhHant as highlights } from '@/features/highlights/locales/zh-Hant';
import { zhHant as notices } from '@/features/notices/locales/zh-Hant';
import { zhHant as reminders } from '@/features/reminders/locales/zh-Hant';
import { zhHant as schedule } from '@/features/schedule/locales/zh-Hant';
import { zhHant as settings } from '@/features/settings/locales/zh-Hant';
import { zhHant as today } from '@/features/today/locales/zh-Hant';
import { zhHant as transit } from '@/features/transit/locales/zh-Hant';
import { zhHant as weather } from '@/features/weather/locales/zh-Hant';
import { zhHant as shared } from '@/shared/i18n/locales/zh-Hant';

export { zhTW as dateLocale } from 'date-fns/locale/zh-TW';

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
