import type { CampusStatus, Notice } from '@nextbell/contract/campusStatus';
import type { Context } from '../handler';
import { loadOptional } from '../http/loadOptional';
import { createSharedCache } from '../http/sharedCache';
import type { Settings } from '../settings';
import { DISRUPTION_TITLE_PATTERN, extractDisruption } from './disruption';
import {
  createArticleUrlFilter,
  listBoardSources,
  loadArticle,
  loadBoard,
  type BoardSource,
} from './sources';

const noticeCache = createSharedCache<Notice[]>({ ttlMs: 60_000 });

/** Returns no paragraphs if the article is unavailable; the title alone is then used. */
async function loadParagraphs(settings: Settings, url: string): Promise<string[]> {
  // Items can link to any host, but only configured hosts are fetched.
  const isArticleUrl = createArticleUrlFilter(settings);
  if (!isArticleUrl(url)) return [];
  const article = await loadArticle(settings, url).catch(() => null);
  return article?.paragraphs ?? [];
}

async function loadBoardNotices(settings: Settings, source: BoardSource): Promise<Notice[]> {
  const { items } = await loadBoard(settings, source.url);
  const notices = await Promise.all(
    items
      .filter(item => DISRUPTION_TITLE_PATTERN.test(item.title))
      .map(async item => {
        const paragraphs = await loadParagraphs(settings, item.url);
        const disruption = extractDisruption({ title: item.title, paragraphs }, item.publishedDate);
        return disruption && { ...item, ...disruption, boardId: source.id, source: source.name };
      }),
  );
  return notices.filter(notice => notice !== null);
}

export async function loadNotices(
  context: Context,
): Promise<Pick<CampusStatus, 'notices' | 'failedBoardIds'>> {
  const { settings } = context;
  const sources = listBoardSources(settings);
  const results = await Promise.all(
    sources.map(source =>
      loadOptional(context, `board ${source.id}`, () =>
        noticeCache.get(settings, source.url, () => loadBoardNotices(settings, source)),
      ),
    ),
  );
  // Offices cross-post one article to several boards.
  const noticeById = new Map(
    results.flatMap(notices => notices ?? []).map(notice => [notice.id, notice]),
  );
  return {
    notices: [...noticeById.values()],
    failedBoardIds: sources
      .filter((_source, index) => results[index] === null)
      .map(source => source.id),
  };
}
