import { MINUTE_MS } from '@nextbell/contract';
import { getCampusStatusCall, type CampusStatus } from '@nextbell/contract/campusStatus';
import { uniqBy } from 'es-toolkit/array';
import { defineQuery } from '@/shared/api/query';
import { sortBy } from '@/shared/collections';

const MAX_CACHED_ALERT_COUNT = 100;

/** Keeps the cached copy of each part whose source failed. */
export function mergeCampusStatus(response: CampusStatus, cached: CampusStatus): CampusStatus {
  // Alerts accumulate, because the feed can drop one before the day that it closes.
  const alerts = uniqBy(
    [...response.closures.alerts, ...cached.closures.alerts],
    alert => alert.id,
  );
  const retainedNotices = cached.notices.filter(notice =>
    response.failedBoardIds.includes(notice.boardId),
  );
  return {
    ...response,
    weather: {
      forecasts: response.weather.forecasts ?? cached.weather.forecasts,
      observations: response.weather.observations ?? cached.weather.observations,
      airQuality: response.weather.airQuality ?? cached.weather.airQuality,
    },
    closures: {
      ...response.closures,
      alerts: sortBy(alerts, alert => alert.announcedAt).slice(-MAX_CACHED_ALERT_COUNT),
    },
    notices: uniqBy([...response.notices, ...retainedNotices], notice => notice.id),
  };
}

export const campusStatusQuery = defineQuery({
  key: 'campusStatus',
  call: getCampusStatusCall,
  getInput: () => ({}),
  staleTimeMs: 5 * MINUTE_MS,
  pollIntervalMs: 10 * MINUTE_MS,
  merge: mergeCampusStatus,
});
