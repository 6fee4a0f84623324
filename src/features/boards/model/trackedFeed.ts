import { countDaysBetween, type Instant, type SchoolDate } from '@nextbell/contract';
import type { Feed, Post } from '@nextbell/contract/boards';
import { uniqBy } from 'es-toolkit/array';

const MAX_SEEN_ID_COUNT = 10_000;
const MAX_POST_AGE_DAYS = 60;

/** A feed with what this phone has learned from its earlier versions. */
export interface TrackedFeed<Item extends Post> extends Feed<Item> {
  /** The boards that have loaded at least once. The posts of a first load are backlog. */
  loadedBoardIds: string[];
  /** Outlives the posts, because a pinned post can leave the first page and return. */
  seenPostIds: string[];
  /** When each post that is not backlog was first seen, by post id. */
  arrivalTimes: Partial<Record<string, Instant>>;
}

/** Keeps the cached posts of a failed board, and the cached fields of a failed article. */
function mergePosts<Item extends Post>(response: Feed<Item>, cachedPosts: Item[]): Item[] {
  const failedBoardIds = response.boards.filter(board => board.hasFailed).map(board => board.id);
  const findCachedPost = ({ id, boardId }: Item): Item | undefined =>
    cachedPosts.find(post => post.id === id && post.boardId === boardId);
  return [
    ...response.posts.map(post => (post.isPartial ? (findCachedPost(post) ?? post) : post)),
    ...cachedPosts.filter(post => failedBoardIds.includes(post.boardId)),
  ];
}

/** Detects new posts by id, because the boards' order and dates are unreliable. */
export function trackFeed<Item extends Post>(
  response: Feed<Item>,
  cached: TrackedFeed<Item> | null,
  now: Instant,
): TrackedFeed<Item> {
  const posts = mergePosts(response, cached?.posts ?? []);
  const seenPostIds = new Set(cached?.seenPostIds);
  const loadedBoardIds = new Set(cached?.loadedBoardIds);
  const arrivals = posts.flatMap(({ id, boardId }) => {
    const isNew = loadedBoardIds.has(boardId) && !seenPostIds.has(id);
    const arrivalTime = isNew ? now : cached?.arrivalTimes[id];
    return arrivalTime === undefined ? [] : [[id, arrivalTime] as const];
  });
  const succeededBoardIds = response.boards
    .filter(board => !board.hasFailed)
    .map(board => board.id);

  return {
    boards: response.boards,
    posts,
    loadedBoardIds: [...new Set([...loadedBoardIds, ...succeededBoardIds])],
    seenPostIds: [...new Set([...posts.map(post => post.id), ...seenPostIds])].slice(
      0,
      MAX_SEEN_ID_COUNT,
    ),
    arrivalTimes: Object.fromEntries(arrivals),
  };
}

/** Offices cross-post one article to several boards. */
export function listUniquePosts<Item extends Post>(feed: Pick<Feed<Item>, 'posts'> | null): Item[] {
  return uniqBy(feed?.posts ?? [], post => post.id);
}

/** For posts that state no end of their own. */
export function isPostOutdated({ publishedDate }: Post, today: SchoolDate): boolean {
  return publishedDate !== null && countDaysBetween(publishedDate, today) > MAX_POST_AGE_DAYS;
}
