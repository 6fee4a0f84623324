import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useOpenPost } from '@/features/boards';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import type { Schedule } from '@/shared/schedule/types';
import {
  searchGroups,
  type EntriesByGroup,
  type MatchGroup,
  type SearchResult,
} from '../model/entry';
import { addRecentSearch, recentSearchesRecord } from '../model/recentSearches';
import { NoResults } from './NoResults';

/** As many groups as fit above the keyboard. */
const FIRST_FRAME_GROUP_COUNT = 2;
const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface ResultGroupProps {
  group: MatchGroup;
  schedule: Schedule;
  query: string;
}

const ResultGroup = memo(function ResultGroup({
  group,
  schedule,
  query,
}: ResultGroupProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const navigate = useNavigate();
  const openPost = useOpenPost();
  const today = useToday();
  const [expansion, setExpansion] = useState({ query, rowCount: INITIAL_ROW_COUNT });
  const rowCount = expansion.query === query ? expansion.rowCount : INITIAL_ROW_COUNT;

  function openTarget(target: SearchResult['target']): void {
    Keyboard.dismiss();
    runAction(records.update(recentSearchesRecord, queries => addRecentSearch(queries, query)));
    if ('post' in target) openPost(target.post);
    else navigate(target.link.id, target.link.params);
  }

  return (
    <Section
      title={t(`search.groups.${group.id}`)}
      detail={t('search.resultCount', { count: group.entries.length })}
    >
      <RowGroup>
        {group.entries.slice(0, rowCount).map((entry, index) => {
          const { target, ...rowProps } = entry.formatResult({ schedule, today, query });
          // Keyed by index, so that a keystroke updates the rows instead of remounting them.
          return <ListRow key={index} {...rowProps} onPress={() => openTarget(target)} />;
        })}
        {group.entries.length > rowCount && (
          <Button
            variant="link"
            label={t('search.showMore')}
            onPress={() => setExpansion({ query, rowCount: rowCount + PAGE_ROW_COUNT })}
          />
        )}
      </RowGroup>
    </Section>
  );
});

interface SearchResultsProps extends Omit<ResultGroupProps, 'group'> {
  entriesByGroup: EntriesByGroup;
}

export function SearchResults({ entriesByGroup, schedule, query }: SearchResultsProps): ReactNode {
  // Lets the next keystroke interrupt the rendering of this one's results.
  const deferredQuery = useDeferredValue(query);
  const allGroups = useMemo(
    () => searchGroups(entriesByGroup, deferredQuery),
    [entriesByGroup, deferredQuery],
  );
  const groups = useStagedItems(allGroups, FIRST_FRAME_GROUP_COUNT);
  if (groups.length === 0) return <NoResults />;
  return groups.map(group => (
    <ResultGroup key={group.id} group={group} schedule={schedule} query={deferredQuery} />
  ));
}
