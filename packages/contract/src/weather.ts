import * as z from 'zod/mini';
import { campusIdSchema } from './campus/types';
import { instantSchema, intervalSchema } from './schoolTime';

const measurementSchema = z.nullable(z.number());

export const conditionSchema = z.enum([
  'clear',
  'partlyCloudy',
  'cloudy',
  'overcast',
  'rain',
  'thunder',
  'fog',
  'snow',
]);
export type Condition = z.infer<typeof conditionSchema>;

const forecastSchema = z.object({
  temperatures: z.array(z.object({ at: instantSchema, celsius: z.number() })),
  /** Three-hour blocks. */
  blocks: z.array(
    z.extend(intervalSchema, {
      rainPercent: measurementSchema,
      condition: z.nullable(conditionSchema),
    }),
  ),
});
export type Forecast = z.infer<typeof forecastSchema>;

const observationSchema = z.object({
  observedAt: instantSchema,
  celsius: measurementSchema,
  humidityPercent: measurementSchema,
  windMetersPerSecond: measurementSchema,
  condition: z.nullable(conditionSchema),
});
export type Observation = z.infer<typeof observationSchema>;

const airQualitySchema = z.object({
  observedAt: instantSchema,
  siteName: z.string(),
  aqi: z.number(),
  pm25: measurementSchema,
});
export type AirQuality = z.infer<typeof airQualitySchema>;

/** Each part is null when its feed is unavailable. */
export const weatherSchema = z.object({
  forecasts: z.nullable(z.record(campusIdSchema, forecastSchema)),
  observations: z.nullable(z.record(campusIdSchema, z.nullable(observationSchema))),
  airQuality: z.nullable(z.record(campusIdSchema, z.nullable(airQualitySchema))),
});
export type Weather = z.infer<typeof weatherSchema>;
