import { campuses } from '@nextbell/contract/campus/campuses';
import type { BikeFeed } from '@nextbell/contract/transit';
import * as z from 'zod/mini';
import { parseJson, parseRows } from '../parsing/json';
import { parseOptionalNumber } from '../parsing/numbers';
import { parseRequiredTimestamp } from '../parsing/timestamps';

const STATION_IDS = Object.values(campuses).flatMap(campus =>
  campus.bikeStations.map(({ id }) => id),
);

const stationSchema = z.looseObject({ sno: z.coerce.string(), updateTime: z.string() });

function parseCount(value: unknown): number | null {
  const count = parseOptionalNumber(value);
  return count !== null && Number.isSafeInteger(count) && count >= 0 ? count : null;
}

export function parseBikeFeed(body: Uint8Array): BikeFeed {
  const rows = parseRows(parseJson(body, z.array(z.unknown())), stationSchema);
  return {
    // Equal on every row. A station's own `mday` can be hours old while it works normally.
    updatedAt: parseRequiredTimestamp(rows[0]?.updateTime, 'updateTime'),
    stations: STATION_IDS.flatMap(id => rows.find(row => row.sno.trim() === id) ?? []).map(row => ({
      id: row.sno.trim(),
      isOpen: parseOptionalNumber(row.act) !== 0,
      // The city has renamed these fields before.
      bikeCount: parseCount(row.available_rent_bikes ?? row.sbi),
      dockCount: parseCount(row.available_return_bikes ?? row.bemp),
    })),
  };
}
