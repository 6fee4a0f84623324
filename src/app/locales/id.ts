import { id as attendance } from '@/features/attendance/locales/id';
import { id as auth } from '@/features/auth/locales/id';
import { id as calendar } from '@/features/calendar/locales/id';
import { id as campus } from '@/features/campus/locales/id';
import { id as classmates } from '@/features/classmates/locales/id';
import { id as clubs } from '@/features/clubs/locales/id';
import { id as commute } from '@/features/commute/locales/id';
import { id as course } from '@/features/course/locales/id';
import { id as deadlines } from '@/features/deadlines/locales/id';
import { id as department } from '@/features/department/locales/id';
import { id as directory } from '@/features/directory/locales/id';
import { id as documents } from '@/features/documents/locales/id';
import { id as enrolment } from '@/features/enrolment/locales/id';
import { id as events } from '@/features/events/locales/id';
import { id as exams } from '@/features/exams/locales/id';
import { id as folders } from '@/features/folders/locales/id';
import { id as food } from '@/features/food/locales/id';
import { id as freshman } from '@/features/freshman/locales/id';
import { id as grades } from '@/features/grades/locales/id';
import { id as graduation } from '@/features/graduation/locales/id';
import { id as highlights } from '@/features/highlights/locales/id';
import { id as jobs } from '@/features/jobs/locales/id';
import { id as leave } from '@/features/leave/locales/id';
import { id as library } from '@/features/library/locales/id';
import { id as lock } from '@/features/lock/locales/id';
import { id as lookups } from '@/features/lookups/locales/id';
import { id as lostFound } from '@/features/lost-found/locales/id';
import { id as map } from '@/features/map/locales/id';
import { id as news } from '@/features/news/locales/id';
import { id as notices } from '@/features/notices/locales/id';
import { id as offerings } from '@/features/offerings/locales/id';
import { id as records } from '@/features/records/locales/id';
import { id as reminders } from '@/features/reminders/locales/id';
import { id as review } from '@/features/review/locales/id';
import { id as rooms } from '@/features/rooms/locales/id';
import { id as scanner } from '@/features/scanner/locales/id';
import { id as schedule } from '@/features/schedule/locales/id';
import { id as search } from '@/features/search/locales/id';
import { id as services } from '@/features/services/locales/id';
import { id as settings } from '@/features/settings/locales/id';
import { id as sync } from '@/features/sync/locales/id';
import { id as tablet } from '@/features/tablet/locales/id';
import { id as tasks } from '@/features/tasks/locales/id';
import { id as timer } from '@/features/timer/locales/id';
import { id as timetable } from '@/features/timetable/locales/id';
import { id as today } from '@/features/today/locales/id';
import { id as transit } from '@/features/transit/locales/id';
import { id as machineTranslation } from '@/features/translation/locales/id';
import { id as weather } from '@/features/weather/locales/id';
import { id as widgets } from '@/features/widgets/locales/id';
import { id as wifi } from '@/features/wifi/locales/id';
import { id as shared } from '@/shared/i18n/locales/id';

export { id as dateLocale } from 'date-fns/locale/id';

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
