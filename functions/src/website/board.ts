import { AppError, buildSchoolDate, type SchoolDate } from '@nextbell/contract';
import { getText, type HtmlDocument, type HtmlSelection } from '../parsing/html';

export interface BoardItem {
  /** The article number, which is unique across the school's sites; else the URL. */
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

/** Returns null for any scheme but HTTP(S). */
export function resolveWebUrl(href: string | undefined, baseUrl: string): string | null {
  if (!href || !URL.canParse(href, baseUrl)) return null;
  const url = new URL(href, baseUrl);
  return ['http:', 'https:'].includes(url.protocol) ? url.href : null;
}

/** Ignores the title, where a date is usually a deadline. */
function findPublishedDate(link: HtmlSelection): SchoolDate | null {
  const dateText = getText(link.closest('.d-item, tr').find('.mdate, [data-th="日期"]')).normalize(
    'NFKC',
  );
  const [, year, month, day] = /(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})/.exec(dateText) ?? [];
  return buildSchoolDate(Number(year), Number(month), Number(day));
}

/** Parses a list page of the school's Rpage sites, in its grid, row or table layout. */
export function parseBoard($: HtmlDocument, pageUrl: string): Board {
  const list = $('#pageptlist');
  if (list.length === 0)
    throw new AppError('page-unrecognized', 'The page has no #pageptlist board list');

  const links = list.find('.mtitle > a').toArray();
  const items = links.flatMap(element => {
    const link = $(element);
    const title = getText(link);
    const url = resolveWebUrl(link.attr('href'), pageUrl);
    if (!title || !url) return [];
    return [
      {
        id: ARTICLE_PATH_PATTERN.exec(url)?.[1] ?? url,
        title,
        url,
        publishedDate: findPublishedDate(link),
      },
    ];
  });
  return {
    name: getText(list.closest('.module').find('.mt-title').first()),
    items,
    skippedRowCount: links.length - items.length,
  };
}
