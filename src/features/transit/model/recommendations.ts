import { uniqBy } from 'es-toolkit/array';
import { sortBy } from '@/shared/collections';
import type { BikeOption, RouteOption, TransitOption } from './options';

const BUS_COUNT = 2;

export function sortByDeparture<Option extends TransitOption>(options: Option[]): Option[] {
  return sortBy(options, (option: TransitOption) =>
    option.mode !== 'bike' && 'at' in option.departure
      ? option.departure.at
      : Number.MAX_SAFE_INTEGER,
  );
}

/** Several stops can serve one direction of a route; the nearest one is kept. */
function listDirections(options: TransitOption[], mode: RouteOption['mode']): RouteOption[] {
  const routes = options.filter((option): option is RouteOption => option.mode === mode);
  return sortByDeparture(uniqBy(routes, ({ route, to }) => `${route.zh}/${to.zh}`));
}

function selectBuses(options: TransitOption[]): RouteOption[] {
  const buses = listDirections(options, 'bus');
  const catchable = buses
    .filter(({ departure }) => departure.kind === 'catchable')
    .slice(0, BUS_COUNT);
  // The feed has only each route's next bus, so an early one does not rule the route out.
  const early = buses.filter(({ departure }) => departure.kind === 'beforeBell');
  const selected = [...catchable, ...sortBy(early, bus => bus.walkMinutes)].slice(0, BUS_COUNT + 1);
  return selected.length > 0 ? selected : buses.slice(0, BUS_COUNT);
}

/** The nearest station, and the nearest one with a bike if that is another. */
function selectBikeStations(options: TransitOption[]): BikeOption[] {
  const stations = options.filter(option => option.mode === 'bike');
  const stocked = stations.find(({ station }) => station.isOpen && station.bikeCount);
  return stations.filter((option, index) => index === 0 || option === stocked);
}

/** The few options that Today shows: pinned ones first, then the soonest of each mode. */
export function recommendOptions(options: TransitOption[], pinnedIds: string[]): TransitOption[] {
  const pinned = options.filter(option => pinnedIds.includes(option.id));
  const byDistance = sortBy(options, option => option.walkMinutes);
  const trains = uniqBy(listDirections(byDistance, 'metro'), train => train.route.zh);
  return [
    ...new Set([
      ...sortByDeparture(pinned),
      ...selectBuses(byDistance),
      ...trains,
      ...selectBikeStations(byDistance),
    ]),
  ];
}

function isUsable(option: TransitOption): boolean {
  if (option.mode !== 'bike') return ['catchable', 'scheduled'].includes(option.departure.kind);
  return !option.isStale && option.station.isOpen && Boolean(option.station.bikeCount);
}

export function findBestOption(
  options: TransitOption[],
  pinnedIds: string[],
): TransitOption | undefined {
  return recommendOptions(options, pinnedIds).find(isUsable);
}
