import { addDays } from '@nextbell/contract';
import { t } from 'i18next';
import { formatAverage } from '@/features/grades';
import { formatDate, formatDateRange, formatMinutes, joinDetails } from '@/shared/i18n/format';
import { formatCourseLoad, formatCourseName } from '@/shared/schedule/format';
import type { ReviewCard } from './types';

const REFERENCE_SUNDAY = '2023-12-31';

export interface CardText {
  heading: string;
  /** The card's answer, in its largest type. */
  figure: string;
  caption: string;
}

export function describeCard(card: Exclude<ReviewCard, { kind: 'summary' }>): CardText {
  switch (card.kind) {
    case 'cover':
      return {
        heading: formatDateRange(card.range),
        figure: t(card.isFinished ? 'review.cover.finished' : 'review.cover.ongoing'),
        caption: card.courses.length > 0 ? formatCourseLoad(card.courses) : '',
      };
    case 'classHours':
      return {
        heading: t('review.classHours.heading'),
        figure: String(card.hours),
        caption: t('review.classHours.caption', { count: card.classCount }),
      };
    case 'busiestDay':
      return {
        heading: t('review.busiestDay.heading'),
        figure: formatDate(addDays(REFERENCE_SUNDAY, card.weekday), 'weekday'),
        caption: t('review.classTime', { duration: formatMinutes(card.minutes) }),
      };
    case 'topCourse':
      return {
        heading: t('review.topCourse.heading'),
        figure: formatCourseName(card.ranking[0].course),
        caption: t('review.classTime', { duration: formatMinutes(card.ranking[0].value) }),
      };
    case 'streak':
      return {
        heading: t('review.streak.heading'),
        figure: t('review.streak.figure', { count: card.dayCount }),
        caption: t('review.streak.caption', { duration: formatMinutes(card.minutes) }),
      };
    case 'tasks':
      return {
        heading: t('review.tasks.heading'),
        figure: String(card.doneCount),
        caption: t('review.tasks.caption', { total: card.totalCount }),
      };
    case 'books':
      return {
        heading: t('review.books.heading'),
        figure: String(card.titles.length),
        caption: t('review.books.caption'),
      };
    case 'grades':
      return {
        heading: t(card.average === null ? 'review.grades.best' : 'review.grades.average'),
        figure: card.average === null ? String(card.ranking[0].value) : formatAverage(card.average),
        caption: t('review.grades.caption'),
      };
  }
}

/** The card's content as one line, for screen readers and large text. */
export function formatCardLabel(card: ReviewCard): string {
  if (card.kind === 'summary') {
    const facts = card.statistics.map(describeCard).map(text => `${text.heading} ${text.figure}`);
    return joinDetails(t('review.summary.heading'), ...facts);
  }
  const { heading, figure, caption } = describeCard(card);
  const label = joinDetails(heading, figure, caption);
  if (card.kind === 'books') return joinDetails(label, ...card.titles);
  if (card.kind !== 'grades') return label;
  return joinDetails(
    label,
    ...card.ranking.map(({ course, value }) => `${formatCourseName(course)} ${value}`),
  );
}
