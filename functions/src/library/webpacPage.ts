import { AppError } from '@nextbell/contract';
import { decodeText } from '../http/httpClient';
import {
  findAlertMessage,
  getText,
  parseHtml,
  type HtmlDocument,
  type HtmlSelection,
} from '../parsing/html';
import type { LibrarySession } from './session';

const HOME_REDIRECT_PATTERN =
  /location(?:\.href)?\s*=\s*["'](?:[^"']*(?:index\.jsp|login\.jsp)[^"']*|[^"']*\/)["']/i;

export interface WebpacPage {
  url: string;
  $: HtmlDocument;
}

/** Sends a POST, or a GET if `fields` is undefined. */
export async function fetchPage(
  session: LibrarySession,
  path: string,
  fields?: Record<string, string> | [name: string, value: string][],
): Promise<WebpacPage> {
  const response = await session.sendRequest(path, { body: fields && new URLSearchParams(fields) });
  return { url: response.url, $: parseHtml(decodeText(response.body)) };
}

/** Omits scripts that define functions: form validators contain alerts and redirects too. */
function getImmediateScripts($: HtmlDocument): string {
  const scripts = $('script')
    .toArray()
    .map(script => $(script).text());
  return scripts.filter(script => !/\bfunction\s+\w+\s*\(/.test(script)).join('\n');
}

/** The message that the page shows on load, or an empty string. */
export function parseAlert($: HtmlDocument): string {
  return findAlertMessage(getImmediateScripts($));
}

/** A signed-out page has HTTP status 200 and a script that goes to the home page. */
export async function fetchAccountPage(session: LibrarySession, path: string): Promise<WebpacPage> {
  const page = await fetchPage(session, path);
  if (HOME_REDIRECT_PATTERN.test(getImmediateScripts(page.$)) || page.url.includes('/login.jsp')) {
    throw new AppError('library-session-expired', 'The account page redirects to the home page');
  }
  return page;
}

export function findBookId(url: string | undefined): string | null {
  return /[?&]id=(\w{1,32})\b/.exec(url ?? '')?.[1] ?? null;
}

/** Splits the `title / author` of a cataloging statement. */
export function splitTitle(text: string): { title: string; author: string } {
  const [title = '', ...authorParts] = text.split(/\s+\/\s*|／/);
  if (!title) throw new AppError('page-unrecognized', 'The title is empty');
  return { title, author: authorParts.join(' / ') };
}

export function parseTitleCell(cell: HtmlSelection): {
  bookId: string | null;
  title: string;
  author: string;
} {
  const bookId = findBookId(cell.find('a[href*="bookDetail"]').attr('href'));
  return { bookId, ...splitTitle(getText(cell)) };
}
