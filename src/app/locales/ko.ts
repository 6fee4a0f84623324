import { ko as attendance } from '@/features/attendance/locales/ko';
import { ko as auth } from '@/features/auth/locales/ko';
import { ko as calendar } from '@/features/calendar/locales/ko';
import { ko as campus } from '@/features/campus/locales/ko';
import { ko as classmates } from '@/features/classmates/locales/ko';
import { ko as clubs } from '@/features/clubs/locales/ko';
import { ko as commute } from '@/features/commute/locales/ko';
import { ko as course } from '@/features/course/locales/ko';
import { ko as deadlines } from '@/features/deadlines/locales/ko';
import { ko as department } from '@/features/department/locales/ko';
import { ko as directory } from '@/features/directory/locales/ko';
import { ko as documents } from '@/features/documents/locales/ko';
import { ko as enrolment } from '@/features/enrolment/locales/ko';
import { ko as events } from '@/features/events/locales/ko';
import { ko as exams } from '@/features/exams/locales/ko';
import { ko as folders } from '@/features/folders/locales/ko';
import { ko as food } from '@/features/food/locales/ko';
import { ko as freshman } from '@/features/freshman/locales/ko';
import { ko as grades } from '@/features/grades/locales/ko';
import { ko as graduation } from '@/features/graduation/locales/ko';
import { ko as highlights } from '@/features/highlights/locales/ko';
import { ko as jobs } from '@/features/jobs/locales/ko';
import { ko as leave } from '@/features/leave/locales/ko';
import { ko as library } from '@/features/library/locales/ko';
import { ko as lock } from '@/features/lock/locales/ko';
import { ko as lookups } from '@/features/lookups/locales/ko';
import { ko as lostFound } from '@/features/lost-found/locales/ko';
import { ko as map } from '@/features/map/locales/ko';
import { ko as news } from '@/features/news/locales/ko';
import { ko as notices } from '@/features/notices/locales/ko';
import { ko as offerings } from '@/features/offerings/locales/ko';
import { ko as records } from '@/features/records/locales/ko';
import { ko as reminders } from '@/features/reminders/locales/ko';
import { ko as review } from '@/features/review/locales/ko';
import { ko as rooms } from '@/features/rooms/locales/ko';
import { ko as scanner } from '@/features/scanner/locales/ko';
import { ko as schedule } from '@/features/schedule/locales/ko';
import { ko as search } from '@/features/search/locales/ko';
import { ko as services } from '@/features/services/locales/ko';
import { ko as settings } from '@/features/settings/locales/ko';
import { ko as sync } from '@/features/sync/locales/ko';
import { ko as tablet } from '@/features/tablet/locales/ko';
import { ko as tasks } from '@/features/tasks/locales/ko';
import { ko as timer } from '@/features/timer/locales/ko';
import { ko as timetable } from '@/features/timetable/locales/ko';
import { ko as today } from '@/features/today/locales/ko';
import { ko as transit } from '@/features/transit/locales/ko';
import { ko as machineTranslation } from '@/features/translation/locales/ko';
import { ko as weather } from '@/features/weather/locales/ko';
import { ko as widgets } from '@/features/widgets/locales/ko';
import { ko as wifi } from '@/features/wifi/locales/ko';
import { ko as shared } from '@/shared/i18n/locales/ko';

export { ko as dateLocale } from 'date-fns/locale/ko';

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
