import { gzipSync } from 'node:zlib';
import { MINUTE_MS, toClockTime, toInstant } from '@nextbell/contract';
import { campuses } from '@nextbell/contract/campus/campuses';
import { knownRoutes, knownStops } from '../../../functions/src/feeds/knownBusStops';
import type { SchoolApp } from '../module';
import type { SchoolState } from '../state';
import { createPaddingIds, formatFeedTime, getFeedTime } from './config';

const CLOSED_BIKE_STATION_ID = '500106146';
/** One route per special state, so that each state is visible in the preview. */
const STATE_CODE_BY_ROUTE: Record<string, number> = { '295副': -4, '663': -2, '227': -1 };

const METRO_STATIONS = Object.values(campuses).flatMap(campus => campus.metroStations);
const METRO_TERMINI = [
  { code: 'G19', zh: '松山', en: 'Songshan' },
  { code: 'G01', zh: '新店', en: 'Xindian' },
  { code: 'R28', zh: '淡水', en: 'Tamsui' },
  { code: 'R01', zh: '廣慈/奉天宮', en: 'Guangci/Fengtian Temple' },
];
const METRO_SERVICES = METRO_STATIONS.flatMap(station =>
  METRO_TERMINI.filter(({ code }) => code[0] === station.id[0]).map(terminus => ({
    station,
    terminus,
  })),
);

function listBikeRows(state: SchoolState): object[] {
  const now = getFeedTime(state);
  const time = formatFeedTime(now);
  const stationIds = Object.values(campuses).flatMap(campus =>
    campus.bikeStations.map(({ id }) => id),
  );
  return [...stationIds, ...createPaddingIds(state, 1800).map(String)].map((sno, index) => {
    const bikeCount = 3 + ((index * 7 + Math.floor(now / (10 * MINUTE_MS))) % 14);
    return {
      sno,
      sna: 'YouBike2.0_範例站',
      snaen: 'YouBike2.0_Example Station',
      ar: '範例路一段1號前',
      aren: 'No. 1， Sec. 1， Example Rd.',
      act: sno === CLOSED_BIKE_STATION_ID ? '0' : '1',
      mday: time,
      updateTime: time,
      srcUpdateTime: time,
      infoTime: time,
      Quantity: 24,
      available_rent_bikes: bikeCount,
      available_return_bikes: 23 - bikeCount,
    };
  });
}

/** Each stop has a fixed headway and phase, so that estimates count down between requests. */
function getBusEstimate(stopId: number, routeId: number, now: number): number {
  if (toClockTime(now) >= '23:00') return -3;
  if (toClockTime(now) < '05:30') return -1;
  const routeName = knownRoutes.find(route => route.Id === routeId)?.nameZh ?? '';
  const headwaySeconds = (12 + (routeId % 5) * 4) * 60;
  return (
    STATE_CODE_BY_ROUTE[routeName] ??
    headwaySeconds - ((Math.floor(now / 1000) + stopId * 37) % headwaySeconds)
  );
}

function listEstimateRows(state: SchoolState): object[] {
  const now = getFeedTime(state);
  return [
    ...knownStops.map(({ Id, routeId }) => ({
      RouteID: routeId,
      StopID: Id,
      EstimateTime: String(getBusEstimate(Id, routeId, now)),
      GoBack: '0',
    })),
    ...createPaddingIds(state, 28_500).map(id => ({
      RouteID: 10_000,
      StopID: id,
      EstimateTime: String(id % 3000),
      GoBack: '2',
    })),
  ];
}

function createBusFile(state: SchoolState, rows: object[]): Response {
  const file = {
    EssentialInfo: { UpdateTime: formatFeedTime(getFeedTime(state), '/') },
    BusInfo: rows,
  };
  return new Response(new Uint8Array(gzipSync(JSON.stringify(file))));
}

/** From 06:00 until after midnight. */
function listDepartureTimes(serviceIndex: number, headwayMinutes: number): string[] {
  const firstDeparture =
    toInstant('2026-01-01', '06:00') + (serviceIndex % headwayMinutes) * MINUTE_MS;
  const length = Math.floor((18.5 * 60) / headwayMinutes);
  return Array.from({ length }, (_, index) =>
    toClockTime(firstDeparture + index * headwayMinutes * MINUTE_MS),
  );
}

/** Assembled from other clients' descriptions; no capture of the real CSV is public. */
function renderMetroCsv(headwayMinutes: number): string {
  const header =
    'SEQNO,RouteID,StationID,StationName,Direction,DestinationStaionID,DestinationStationName,DepartureTimes';
  const rows = METRO_SERVICES.flatMap(({ station, terminus }, serviceIndex) =>
    listDepartureTimes(serviceIndex, headwayMinutes).map(
      (time, index) =>
        `${index},'${station.id.charAt(0)}-1','${station.id}','${station.name.zh}',0,'${terminus.code}','{${terminus.zh},${terminus.en}}','{${index},,,${time},}'`,
    ),
  );
  return `\ufeff${[header, ...rows].join('\r\n')}`;
}

function listMetroArrivals(now: number): object[] {
  return METRO_SERVICES.filter((_service, index) =>
    listDepartureTimes(index, 6).includes(toClockTime(now)),
  ).map(({ station, terminus }) => ({
    Station: `${station.name.zh}站`,
    Destination: `${terminus.zh}站`,
    UpdateTime: formatFeedTime(now).replace(/\D/g, ''),
  }));
}

export function registerTransitFeeds(app: SchoolApp): void {
  app.get('/feeds/youbike_immediate.json', context =>
    context.json(listBikeRows(context.var.state)),
  );
  app.get('/feeds/GetEstimateTime.gz', ({ var: { state } }) =>
    createBusFile(state, listEstimateRows(state)),
  );
  app.get('/feeds/GetStop.gz', context => createBusFile(context.var.state, knownStops));
  app.get('/feeds/GetRoute.gz', context => createBusFile(context.var.state, knownRoutes));
  app.get('/feeds/stations.json', context =>
    context.json(listMetroArrivals(getFeedTime(context.var.state))),
  );
  app.get('/feeds/metro/weekday.csv', context => context.text(renderMetroCsv(6)));
  app.get('/feeds/metro/weekend.csv', context => context.text(renderMetroCsv(9)));
}
