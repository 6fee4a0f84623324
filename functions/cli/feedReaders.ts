import { campusData } from '@nextbell/contract/campus/data';
import { parseAirQuality } from '../src/feeds/air';
import { parseBikeFeed } from '../src/feeds/bikes';
import {
  decompressBusFile,
  joinBusFeeds,
  parseBusEstimates,
  parseBusRoutes,
  parseBusStops,
} from '../src/feeds/buses';
import { parseClosureAlerts } from '../src/feeds/closures';
import { parseForecasts } from '../src/feeds/forecast';
import { knownRoutes, knownStops } from '../src/feeds/knownBusStops';
import { parseMetroArrivals } from '../src/feeds/metroArrivals';
import { parseMetroTimetable } from '../src/feeds/metroTimetable';
import { parseObservations } from '../src/feeds/observations';
import { parseHtml, type HtmlDocument } from '../src/parsing/html';
import { parseArticle } from '../src/website/article';
import { parseBoard } from '../src/website/board';
import { extractDisruption } from '../src/website/disruption';
import type { Reader, SavedFile } from './types';

function getBusJson({ path, body }: SavedFile): Buffer {
  return /\.json$/i.test(path) ? body : decompressBusFile(body);
}

/** A saved page has no URL, but its breadcrumb links to its own site. */
function findPageUrl($: HtmlDocument): string {
  return $('.breadcrumb a[href^="http"]').attr('href') ?? campusData.links.website;
}

export const feedReaders: Record<string, Reader> = {
  bikes: ({ body }) => parseBikeFeed(body),
  bus: (estimatesFile, { extraFiles: [stopsFile, routesFile] }) =>
    joinBusFeeds(
      parseBusEstimates(getBusJson(estimatesFile)),
      stopsFile ? parseBusStops(getBusJson(stopsFile)) : knownStops,
      routesFile ? parseBusRoutes(getBusJson(routesFile)) : knownRoutes,
    ),
  metro: ({ path, body }) =>
    /\.csv$/i.test(path) ? parseMetroTimetable(body) : parseMetroArrivals(body),
  forecast: ({ body }) => parseForecasts(body),
  observations: ({ body }) => parseObservations(body),
  air: ({ body }) => parseAirQuality(body),
  // A file does not say which feed it came from, so it never proves that there is no closure.
  closures: ({ body }) => ({ isComplete: false, alerts: parseClosureAlerts(body) }),

  board({ text }) {
    const $ = parseHtml(text);
    return parseBoard($, findPageUrl($));
  },

  article({ text }) {
    const $ = parseHtml(text);
    const article = parseArticle($, findPageUrl($));
    return { ...article, disruption: extractDisruption(article, null) };
  },
};
