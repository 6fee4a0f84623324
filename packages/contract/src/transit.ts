import * as z from 'zod/mini';
import { defineCall } from './call';
import { instantSchema } from './schoolTime';
import { localizedTextSchema } from './text';

const bikeFeedSchema = z.object({
  updatedAt: instantSchema,
  stations: z.array(
    z.object({
      id: z.string(),
      isOpen: z.boolean(),
      bikeCount: z.nullable(z.int()),
      dockCount: z.nullable(z.int()),
    }),
  ),
});
export type BikeFeed = z.infer<typeof bikeFeedSchema>;

const busStateSchema = z.enum(['notDeparted', 'skipped', 'ended', 'noService', 'unknown']);
export type BusState = z.infer<typeof busStateSchema>;

const busArrivalSchema = z.object({
  /** The feed's stop id: one route in one direction at one pole. */
  id: z.int(),
  route: localizedTextSchema,
  to: localizedTextSchema,
  /** Seconds after the feed's `updatedAt`, or the reason that there is no estimate. */
  eta: z.union([z.int(), busStateSchema]),
});
export type BusArrival = z.infer<typeof busArrivalSchema>;

const busFeedSchema = z.object({
  updatedAt: instantSchema,
  arrivalsByPole: z.record(z.string(), z.array(busArrivalSchema)),
});
export type BusFeed = z.infer<typeof busFeedSchema>;

const metroScheduleSchema = z.object({
  from: instantSchema,
  services: z.array(
    z.object({
      stationId: z.string(),
      to: localizedTextSchema,
      /** Scheduled departures, in minutes after `from`. */
      minutes: z.array(z.int()),
    }),
  ),
});
export type MetroSchedule = z.infer<typeof metroScheduleSchema>;

/** The span of `MetroSchedule`. The first later departure is included, for the night. */
export const METRO_WINDOW_MINUTES = 60;

const metroArrivalsSchema = z.array(
  z.object({ station: z.string(), to: z.string(), at: instantSchema }),
);
export type MetroArrivals = z.infer<typeof metroArrivalsSchema>;

/** Each part is null when its feed is unavailable. */
const transitSchema = z.object({
  bikes: z.nullable(bikeFeedSchema),
  buses: z.nullable(busFeedSchema),
  metroSchedule: z.nullable(metroScheduleSchema),
  metroArrivals: z.nullable(metroArrivalsSchema),
});
export type Transit = z.infer<typeof transitSchema>;

export const getTransitCall = defineCall({
  name: 'getTransit',
  endpoint: 'shared',
  input: z.object({ from: instantSchema }),
  output: transitSchema,
});
