import { addDays, toSchoolDate, type SchoolDate } from '@nextbell/contract';
import type { BoardTopic, Post } from '@nextbell/contract/boards';
import { uniqBy } from 'es-toolkit/array';
import type { TrackedFeed } from '@/features/boards';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';

const UNREAD_BACKLOG_DAYS = 7;

/** Newest first. Article numbers rise across the school's sites, so they order undated posts. */
const sortPosts = memoizeByKey(({ posts, arrivalTimes }: TrackedFeed<Post>): Post[] =>
  posts
    .map(post => ({
      post,
      time: Date.parse(post.publishedDate ?? toSchoolDate(arrivalTimes[post.id] ?? 0)),
      articleNumber: Number(post.id) || 0,
    }))
    .sort((first, second) => second.time - first.time || second.articleNumber - first.articleNumber)
    .map(({ post }) => post),
);

function removeCrossPosts(posts: Post[]): Post[] {
  return uniqBy(posts, post => post.id);
}

const listAllPosts = memoizeByKey((feed: TrackedFeed<Post>) => removeCrossPosts(sortPosts(feed)));

/** The posts of `boardIds`, or of every board if it is null. Newest first, without cross-posts. */
export function listBoardPosts(feed: TrackedFeed<Post> | null, boardIds: string[] | null): Post[] {
  if (!feed) return [];
  if (!boardIds) return listAllPosts(feed);
  return removeCrossPosts(sortPosts(feed).filter(post => boardIds.includes(post.boardId)));
}

export function listTopicPosts(feed: TrackedFeed<Post> | null, topic: BoardTopic): Post[] {
  const boards = feed?.boards.filter(board => board.topic === topic) ?? [];
  return listBoardPosts(
    feed,
    boards.map(board => board.id),
  );
}

/** The backlog counts as read, except for its last week. */
export function selectUnreadIds(
  feed: TrackedFeed<Post> | null,
  readIds: string[],
  today: SchoolDate,
): Set<string> {
  const firstRecentDate = addDays(today, -UNREAD_BACKLOG_DAYS);
  const candidates = feed?.posts.filter(
    post => post.id in feed.arrivalTimes || (post.publishedDate ?? '') >= firstRecentDate,
  );
  const unreadIds = new Set(candidates?.map(post => post.id));
  for (const id of readIds) unreadIds.delete(id);
  return unreadIds;
}
