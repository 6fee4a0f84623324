import { AppError, getErrorCode, HOUR_MS, normalizeText } from '@nextbell/contract';
import type { Context } from '../handler';
import { createHttpClient, decodeText } from '../http/httpClient';
import { createResourceLoader } from '../http/publicResource';
import { createSharedCache } from '../http/sharedCache';
import { parseHtml, type HtmlDocument } from '../parsing/html';
import { requireSetting } from '../settings';
import { parseTermCalendar, type TermCalendar } from './termCalendar';

/** The school publishes a year at a time, months ahead, so the latest four include this term. */
const MAX_TERM_COUNT = 4;
const LINK_TEXT_PATTERN = /(\d{3})學年度?第?([上下12一二])學期.*行事曆/;

interface CalendarLink {
  termId: string;
  href: string;
}

/** One link per term, in chronological order. */
function parseCalendarLinks($: HtmlDocument): CalendarLink[] {
  const linkByTermId = new Map<string, CalendarLink>();
  for (const anchor of $('a[href]')) {
    const [, year, half] = LINK_TEXT_PATTERN.exec(normalizeText($(anchor).text())) ?? [];
    if (!year || !half) continue;
    const termId = `${year}-${'上1一'.includes(half) ? 1 : 2}`;
    const href = anchor.attribs.href ?? '';
    if (!linkByTermId.has(termId)) linkByTermId.set(termId, { termId, href });
  }
  if (linkByTermId.size === 0) {
    throw new AppError('page-unrecognized', 'The page links to no term calendar');
  }
  return [...linkByTermId.values()].sort((first, second) =>
    first.termId < second.termId ? -1 : 1,
  );
}

const loadLinks = createResourceLoader(body => parseCalendarLinks(parseHtml(decodeText(body))), {
  ttlMs: 6 * HOUR_MS,
});
const pdfCache = createSharedCache<TermCalendar>({ ttlMs: 24 * HOUR_MS, cacheFailures: true });

/** One unreadable PDF does not lose the others. Throws if none can be read. */
export async function loadPublishedCalendars({
  settings,
  logFailure,
}: Pick<Context, 'settings' | 'logFailure'>): Promise<{
  calendars: TermCalendar[];
  failedTermIds: string[];
}> {
  const indexUrl = requireSetting(settings, 'CALENDAR_URL');
  // Confined to the index page's origin, whatever its links say.
  const httpClient = createHttpClient(settings, indexUrl);
  const links = (await loadLinks(settings, indexUrl)).slice(-MAX_TERM_COUNT);
  const results = await Promise.allSettled(
    links.map(({ href }) =>
      pdfCache.get(settings, `${indexUrl} ${href}`, async () =>
        parseTermCalendar((await httpClient(href)).body),
      ),
    ),
  );

  const failures = results.filter(result => result.status === 'rejected');
  if (failures.length === results.length) throw failures[0]?.reason;
  for (const failure of failures) logFailure('calendar', getErrorCode(failure.reason));
  return {
    calendars: results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : [])),
    failedTermIds: links
      .filter((_, index) => results[index]?.status === 'rejected')
      .map(link => link.termId),
  };
}
