import type { Instant, SchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import { formatDateRange, formatDateTime, formatMinutes, joinDetails } from '@/shared/i18n/format';
import { formatCourseName } from '@/shared/schedule/format';
import { getCountdown, type Exam } from './exams';

const SOON_DAY_COUNT = 3;

/** Without the course: "Midterm" or "Quiz 2". */
export function formatExamName({ title, kind }: Exam): string {
  return title || t(`exams.kind.${kind ?? 'other'}`);
}

/** With the course: "Calculus midterm" or "Quiz 2 · Calculus". */
export function formatExamTitle(exam: Exam): string {
  const course = exam.course && formatCourseName(exam.course);
  return course && exam.kind && !exam.title
    ? t(`exams.named.${exam.kind}`, { course })
    : joinDetails(formatExamName(exam), course);
}

export function formatExamTime(exam: Exam, today: SchoolDate): string {
  return exam.week
    ? t('exams.dayUnknown', { range: formatDateRange(exam.week) })
    : formatDateTime(exam.start, today);
}

/** Null once the student has set the time. */
export function formatExamOrigin({ origin }: Exam): string | null {
  return origin === 'expected' || origin === 'syllabus' ? t(`exams.origin.${origin}`) : null;
}

/** The time, and on a second line the origin and the room. */
export function formatExamDetails(exam: Exam, today: SchoolDate): string {
  const lines = [formatExamTime(exam, today), joinDetails(formatExamOrigin(exam), exam.room)];
  return lines.filter(Boolean).join('\n');
}

export function formatCountdown(exam: Exam, now: Instant): { value: string; unit?: string } {
  const countdown = getCountdown(exam, now);
  if (countdown.kind === 'started') return { value: t(exam.week ? 'exams.thisWeek' : 'exams.now') };
  if (countdown.kind === 'minutes') return { value: formatMinutes(countdown.minuteCount) };
  return {
    value: String(countdown.dayCount),
    unit: t('exams.dayUnit', { count: countdown.dayCount }),
  };
}

export function formatCountdownText(exam: Exam, now: Instant): string {
  const { value, unit } = formatCountdown(exam, now);
  return unit ? `${value} ${unit}` : value;
}

export function isExamSoon(exam: Exam, now: Instant): boolean {
  const countdown = getCountdown(exam, now);
  return countdown.kind !== 'days' || countdown.dayCount <= SOON_DAY_COUNT;
}
