import { mapCampuses, type CampusId } from '@nextbell/contract';
import type { AirQuality } from '@nextbell/contract/weather';
import * as z from 'zod/mini';
import { parseJson, parseRows } from '../parsing/json';
import { parseNumberInRange } from '../parsing/numbers';
import { parseTimestamp } from '../parsing/timestamps';

/** Nearest first. The second site is used while the first has no reading. */
const SITE_IDS_BY_CAMPUS: Record<CampusId, string[]> = { A: ['13', '14'], B: ['11', '12'] };

const rowsSchema = z.array(z.unknown());
const fileSchema = z.union([rowsSchema, z.object({ records: rowsSchema })]);
const siteSchema = z.looseObject({
  siteid: z.coerce.string(),
  sitename: z.string(),
  publishtime: z.string(),
});

function parseSite(site: z.infer<typeof siteSchema>): AirQuality[] {
  const aqi = parseNumberInRange(site.aqi, 0, 500);
  const observedAt = parseTimestamp(site.publishtime);
  if (aqi === null || observedAt === null) return [];
  return [
    {
      observedAt,
      siteName: site.sitename.trim(),
      aqi,
      pm25: parseNumberInRange(site['pm2.5'], 0, 1000),
    },
  ];
}

export function parseAirQuality(body: Uint8Array): Record<CampusId, AirQuality | null> {
  const file = parseJson(body, fileSchema);
  const sites = parseRows(Array.isArray(file) ? file : file.records, siteSchema);
  return mapCampuses(campusId => {
    const nearbySites = SITE_IDS_BY_CAMPUS[campusId].flatMap(id =>
      sites.filter(site => site.siteid.trim() === id),
    );
    return nearbySites.flatMap(parseSite)[0] ?? null;
  });
}
