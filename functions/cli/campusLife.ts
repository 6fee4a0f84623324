import { campusData } from '@nextbell/contract/campus/data';
import { parseClub } from '../src/campusLife/clubs';
import { parseEvent } from '../src/campusLife/events';
import { parseFacultyMember } from '../src/campusLife/faculty';
import { parseJob } from '../src/campusLife/jobs';
import { parseLostItem } from '../src/campusLife/lostItems';
import { toPostText, type PostText } from '../src/campusLife/postText';
import { parseHtml } from '../src/parsing/html';
import { parseArticle } from '../src/website/article';
import type { PageCheck, Reader } from './types';

function createPostReader(parseDetails: (text: PostText) => object): Reader {
  return ({ text }) => {
    const article = parseArticle(parseHtml(text), campusData.links.website);
    const { title } = article;
    return { title, ...parseDetails(toPostText({ title, publishedDate: null }, article)) };
  };
}

export const campusLifeReaders: Record<string, Reader> = {
  event: createPostReader(parseEvent),
  job: createPostReader(parseJob),
  'lost-item': createPostReader(parseLostItem),
  club: createPostReader(parseClub),
  'faculty-member': createPostReader(parseFacultyMember),
};

export const campusLifeChecks: Record<string, PageCheck> = {};
