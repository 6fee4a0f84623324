import type { ReactNode } from 'react';
import { FeedQueryState } from '@/features/boards';
import { listTopicPosts, NewsRows, useNews } from '@/features/news';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';

const PREVIEW_POST_COUNT = 3;

export function DepartmentNews(): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const news = useNews();
  const feed = news.result.data;
  const posts = listTopicPosts(feed, 'department').slice(0, PREVIEW_POST_COUNT);
  // The top of the screen already shows the offline banner.
  const isOfflineCopy = feed !== null && news.result.errorCode === 'offline';
  const openNews = (): void => navigate('news', { board: posts[0]?.boardId });
  return (
    <Section
      title={t('department.news')}
      action={posts.length > 0 ? { label: t('common.seeAll'), onPress: openNews } : undefined}
    >
      {!isOfflineCopy && <FeedQueryState result={news.result} topic="department" />}
      {posts.length > 0 && <NewsRows posts={posts} news={news} />}
      {posts.length === 0 && feed && (
        <RowGroup>
          <ListRow
            icon="newspaper-outline"
            tone="blue"
            title={t('department.noNews')}
            subtitle={t('news.browse')}
            onPress={openNews}
          />
        </RowGroup>
      )}
    </Section>
  );
}
