import { useState, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { Screen } from '@/shared/design-system/Screen';
import { SearchField } from '@/shared/design-system/SearchField';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { SearchResults } from '../components/SearchResults';
import { SearchSuggestions } from '../components/SearchSuggestions';
import { useSearchEntries } from '../data/useSearchEntries';
import { addRecentSearch, recentSearchesRecord } from '../model/recentSearches';

function SearchContent({ initialQuery }: { initialQuery: string }): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const schedule = useSchedule();
  const entriesByGroup = useSearchEntries(schedule);
  const [query, setQuery] = useState(initialQuery);
  // The field is uncontrolled, so replacing its text takes a new `key`.
  const [field, setField] = useState({ key: 0, defaultValue: initialQuery });
  const hasQuery = query.trim() !== '';

  function replaceQuery(nextQuery: string): void {
    setQuery(nextQuery);
    setField({ key: field.key + 1, defaultValue: nextQuery });
  }

  return (
    <>
      <SearchField
        key={field.key}
        label={t('search.field')}
        autoFocus={field.defaultValue === ''}
        defaultValue={field.defaultValue}
        onChange={setQuery}
        onSubmitEditing={() =>
          runAction(
            records.update(recentSearchesRecord, queries => addRecentSearch(queries, query)),
          )
        }
      />
      <Deferred>{!hasQuery && <SearchSuggestions onSelectQuery={replaceQuery} />}</Deferred>
      {hasQuery && !entriesByGroup && <SkeletonRows />}
      {hasQuery && entriesByGroup && (
        <SearchResults entriesByGroup={entriesByGroup} schedule={schedule} query={query} />
      )}
    </>
  );
}

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { query = '' } = useDestinationParams();
  return (
    <Screen title={t('common.search')}>
      <SearchContent key={query} initialQuery={query} />
    </Screen>
  );
}
