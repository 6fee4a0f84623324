import type { SchoolModule } from '../module';
import { getNow } from '../state';
import { formatIsoTime, getFeedConfig, type FeedConfig } from './config';
import { registerTransitFeeds } from './transit';
import { registerWeatherFeeds } from './weather';

/** Assembled from the format's description; no capture of a feed with a closure is public. */
export function renderClosureFeed(alerts: FeedConfig['closureAlerts']): string {
  const entries = alerts.map(
    ({ announcedAt, sentence }) => `<entry>
<id>dgpa.gov.tw_workSchlClos_${announcedAt}</id><updated>${formatIsoTime(announcedAt)}</updated>
<summary type="html">[停班停課通知]${sentence}行政院人事行政總處。</summary>
<cap:status>Actual</cap:status><cap:msgType>Alert</cap:msgType></entry>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?><feed xmlns="http://www.w3.org/2005/Atom" xmlns:cap="urn:oasis:names:tc:emergency:cap:1.1">${entries.join('')}</feed>`;
}

export const feedsModule: SchoolModule = {
  createSettings: schoolUrl => ({
    BIKE_FEED_URL: `${schoolUrl}/feeds/youbike_immediate.json`,
    BUS_ESTIMATES_URL: `${schoolUrl}/feeds/GetEstimateTime.gz`,
    BUS_STOPS_URL: `${schoolUrl}/feeds/GetStop.gz`,
    BUS_ROUTES_URL: `${schoolUrl}/feeds/GetRoute.gz`,
    METRO_ARRIVALS_URL: `${schoolUrl}/feeds/stations.json`,
    METRO_WEEKDAY_URLS: `${schoolUrl}/feeds/metro/weekday.csv`,
    METRO_SATURDAY_URLS: `${schoolUrl}/feeds/metro/weekend.csv`,
    METRO_SUNDAY_URLS: `${schoolUrl}/feeds/metro/weekend.csv`,
    FORECAST_URL: `${schoolUrl}/feeds/F-D0047-061.json`,
    OBSERVATIONS_URL: `${schoolUrl}/feeds/O-A0001-001.json`,
    AIR_QUALITY_URL: `${schoolUrl}/feeds/aqx_p_432?api_key=mock`,
    CLOSURES_MEMBER_URL: `${schoolUrl}/feeds/RssAtomFeed.ashx?AlertType=33&apikey=mock`,
    CLOSURES_PUBLIC_URL: `${schoolUrl}/feeds/RssAtomFeed.ashx`,
  }),
  registerRoutes(app) {
    registerTransitFeeds(app);
    registerWeatherFeeds(app);
    app.get('/feeds/RssAtomFeed.ashx', context => {
      const { state } = context.var;
      return context.text(
        renderClosureFeed(
          getFeedConfig(state).closureAlerts.filter(
            ({ announcedAt }) => announcedAt <= getNow(state),
          ),
        ),
      );
    });
    app.post('/control/feeds', async context =>
      context.json(
        Object.assign(
          getFeedConfig(context.var.state),
          await context.req.json<Partial<FeedConfig>>(),
        ),
      ),
    );
  },
};
