import { ja as attendance } from '@/features/attendance/locales/ja';
import { ja as auth } from '@/features/auth/locales/ja';
import { ja as calendar } from '@/features/calendar/locales/ja';
import { ja as campus } from '@/features/campus/locales/ja';
import { ja as classmates } from '@/features/classmates/locales/ja';
import { ja as clubs } from '@/features/clubs/locales/ja';
import { ja as commute } from '@/features/commute/locales/ja';
import { ja as course } from '@/features/course/locales/ja';
import { ja as deadlines } from '@/features/deadlines/locales/ja';
import { ja as department } from '@/features/department/locales/ja';
import { ja as directory } from '@/features/directory/locales/ja';
import { ja as documents } from '@/features/documents/locales/ja';
import { ja as enrolment } from '@/features/enrolment/locales/ja';
import { ja as events } from '@/features/events/locales/ja';
import { ja as exams } from '@/features/exams/locales/ja';
import { ja as folders } from '@/features/folders/locales/ja';
import { ja as food } from '@/features/food/locales/ja';
import { ja as freshman } from '@/features/freshman/locales/ja';
import { ja as grades } from '@/features/grades/locales/ja';
import { ja as graduation } from '@/features/graduation/locales/ja';
import { ja as highlights } from '@/features/highlights/locales/ja';
import { ja as jobs } from '@/features/jobs/locales/ja';
import { ja as leave } from '@/features/leave/locales/ja';
import { ja as library } from '@/features/library/locales/ja';
import { ja as lock } from '@/features/lock/locales/ja';
import { ja as lookups } from '@/features/lookups/locales/ja';
import { ja as lostFound } from '@/features/lost-found/locales/ja';
import { ja as map } from '@/features/map/locales/ja';
import { ja as news } from '@/features/news/locales/ja';
import { ja as notices } from '@/features/notices/locales/ja';
import { ja as offerings } from '@/features/offerings/locales/ja';
import { ja as records } from '@/features/records/locales/ja';
import { ja as reminders } from '@/features/reminders/locales/ja';
import { ja as review } from '@/features/review/locales/ja';
import { ja as rooms } from '@/features/rooms/locales/ja';
import { ja as scanner } from '@/features/scanner/locales/ja';
import { ja as schedule } from '@/features/schedule/locales/ja';
import { ja as search } from '@/features/search/locales/ja';
import { ja as services } from '@/features/services/locales/ja';
import { ja as settings } from '@/features/settings/locales/ja';
import { ja as sync } from '@/features/sync/locales/ja';
import { ja as tablet } from '@/features/tablet/locales/ja';
import { ja as tasks } from '@/features/tasks/locales/ja';
import { ja as timer } from '@/features/timer/locales/ja';
import { ja as timetable } from '@/features/timetable/locales/ja';
import { ja as today } from '@/features/today/locales/ja';
import { ja as transit } from '@/features/transit/locales/ja';
import { ja as machineTranslation } from '@/features/translation/locales/ja';
import { ja as weather } from '@/features/weather/locales/ja';
import { ja as widgets } from '@/features/widgets/locales/ja';
import { ja as wifi } from '@/features/wifi/locales/ja';
import { ja as shared } from '@/shared/i18n/locales/ja';

export { ja as dateLocale } from 'date-fns/locale/ja';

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
