import {
  AppError,
  getWeekday,
  isDateInRange,
  MINUTE_MS,
  MINUTES_PER_DAY,
  normalizeText,
  toInstant,
  toSchoolDate,
  type Instant,
  type LocalizedText,
  type SchoolDate,
} from '@nextbell/contract';
import { calendar } from '@nextbell/contract/campus/calendar';
import { METRO_WINDOW_MINUTES, type MetroSchedule } from '@nextbell/contract/transit';
import { parse as parseCsv } from 'csv-parse/sync';
import * as z from 'zod/mini';
import { decodeText } from '../http/httpClient';
import { parseRows } from '../parsing/json';
import { METRO_STATIONS, removeStationSuffix } from './metroArrivals';

/** Departures before 04:00 belong to the previous service day. */
const SERVICE_DAY_START_MINUTE = 4 * 60;

/** Departures are in minutes after the midnight that starts the service day. */
export type MetroTimetable = MetroSchedule['services'];

const rowSchema = z.looseObject({
  stationid: z.string(),
  departuretimes: z.string(),
  destinationstationname: z.string(),
});

function unquoteCell(cell: string): string {
  return cell.trim().replace(/^'|'$/g, '');
}

function parseCsvRows(text: string): unknown[] {
  try {
    return parseCsv(text, {
      columns: (headers: string[]) => headers.map(header => normalizeText(unquoteCell(header))),
      // Some revisions of the file wrap cells in single quotes.
      quote: text.includes('"') ? '"' : "'",
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
    });
  } catch {
    throw new AppError('page-unrecognized', 'The metro timetable is not valid CSV');
  }
}

/** In a Big5 file only the ASCII survives decoding, so the English name or the code stands in. */
function parseDestination(row: z.infer<typeof rowSchema>): LocalizedText {
  const name = unquoteCell(row.destinationstationname);
  const en = /[A-Z][a-z]{2}[A-Za-z /.-]*/.exec(name)?.[0].trim();
  const zh = name.includes('\ufffd')
    ? undefined
    : /\p{Script=Han}[\p{Script=Han}/\d]*/u.exec(name)?.[0];
  const code = unquoteCell(String(row.destinationstaionid ?? row.destinationstationid));
  return { zh: zh ? removeStationSuffix(zh) : (en ?? code), en };
}

function parseDepartureMinutes(cell: string): number[] {
  return [...cell.matchAll(/(\d{1,2}):(\d\d)(?::\d\d)?/g)]
    .map(([, hour, minute]) => Number(hour) * 60 + Number(minute))
    .map(minute => (minute < SERVICE_DAY_START_MINUTE ? minute + MINUTES_PER_DAY : minute));
}

export function parseMetroTimetable(body: Uint8Array): MetroTimetable {
  const serviceByKey = new Map<string, MetroTimetable[number]>();
  for (const row of parseRows(parseCsvRows(decodeText(body)), rowSchema)) {
    const stationId = unquoteCell(row.stationid);
    if (!METRO_STATIONS.some(({ id }) => id === stationId)) continue;
    const to = parseDestination(row);
    const service = serviceByKey.get(stationId + to.zh) ?? { stationId, to, minutes: [] };
    service.minutes.push(...parseDepartureMinutes(row.departuretimes));
    serviceByKey.set(stationId + to.zh, service);
  }
  if (serviceByKey.size === 0)
    throw new AppError('page-unrecognized', 'The metro timetable has no campus station');
  return [...serviceByKey.values()].map(service => ({
    ...service,
    minutes: [...new Set(service.minutes)].sort((first, second) => first - second),
  }));
}

export function getServiceDate(instant: Instant): SchoolDate {
  return toSchoolDate(instant - SERVICE_DAY_START_MINUTE * MINUTE_MS);
}

/** Assumes that the Sunday timetable runs on national holidays. */
export function getServiceDayType(date: SchoolDate): 'WEEKDAY' | 'SATURDAY' | 'SUNDAY' {
  const isHoliday = calendar.events.some(
    event => event.kind === 'holiday' && event.isNational && isDateInRange(date, event),
  );
  if (isHoliday || getWeekday(date) === 7) return 'SUNDAY';
  return getWeekday(date) === 6 ? 'SATURDAY' : 'WEEKDAY';
}

/** `timetable` must be that of the service day that contains `instant`. */
export function selectDepartures(timetable: MetroTimetable, instant: Instant): MetroSchedule {
  const from = Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  const fromMinute = (from - toInstant(getServiceDate(from))) / MINUTE_MS;
  const services = timetable.map(service => {
    const offsets = service.minutes
      .map(minute => minute - fromMinute)
      .filter(offset => offset >= 0);
    const windowCount = offsets.filter(offset => offset < METRO_WINDOW_MINUTES).length;
    return { ...service, minutes: offsets.slice(0, windowCount + 1) };
  });
  return { from, services };
}
