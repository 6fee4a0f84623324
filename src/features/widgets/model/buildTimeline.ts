import { toSchoolDate, type Instant } from '@nextbell/contract';
import { t } from 'i18next';
import {
  TIMELINE_VERSION,
  type AppTimeline,
  type Countdown,
  type WidgetEntry,
  type WidgetKind,
} from '@/device/timeline';
import type { Timer } from '@/features/timer';
import { sortBy } from '@/shared/collections';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import type { DatedItem } from '@/shared/schedule/datedItem';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { createRowFormatter, getNextClassContent, getTodayContent } from './classEntries';
import { listClassCountdowns, listExamCountdowns, listTimerCountdowns } from './countdowns';
import {
  buildEntries,
  buildUrl,
  createEntry,
  getTimelineRange,
  MAX_ROW_COUNT,
  type TimelineItem,
} from './entries';
import { createExamRowFormatter, getExamContent, getTaskContent } from './studyEntries';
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

function createItemSelector(
  kind: 'exam' | 'task',
): (items: readonly DatedItem[]) => TimelineItem[] {
  return memoizeByKey((datedItems: readonly DatedItem[]) => {
    const items = datedItems
      .filter(item => item.kind === kind)
      .flatMap(({ id, title, source, interval, link }) =>
        interval && link ? { ...interval, id, title, detail: source, url: buildUrl(link) } : [],
      );
    return sortBy(items, ({ start }) => start);
  });
}

const selectExams = createItemSelector('exam');
const selectTasks = createItemSelector('task');

function redactTask(task: TimelineItem): TimelineItem {
  return { ...task, title: t('tasks.task'), detail: '', url: buildUrl({ id: 'tasks' }) };
}

function redactTimer(timer: Timer | null): Timer | null {
  return timer && { ...timer, subject: { ...timer.subject, task: null } };
}

function listTasks({ datedItems, isLockEnabled }: TimelineInputs): TimelineItem[] {
  const tasks = selectTasks(datedItems);
  return isLockEnabled ? tasks.map(redactTask) : tasks;
}

function listTimelineMeetings(schedule: Schedule, now: Instant): Meeting[] {
  return listMeetings(schedule, getTimelineRange(now)).filter(isActiveMeeting);
}

/** The running and future countdowns, soonest first. */
export function listCountdowns(inputs: TimelineInputs, now: Instant): Countdown[] {
  const { schedule, datedItems, countdownSettings, isLockEnabled } = inputs;
  const { endDate } = getTimelineRange(now);
  const meetings = listTimelineMeetings(schedule, now);
  const timer = isLockEnabled ? redactTimer(inputs.timer) : inputs.timer;
  const countdowns = [
    ...(countdownSettings.class ? listClassCountdowns(schedule, meetings) : []),
    ...(countdownSettings.exam ? listExamCountdowns(selectExams(datedItems)) : []),
    ...(countdownSettings.timer ? listTimerCountdowns(timer) : []),
  ].filter(({ start, end }) => end > Math.max(start, now) && toSchoolDate(start) <= endDate);
  return sortBy(countdowns, ({ start }) => start);
}

/** A widget's first entry in the timeline, without the cost of the later ones. */
export function buildCurrentEntry(
  kind: WidgetKind,
  inputs: TimelineInputs,
  now: Instant,
): WidgetEntry {
  const getContent = {
    nextClass: () => getNextClassContent(inputs.schedule, now),
    today: () => getTodayContent(inputs.schedule, now),
    exams: () => getExamContent(selectExams(inputs.datedItems), now),
    tasks: () => getTaskContent(listTasks(inputs), now),
  }[kind];
  return createEntry(kind, now, getContent());
}

export function buildTimeline(inputs: TimelineInputs, now: Instant): AppTimeline {
  const { schedule, datedItems, isLockEnabled } = inputs;
  const meetings = listTimelineMeetings(schedule, now);
  const exams = selectExams(datedItems);
  const tasks = listTasks(inputs);
  const formatRow = createRowFormatter(schedule);

  const formatExamRow = createExamRowFormatter();
  const classBoundaries = meetings.flatMap(({ start, end }) => [start, end]);
  const examBoundaries = exams.flatMap(({ start, end }) => [start, end]);
  const taskBoundaries = tasks.slice(0, MAX_ROW_COUNT).map(({ end }) => end);

  return {
    version: TIMELINE_VERSION,
    nextClass: buildEntries('nextClass', now, classBoundaries, instant =>
      getNextClassContent(schedule, instant),
    ),
    today: buildEntries('today', now, classBoundaries, instant =>
      getTodayContent(schedule, instant, formatRow),
    ),
    exams: buildEntries('exams', now, examBoundaries, instant =>
      getExamContent(exams, instant, formatExamRow),
    ),
    tasks: buildEntries('tasks', now, taskBoundaries, instant => getTaskContent(tasks, instant)),
    countdowns: listCountdowns(inputs, now),
    quickActions: listQuickActions(),
    searchItems: listSearchItems(schedule, isLockEnabled ? [] : tasks),
  };
}
