import { CAMPUS_IDS, type CampusId } from '@nextbell/contract';
import type { Club } from '@nextbell/contract/boards';
import { STUDENT_ASSOCIATION_PAGE } from '@nextbell/contract/campus/sitePages';
import { useState, type ReactNode } from 'react';
import { FeedStatus, NoMatches, useTopicPosts } from '@/features/boards';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { FilterControls } from '@/shared/design-system/FilterControls';
import { ListScreen } from '@/shared/design-system/ListScreen';
import { SearchField } from '@/shared/design-system/SearchField';
import { Segments } from '@/shared/design-system/Segments';
import { localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { createSearcher } from '@/shared/search';
import { useSearchResults } from '@/shared/search/useSearchResults';
import { ChatGroups } from '../components/ChatGroups';
import { ClubRow } from '../components/ClubRow';
import { ExchangeNotices } from '../components/ExchangeNotices';
import { clubsTopic } from '../data/clubsTopic';

const TABS = ['clubs', 'exchange', 'chat'] as const;
type Tab = (typeof TABS)[number];
type ClubFilter = CampusId | 'all' | 'saved';

const clubSearcher = createSearcher(({ title, introduction }: Club) => ({
  names: [title],
  details: [introduction],
}));

export function ClubsScreen(): ReactNode {
  const { t } = useTranslation();
  const { campuses, campusLife } = useRuntime().campusData;
  const openUrl = useOpenUrl();
  const params = useDestinationParams();
  const { result, posts, saved } = useTopicPosts(clubsTopic);
  const [tab, setTab] = useState<Tab>(TABS.find(value => value === params.tab) ?? 'clubs');
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<ClubFilter>('all');

  const clubs = useSearchResults(clubSearcher, posts, query).filter(club =>
    filter === 'saved' ? saved.isSaved(club) : filter === 'all' || club.campusIds.includes(filter),
  );

  function selectTab(nextTab: Tab): void {
    // Leaving the tab unmounts the search field, which discards its text.
    if (nextTab !== tab) setQuery('');
    setTab(nextTab);
  }

  const clubsHeader = (
    <>
      <FeedStatus result={result} />
      {posts.length > 0 && (
        <FilterControls>
          <SearchField label={t('clubs.search')} onChange={setQuery} />
          <ChipGroup<ClubFilter>
            label={t('common.campus')}
            options={[
              { value: 'all', label: t('common.all') },
              { value: 'saved', label: t('news.saved') },
              ...CAMPUS_IDS.map(value => ({ value, label: localizeText(campuses[value].name) })),
            ]}
            value={filter}
            onChange={setFilter}
          />
        </FilterControls>
      )}
      {posts.length > 0 && clubs.length === 0 && <NoMatches />}
      {posts.length === 0 && result.data && (
        <EmptyState
          icon="musical-notes-outline"
          tone="purple"
          title={t('clubs.empty')}
          message={t('clubs.emptyHint')}
          action={{
            label: t('clubs.association'),
            onPress: () => openUrl(campusLife.getPageUrl(STUDENT_ASSOCIATION_PAGE)),
          }}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('clubs.title')}
      isRefreshable
      header={
        <>
          <Segments
            label={t('clubs.title')}
            options={TABS.map(value => ({ value, label: t(`clubs.tab.${value}`) }))}
            value={tab}
            onChange={selectTab}
          />
          {tab === 'clubs' && clubsHeader}
          {tab === 'exchange' && <ExchangeNotices />}
          {tab === 'chat' && <ChatGroups />}
        </>
      }
      data={tab === 'clubs' ? clubs : []}
      firstFrameRowCount={1}
      renderItem={({ item }) => <ClubRow club={item} saved={saved} />}
    />
  );
}
