import { es as attendance } from '@/features/attendance/locales/es';
import { es as auth } from '@/features/auth/locales/es';
import { es as calendar } from '@/features/calendar/locales/es';
import { es as campus } from '@/features/campus/locales/es';
import { es as classmates } from '@/features/classmates/locales/es';
import { es as clubs } from '@/features/clubs/locales/es';
import { es as commute } from '@/features/commute/locales/es';
import { es as course } from '@/features/course/locales/es';
import { es as deadlines } from '@/features/deadlines/locales/es';
import { es as department } from '@/features/department/locales/es';
import { es as directory } from '@/features/directory/locales/es';
import { es as documents } from '@/features/documents/locales/es';
import { es as enrolment } from '@/features/enrolment/locales/es';
import { es as events } from '@/features/events/locales/es';
import { es as exams } from '@/features/exams/locales/es';
import { es as folders } from '@/features/folders/locales/es';
import { es as food } from '@/features/food/locales/es';
import { es as freshman } from '@/features/freshman/locales/es';
import { es as grades } from '@/features/grades/locales/es';
import { es as graduation } from '@/features/graduation/locales/es';
import { es as highlights } from '@/features/highlights/locales/es';
import { es as jobs } from '@/features/jobs/locales/es';
import { es as leave } from '@/features/leave/locales/es';
import { es as library } from '@/features/library/locales/es';
import { es as lock } from '@/features/lock/locales/es';
import { es as lookups } from '@/features/lookups/locales/es';
import { es as lostFound } from '@/features/lost-found/locales/es';
import { es as map } from '@/features/map/locales/es';
import { es as news } from '@/features/news/locales/es';
import { es as notices } from '@/features/notices/locales/es';
import { es as offerings } from '@/features/offerings/locales/es';
import { es as records } from '@/features/records/locales/es';
import { es as reminders } from '@/features/reminders/locales/es';
import { es as review } from '@/features/review/locales/es';
import { es as rooms } from '@/features/rooms/locales/es';
import { es as scanner } from '@/features/scanner/locales/es';
import { es as schedule } from '@/features/schedule/locales/es';
import { es as search } from '@/features/search/locales/es';
import { es as services } from '@/features/services/locales/es';
import { es as settings } from '@/features/settings/locales/es';
import { es as sync } from '@/features/sync/locales/es';
import { es as tablet } from '@/features/tablet/locales/es';
import { es as tasks } from '@/features/tasks/locales/es';
import { es as timer } from '@/features/timer/locales/es';
import { es as timetable } from '@/features/timetable/locales/es';
import { es as today } from '@/features/today/locales/es';
import { es as transit } from '@/features/transit/locales/es';
import { es as machineTranslation } from '@/features/translation/locales/es';
import { es as weather } from '@/features/weather/locales/es';
import { es as widgets } from '@/features/widgets/locales/es';
import { es as wifi } from '@/features/wifi/locales/es';
import { es as shared } from '@/shared/i18n/locales/es';

export { es as dateLocale } from 'date-fns/locale/es';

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
