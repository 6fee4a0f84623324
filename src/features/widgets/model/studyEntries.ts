import {
  countDaysBetween,
  DAY_MS,
  toClockTime,
  toSchoolDate,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import { memoize } from 'es-toolkit/function';
import { t } from 'i18next';
import type { WidgetRow } from '@/device/timeline';
import { formatDateTime, formatInterval, joinDetails } from '@/shared/i18n/format';
import { getRowColors, MAX_ROW_COUNT, type EntryContent, type TimelineItem } from './entries';

/** An exam of which only the week is known spans that week. */
export function hasKnownTime({ start, end }: Interval): boolean {
  return end - start < DAY_MS;
}

function formatExamValue(exam: TimelineItem, instant: Instant): string {
  if (exam.start <= instant) return t(hasKnownTime(exam) ? 'exams.now' : 'exams.thisWeek');
  const dayCount = countDaysBetween(toSchoolDate(instant), toSchoolDate(exam.start));
  return dayCount === 0 ? toClockTime(exam.start) : t('widgets.dayCount', { count: dayCount });
}

function toExamRow(exam: TimelineItem, instant: Instant): WidgetRow {
  const today = toSchoolDate(instant);
  const time = hasKnownTime(exam) ? formatDateTime(exam.start, today) : formatInterval(exam, today);
  return {
    title: exam.title,
    // `exam.detail` marks an unconfirmed date, so it comes first, where truncation cannot hide it.
    detail: joinDetails(exam.detail, time),
    value: formatExamValue(exam, instant),
    url: exam.url,
    ...getRowColors('pink'),
  };
}

type ExamRowFormatter = typeof toExamRow;

/** A row changes only at midnight and at the exam's start, but appears in many entries. */
export function createExamRowFormatter(): ExamRowFormatter {
  const formatRow = memoize(
    ([exam, instant]: Parameters<ExamRowFormatter>) => toExamRow(exam, instant),
    {
      getCacheKey: ([exam, instant]) =>
        [exam.id, toSchoolDate(instant), exam.start <= instant].join(),
    },
  );
  return (exam, instant) => formatRow([exam, instant]);
}

/** `exams` must be sorted by `start`. */
export function getExamContent(
  exams: readonly TimelineItem[],
  instant: Instant,
  formatRow: ExamRowFormatter = toExamRow,
): EntryContent {
  const rows = exams
    .filter(({ end }) => end > instant)
    .slice(0, MAX_ROW_COUNT)
    .map(exam => formatRow(exam, instant));
  const [firstRow] = rows;
  if (!firstRow) return { title: t('widgets.noExams') };
  return { value: firstRow.value, title: firstRow.title, detail: firstRow.detail, rows };
}

function toTaskRow(task: TimelineItem, instant: Instant): WidgetRow {
  const isOverdue = task.end <= instant;
  return {
    title: task.title,
    detail: task.detail,
    value: isOverdue ? t('widgets.overdue') : formatDateTime(task.start, toSchoolDate(instant)),
    url: task.url,
    ...getRowColors(isOverdue ? 'red' : 'green'),
  };
}

/** `tasks` must be sorted by `start`. */
export function getTaskContent(tasks: readonly TimelineItem[], instant: Instant): EntryContent {
  const rows = tasks.slice(0, MAX_ROW_COUNT).map(task => toTaskRow(task, instant));
  const [firstRow] = rows;
  if (!firstRow) return { title: t('widgets.noTasks') };
  return {
    value: t('widgets.openCount', { total: tasks.length }),
    title: firstRow.title,
    detail: firstRow.value,
    rows,
  };
}
