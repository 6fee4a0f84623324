import { DAY_MS, HOUR_MS, toClockTime, toInstant, toSchoolDate } from '@nextbell/contract';
import type { SchoolApp } from '../module';
import type { SchoolState } from '../state';
import { formatFeedTime, formatIsoTime, getFeedConfig, getFeedTime } from './config';

/** Rain chance per three-hour block, in a cycle of three days that starts on 2026-10-20. */
const RAIN_PERCENT_CYCLE = [
  [10, 10, 10, 10, 10, 30, 70, 60],
  [40, 30, 20, 20, 20, 30, 30, 20],
  [10, 0, 0, 0, 0, 0, 10, 10],
].flat();
const CYCLE_START = toInstant('2026-10-20');
const BLOCK_MS = 3 * HOUR_MS;

function getCelsius(instant: number): number {
  const hour = Number(toClockTime(instant).slice(0, 2));
  const dailySwing = 3 * Math.cos(((hour - 13) / 24) * 2 * Math.PI);
  return Math.round(23.5 + dailySwing - 1.5 * Math.sin((instant - CYCLE_START) / DAY_MS));
}

function getRainPercent(state: SchoolState, instant: number): number {
  const blockIndex = Math.floor((instant - CYCLE_START) / BLOCK_MS);
  return (
    getFeedConfig(state).rainPercent ??
    RAIN_PERCENT_CYCLE.at(blockIndex % RAIN_PERCENT_CYCLE.length) ??
    0
  );
}

function describeWeather(rainPercent: number): { Weather: string; WeatherCode: string } {
  if (rainPercent >= 50) return { Weather: '短暫陣雨', WeatherCode: '08' };
  if (rainPercent >= 30) return { Weather: '陰', WeatherCode: '07' };
  return rainPercent >= 10
    ? { Weather: '晴時多雲', WeatherCode: '02' }
    : { Weather: '晴', WeatherCode: '01' };
}

function createForecastFile(state: SchoolState): object {
  const start = toInstant(toSchoolDate(getFeedTime(state)));
  const hourOffsets = Array.from({ length: 96 }, (_, index) => index);
  const temperaturePoints = hourOffsets
    .filter(offset => offset < 36 || offset % 3 === 0)
    .map(offset => start + offset * HOUR_MS)
    .map(at => ({
      DataTime: formatIsoTime(at),
      ElementValue: { Temperature: String(getCelsius(at)) },
    }));
  const createBlocks = (getValue: (rainPercent: number) => object): object[] =>
    hourOffsets
      .filter(offset => offset % 3 === 0)
      .map(offset => start + offset * HOUR_MS)
      .map(at => ({
        StartTime: formatIsoTime(at),
        EndTime: formatIsoTime(at + BLOCK_MS),
        ElementValue: getValue(getRainPercent(state, at)),
      }));

  const WeatherElement = [
    { ElementName: '溫度', Time: temperaturePoints },
    {
      ElementName: '3小時降雨機率',
      Time: createBlocks(percent => ({ ProbabilityOfPrecipitation: String(percent) })),
    },
    { ElementName: '天氣現象', Time: createBlocks(describeWeather) },
  ];
  const Location = ['63000050', '63000110'].map(Geocode => ({ Geocode, WeatherElement }));
  return { cwaopendata: { Dataset: { Locations: { Location } } } };
}

function getLastHour(state: SchoolState): number {
  return Math.floor(getFeedTime(state) / HOUR_MS) * HOUR_MS;
}

function createObservationFile(state: SchoolState): object {
  const observedAt = getLastHour(state);
  const Station = ['466920', 'C0A9C0'].map((StationId, index) => ({
    StationId,
    ObsTime: { DateTime: formatIsoTime(observedAt) },
    WeatherElement: {
      Weather: getRainPercent(state, observedAt) >= 50 ? '陰有雨' : '-99',
      AirTemperature: String(getCelsius(observedAt) - index * 0.8),
      RelativeHumidity: '72',
      WindSpeed: index === 0 ? '2.4' : '-99',
    },
  }));
  return { cwaopendata: { dataset: { Station } } };
}

function listAirSites(state: SchoolState): object[] {
  const publishtime = formatFeedTime(getLastHour(state), '/');
  return [
    { siteid: '13', sitename: '萬華', aqi: '42', 'pm2.5': '11', publishtime },
    { siteid: '11', sitename: '士林', aqi: '', 'pm2.5': '-', publishtime },
    { siteid: '12', sitename: '中山', aqi: '58', 'pm2.5': '', publishtime },
  ];
}

export function registerWeatherFeeds(app: SchoolApp): void {
  app.get('/feeds/F-D0047-061.json', context =>
    context.json(createForecastFile(context.var.state)),
  );
  app.get('/feeds/O-A0001-001.json', context =>
    context.json(createObservationFile(context.var.state)),
  );
  app.get('/feeds/aqx_p_432', context =>
    context.req.query('api_key') === 'mock'
      ? context.json(listAirSites(context.var.state))
      : context.text('API KEY 無效'),
  );
}
