import { mapCampuses, type CampusId } from '@nextbell/contract';
import type { Condition, Observation } from '@nextbell/contract/weather';
import * as z from 'zod/mini';
import { parseJson, parseRows } from '../parsing/json';
import { parseNumberInRange } from '../parsing/numbers';
import { parseTimestamp } from '../parsing/timestamps';
import { parseCelsius } from './forecast';

const STATION_ID_BY_CAMPUS: Record<CampusId, string> = { A: '466920', B: 'C0A9C0' };

/** In priority order: 陰有雨 is rain, not overcast. */
const CONDITION_KEYWORDS: [string, Condition][] = [
  ['雷', 'thunder'],
  ['雪', 'snow'],
  ['雨', 'rain'],
  ['霧', 'fog'],
  ['陰', 'overcast'],
  ['多雲', 'cloudy'],
  ['晴', 'clear'],
];

const fileSchema = z.object({
  cwaopendata: z.object({ dataset: z.object({ Station: z.array(z.unknown()) }) }),
});
const stationSchema = z.object({
  StationId: z.coerce.string(),
  ObsTime: z.object({ DateTime: z.string() }),
  WeatherElement: z.record(z.string(), z.unknown()),
});

export function parseObservations(body: Uint8Array): Record<CampusId, Observation | null> {
  const stations = parseRows(
    parseJson(body, fileSchema).cwaopendata.dataset.Station,
    stationSchema,
  );
  return mapCampuses(campusId => {
    const station = stations.find(({ StationId }) => StationId === STATION_ID_BY_CAMPUS[campusId]);
    const observedAt = station && parseTimestamp(station.ObsTime.DateTime);
    if (!observedAt) return null;
    const { AirTemperature, RelativeHumidity, WindSpeed, Weather } = station.WeatherElement;
    return {
      observedAt,
      celsius: parseCelsius(AirTemperature),
      humidityPercent: parseNumberInRange(RelativeHumidity, 0, 100),
      windMetersPerSecond: parseNumberInRange(WindSpeed, 0, 120),
      condition:
        CONDITION_KEYWORDS.find(([keyword]) => String(Weather).includes(keyword))?.[1] ?? null,
    };
  });
}
