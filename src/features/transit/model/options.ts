import {
  MINUTE_MS,
  type CampusData,
  type Instant,
  type Landmark,
  type LocalizedText,
} from '@nextbell/contract';
import {
  METRO_WINDOW_MINUTES,
  type BikeFeed,
  type BusArrival,
  type BusState,
  type MetroSchedule,
  type Transit,
} from '@nextbell/contract/transit';
import type { Tone } from '@/shared/design-system/tokens';
import { estimateWalkFromVenue, type Venue } from '@/shared/schedule/travel';

// The feeds update every minute, the metro's every 30 seconds.
const MAX_BUS_AGE_MS = 3 * MINUTE_MS;
const MAX_BIKE_AGE_MS = 5 * MINUTE_MS;
const MAX_METRO_ARRIVAL_AGE_MS = MINUTE_MS;

export type Departure =
  | { kind: 'catchable' | 'beforeBell' | 'tooSoon'; at: Instant }
  | { kind: 'scheduled'; at: Instant; isArriving: boolean }
  | { kind: 'stale'; updatedAt: Instant }
  | { kind: BusState | 'lastTrainGone' };

interface OptionBase {
  /** Stable, because pins refer to it. */
  id: string;
  stop: Landmark;
  walkMinutes: number;
}

export interface RouteOption extends OptionBase {
  mode: 'bus' | 'metro';
  route: LocalizedText;
  to: LocalizedText;
  tone: Tone;
  departure: Departure;
}

export interface BikeOption extends OptionBase {
  mode: 'bike';
  station: BikeFeed['stations'][number];
  updatedAt: Instant;
  isStale: boolean;
}

export type TransitOption = RouteOption | BikeOption;

export interface TripStart {
  venue: Venue;
  now: Instant;
  /** When the student starts walking. Null lists the next departures regardless of the walk. */
  leaveAt: Instant | null;
}

function getReadyTime({ now, leaveAt }: TripStart, walkMinutes: number): Instant {
  return leaveAt === null ? now : leaveAt + walkMinutes * MINUTE_MS;
}

function getBusDeparture(
  { eta }: BusArrival,
  updatedAt: Instant,
  start: TripStart,
  walkMinutes: number,
): Departure {
  const { now, leaveAt } = start;
  if (Math.abs(now - updatedAt) > MAX_BUS_AGE_MS) return { kind: 'stale', updatedAt };
  if (typeof eta !== 'number') return { kind: eta };
  const at = updatedAt + eta * 1000;
  // That bus has left, and the feed has not yet reported the next one.
  if (at < now - MINUTE_MS) return { kind: 'unknown' };
  if (leaveAt === null || at >= getReadyTime(start, walkMinutes)) return { kind: 'catchable', at };
  return { kind: leaveAt > now && at < leaveAt ? 'beforeBell' : 'tooSoon', at };
}

function getMetroDeparture(
  schedule: MetroSchedule,
  minutes: number[],
  readyAt: Instant,
  isArriving: boolean,
): Departure {
  const at = minutes
    .map(offset => schedule.from + offset * MINUTE_MS)
    .find(time => time >= readyAt);
  if (at !== undefined && readyAt >= schedule.from) return { kind: 'scheduled', at, isArriving };
  const isInWindow =
    readyAt >= schedule.from && readyAt < schedule.from + METRO_WINDOW_MINUTES * MINUTE_MS;
  return isInWindow ? { kind: 'lastTrainGone' } : { kind: 'stale', updatedAt: schedule.from };
}

function listBusOptions(
  { buses }: Transit,
  start: TripStart,
  { stop, walkMinutes }: Omit<OptionBase, 'id'>,
): RouteOption[] {
  if (!buses) return [];
  return (buses.arrivalsByPole[stop.id] ?? []).map(arrival => ({
    id: `bus/${arrival.id}`,
    mode: 'bus',
    stop,
    walkMinutes,
    route: arrival.route,
    to: arrival.to,
    tone: 'blue',
    departure: getBusDeparture(arrival, buses.updatedAt, start, walkMinutes),
  }));
}

function listMetroOptions(
  { metroLines }: CampusData,
  { metroSchedule, metroArrivals }: Transit,
  start: TripStart,
  { stop, walkMinutes }: Omit<OptionBase, 'id'>,
): RouteOption[] {
  const line = metroLines[stop.id.charAt(0)];
  if (!metroSchedule || !line) return [];
  // A train that is pulling in now is of no use to a student who still has to walk there.
  const arrivals = start.leaveAt === null ? (metroArrivals ?? []) : [];
  const liveArrivals = arrivals.filter(
    ({ station, at }) =>
      station === stop.name.zh && Math.abs(start.now - at) <= MAX_METRO_ARRIVAL_AGE_MS,
  );

  return metroSchedule.services
    .filter(service => service.stationId === stop.id)
    .map(({ to, minutes }) => ({
      id: `metro/${stop.id}/${to.zh}`,
      mode: 'metro',
      stop,
      walkMinutes,
      route: line.name,
      to,
      tone: line.color,
      departure: getMetroDeparture(
        metroSchedule,
        minutes,
        getReadyTime(start, walkMinutes),
        liveArrivals.some(arrival => arrival.to === to.zh),
      ),
    }));
}

function listBikeOptions(
  { bikes }: Transit,
  { now }: TripStart,
  base: Omit<OptionBase, 'id'>,
): BikeOption[] {
  const station = bikes?.stations.find(({ id }) => id === base.stop.id);
  if (!bikes || !station) return [];
  const { updatedAt } = bikes;
  return [
    {
      ...base,
      id: `bike/${station.id}`,
      mode: 'bike',
      station,
      updatedAt,
      isStale: Math.abs(now - updatedAt) > MAX_BIKE_AGE_MS,
    },
  ];
}

/** Every bus direction, metro direction and bike station at the campus of `start.venue`. */
export function listTransitOptions(
  campusData: CampusData,
  transit: Transit,
  start: TripStart,
): TransitOption[] {
  const campus = campusData.campuses[start.venue.campusId];
  const withWalk = (stop: Landmark): Omit<OptionBase, 'id'> => ({
    stop,
    walkMinutes: estimateWalkFromVenue(campusData, start.venue, stop.position),
  });
  return [
    ...campus.busPoles.flatMap(stop => listBusOptions(transit, start, withWalk(stop))),
    ...campus.metroStations.flatMap(stop =>
      listMetroOptions(campusData, transit, start, withWalk(stop)),
    ),
    ...campus.bikeStations.flatMap(stop => listBikeOptions(transit, start, withWalk(stop))),
  ];
}
