import { describe, expect, test } from 'vitest';
import { parseAirQuality } from './air';
import { parseBikeFeed } from './bikes';
import { joinBusFeeds, parseBusEstimates } from './buses';
import { parseForecasts } from './forecast';
import { knownRoutes, knownStops } from './knownBusStops';

const encodeJson = value => Buffer.from(JSON.stringify(value));
const time = '2026-10-20 09:00:00';

describe.each(['', ' ', '-', '-99', 'X', null, undefined])('missing value %j', value => {
  test('is a null bike count', () => {
    const feed = parseBikeFeed(
      encodeJson([{ sno: '500106055', updateTime: time, available_rent_bikes: value }]),
    );

    expect(feed.stations[0].bikeCount).toBeNull();
  });

  test('is an unknown bus estimate', () => {
    const [stop] = knownStops;
    const estimates = parseBusEstimates(
      encodeJson({
        EssentialInfo: { UpdateTime: time },
        BusInfo: [{ StopID: stop.Id, EstimateTime: value }],
      }),
    );

    expect(
      joinBusFeeds(estimates, [stop], knownRoutes).arrivalsByPole[stop.stopLocationId][0].eta,
    ).toBe('unknown');
  });

  test('is no air quality reading', () => {
    expect(
      parseAirQuality(
        encodeJson([{ siteid: '13', sitename: '萬華', publishtime: time, aqi: value }]),
      ).A,
    ).toBeNull();
  });

  test('is a null rain chance and no temperature', () => {
    const point = {
      DataTime: time,
      StartTime: time,
      EndTime: time,
      ElementValue: { Temperature: value, ProbabilityOfPrecipitation: value },
    };
    const WeatherElement = ['溫度', '3小時降雨機率', '天氣現象'].map(ElementName => ({
      ElementName,
      Time: [point],
    }));
    const Location = ['63000050', '63000110'].map(Geocode => ({ Geocode, WeatherElement }));

    const forecasts = parseForecasts(
      encodeJson({ cwaopendata: { Dataset: { Locations: { Location } } } }),
    );

    expect(forecasts.A).toMatchObject({
      temperatures: [],
      blocks: [{ rainPercent: null, condition: null }],
    });
  });
});
