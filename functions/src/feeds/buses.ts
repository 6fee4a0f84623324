import { gunzipSync } from 'node:zlib';
import { AppError, type Instant, type LocalizedText } from '@nextbell/contract';
import { campuses } from '@nextbell/contract/campus/campuses';
import type { BusArrival, BusFeed, BusState } from '@nextbell/contract/transit';
import * as z from 'zod/mini';
import { parseJson, parseRows } from '../parsing/json';
import { parseOptionalNumber } from '../parsing/numbers';
import { parseRequiredTimestamp } from '../parsing/timestamps';

const MAX_UNCOMPRESSED_BYTES = 100_000_000;
const POLE_IDS = new Set(
  Object.values(campuses).flatMap(campus => campus.busPoles.map(({ id }) => id)),
);
const STATE_BY_CODE: Record<number, BusState> = {
  [-1]: 'notDeparted',
  [-2]: 'skipped',
  [-3]: 'ended',
  [-4]: 'noService',
};

const fileSchema = z.object({
  EssentialInfo: z.object({ UpdateTime: z.string() }),
  BusInfo: z.array(z.unknown()),
});
const estimateSchema = z.object({ StopID: z.int(), EstimateTime: z.optional(z.unknown()) });
const stopSchema = z.object({
  Id: z.int(),
  routeId: z.int(),
  goBack: z.enum(['0', '1']),
  stopLocationId: z.int(),
});
const routeSchema = z.object({
  Id: z.int(),
  nameZh: z.string(),
  nameEn: z.nullish(z.string()),
  departureZh: z.string(),
  departureEn: z.nullish(z.string()),
  destinationZh: z.string(),
  destinationEn: z.nullish(z.string()),
});

export type BusStop = z.infer<typeof stopSchema>;
export type BusRoute = z.infer<typeof routeSchema>;

export interface BusEstimates {
  updatedAt: Instant;
  estimateByStopId: Map<number, unknown>;
}

export function decompressBusFile(body: Uint8Array): Buffer {
  try {
    return gunzipSync(body, { maxOutputLength: MAX_UNCOMPRESSED_BYTES });
  } catch {
    throw new AppError(
      'page-unrecognized',
      `Expected gzip of at most ${MAX_UNCOMPRESSED_BYTES} bytes`,
    );
  }
}

export function parseBusEstimates(json: Uint8Array): BusEstimates {
  const { EssentialInfo, BusInfo } = parseJson(json, fileSchema);
  return {
    updatedAt: parseRequiredTimestamp(EssentialInfo.UpdateTime, 'UpdateTime'),
    estimateByStopId: new Map(
      parseRows(BusInfo, estimateSchema).map(row => [row.StopID, row.EstimateTime]),
    ),
  };
}

export function parseBusStops(json: Uint8Array): BusStop[] {
  return parseRows(parseJson(json, fileSchema).BusInfo, stopSchema).filter(stop =>
    POLE_IDS.has(String(stop.stopLocationId)),
  );
}

export function parseBusRoutes(json: Uint8Array): BusRoute[] {
  return parseRows(parseJson(json, fileSchema).BusInfo, routeSchema);
}

function parseEta(estimate: unknown): BusArrival['eta'] {
  const seconds = parseOptionalNumber(estimate);
  if (seconds === null) return 'unknown';
  return seconds >= 0 ? Math.round(seconds) : (STATE_BY_CODE[seconds] ?? 'unknown');
}

function toLocalizedText(zh: string, en: string | null | undefined): LocalizedText {
  return en?.trim() && en !== zh ? { zh: zh.trim(), en: en.trim() } : { zh: zh.trim() };
}

export function joinBusFeeds(
  { updatedAt, estimateByStopId }: BusEstimates,
  stops: BusStop[],
  routes: BusRoute[],
): BusFeed {
  const arrivalsByPole: BusFeed['arrivalsByPole'] = {};
  for (const stop of stops) {
    // The feed repeats a route for each branch; the first row is its main path.
    const route = routes.find(({ Id }) => Id === stop.routeId);
    if (!route) continue;
    (arrivalsByPole[String(stop.stopLocationId)] ??= []).push({
      id: stop.Id,
      route: toLocalizedText(route.nameZh, route.nameEn),
      // The estimate has a `GoBack` too, but it is often wrong on the return trip.
      to:
        stop.goBack === '0'
          ? toLocalizedText(route.destinationZh, route.destinationEn)
          : toLocalizedText(route.departureZh, route.departureEn),
      eta: parseEta(estimateByStopId.get(stop.Id)),
    });
  }
  return { updatedAt, arrivalsByPole };
}
