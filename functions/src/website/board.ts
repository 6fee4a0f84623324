import { createHash } from 'node:crypto';
import { AppError, type SchoolDate } from '@nextbell/contract';
import { webUrlSchema } from '@nextbell/contract/article';
import { getText, type HtmlDocument, type HtmlSelection } from '../parsing/html';
import { findDate } from '../parsing/rocDate';

export interface BoardItem {
  /** The article number, which is unique across the school's sites; else the URL or its hash. */
  id: string;
  title: string;
  url: string;
  publishedDate: SchoolDate | null;
}

export interface Board {
  name: string;
  items: BoardItem[];
  skippedRowCount: number;
}

export const ARTICLE_PATH_PATTERN = /\/p\/40[456]-\d+-(\d+)/;
/** A saved post's id becomes part of a Firestore document id. */
const MAX_ID_LENGTH = 300;
const SECTION_PATH_PATTERN = /\/p\/412-/;

/** Returns null for any scheme but HTTP(S), and for a URL that exceeds the contract's limit. */
export function resolveWebUrl(href: string | undefined, baseUrl: string): string | null {
  if (!href || !URL.canParse(href, baseUrl)) return null;
  return webUrlSchema.safeParse(new URL(href, baseUrl).href).data ?? null;
}

function getItemId(url: string): string {
  const articleNumber = ARTICLE_PATH_PATTERN.exec(url)?.[1];
  if (articleNumber) return articleNumber;
  return url.length <= MAX_ID_LENGTH ? url : createHash('sha256').update(url).digest('hex');
}

/** Ignores the title, where a date is usually a deadline. */
function findPublishedDate(link: HtmlSelection): SchoolDate | null {
  return findDate(getText(link.closest('.d-item, tr').find('.mdate, [data-th="日期"]')));
}

/** A section page is free-form, so only its links to the site's own articles are items. */
function findSectionLinks($: HtmlDocument, pageUrl: string): HtmlSelection {
  const articlePrefix = `${new URL(pageUrl).origin}/p/405-`;
  return $('#Dyn_2_2 a').filter(
    (_index, link) =>
      getText($(link)) !== '' &&
      (resolveWebUrl(link.attribs.href, pageUrl) ?? '').startsWith(articlePrefix),
  );
}

function findItemLinks($: HtmlDocument, pageUrl: string): HtmlSelection {
  const list = $('#pageptlist');
  if (list.length > 0) return list.find('.mtitle > a');
  const sectionLinks = findSectionLinks($, pageUrl);
  if (SECTION_PATH_PATTERN.test(pageUrl) && sectionLinks.length > 0) return sectionLinks;
  throw new AppError('page-unrecognized', 'The page has no #pageptlist board list');
}

/** Parses a list page of the school's Rpage sites, in its grid, row, table or section layout. */
export function parseBoard($: HtmlDocument, pageUrl: string): Board {
  const links = findItemLinks($, pageUrl).toArray();
  const items = links.flatMap(element => {
    const link = $(element);
    const title = getText(link);
    const url = resolveWebUrl(link.attr('href'), pageUrl);
    if (!title || !url) return [];
    return [
      {
        id: getItemId(url),
        title,
        url,
        publishedDate: findPublishedDate(link),
      },
    ];
  });
  return {
    name: getText($('#pageptlist').closest('.module').find('.mt-title').first()),
    items,
    skippedRowCount: links.length - items.length,
  };
}
