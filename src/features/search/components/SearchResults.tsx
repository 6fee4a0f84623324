import { useDeferredValue, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useOpenPost } from '@/features/boards';
import { Button } from '@/shared/design-system/Button';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import { TranslatedRow } from '@/shared/translation/TranslatedRow';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import {
  findFirstGroup,
  GROUP_IDS,
  searchGroup,
  type EntriesByGroup,
  type GroupId,
  type MatchGroup,
  type SearchResult,
} from '../model/entry';
import { addRecentSearch, recentSearchesRecord } from '../model/recentSearches';
import { NoResults } from './NoResults';

const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 20;

interface ResultGroupProps {
  group: MatchGroup;
  schedule: Schedule;
  query: string;
}

function ResultGroup({ group, schedule, query }: ResultGroupProps): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const navigate = useNavigate();
  const openPost = useOpenPost();
  const today = useToday();
  const [expansion, setExpansion] = useState({ query, rowCount: INITIAL_ROW_COUNT });
  const rowCount = expansion.query === query ? expansion.rowCount : INITIAL_ROW_COUNT;
  const results = group.entries
    .slice(0, rowCount)
    .map(entry => entry.formatResult({ schedule, today, query }));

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
        {results.map(({ target, isTranslatable, ...rowProps }, index) => {
          const ResultRow = isTranslatable ? TranslatedRow : ListRow;
          // Keyed by index, so that a keystroke updates the rows instead of remounting them.
          return <ResultRow key={index} {...rowProps} onPress={() => openTarget(target)} />;
        })}
        {group.entries.length > rowCount && (
          <Button
            variant="link"
            label={t('search.showMore')}
            onPress={() => setExpansion({ query, rowCount: rowCount + PAGE_ROW_COUNT })}
          />
        )}
      </RowGroup>
      {results.some(result => result.isTranslatable) && <TranslationNotice />}
    </Section>
  );
}

interface SearchResultsProps extends Omit<ResultGroupProps, 'group'> {
  entriesByGroup: EntriesByGroup;
}

function LaterGroups({
  ids,
  entriesByGroup,
  ...groupProps
}: SearchResultsProps & { ids: GroupId[] }): ReactNode {
  return ids
    .map(id => searchGroup(entriesByGroup, id, groupProps.query))
    .map(group => group && <ResultGroup key={group.id} group={group} {...groupProps} />);
}

/** Only the first group fits above the keyboard, so the next keystroke may interrupt the others. */
export function SearchResults(props: SearchResultsProps): ReactNode {
  const { entriesByGroup, schedule, query } = props;
  const firstGroup = findFirstGroup(entriesByGroup, query);
  const laterIds = firstGroup ? GROUP_IDS.slice(GROUP_IDS.indexOf(firstGroup.id) + 1) : [];
  const laterGroups = useDeferredValue(<LaterGroups ids={laterIds} {...props} />, <></>);
  if (!firstGroup) return <NoResults />;
  return (
    <>
      <ResultGroup group={firstGroup} schedule={schedule} query={query} />
      {laterGroups}
    </>
  );
}
