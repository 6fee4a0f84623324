import { addDays, DAY_MS, toInstant, toSchoolDate, type Instant } from '@nextbell/contract';
import { getExamDue, type Exam } from '@/features/exams';
import { sortBy } from '@/shared/collections';
import { getWeekRange } from '@/shared/schedule/calendar';
import type { Task } from '@/shared/sync';

/** Among the tasks, a whole term of automatic exams would bury what is due. */
const AUTOMATIC_EXAM_HORIZON_MS = 14 * DAY_MS;

export const AGENDA_FILTERS = ['all', 'assignments', 'exams', 'done'] as const;
export type AgendaFilter = (typeof AGENDA_FILTERS)[number];

export type AgendaEntry = { id: string; due: Instant } & (
  { kind: 'task'; task: Task } | { kind: 'exam'; exam: Exam }
);

export interface AgendaGroup {
  id: 'overdue' | 'today' | 'tomorrow' | 'thisWeek' | 'later' | 'done';
  entries: AgendaEntry[];
}

/** Sorted by id, so that tasks with the same due time have one order on every device and launch. */
function listTaskEntries(tasks: readonly Task[], state: Task['state']): AgendaEntry[] {
  return tasks
    .filter(task => task.state === state)
    .sort((first, second) => (first.id < second.id ? -1 : 1))
    .map(task => ({ id: `task/${task.id}`, due: task.due, kind: 'task', task }));
}

/** An exam in progress is due now, never overdue. */
function toExamEntry(exam: Exam, now: Instant): AgendaEntry {
  return { id: `exam/${exam.id}`, due: Math.max(getExamDue(exam), now), kind: 'exam', exam };
}

/** Weeks end on Sunday. */
function groupByDue(entries: AgendaEntry[], now: Instant): AgendaGroup[] {
  const today = toSchoolDate(now);
  const groups: (AgendaGroup & { end: Instant })[] = [
    { id: 'overdue', end: now, entries: [] },
    { id: 'today', end: toInstant(addDays(today, 1)), entries: [] },
    { id: 'tomorrow', end: toInstant(addDays(today, 2)), entries: [] },
    { id: 'thisWeek', end: toInstant(addDays(getWeekRange(today).endDate, 1)), entries: [] },
    { id: 'later', end: Infinity, entries: [] },
  ];
  for (const entry of sortBy(entries, ({ due }) => due))
    groups.find(({ end }) => entry.due < end)?.entries.push(entry);
  return groups.filter(group => group.entries.length > 0);
}

/** The non-empty groups that `filter` selects. */
export function buildAgenda(
  tasks: readonly Task[],
  upcomingExams: Exam[],
  filter: AgendaFilter,
  now: Instant,
): AgendaGroup[] {
  if (filter === 'done') {
    const entries = sortBy(listTaskEntries(tasks, 'done'), ({ due }) => -due);
    return entries.length > 0 ? [{ id: 'done', entries }] : [];
  }
  const examsByFilter = {
    all: upcomingExams.filter(
      exam => exam.kind === null || exam.start < now + AUTOMATIC_EXAM_HORIZON_MS,
    ),
    assignments: [],
    exams: upcomingExams,
  };
  return groupByDue(
    [
      ...(filter === 'exams' ? [] : listTaskEntries(tasks, 'open')),
      ...examsByFilter[filter].map(exam => toExamEntry(exam, now)),
    ],
    now,
  );
}
