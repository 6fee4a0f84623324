import { AppError, mapCampuses, type CampusId } from '@nextbell/contract';
import { conditionSchema, type Condition, type Forecast } from '@nextbell/contract/weather';
import * as z from 'zod/mini';
import { parseJson, parseRows } from '../parsing/json';
import { parseNumberInRange, parseOptionalNumber } from '../parsing/numbers';
import { parseTimestamp } from '../parsing/timestamps';

const GEOCODE_BY_CAMPUS: Record<CampusId, string> = { A: '63000050', B: '63000110' };

const CODES_BY_CONDITION: Record<Condition, number[]> = {
  clear: [1],
  partlyCloudy: [2, 3],
  cloudy: [4],
  overcast: [5, 6, 7],
  rain: [8, 9, 10, 11, 12, 13, 14, 19, 20, 29, 30, 31, 32, 38, 39],
  thunder: [15, 16, 17, 18, 21, 22, 33, 34, 35, 36, 41],
  fog: [24, 25, 26, 27, 28],
  snow: [23, 37, 42],
};

const valuesSchema = z.record(z.string(), z.unknown());
const pointSchema = z.object({
  DataTime: z.optional(z.string()),
  StartTime: z.optional(z.string()),
  EndTime: z.optional(z.string()),
  ElementValue: z.union([valuesSchema, z.array(valuesSchema)]),
});
type Point = z.infer<typeof pointSchema>;

const districtSchema = z.object({
  Geocode: z.coerce.string(),
  WeatherElement: z.array(z.object({ ElementName: z.string(), Time: z.array(z.unknown()) })),
});
type District = z.infer<typeof districtSchema>;

// The agency's public file and its REST API wrap the same districts differently.
const districtsSchema = z.object({ Location: z.array(districtSchema) });
const fileSchema = z.union([
  z.object({ cwaopendata: z.object({ Dataset: z.object({ Locations: districtsSchema }) }) }),
  z.object({ records: z.object({ Locations: z.tuple([districtsSchema]) }) }),
]);

/** The agency writes -99 for a missing value. */
export function parseCelsius(value: unknown): number | null {
  return parseNumberInRange(value, -50, 60);
}

function listPoints(district: District, elementName: string): Point[] {
  const element = district.WeatherElement.find(({ ElementName }) => ElementName === elementName);
  if (!element)
    throw new AppError('page-unrecognized', `The forecast has no element ${elementName}`);
  return parseRows(element.Time, pointSchema);
}

function getPointValue(point: Point | undefined, key: string): unknown {
  return [point?.ElementValue].flat()[0]?.[key];
}

function parseCondition(point: Point | undefined): Condition | null {
  const code = parseOptionalNumber(getPointValue(point, 'WeatherCode'));
  return (
    conditionSchema.options.find(condition =>
      CODES_BY_CONDITION[condition].some(item => item === code),
    ) ?? null
  );
}

function parseDistrict(district: District): Forecast {
  const conditionPoints = listPoints(district, '天氣現象');
  return {
    temperatures: listPoints(district, '溫度').flatMap(point => {
      const at = parseTimestamp(point.DataTime ?? '');
      const celsius = parseCelsius(getPointValue(point, 'Temperature'));
      return at === null || celsius === null ? [] : [{ at, celsius }];
    }),
    blocks: listPoints(district, '3小時降雨機率').flatMap(point => {
      const start = parseTimestamp(point.StartTime ?? '');
      const end = parseTimestamp(point.EndTime ?? '');
      const rainPercent = parseNumberInRange(
        getPointValue(point, 'ProbabilityOfPrecipitation'),
        0,
        100,
      );
      const condition = parseCondition(
        conditionPoints.find(({ StartTime }) => StartTime === point.StartTime),
      );
      return start === null || end === null ? [] : [{ start, end, rainPercent, condition }];
    }),
  };
}

export function parseForecasts(body: Uint8Array): Record<CampusId, Forecast> {
  const file = parseJson(body, fileSchema);
  const { Location: districts } =
    'records' in file ? file.records.Locations[0] : file.cwaopendata.Dataset.Locations;
  return mapCampuses(campusId => {
    const geocode = GEOCODE_BY_CAMPUS[campusId];
    const district = districts.find(({ Geocode }) => Geocode === geocode);
    const forecast = district && parseDistrict(district);
    if (!forecast?.blocks.length)
      throw new AppError('page-unrecognized', `The forecast has no data for district ${geocode}`);
    return forecast;
  });
}
