import type { Post } from '@nextbell/contract/boards';
import { getActiveAccount } from '@/shared/api/account';
import { refreshQuery } from '@/shared/api/queryClient';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { subscribeToForeground } from '@/shared/runtime/foreground';
import type { Service } from '@/shared/runtime/service';
import { listSavedItems, savedItemCollection } from '@/shared/sync';
import { getArticleQuery } from './articleQuery';
import type { Topic } from './topic';

/**
 * Refreshes a topic that has keywords or saved posts, and downloads the saved posts' articles for
 * offline reading. It makes no request otherwise. The next run repeats whatever failed.
 */
export function createTopicService<Item extends Post>(topic: Topic<Item>): Service {
  async function refreshTopic(runtime: Runtime): Promise<void> {
    if (!getActiveAccount(runtime.records)) return;
    const { keywords, replicas } = await runtime.records.loadAll({
      keywords: topic.keywordsRecord,
      replicas: savedItemCollection.record,
    });
    const savedPosts = listSavedItems(replicas, topic.savedKind).map(item => item.snapshot);
    if (keywords.length === 0 && savedPosts.length === 0) return;

    const articleDownloads = savedPosts
      .filter(post => post.isArticle)
      .map(post => refreshQuery(runtime, { ...getArticleQuery(post.url), staleTimeMs: Infinity }));
    await Promise.allSettled([refreshQuery(runtime, topic.query), ...articleDownloads]);
  }

  return {
    refresh: refreshTopic,
    start(runtime) {
      const startRefresh = (): void => void refreshTopic(runtime);
      const unsubscribeFromForeground = subscribeToForeground(startRefresh);
      const unsubscribeFromSavedItems = runtime.records.subscribeTo(
        savedItemCollection.record,
        startRefresh,
      );
      startRefresh();
      return () => {
        unsubscribeFromForeground();
        unsubscribeFromSavedItems();
      };
    },
  };
}
