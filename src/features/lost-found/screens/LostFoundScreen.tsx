import type { LostItem } from '@nextbell/contract/boards';
import { chunk } from 'es-toolkit/array';
import { useMemo, useState, type ReactNode } from 'react';
import {
  FallbackNote,
  FeedStatus,
  findMatchingKeyword,
  listUniquePosts,
  NoMatches,
} from '@/features/boards';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { sortBy } from '@/shared/collections';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { createSearcher } from '@/shared/search';
import { useSearchResults } from '@/shared/search/useSearchResults';
import { useRecord } from '@/shared/storage/useRecord';
import { LostItemSheet } from '../components/LostItemSheet';
import { LostItemTile } from '../components/LostItemTile';
import { WatchListCard } from '../components/WatchListCard';
import { getItemText, lostFoundTopic } from '../data/lostFoundTopic';

const GRID_GAP = 12;

const itemSearcher = createSearcher(({ title, description, foundLocation }: LostItem) => ({
  names: [title],
  details: [description, foundLocation],
}));

export function LostFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { id: selectedId } = useDestinationParams();
  const result = useCachedQuery(lostFoundTopic.query);
  const keywords = useRecord(lostFoundTopic.keywordsRecord);
  const columnCount = useIsLargeText() ? 1 : 2;
  const [query, setQuery] = useState('');

  const allItems = useMemo(() => listUniquePosts(result.data), [result.data]);
  const matches = useMemo(
    () => new Set(allItems.filter(item => findMatchingKeyword(keywords, getItemText(item)))),
    [allItems, keywords],
  );
  const items = sortBy(useSearchResults(itemSearcher, allItems, query), item =>
    matches.has(item) ? 0 : 1,
  );
  const selectedItem = allItems.find(item => item.id === selectedId);

  return (
    <>
      <ListScreen
        title={t('lostFound.title')}
        isRefreshable
        header={
          <>
            <WatchListCard
              terms={keywords.map(keyword => keyword.text)}
              matchCount={matches.size}
            />
            <FeedStatus result={result} />
            {allItems.length > 0 && (
              <SearchField label={t('lostFound.search')} onChange={setQuery} />
            )}
            {allItems.length > 0 && items.length === 0 && <NoMatches />}
            {allItems.length === 0 && result.data && (
              <EmptyState
                icon="file-tray-outline"
                tone="teal"
                title={t('lostFound.empty')}
                message={t('lostFound.emptyHint')}
                action={{ label: t('lostFound.findOffice'), onPress: () => navigate('directory') }}
              />
            )}
            <FallbackNote feed={result.data} topic="lostFound" />
          </>
        }
        data={chunk(items, columnCount)}
        firstFrameRowCount={0}
        renderItem={({ item: rowItems }) => (
          <Row gap={GRID_GAP} align="stretch" style={{ paddingBottom: GRID_GAP }}>
            {rowItems.map(item => (
              <Column key={item.id} isFlexible>
                <LostItemTile
                  item={item}
                  isMatch={matches.has(item)}
                  onPress={() => navigate('lostFound', { id: item.id })}
                />
              </Column>
            ))}
            {rowItems.length < columnCount && <Column isFlexible />}
          </Row>
        )}
      />
      {selectedItem && (
        <LostItemSheet
          item={selectedItem}
          onClose={() => navigate('lostFound', { id: undefined })}
        />
      )}
    </>
  );
}
