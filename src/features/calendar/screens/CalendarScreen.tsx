import type { CalendarEntry } from '@nextbell/contract/calendarEntries';
import { useDeferredValue, useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Button } from '@/shared/design-system/Button';
import { IconButton } from '@/shared/design-system/IconButton';
import { Screen } from '@/shared/design-system/Screen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Segments } from '@/shared/design-system/Segments';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { Deferred } from '@/shared/runtime/Deferred';
import { memoizeShallow } from '@/shared/runtime/memoizeShallow';
import { useToday } from '@/shared/runtime/useNow';
import { findTerm } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';
import { useTermParam } from '@/shared/schedule/useTermParam';
import { useRecord } from '@/shared/storage/useRecord';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { CalendarStatus } from '../components/CalendarStatus';
import { ListView } from '../components/ListView';
import { MonthView } from '../components/MonthView';
import { TermProgressCard } from '../components/TermProgressCard';
import { calendarEntriesQuery } from '../data/calendarEntriesQuery';
import { listCalendarItems, searchCalendarItems } from '../model/calendarItems';

const VIEW_MODES = ['month', 'list'] as const;

/** The titles depend on `language`. */
const getItems = memoizeShallow(
  (inputs: { schedule: Schedule; entries?: CalendarEntry[]; language: string }) =>
    listCalendarItems(inputs.schedule, inputs.entries ?? []),
);

export function CalendarScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const openUrl = useOpenUrl();
  const today = useToday();
  const schedule = useSchedule();
  const termId = useTermParam() ?? schedule.termId;
  const entries = useRecord(calendarEntriesQuery.record)?.entries;
  const [mode, setMode] = useState<(typeof VIEW_MODES)[number]>('month');
  /** Null while the search field is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const deferredQuery = useDeferredValue(query?.trim() ?? '');

  const { calendar, links } = schedule.campusData;
  const items = getItems({ schedule, entries, language: i18n.language });
  const linkedTerm = termId === schedule.termId ? null : findTerm(calendar, termId);

  return (
    <Screen
      title={t('calendar.title')}
      isRefreshable
      actions={
        <IconButton
          icon={query === null ? 'search-outline' : 'close'}
          label={t(query === null ? 'common.search' : 'common.close')}
          onPress={() => setQuery(query === null ? '' : null)}
        />
      }
    >
      {query !== null && <SearchField autoFocus label={t('calendar.search')} onChange={setQuery} />}
      {query === null && schedule.term && (
        <TermProgressCard term={schedule.term} items={items} today={today} />
      )}
      <Deferred>
        <CalendarStatus sourceUrl={links.calendar} />
        <TranslationNotice />
        {query === null ? (
          <>
            <Segments
              label={t('calendar.view')}
              options={VIEW_MODES.map(value => ({ value, label: t(`calendar.mode.${value}`) }))}
              value={mode}
              onChange={setMode}
            />
            {mode === 'list' && <ListView items={items} today={today} />}
            {mode === 'month' && (
              <MonthView
                terms={calendar.terms}
                items={items}
                today={today}
                initialDate={linkedTerm?.startDate ?? today}
              />
            )}
          </>
        ) : (
          <ListView
            items={searchCalendarItems(items, deferredQuery)}
            today={today}
            showsStaffItems={deferredQuery !== ''}
          />
        )}
        <Button
          variant="link"
          icon="open-outline"
          label={t('calendar.openSource')}
          onPress={() => openUrl(links.calendar)}
        />
      </Deferred>
    </Screen>
  );
}
