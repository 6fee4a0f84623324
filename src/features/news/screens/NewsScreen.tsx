import type { Post } from '@nextbell/contract/boards';
import { memo, useMemo, useState, type ReactNode } from 'react';
import { FeedStatus, KeywordAlertsButton, NoMatches } from '@/features/boards';
import { Button } from '@/shared/design-system/Button';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { FilterControls } from '@/shared/design-system/FilterControls';
import { Column, Row } from '@/shared/design-system/Layout';
import { GroupedRow, ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { MIN_TOUCH_SIZE } from '@/shared/design-system/tokens';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams, useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import { createSearcher } from '@/shared/search';
import { useSearchResults } from '@/shared/search/useSearchResults';
import { NewsRow } from '../components/NewsRow';
import { newsTopic } from '../data/newsTopic';
import { markPostsRead } from '../data/readPosts';
import { useNews } from '../data/useNews';
import { listBoardPosts } from '../model/newsPosts';

// Symbols cannot collide with the board ids that a deployment chooses.
const ALL_SOURCES = Symbol('all');
const SAVED_SOURCE = Symbol('saved');

const postSearcher = createSearcher(({ title, source }: Post) => ({
  names: [title],
  details: [source.zh, source.en],
}));

const UnreadSummary = memo(function UnreadSummary({
  unreadIds,
}: {
  unreadIds: Set<string>;
}): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const isOpening = useIsScreenOpening();
  const count = unreadIds.size;
  return (
    <Row
      wraps
      justify="space-between"
      style={{ minHeight: MIN_TOUCH_SIZE, alignContent: 'center' }}
    >
      <Text variant="title">
        {count > 0 ? t('news.unreadCount', { count }) : t('news.allRead')}
      </Text>
      {count > 0 && !isOpening && (
        <Button
          variant="link"
          label={t('news.markAllRead')}
          onPress={() => runAction(markPostsRead(records, unreadIds))}
        />
      )}
    </Row>
  );
});

export function NewsScreen(): ReactNode {
  const { t } = useTranslation();
  const { campusData } = useRuntime();
  const navigate = useNavigate();
  const openUrl = useOpenUrl();
  const news = useNews();
  const feed = news.result.data;
  const params = useDestinationParams();
  const [query, setQuery] = useState('');
  const [selectedSource, setSelectedSource] = useState<string | symbol>();

  const board = feed?.boards.find(({ id }) => id === (selectedSource ?? params.board));
  const showsSaved = selectedSource === SAVED_SOURCE;
  const boardPosts = useMemo(() => listBoardPosts(feed, board ? [board.id] : null), [feed, board]);
  const posts = useSearchResults(postSearcher, showsSaved ? news.saved.posts : boardPosts, query);

  function renderEmptyState(): ReactNode {
    if (query.trim()) return <NoMatches />;
    if (showsSaved)
      return (
        <EmptyState
          icon="bookmark-outline"
          title={t('news.noSaved')}
          message={t('news.noSavedHint')}
        />
      );
    const action = {
      label: t('common.openSchoolSite'),
      onPress: () => openUrl(board?.url ?? campusData.links.website),
    };
    return (
      feed && (
        <EmptyState icon="newspaper-outline" tone="blue" title={t('news.empty')} action={action} />
      )
    );
  }

  return (
    <ListScreen
      title={t('news.title')}
      isRefreshable
      actions={
        <>
          <Button variant="link" label={t('news.forms.title')} onPress={() => navigate('forms')} />
          <KeywordAlertsButton
            record={newsTopic.keywordsRecord}
            placeholder={t('news.keywordExample')}
          />
        </>
      }
      header={
        <>
          <Column gap={8}>
            {feed && <UnreadSummary unreadIds={news.unreadIds} />}
            <FilterControls>
              <SearchField label={t('news.search')} onChange={setQuery} />
              <ChipGroup<string | symbol>
                label={t('news.source')}
                options={[
                  { value: ALL_SOURCES, label: t('common.all') },
                  { value: SAVED_SOURCE, label: t('news.saved') },
                  ...(feed?.boards ?? []).map(({ id, name }) => ({
                    value: id,
                    label: localizeText(name),
                  })),
                ]}
                value={showsSaved ? SAVED_SOURCE : (board?.id ?? ALL_SOURCES)}
                onChange={setSelectedSource}
              />
            </FilterControls>
          </Column>
          <FeedStatus result={news.result} />
          {posts.length === 0 && renderEmptyState()}
        </>
      }
      data={posts}
      firstFrameRowCount={1}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === posts.length - 1}>
          <NewsRow post={item} news={news} />
        </GroupedRow>
      )}
    />
  );
}
