import type { ReactNode } from 'react';
import { FeedStatus } from '@/features/boards';
import { listTopicPosts, NewsRows, useNews } from '@/features/news';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { DestinationRows } from '@/shared/navigation/DestinationRows';

export function ExchangeNotices(): ReactNode {
  const { t } = useTranslation();
  const news = useNews();
  const posts = listTopicPosts(news.result.data, 'exchange');
  return (
    <>
      <FeedStatus result={news.result} topic="exchange" />
      {posts.length > 0 && <NewsRows posts={posts} news={news} />}
      {posts.length === 0 && news.result.data && (
        <EmptyState
          icon="airplane-outline"
          tone="blue"
          title={t('clubs.noExchange')}
          message={t('clubs.noExchangeHint')}
        />
      )}
      <DestinationRows ids={['forms']} />
    </>
  );
}
