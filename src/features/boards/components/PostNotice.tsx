import type { Post } from '@nextbell/contract/boards';
import type { ReactNode } from 'react';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { destinations, type DestinationId } from '@/shared/navigation/destinations';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { getArticleQuery } from '../data/articleQuery';
import { ArticleBody } from './ArticleBody';

/** The article that a post's fields were parsed from. */
export function PostNotice({ post: { url, isArticle } }: { post: Post }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const result = useCachedQuery(getArticleQuery(url), { isEnabled: isArticle });
  return (
    <Section
      title={t('news.article.title')}
      action={{ label: t('news.article.openOriginal'), onPress: () => openUrl(url) }}
    >
      {isArticle ? (
        <QueryState result={result} sourceUrl={url}>
          {article => <ArticleBody article={article} />}
        </QueryState>
      ) : (
        <Text color="quiet">{t('news.article.external')}</Text>
      )}
    </Section>
  );
}

/** For a link to a post that is neither listed nor saved. */
export function RemovedPost({ listId }: { listId: DestinationId }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  return (
    <EmptyState
      icon={destinations[listId].icon}
      tone="neutral"
      title={t('news.article.removed')}
      message={t('news.article.removedHint')}
      action={{ label: t('common.seeAll'), onPress: () => navigate(listId) }}
    />
  );
}
