import type { Post } from '@nextbell/contract/boards';
import memoizeOne from 'memoize-one';
import { useOpenPost, useSavedPosts, type SavedPosts, type TrackedFeed } from '@/features/boards';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { runAction } from '@/shared/design-system/toast';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { useRecord } from '@/shared/storage/useRecord';
import { selectUnreadIds } from '../model/newsPosts';
import { newsTopic } from './newsTopic';
import { markPostsRead, readPostIdsRecord } from './readPosts';

export interface News {
  result: QueryResult<TrackedFeed<Post>>;
  saved: SavedPosts<Post>;
  unreadIds: Set<string>;
  openPost: (post: Post) => void;
}

/** Kept across mounts, so that reopening a long feed does not scan it again. */
const getUnreadIds = memoizeOne(selectUnreadIds);

export function useNews(): News {
  const { records } = useRuntime();
  const result = useCachedQuery(newsTopic.query);
  const saved = useSavedPosts(newsTopic);
  const readIds = useRecord(readPostIdsRecord);
  const today = useToday();
  const showPost = useOpenPost();
  const unreadIds = getUnreadIds(result.data, readIds, today);

  function openPost(post: Post): void {
    showPost(post);
    // The reader marks an article itself, because a notification can open it too.
    if (!post.isArticle) runAction(markPostsRead(records, [post.id]));
  }

  return { result, saved, unreadIds, openPost };
}
