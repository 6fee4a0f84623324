import { AppError } from '@nextbell/contract';
import { getArticleCall, type ArticleContent } from '@nextbell/contract/article';
import {
  listClubsCall,
  listEventsCall,
  listFacultyCall,
  listJobsCall,
  listLostItemsCall,
  listNewsCall,
} from '@nextbell/contract/boards';
import { defineHandler, type Context, type Handler } from '../handler';
import { createArticleUrlFilter, loadArticle } from '../website/sources';
import { parseClub } from './clubs';
import { EVENT_TITLE_PATTERN, parseEvent } from './events';
import { parseFacultyMember } from './faculty';
import { createTopicLoader, loadNewsFeed } from './feeds';
import { JOB_TITLE_PATTERN, parseJob } from './jobs';
import { LOST_ITEM_TITLE_PATTERN, parseLostItem } from './lostItems';

/** Keeps a cached article far below Android's limit of 2 MB per stored value. */
const MAX_ARTICLE_JSON_LENGTH = 300_000;

async function loadArticleContent(
  { url }: { url: string },
  { settings }: Context,
): Promise<ArticleContent> {
  if (!createArticleUrlFilter(settings)(url)) {
    throw new AppError('invalid-request', 'url is not an article on a site in BOARDS');
  }
  const { title, blocks, attachments } = await loadArticle(settings, url);
  const content = { title, blocks, attachments };
  if (JSON.stringify(content).length > MAX_ARTICLE_JSON_LENGTH) {
    throw new AppError(
      'page-unrecognized',
      `The article exceeds ${MAX_ARTICLE_JSON_LENGTH} characters`,
    );
  }
  return content;
}

export const campusLifeHandlers: Handler[] = [
  defineHandler(getArticleCall, loadArticleContent),
  defineHandler(listNewsCall, loadNewsFeed),
  defineHandler(
    listEventsCall,
    createTopicLoader({
      topic: 'events',
      parseDetails: parseEvent,
      fallbackTitlePattern: EVENT_TITLE_PATTERN,
    }),
  ),
  defineHandler(
    listJobsCall,
    createTopicLoader({
      topic: 'jobs',
      parseDetails: parseJob,
      fallbackTitlePattern: JOB_TITLE_PATTERN,
    }),
  ),
  defineHandler(
    listLostItemsCall,
    createTopicLoader({
      topic: 'lostFound',
      parseDetails: parseLostItem,
      fallbackTitlePattern: LOST_ITEM_TITLE_PATTERN,
    }),
  ),
  defineHandler(listClubsCall, createTopicLoader({ topic: 'clubs', parseDetails: parseClub })),
  defineHandler(
    listFacultyCall,
    createTopicLoader({ topic: 'faculty', parseDetails: parseFacultyMember }),
  ),
];
