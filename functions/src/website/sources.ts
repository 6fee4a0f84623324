import { AppError, HOUR_MS, localizedTextSchema, MINUTE_MS } from '@nextbell/contract';
import { boardTopicSchema, type BoardTopic } from '@nextbell/contract/boards';
import createLimiter from 'p-limit';
import * as z from 'zod/mini';
import { decodeText, download } from '../http/httpClient';
import { createResourceLoader } from '../http/publicResource';
import { createSharedCache } from '../http/sharedCache';
import { parseHtml } from '../parsing/html';
import type { Settings } from '../settings';
import { parseArticle, type Article } from './article';
import { parseBoard } from './board';

const boardSourceSchema = z.object({
  id: z.string(),
  name: localizedTextSchema,
  url: z.url(),
  topic: z._default(boardTopicSchema, 'news'),
  /** Restricts the board to the students whose department name contains this text. */
  department: z.optional(z.string()),
});
export type BoardSource = z.infer<typeof boardSourceSchema>;

const ARTICLE_PATHNAME_PATTERN = /^\/p\/40[456]-[\w,-]+\.php$/;

function parseBoardsJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new AppError(
      'not-configured',
      'BOARDS must be a JSON array of { id, name: { zh, en }, url, topic?, department? }',
    );
  }
}

function parseBoardSources(settings: Settings): BoardSource[] {
  const result = z
    .array(boardSourceSchema)
    .safeParse(parseBoardsJson(settings.BOARDS?.trim() || '[]'));
  if (!result.success) {
    const fields = result.error.issues.map(issue => ['BOARDS', ...issue.path].join('.'));
    throw new AppError('not-configured', `Invalid setting fields: ${fields.join(', ')}`);
  }
  const ids = result.data.map(source => source.id);
  const duplicateId = ids.find((id, index) => ids.indexOf(id) !== index);
  if (duplicateId) throw new AppError('not-configured', `BOARDS repeats the id ${duplicateId}`);
  return result.data;
}

export function listBoardSources(
  settings: Settings,
  topics: readonly BoardTopic[] = ['news'],
): BoardSource[] {
  return parseBoardSources(settings).filter(source => topics.includes(source.topic));
}

/** Returns a predicate for article URLs on a configured site. No other URL may be downloaded. */
export function createArticleUrlFilter(settings: Settings): (url: string) => boolean {
  const origins = new Set(parseBoardSources(settings).map(source => new URL(source.url).origin));
  return url => {
    if (!URL.canParse(url)) return false;
    const { origin, pathname } = new URL(url);
    return origins.has(origin) && ARTICLE_PATHNAME_PATTERN.test(pathname.replace(/%2C/gi, ','));
  };
}

export const loadBoard = createResourceLoader(
  (body, url) => parseBoard(parseHtml(decodeText(body)), url),
  { ttlMs: 15 * MINUTE_MS },
);

const articleCache = createSharedCache<Article>({ ttlMs: HOUR_MS, cacheFailures: true });
const limitArticleDownload = createLimiter(4);

/** Drops all but the language parameter, so that a varied query string cannot bypass the cache. */
function toCanonicalUrl(url: string): string {
  const { origin, pathname, searchParams } = new URL(url);
  return `${origin}${pathname}?Lang=${searchParams.get('Lang') === 'en' ? 'en' : 'zh-tw'}`;
}

export function loadArticle(settings: Settings, articleUrl: string): Promise<Article> {
  const url = toCanonicalUrl(articleUrl);
  return articleCache.get(settings, url, async () => {
    const body = await limitArticleDownload(() => download(settings, url));
    return parseArticle(parseHtml(decodeText(body)), url);
  });
}
