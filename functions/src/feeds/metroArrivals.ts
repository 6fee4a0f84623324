import { campuses } from '@nextbell/contract/campus/campuses';
import type { MetroArrivals } from '@nextbell/contract/transit';
import * as z from 'zod/mini';
import { parseJson, parseRows } from '../parsing/json';
import { parseTimestamp } from '../parsing/timestamps';

export const METRO_STATIONS = Object.values(campuses).flatMap(campus => campus.metroStations);

const arrivalSchema = z.object({
  Station: z.string(),
  Destination: z.string(),
  UpdateTime: z.pipe(z.pipe(z.string(), z.transform(parseTimestamp)), z.number()),
});

/** 台北車站 ends in 站 by name, not by suffix. */
export function removeStationSuffix(name: string): string {
  return name.trim().replace(/(?<!車)站$/, '');
}

/** Matches on Chinese names, because the feed has no codes and erratic English. */
export function parseMetroArrivals(body: Uint8Array): MetroArrivals {
  return parseRows(parseJson(body, z.array(z.unknown())), arrivalSchema)
    .map(row => ({
      station: removeStationSuffix(row.Station),
      to: removeStationSuffix(row.Destination),
      at: row.UpdateTime,
    }))
    .filter(arrival => METRO_STATIONS.some(({ name }) => name.zh === arrival.station));
}
