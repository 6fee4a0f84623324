import { en as attendance } from '@/features/attendance/locales/en';
import { en as auth } from '@/features/auth/locales/en';
import { en as calendar } from '@/features/calendar/locales/en';
import { en as campus } from '@/features/campus/locales/en';
import { en as classmates } from '@/features/classmates/locales/en';
import { en as clubs } from '@/features/clubs/locales/en';
import { en as commute } from '@/features/commute/locales/en';
import { en as course } from '@/features/course/locales/en';
import { en as deadlines } from '@/features/deadlines/locales/en';
import { en as department } from '@/features/department/locales/en';
import { en as directory } from '@/features/directory/locales/en';
import { en as documents } from '@/features/documents/locales/en';
import { en as enrolment } from '@/features/enrolment/locales/en';
import { en as events } from '@/features/events/locales/en';
import { en as exams } from '@/features/exams/locales/en';
import { en as folders } from '@/features/folders/locales/en';
import { en as food } from '@/features/food/locales/en';
import { en as freshman } from '@/features/freshman/locales/en';
import { en as grades } from '@/features/grades/locales/en';
import { en as graduation } from '@/features/graduation/locales/en';
import { en as highlights } from '@/features/highlights/locales/en';
import { en as jobs } from '@/features/jobs/locales/en';
import { en as leave } from '@/features/leave/locales/en';
import { en as library } from '@/features/library/locales/en';
import { en as lock } from '@/features/lock/locales/en';
import { en as lookups } from '@/features/lookups/locales/en';
import { en as lostFound } from '@/features/lost-found/locales/en';
import { en as map } from '@/features/map/locales/en';
import { en as news } from '@/features/news/locales/en';
import { en as notices } from '@/features/notices/locales/en';
import { en as offerings } from '@/features/offerings/locales/en';
import { en as records } from '@/features/records/locales/en';
import { en as reminders } from '@/features/reminders/locales/en';
import { en as review } from '@/features/review/locales/en';
import { en as rooms } from '@/features/rooms/locales/en';
import { en as scanner } from '@/features/scanner/locales/en';
import { en as schedule } from '@/features/schedule/locales/en';
import { en as search } from '@/features/search/locales/en';
import { en as services } from '@/features/services/locales/en';
import { en as settings } from '@/features/settings/locales/en';
import { en as sync } from '@/features/sync/locales/en';
import { en as tablet } from '@/features/tablet/locales/en';
import { en as tasks } from '@/features/tasks/locales/en';
import { en as timer } from '@/features/timer/locales/en';
import { en as timetable } from '@/features/timetable/locales/en';
import { en as today } from '@/features/today/locales/en';
import { en as transit } from '@/features/transit/locales/en';
import { en as machineTranslation } from '@/features/translation/locales/en';
import { en as weather } from '@/features/weather/locales/en';
import { en as widgets } from '@/features/widgets/locales/en';
import { en as wifi } from '@/features/wifi/locales/en';
import { en as shared } from '@/shared/i18n/locales/en';

export { enUS as dateLocale } from 'date-fns/locale/en-US';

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
