import type { ReactNode } from 'react';
import { RowGroup } from '@/shared/design-system/Card';
import { Footnote } from '@/shared/design-system/Footnote';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { recentSearchesRecord } from '../model/recentSearches';
import { ShortcutTiles } from './ShortcutTiles';

/** What the search screen shows until something is typed. */
export function SearchSuggestions({
  onSelectQuery,
}: {
  onSelectQuery: (query: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const navigate = useNavigate();
  const recentSearches = useRecord(recentSearchesRecord);

  function clearRecentSearches(): void {
    runAction(
      records.update(recentSearchesRecord, () => []),
      {
        message: t('search.recentCleared'),
        undo: () => records.update(recentSearchesRecord, () => recentSearches),
      },
    );
  }

  return (
    <>
      {recentSearches.length > 0 && (
        <Section
          title={t('search.recent')}
          action={{ label: t('common.clear'), onPress: clearRecentSearches }}
        >
          <RowGroup>
            {recentSearches.map(query => (
              <ListRow
                key={query}
                icon="time-outline"
                tone="neutral"
                title={query}
                onPress={() => onSelectQuery(query)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section
        title={t('search.features.shortcuts')}
        action={{ label: t('search.features.title'), onPress: () => navigate('features') }}
      >
        <ShortcutTiles />
      </Section>
      <Footnote>{t('search.scope')}</Footnote>
    </>
  );
}
