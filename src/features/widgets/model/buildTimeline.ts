import { toSchoolDate, type Instant } from '@nextbell/contract';
import { t } from 'i18next';
import { TIMELINE_VERSION, type AppTimeline } from '@/device/timeline';
import type { Timer } from '@/features/timer';
import { sortBy } from '@/shared/collections';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import type { Schedule } from '@/shared/schedule/types';
import { getNextClassContent, getTodayContent } from './classEntries';
import { listClassCountdowns, listExamCountdowns, listTimerCountdowns } from './countdowns';
import {
  buildEntries,
  buildUrl,
  getTimelineRange,
  MAX_ROW_COUNT,
  type TimelineItem,
} from './entries';
import { getExamContent, getTaskContent } from './studyEntries';
import { listQuickActions, listSearchItems } from './systemLinks';

export type CountdownKind = 'class' | 'exam' | 'timer';

export interface TimelineInputs {
  schedule: Schedule;
  /** Only exams and tasks are used. */
  datedItems: readonly DatedItem[];
  timer: Timer | null;
  countdownSettings: Record<CountdownKind, boolean>;
  isLockEnabled: boolean;
}

function listItems(datedItems: readonly DatedItem[], kind: 'exam' | 'task'): TimelineItem[] {
  const items = datedItems
    .filter(item => item.kind === kind)
    .flatMap(({ id, title, source, interval, link }) =>
      interval && link ? { ...interval, id, title, detail: source, url: buildUrl(link) } : [],
    );
  return sortBy(items, ({ start }) => start);
}

function redactTask(task: TimelineItem): TimelineItem {
  return { ...task, title: t('tasks.task'), detail: '', url: buildUrl({ id: 'tasks' }) };
}

function redactTimer(timer: Timer | null): Timer | null {
  return timer && { ...timer, subject: { ...timer.subject, task: null } };
}

export function buildTimeline(inputs: TimelineInputs, now: Instant): AppTimeline {
  const { schedule, datedItems, countdownSettings, isLockEnabled } = inputs;
  const range = getTimelineRange(now);
  const meetings = listMeetings(schedule, range).filter(isActiveMeeting);
  const exams = listItems(datedItems, 'exam');
  const openTasks = listItems(datedItems, 'task');
  const tasks = isLockEnabled ? openTasks.map(redactTask) : openTasks;
  const timer = isLockEnabled ? redactTimer(inputs.timer) : inputs.timer;

  const classBoundaries = meetings.flatMap(({ start, end }) => [start, end]);
  const examBoundaries = exams.flatMap(({ start, end }) => [start, end]);
  const taskBoundaries = tasks.slice(0, MAX_ROW_COUNT).map(({ end }) => end);
  const countdowns = [
    ...(countdownSettings.class ? listClassCountdowns(schedule, meetings) : []),
    ...(countdownSettings.exam ? listExamCountdowns(exams) : []),
    ...(countdownSettings.timer ? listTimerCountdowns(timer) : []),
  ].filter(({ start, end }) => end > Math.max(start, now) && toSchoolDate(start) <= range.endDate);

  return {
    version: TIMELINE_VERSION,
    nextClass: buildEntries('nextClass', now, classBoundaries, instant =>
      getNextClassContent(schedule, instant),
    ),
    today: buildEntries('today', now, classBoundaries, instant =>
      getTodayContent(schedule, instant),
    ),
    exams: buildEntries('exams', now, examBoundaries, instant => getExamContent(exams, instant)),
    tasks: buildEntries('tasks', now, taskBoundaries, instant => getTaskContent(tasks, instant)),
    countdowns: sortBy(countdowns, ({ start }) => start),
    quickActions: listQuickActions(),
    searchItems: listSearchItems(schedule, isLockEnabled ? [] : tasks),
  };
}
