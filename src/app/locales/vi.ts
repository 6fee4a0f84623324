import { vi as attendance } from '@/features/attendance/locales/vi';
import { vi as auth } from '@/features/auth/locales/vi';
import { vi as calendar } from '@/features/calendar/locales/vi';
import { vi as campus } from '@/features/campus/locales/vi';
import { vi as classmates } from '@/features/classmates/locales/vi';
import { vi as clubs } from '@/features/clubs/locales/vi';
import { vi as commute } from '@/features/commute/locales/vi';
import { vi as course } from '@/features/course/locales/vi';
import { vi as deadlines } from '@/features/deadlines/locales/vi';
import { vi as department } from '@/features/department/locales/vi';
import { vi as directory } from '@/features/directory/locales/vi';
import { vi as documents } from '@/features/documents/locales/vi';
import { vi as enrolment } from '@/features/enrolment/locales/vi';
import { vi as events } from '@/features/events/locales/vi';
import { vi as exams } from '@/features/exams/locales/vi';
import { vi as folders } from '@/features/folders/locales/vi';
import { vi as food } from '@/features/food/locales/vi';
import { vi as freshman } from '@/features/freshman/locales/vi';
import { vi as grades } from '@/features/grades/locales/vi';
import { vi as graduation } from '@/features/graduation/locales/vi';
import { vi as highlights } from '@/features/highlights/locales/vi';
import { vi as jobs } from '@/features/jobs/locales/vi';
import { vi as leave } from '@/features/leave/locales/vi';
import { vi as library } from '@/features/library/locales/vi';
import { vi as lock } from '@/features/lock/locales/vi';
import { vi as lookups } from '@/features/lookups/locales/vi';
import { vi as lostFound } from '@/features/lost-found/locales/vi';
import { vi as map } from '@/features/map/locales/vi';
import { vi as news } from '@/features/news/locales/vi';
import { vi as notices } from '@/features/notices/locales/vi';
import { vi as offerings } from '@/features/offerings/locales/vi';
import { vi as records } from '@/features/records/locales/vi';
import { vi as reminders } from '@/features/reminders/locales/vi';
import { vi as review } from '@/features/review/locales/vi';
import { vi as rooms } from '@/features/rooms/locales/vi';
import { vi as scanner } from '@/features/scanner/locales/vi';
import { vi as schedule } from '@/features/schedule/locales/vi';
import { vi as search } from '@/features/search/locales/vi';
import { vi as services } from '@/features/services/locales/vi';
import { vi as settings } from '@/features/settings/locales/vi';
import { vi as sync } from '@/features/sync/locales/vi';
import { vi as tablet } from '@/features/tablet/locales/vi';
import { vi as tasks } from '@/features/tasks/locales/vi';
import { vi as timer } from '@/features/timer/locales/vi';
import { vi as timetable } from '@/features/timetable/locales/vi';
import { vi as today } from '@/features/today/locales/vi';
import { vi as transit } from '@/features/transit/locales/vi';
import { vi as machineTranslation } from '@/features/translation/locales/vi';
import { vi as weather } from '@/features/weather/locales/vi';
import { vi as widgets } from '@/features/widgets/locales/vi';
import { vi as wifi } from '@/features/wifi/locales/vi';
import { vi as shared } from '@/shared/i18n/locales/vi';

export { vi as dateLocale } from 'date-fns/locale/vi';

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
