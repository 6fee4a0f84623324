import { th as attendance } from '@/features/attendance/locales/th';
import { th as auth } from '@/features/auth/locales/th';
import { th as calendar } from '@/features/calendar/locales/th';
import { th as campus } from '@/features/campus/locales/th';
import { th as classmates } from '@/features/classmates/locales/th';
import { th as clubs } from '@/features/clubs/locales/th';
import { th as commute } from '@/features/commute/locales/th';
import { th as course } from '@/features/course/locales/th';
import { th as deadlines } from '@/features/deadlines/locales/th';
import { th as department } from '@/features/department/locales/th';
import { th as directory } from '@/features/directory/locales/th';
import { th as documents } from '@/features/documents/locales/th';
import { th as enrolment } from '@/features/enrolment/locales/th';
import { th as events } from '@/features/events/locales/th';
import { th as exams } from '@/features/exams/locales/th';
import { th as folders } from '@/features/folders/locales/th';
import { th as food } from '@/features/food/locales/th';
import { th as freshman } from '@/features/freshman/locales/th';
import { th as grades } from '@/features/grades/locales/th';
import { th as graduation } from '@/features/graduation/locales/th';
import { th as highlights } from '@/features/highlights/locales/th';
import { th as jobs } from '@/features/jobs/locales/th';
import { th as leave } from '@/features/leave/locales/th';
import { th as library } from '@/features/library/locales/th';
import { th as lock } from '@/features/lock/locales/th';
import { th as lookups } from '@/features/lookups/locales/th';
import { th as lostFound } from '@/features/lost-found/locales/th';
import { th as map } from '@/features/map/locales/th';
import { th as news } from '@/features/news/locales/th';
import { th as notices } from '@/features/notices/locales/th';
import { th as offerings } from '@/features/offerings/locales/th';
import { th as records } from '@/features/records/locales/th';
import { th as reminders } from '@/features/reminders/locales/th';
import { th as review } from '@/features/review/locales/th';
import { th as rooms } from '@/features/rooms/locales/th';
import { th as scanner } from '@/features/scanner/locales/th';
import { th as schedule } from '@/features/schedule/locales/th';
import { th as search } from '@/features/search/locales/th';
import { th as services } from '@/features/services/locales/th';
import { th as settings } from '@/features/settings/locales/th';
import { th as sync } from '@/features/sync/locales/th';
import { th as tablet } from '@/features/tablet/locales/th';
import { th as tasks } from '@/features/tasks/locales/th';
import { th as timer } from '@/features/timer/locales/th';
import { th as timetable } from '@/features/timetable/locales/th';
import { th as today } from '@/features/today/locales/th';
import { th as transit } from '@/features/transit/locales/th';
import { th as machineTranslation } from '@/features/translation/locales/th';
import { th as weather } from '@/features/weather/locales/th';
import { th as widgets } from '@/features/widgets/locales/th';
import { th as wifi } from '@/features/wifi/locales/th';
import { th as shared } from '@/shared/i18n/locales/th';

export { th as dateLocale } from 'date-fns/locale/th';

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
