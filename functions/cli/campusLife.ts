import { toSchoolDate } from '@nextbell/contract';
import { boardTopicSchema, type BoardTopic } from '@nextbell/contract/boards';
import { campusData } from '@nextbell/contract/campus/data';
import { parseClub } from '../src/campusLife/clubs';
import { parseEvent } from '../src/campusLife/events';
import { parseFacultyMember } from '../src/campusLife/faculty';
import { parseJob } from '../src/campusLife/jobs';
import { parseLostItem } from '../src/campusLife/lostItems';
import { toPostText, type PostText } from '../src/campusLife/postText';
import { parseHtml } from '../src/parsing/html';
import { parseArticle } from '../src/website/article';
import { listBoardSources, loadBoard } from '../src/website/sources';
import type { PageCheck, Reader } from './types';

function createPostReader(parseDetails: (text: PostText) => object): Reader {
  return ({ text }) => {
    const article = parseArticle(parseHtml(text), campusData.links.website);
    const { title } = article;
    return {
      title,
      ...parseDetails(
        toPostText({ title, publishedDate: null }, article, toSchoolDate(Date.now())),
      ),
    };
  };
}

export const campusLifeReaders: Record<string, Reader> = {
  event: createPostReader(parseEvent),
  job: createPostReader(parseJob),
  'lost-item': createPostReader(parseLostItem),
  club: createPostReader(parseClub),
  'faculty-member': createPostReader(parseFacultyMember),
};

function createBoardCheck(topic: BoardTopic): PageCheck {
  return async ({ settings }) => {
    const sources = listBoardSources(settings, [topic]);
    const boards = await Promise.all(sources.map(({ url }) => loadBoard(settings, url)));
    return boards.flatMap(board => board.items).length;
  };
}

export const campusLifeChecks: Record<string, PageCheck> = Object.fromEntries(
  boardTopicSchema.options.map(topic => [`boards: ${topic}`, createBoardCheck(topic)]),
);
