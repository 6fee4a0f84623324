import { listMockBoardSources } from './school/website/boards';

/** The functions' settings for a mock school at `schoolUrl`. Only the values differ in production. */
export function createFunctionSettings(schoolUrl: string): Record<string, string> {
  const feedsUrl = `${schoolUrl}/feeds`;
  return {
    SIS_URL: `${schoolUrl}/utaipei/`,
    BOARDS: JSON.stringify(listMockBoardSources(schoolUrl)),
    BIKE_FEED_URL: `${feedsUrl}/youbike_immediate.json`,
    BUS_ESTIMATES_URL: `${feedsUrl}/GetEstimateTime.gz`,
    BUS_STOPS_URL: `${feedsUrl}/GetStop.gz`,
    BUS_ROUTES_URL: `${feedsUrl}/GetRoute.gz`,
    METRO_ARRIVALS_URL: `${feedsUrl}/stations.json`,
    METRO_WEEKDAY_URLS: `${feedsUrl}/metro/weekday.csv`,
    METRO_SATURDAY_URLS: `${feedsUrl}/metro/weekend.csv`,
    METRO_SUNDAY_URLS: `${feedsUrl}/metro/weekend.csv`,
    FORECAST_URL: `${feedsUrl}/F-D0047-061.json`,
    OBSERVATIONS_URL: `${feedsUrl}/O-A0001-001.json`,
    AIR_QUALITY_URL: `${feedsUrl}/aqx_p_432?api_key=mock`,
    CLOSURES_MEMBER_URL: `${feedsUrl}/RssAtomFeed.ashx?AlertType=33&apikey=mock`,
    CLOSURES_PUBLIC_URL: `${feedsUrl}/RssAtomFeed.ashx`,
    UPSTREAM_TIMEOUT_MS: '6000',
    // Scenes move the clock, so cached feeds must not outlive a scene change.
    MAX_CACHE_TTL_MS: '1',
  };
}

export const FUNCTION_SECRETS = {
  UID_KEY: 'development-only-uid-key-0000000000000000',
  SESSION_KEY: 'development-only-session-key-000000000000',
};
