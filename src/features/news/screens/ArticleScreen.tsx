import { webUrlSchema } from '@nextbell/contract/article';
import { useEffect, type ReactNode } from 'react';
import {
  ArticleBody,
  getArticleQuery,
  RemovedPost,
  SaveButton,
  useSavedPosts,
} from '@/features/boards';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { IconButton } from '@/shared/design-system/IconButton';
import { Column } from '@/shared/design-system/Layout';
import { Screen } from '@/shared/design-system/Screen';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useOpenUrl } from '@/shared/navigation/useOpenUrl';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { PostByline } from '../components/PostByline';
import { newsTopic } from '../data/newsTopic';
import { markPostsRead } from '../data/readPosts';

export function ArticleScreen(): ReactNode {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const openUrl = useOpenUrl();
  const url = webUrlSchema.safeParse(useDestinationParams().url).data ?? '';
  const result = useCachedQuery(getArticleQuery(url), { isEnabled: url !== '' });
  const feed = useRecord(newsTopic.query.record);
  const saved = useSavedPosts(newsTopic);
  const post = [...saved.posts, ...(feed?.posts ?? [])].find(candidate => candidate.url === url);
  const postId = post?.id;
  const title = result.data?.title ?? post?.title;

  useEffect(() => {
    if (postId !== undefined) runAction(markPostsRead(records, [postId]));
  }, [records, postId]);

  // The function refuses a URL outside the school's sites, which a crafted link could supply.
  if (url === '' || (result.errorCode === 'invalid-request' && title === undefined)) {
    return (
      <Screen title={t('news.article.title')}>
        <RemovedPost listId="news" />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('news.article.title')}
      isRefreshable
      actions={
        <>
          {post && <SaveButton post={post} saved={saved} />}
          {title !== undefined && (
            <IconButton
              icon="open-outline"
              label={t('news.article.openOriginal')}
              onPress={() => openUrl(url)}
            />
          )}
        </>
      }
    >
      {title !== undefined && (
        <Column gap={12}>
          {post && <PostByline post={post} feed={feed} />}
          <TranslatedText role="heading" variant="title" selectable>
            {title}
          </TranslatedText>
        </Column>
      )}
      <TranslationNotice />
      <QueryState result={result} sourceUrl={url}>
        {article => <ArticleBody article={article} />}
      </QueryState>
    </Screen>
  );
}
