import { zhHans as attendance } from '@/features/attendance/locales/zh-Hans';
import { zhHans as auth } from '@/features/auth/locales/zh-Hans';
import { zhHans as calendar } from '@/features/calendar/locales/zh-Hans';
import { zhHans as campus } from '@/features/campus/locales/zh-Hans';
import { zhHans as classmates } from '@/features/classmates/locales/zh-Hans';
import { zhHans as clubs } from '@/features/clubs/locales/zh-Hans';
import { zhHans as commute } from '@/features/commute/locales/zh-Hans';
import { zhHans as course } from '@/features/course/locales/zh-Hans';
import { zhHans as deadlines } from '@/features/deadlines/locales/zh-Hans';
import { zhHans as department } from '@/features/department/locales/zh-Hans';
import { zhHans as directory } from '@/features/directory/locales/zh-Hans';
import { zhHans as documents } from '@/features/documents/locales/zh-Hans';
import { zhHans as enrolment } from '@/features/enrolment/locales/zh-Hans';
import { zhHans as events } from '@/features/events/locales/zh-Hans';
import { zhHans as exams } from '@/features/exams/locales/zh-Hans';
import { zhHans as folders } from '@/features/folders/locales/zh-Hans';
import { zhHans as food } from '@/features/food/locales/zh-Hans';
import { zhHans as freshman } from '@/features/freshman/locales/zh-Hans';
import { zhHans as grades } from '@/features/grades/locales/zh-Hans';
import { zhHans as graduation } from '@/features/graduation/locales/zh-Hans';
import { zhHans as highlights } from '@/features/highlights/locales/zh-Hans';
import { zhHans as jobs } from '@/features/jobs/locales/zh-Hans';
import { zhHans as leave } from '@/features/leave/locales/zh-Hans';
import { zhHans as library } from '@/features/library/locales/zh-Hans';
import { zhHans as lock } from '@/features/lock/locales/zh-Hans';
import { zhHans as lookups } from '@/features/lookups/locales/zh-Hans';
import { zhHans as lostFound } from '@/features/lost-found/locales/zh-Hans';
import { zhHans as map } from '@/features/map/locales/zh-Hans';
import { zhHans as news } from '@/features/news/locales/zh-Hans';
import { zhHans as notices } from '@/features/notices/locales/zh-Hans';
import { zhHans as offerings } from '@/features/offerings/locales/zh-Hans';
import { zhHans as records } from '@/features/records/locales/zh-Hans';
import { zhHans as reminders } from '@/features/reminders/locales/zh-Hans';
import { zhHans as review } from '@/features/review/locales/zh-Hans';
import { zhHans as rooms } from '@/features/rooms/locales/zh-Hans';
import { zhHans as scanner } from '@/features/scanner/locales/zh-Hans';
import { zhHans as schedule } from '@/features/schedule/locales/zh-Hans';
import { zhHans as search } from '@/features/search/locales/zh-Hans';
import { zhHans as services } from '@/features/services/locales/zh-Hans';
import { zhHans as settings } from '@/features/settings/locales/zh-Hans';
import { zhHans as sync } from '@/features/sync/locales/zh-Hans';
import { zhHans as tablet } from '@/features/tablet/locales/zh-Hans';
import { zhHans as tasks } from '@/features/tasks/locales/zh-Hans';
import { zhHans as timer } from '@/features/timer/locales/zh-Hans';
import { zhHans as timetable } from '@/features/timetable/locales/zh-Hans';
import { zhHans as today } from '@/features/today/locales/zh-Hans';
import { zhHans as transit } from '@/features/transit/locales/zh-Hans';
import { zhHans as machineTranslation } from '@/features/translation/locales/zh-Hans';
import { zhHans as weather } from '@/features/weather/locales/zh-Hans';
import { zhHans as widgets } from '@/features/widgets/locales/zh-Hans';
import { zhHans as wifi } from '@/features/wifi/locales/zh-Hans';
import { zhHans as shared } from '@/shared/i18n/locales/zh-Hans';

export { zhCN as dateLocale } from 'date-fns/locale/zh-CN';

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
