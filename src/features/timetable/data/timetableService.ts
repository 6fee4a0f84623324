import { academicCalendarQuery } from '@/features/schedule';
import { refreshQuery } from '@/shared/api/queryClient';
import type { Service } from '@/shared/runtime/service';
import { firstWeekdayRecord } from '@/shared/schedule/firstWeekday';
import { viewSettingsRecord } from './viewSettings';

export const timetableService: Service = {
  // Loaded ahead, so that the tab's first frame already has the student's view.
  start({ records }) {
    void records.loadAll({ firstWeekday: firstWeekdayRecord, viewSettings: viewSettingsRecord });
    return () => undefined;
  },
  refresh: runtime => refreshQuery(runtime, academicCalendarQuery),
};
