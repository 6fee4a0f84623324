import { addDays, isDateInRange, toSchoolDate, type Instant, type Term } from '@nextbell/contract';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { datedItemSource } from '@/features/contributions';
import { useSchedule } from '@/features/schedule';
import { SyncBanner } from '@/features/sync';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { SectionListScreen, type ListSection } from '@/shared/design-system/SectionListScreen';
import { Segments } from '@/shared/design-system/Segments';
import { formatDate, formatDateRange } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { useNow } from '@/shared/runtime/useNow';
import { getWeekNumber } from '@/shared/schedule/calendar';
import { useItems } from '@/shared/schedule/useItems';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { DeadlineRow } from '../components/DeadlineRow';
import { TermOverview } from '../components/TermOverview';
import {
  CATEGORIES,
  listDeadlines,
  listOverdue,
  listUpcomingWeeks,
  type Category,
  type Deadline,
  type DeadlineWeek,
} from '../model/timeline';

const VIEWS = ['timeline', 'term'] as const;

function formatWeekTitle(range: DeadlineWeek, term: Term | null, now: Instant): string {
  const today = toSchoolDate(now);
  if (isDateInRange(today, range)) return t('deadlines.thisWeek');
  if (isDateInRange(addDays(today, 7), range)) return t('deadlines.nextWeek');
  const week = getWeekNumber(term, range.startDate);
  return week === null ? formatDate(range.startDate, 'monthYear') : t('format.week', { week });
}

function buildSections(
  deadlines: Deadline[],
  term: Term | null,
  now: Instant,
  weekLimit: number,
): ListSection<Deadline>[] {
  return [
    { title: t('deadlines.overdue'), color: 'red', items: listOverdue(deadlines, now) },
    ...listUpcomingWeeks(deadlines, now, weekLimit).map(week => ({
      title: formatWeekTitle(week, term, now),
      detail: formatDateRange(week),
      items: week.deadlines,
    })),
  ];
}

export function DeadlinesScreen(): ReactNode {
  useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const now = useNow();
  const deadlines = listDeadlines(useItems(datedItemSource, schedule));
  const [view, setView] = useState<(typeof VIEWS)[number]>('timeline');
  const [category, setCategory] = useState<Category | null>(null);

  const { term } = schedule;
  const today = toSchoolDate(now);
  const isTermView = view === 'term' && term !== null;
  const filteredDeadlines = category
    ? deadlines.filter(deadline => deadline.category === category)
    : deadlines;
  const weekLimit = useIsScreenOpening() ? 1 : Infinity;
  const sections = isTermView ? [] : buildSections(filteredDeadlines, term, now, weekLimit);

  const header = (
    <>
      {term && (
        <Segments
          label={t('deadlines.viewLabel')}
          options={VIEWS.map(value => ({ value, label: t(`deadlines.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
      )}
      <SyncBanner />
      <TranslationNotice />
      {isTermView ? (
        <TermOverview term={term} deadlines={deadlines} today={today} />
      ) : (
        <ChipGroup
          label={t('deadlines.filterLabel')}
          options={[
            { value: null, label: t('common.all') },
            ...CATEGORIES.map(value => ({ value, label: t(`deadlines.categories.${value}`) })),
          ]}
          value={category}
          onChange={setCategory}
        />
      )}
      {!isTermView && sections.every(({ items }) => items.length === 0) && (
        <EmptyState
          icon="flag-outline"
          tone="orange"
          title={t('deadlines.nothingDue')}
          message={t('deadlines.emptyMessage')}
          action={
            category
              ? { label: t('common.seeAll'), onPress: () => setCategory(null) }
              : { label: t('tasks.add'), onPress: () => navigate('taskForm') }
          }
        />
      )}
    </>
  );

  return (
    <SectionListScreen
      title={t('deadlines.title')}
      header={header}
      sections={sections}
      firstFrameRowCount={1}
      renderItem={deadline => <DeadlineRow deadline={deadline} today={today} />}
    />
  );
}
