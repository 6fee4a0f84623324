import { DAY_MS, MINUTE_MS, type Instant } from '@nextbell/contract';
import type { BusFeed, MetroSchedule, Transit } from '@nextbell/contract/transit';
import type { Context } from '../handler';
import { loadOptional } from '../http/loadOptional';
import { createResourceLoader } from '../http/publicResource';
import { requireSetting } from '../settings';
import { parseBikeFeed } from './bikes';
import {
  decompressBusFile,
  joinBusFeeds,
  parseBusEstimates,
  parseBusRoutes,
  parseBusStops,
} from './buses';
import { defineFeed } from './feed';
import { knownRoutes, knownStops } from './knownBusStops';
import { parseMetroArrivals } from './metroArrivals';
import {
  getServiceDate,
  getServiceDayType,
  parseMetroTimetable,
  selectDepartures,
} from './metroTimetable';

const loadBikes = defineFeed('BIKE_FEED_URL', MINUTE_MS, parseBikeFeed);
const loadBusEstimates = defineFeed('BUS_ESTIMATES_URL', 30_000, body =>
  parseBusEstimates(decompressBusFile(body)),
);
const loadBusStops = defineFeed('BUS_STOPS_URL', DAY_MS, body =>
  parseBusStops(decompressBusFile(body)),
);
const loadBusRoutes = defineFeed('BUS_ROUTES_URL', DAY_MS, body =>
  parseBusRoutes(decompressBusFile(body)),
);
const loadMetroArrivals = defineFeed('METRO_ARRIVALS_URL', 20_000, parseMetroArrivals);
const loadMetroTimetable = createResourceLoader(parseMetroTimetable, { ttlMs: DAY_MS });

async function loadBuses(context: Context): Promise<BusFeed | null> {
  const [estimates, stops, routes] = await Promise.all([
    loadBusEstimates(context),
    loadBusStops(context),
    loadBusRoutes(context),
  ]);
  return estimates && joinBusFeeds(estimates, stops ?? knownStops, routes ?? knownRoutes);
}

async function loadMetroSchedule({ settings }: Context, from: Instant): Promise<MetroSchedule> {
  const urls = requireSetting(
    settings,
    `METRO_${getServiceDayType(getServiceDate(from))}_URLS`,
  ).split(/\s*,\s*/);
  const timetables = await Promise.all(urls.map(url => loadMetroTimetable(settings, url)));
  return selectDepartures(timetables.flat(), from);
}

export async function loadTransit(context: Context, from: Instant): Promise<Transit> {
  const [bikes, buses, metroSchedule, metroArrivals] = await Promise.all([
    loadBikes(context),
    loadBuses(context),
    loadOptional(context, 'metroSchedule', () => loadMetroSchedule(context, from)),
    loadMetroArrivals(context),
  ]);
  return { bikes, buses, metroSchedule, metroArrivals };
}
