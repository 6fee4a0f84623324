import type { Post } from '@nextbell/contract/boards';
import { useMemo } from 'react';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { listUniquePosts, type TrackedFeed } from '../model/trackedFeed';
import { useSavedPosts, type SavedPosts } from './savedPosts';
import type { Topic } from './topic';

interface TopicPosts<Item extends Post> {
  result: QueryResult<TrackedFeed<Item>>;
  /** The boards' posts, followed by the saved posts that the boards no longer list. */
  posts: Item[];
  saved: SavedPosts<Item>;
}

export function useTopicPosts<Item extends Post>(topic: Topic<Item>): TopicPosts<Item> {
  const result = useCachedQuery(topic.query);
  const saved = useSavedPosts(topic);
  const feedPosts = result.data?.posts;
  const posts = useMemo(
    () => listUniquePosts({ posts: [...(feedPosts ?? []), ...saved.posts] }),
    [feedPosts, saved.posts],
  );
  return { result, posts, saved };
}
