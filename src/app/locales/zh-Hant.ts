import { zhHant as attendance } from '@/features/attendance/locales/zh-Hant';
import { zhHant as auth } from '@/features/auth/locales/zh-Hant';
import { zhHant as calendar } from '@/features/calendar/locales/zh-Hant';
import { zhHant as campus } from '@/features/campus/locales/zh-Hant';
import { zhHant as classmates } from '@/features/classmates/locales/zh-Hant';
import { zhHant as clubs } from '@/features/clubs/locales/zh-Hant';
import { zhHant as commute } from '@/features/commute/locales/zh-Hant';
import { zhHant as course } from '@/features/course/locales/zh-Hant';
import { zhHant as deadlines } from '@/features/deadlines/locales/zh-Hant';
import { zhHant as department } from '@/features/department/locales/zh-Hant';
import { zhHant as directory } from '@/features/directory/locales/zh-Hant';
import { zhHant as documents } from '@/features/documents/locales/zh-Hant';
import { zhHant as enrolment } from '@/features/enrolment/locales/zh-Hant';
import { zhHant as events } from '@/features/events/locales/zh-Hant';
import { zhHant as exams } from '@/features/exams/locales/zh-Hant';
import { zhHant as folders } from '@/features/folders/locales/zh-Hant';
import { zhHant as food } from '@/features/food/locales/zh-Hant';
import { zhHant as freshman } from '@/features/freshman/locales/zh-Hant';
import { zhHant as grades } from '@/features/grades/locales/zh-Hant';
import { zhHant as graduation } from '@/features/graduation/locales/zh-Hant';
import { zhHant as highlights } from '@/features/highlights/locales/zh-Hant';
import { zhHant as jobs } from '@/features/jobs/locales/zh-Hant';
import { zhHant as leave } from '@/features/leave/locales/zh-Hant';
import { zhHant as library } from '@/features/library/locales/zh-Hant';
import { zhHant as lock } from '@/features/lock/locales/zh-Hant';
import { zhHant as lookups } from '@/features/lookups/locales/zh-Hant';
import { zhHant as lostFound } from '@/features/lost-found/locales/zh-Hant';
import { zhHant as map } from '@/features/map/locales/zh-Hant';
import { zhHant as news } from '@/features/news/locales/zh-Hant';
import { zhHant as notices } from '@/features/notices/locales/zh-Hant';
import { zhHant as offerings } from '@/features/offerings/locales/zh-Hant';
import { zhHant as records } from '@/features/records/locales/zh-Hant';
import { zhHant as reminders } from '@/features/reminders/locales/zh-Hant';
import { zhHant as review } from '@/features/review/locales/zh-Hant';
import { zhHant as rooms } from '@/features/rooms/locales/zh-Hant';
import { zhHant as scanner } from '@/features/scanner/locales/zh-Hant';
import { zhHant as schedule } from '@/features/schedule/locales/zh-Hant';
import { zhHant as search } from '@/features/search/locales/zh-Hant';
import { zhHant as services } from '@/features/services/locales/zh-Hant';
import { zhHant as settings } from '@/features/settings/locales/zh-Hant';
import { zhHant as sync } from '@/features/sync/locales/zh-Hant';
import { zhHant as tablet } from '@/features/tablet/locales/zh-Hant';
import { zhHant as tasks } from '@/features/tasks/locales/zh-Hant';
import { zhHant as timer } from '@/features/timer/locales/zh-Hant';
import { zhHant as timetable } from '@/features/timetable/locales/zh-Hant';
import { zhHant as today } from '@/features/today/locales/zh-Hant';
import { zhHant as transit } from '@/features/transit/locales/zh-Hant';
import { zhHant as machineTranslation } from '@/features/translation/locales/zh-Hant';
import { zhHant as weather } from '@/features/weather/locales/zh-Hant';
import { zhHant as widgets } from '@/features/widgets/locales/zh-Hant';
import { zhHant as wifi } from '@/features/wifi/locales/zh-Hant';
import { zhHant as shared } from '@/shared/i18n/locales/zh-Hant';

export { zhTW as dateLocale } from 'date-fns/locale/zh-TW';

export const translation = {
  ...shared,
  attendance,
  auth,
  calendar,
  campus,
  classmates,
  clubs,
  commute,
  course,
  deadlines,
  department,
  directory,
  documents,
  enrolment,
  events,
  exams,
  folders,
  food,
  freshman,
  grades,
  graduation,
  highlights,
  jobs,
  leave,
  library,
  lookups,
  lostFound,
  map,
  news,
  notices,
  offerings,
  records,
  reminders,
  rooms,
  scanner,
  schedule,
  services,
  settings,
  sync,
  tasks,
  timer,
  timetable,
  today,
  transit,
  weather,
  widgets,
  tablet,
  machineTranslation,
  review,
  search,
  lock,
  wifi,
};
