import { MINUTE_MS, normalizeText, toSchoolDate } from '@nextbell/contract';
import type { BoardTopic, Feed, Post } from '@nextbell/contract/boards';
import type { Context } from '../handler';
import { loadOptional } from '../http/loadOptional';
import { createSharedCache } from '../http/sharedCache';
import {
  createArticleUrlFilter,
  listBoardSources,
  loadArticle,
  loadBoard,
  type BoardSource,
} from '../website/sources';
import { toPostText, type PostText } from './postText';

const NEWS_TOPICS: BoardTopic[] = ['news', 'department', 'exchange'];
/** Later posts of a board are parsed from their titles alone. */
const MAX_ARTICLES_PER_BOARD = 60;

type FeedLoader<Item extends Post> = (
  input: { department: string },
  context: Context,
) => Promise<Feed<Item>>;

interface TopicDefinition<Details> {
  topic: BoardTopic;
  parseDetails: (text: PostText) => Details;
  /** Selects the topic's posts from the news boards if the deployment has no board for it. */
  fallbackTitlePattern?: RegExp;
}

function listStudentSources(
  { settings }: Context,
  topics: BoardTopic[],
  department: string,
): BoardSource[] {
  return listBoardSources(settings, topics).filter(source =>
    normalizeText(department).includes(normalizeText(source.department ?? '')),
  );
}

async function loadSource(
  context: Context,
  { id, name, url, topic }: BoardSource,
): Promise<Feed<Post>> {
  const board = await loadOptional(context, `board ${id}`, () => loadBoard(context.settings, url));
  const isArticleUrl = createArticleUrlFilter(context.settings);
  return {
    boards: [
      {
        id,
        name,
        url,
        topic,
        hasFailed: board === null,
        skippedRowCount: board?.skippedRowCount ?? 0,
      },
    ],
    posts: (board?.items ?? []).map(item => ({
      ...item,
      boardId: id,
      source: name,
      isArticle: isArticleUrl(item.url),
      isPartial: false,
    })),
  };
}

function combineFeeds<Item extends Post>(feeds: Feed<Item>[]): Feed<Item> {
  return { boards: feeds.flatMap(feed => feed.boards), posts: feeds.flatMap(feed => feed.posts) };
}

export const loadNewsFeed: FeedLoader<Post> = async ({ department }, context) => {
  const sources = listStudentSources(context, NEWS_TOPICS, department);
  return combineFeeds(await Promise.all(sources.map(source => loadSource(context, source))));
};

/** Creates a loader that also downloads each post's article and parses the topic's fields from it. */
export function createTopicLoader<Details>({
  topic,
  parseDetails,
  fallbackTitlePattern,
}: TopicDefinition<Details>): FeedLoader<Post & Details> {
  type ParsedPost = Post & Details;
  const parsedFeedCache = createSharedCache<Feed<ParsedPost>>({ ttlMs: MINUTE_MS / 2 });

  async function parsePost(context: Context, post: Post, index: number): Promise<ParsedPost> {
    const needsArticle = post.isArticle && index < MAX_ARTICLES_PER_BOARD;
    const article = needsArticle
      ? await loadOptional(context, `${topic} article`, () =>
          loadArticle(context.settings, post.url),
        )
      : null;
    return {
      ...post,
      isPartial: needsArticle && !article,
      ...parseDetails(toPostText(post, article, toSchoolDate(Date.now()))),
    };
  }

  async function loadParsedSource(
    context: Context,
    source: BoardSource,
  ): Promise<Feed<ParsedPost>> {
    const { boards, posts } = await loadSource(context, source);
    const topicPosts = posts.filter(
      post => source.topic === topic || fallbackTitlePattern?.test(post.title),
    );
    return {
      boards,
      posts: await Promise.all(topicPosts.map((post, index) => parsePost(context, post, index))),
    };
  }

  return async ({ department }, context) => {
    const topicSources = listStudentSources(context, [topic], department);
    const usesFallback = topicSources.length === 0 && fallbackTitlePattern !== undefined;
    const sources = usesFallback
      ? listStudentSources(context, NEWS_TOPICS, department)
      : topicSources;
    const feeds = sources.map(source =>
      parsedFeedCache.get(context.settings, `${source.id} ${source.url}`, () =>
        loadParsedSource(context, source),
      ),
    );
    return combineFeeds(await Promise.all(feeds));
  };
}
