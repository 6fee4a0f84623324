import { t } from 'i18next';
import type { SystemLink } from '@/device/timeline';
import { joinList } from '@/shared/i18n/format';
import {
  DESTINATION_IDS,
  destinations,
  type DestinationId,
} from '@/shared/navigation/destinations';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import { buildUrl, type TimelineItem } from './entries';

const QUICK_ACTION_IDS: DestinationId[] = ['timetable', 'taskForm', 'timer', 'libraryCard'];
const MAX_SEARCHABLE_TASKS = 200;

function toDestinationLink(id: DestinationId): SystemLink {
  const { titleKey, keywords } = destinations[id];
  return {
    title: t(titleKey),
    detail: '',
    keywords: keywords?.split(' ') ?? [],
    url: buildUrl({ id }),
  };
}

function toCourseLink(course: ScheduledCourse): SystemLink {
  return {
    title: formatCourseName(course),
    detail: joinList(course.teachers),
    keywords: [course.name, course.nameEn ?? '', course.code, ...course.teachers].filter(Boolean),
    url: buildUrl({ id: 'course', params: { id: course.id } }),
  };
}

export function listQuickActions(): SystemLink[] {
  return QUICK_ACTION_IDS.map(toDestinationLink);
}

/** In order of priority, because Android indexes only the first few. */
export function listSearchItems(schedule: Schedule, tasks: readonly TimelineItem[]): SystemLink[] {
  return [
    ...schedule.courses.filter(course => !course.isHidden).map(toCourseLink),
    ...tasks
      .slice(0, MAX_SEARCHABLE_TASKS)
      .map(({ title, detail, url }) => ({ title, detail, url, keywords: [] })),
    ...DESTINATION_IDS.filter(id => destinations[id].keywords).map(toDestinationLink),
  ];
}
