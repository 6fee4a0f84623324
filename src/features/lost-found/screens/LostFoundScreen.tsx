import type { LostItem } from '@nextbell/contract/boards';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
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
import { ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { useStagedItems } from '@/shared/runtime/useStagedItems';
import type { SearchFields } from '@/shared/search';
import { useSearchResults } from '@/shared/search/useSearchResults';
import { useRecord } from '@/shared/storage/useRecord';
import { LostItemSheet } from '../components/LostItemSheet';
import { LostItemTile } from '../components/LostItemTile';
import { WatchListCard } from '../components/WatchListCard';
import { getItemText, lostFoundTopic } from '../data/lostFoundTopic';

const GRID_GAP = 12;

function getSearchFields({ title, description, foundLocation }: LostItem): SearchFields {
  return { names: [title], details: [description, foundLocation] };
}

/** FlashList has no column gap, so each cell pads its inner side. */
function getCellStyle(columnIndex: number, columnCount: number): ViewStyle {
  return {
    flexGrow: 1,
    paddingBottom: GRID_GAP,
    paddingLeft: columnIndex > 0 ? GRID_GAP / 2 : 0,
    paddingRight: columnIndex < columnCount - 1 ? GRID_GAP / 2 : 0,
  };
}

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
  const items = sortBy(useSearchResults(allItems, query, getSearchFields), item =>
    matches.has(item) ? 0 : 1,
  );
  const stagedItems = useStagedItems(items, 0);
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
        data={stagedItems}
        numColumns={columnCount}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <View style={getCellStyle(index % columnCount, columnCount)}>
            <LostItemTile
              item={item}
              isMatch={matches.has(item)}
              onPress={() => navigate('lostFound', { id: item.id })}
            />
          </View>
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
