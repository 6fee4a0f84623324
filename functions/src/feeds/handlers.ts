import { MINUTE_MS } from '@nextbell/contract';
import { getCampusStatusCall } from '@nextbell/contract/campusStatus';
import type { ClosureFeed } from '@nextbell/contract/closures';
import { getTransitCall } from '@nextbell/contract/transit';
import { defineHandler, type Context, type Handler } from '../handler';
import { loadNotices } from '../website/notices';
import { parseAirQuality } from './air';
import { parseClosureAlerts } from './closures';
import { defineFeed } from './feed';
import { parseForecasts } from './forecast';
import { parseObservations } from './observations';
import { loadTransit } from './transit';

const loadForecasts = defineFeed('FORECAST_URL', 30 * MINUTE_MS, parseForecasts);
const loadObservations = defineFeed('OBSERVATIONS_URL', 10 * MINUTE_MS, parseObservations);
const loadAirQuality = defineFeed('AIR_QUALITY_URL', 20 * MINUTE_MS, parseAirQuality);
// A stale copy would claim that no closure was announced since.
const loadMemberAlerts = defineFeed('CLOSURES_MEMBER_URL', 5 * MINUTE_MS, parseClosureAlerts, {
  allowStale: false,
});
const loadPublicAlerts = defineFeed('CLOSURES_PUBLIC_URL', 5 * MINUTE_MS, parseClosureAlerts);

/** The keyless feed is not known to carry every closure, so it can never prove that there is none. */
async function loadClosures(context: Context): Promise<ClosureFeed> {
  const hasMemberFeed = Boolean(context.settings.CLOSURES_MEMBER_URL);
  const alerts = await (hasMemberFeed ? loadMemberAlerts(context) : loadPublicAlerts(context));
  return { isComplete: hasMemberFeed && alerts !== null, alerts: alerts ?? [] };
}

export const feedHandlers: Handler[] = [
  defineHandler(getTransitCall, ({ from }, context) => loadTransit(context, from)),

  defineHandler(getCampusStatusCall, async (_input, context) => {
    const [forecasts, observations, airQuality, closures, boards] = await Promise.all([
      loadForecasts(context),
      loadObservations(context),
      loadAirQuality(context),
      loadClosures(context),
      loadNotices(context),
    ]);
    return { weather: { forecasts, observations, airQuality }, closures, ...boards };
  }),
];
