import * as z from 'zod/mini';
import type { ClockTime, DateRange, SchoolDate } from '../schoolTime';
import type { LocalizedText } from '../text';
import type { CampusLifeData } from './campusLife';
import type { LibraryData } from './library';
import type { PlacesData } from './places';
import type { RecordsData } from './records';

export const CAMPUS_IDS = ['A', 'B'] as const;
export const campusIdSchema = z.enum(CAMPUS_IDS);
export type CampusId = z.infer<typeof campusIdSchema>;

export function mapCampuses<Value>(getValue: (id: CampusId) => Value): Record<CampusId, Value> {
  return { A: getValue('A'), B: getValue('B') };
}

export interface Position {
  lat: number;
  lng: number;
}

export interface Landmark {
  id: string;
  name: LocalizedText;
  position: Position;
}

/** Index 0 is period 1. */
export type BellTimes = readonly (readonly [start: ClockTime, end: ClockTime])[];

export interface Campus {
  name: LocalizedText;
  position: Position;
  bellTimes: BellTimes;
  eveningProgramBellTimes: BellTimes;
  /** `id` is the building letter used in room codes. */
  buildings: Landmark[];
  /** `id` is the feed's station number. */
  bikeStations: Landmark[];
  /** `id` is the feed's `stopLocationId`. */
  busPoles: Landmark[];
  /** `id` is the station code; an interchange has one entry per line. */
  metroStations: Landmark[];
}

/** `startDate` is the first day of classes and `endDate` the last day before the vacation. */
export interface Term extends DateRange {
  id: string;
  weekCount: number;
  midterms: DateRange | null;
  finals: DateRange | null;
  flexibleWeeks: number[];
}

export type CalendarEvent = DateRange & { title: LocalizedText } & (
    | { kind: 'holiday'; isNational: boolean }
    | { kind: 'makeupDay'; followsWeekday: number }
    | { kind: 'cancelled'; startTime?: ClockTime; endTime?: ClockTime }
    | { kind: 'deadline' }
  );

export interface AcademicCalendar {
  /** In chronological order. */
  terms: Term[];
  events: CalendarEvent[];
}

export interface Shuttle {
  signUpUrl: string;
  routes: { from: CampusId; to: CampusId; weekdays: number[]; departures: ClockTime[] }[];
}

export interface CampusData {
  schoolName: LocalizedText;
  links: { website: string; sis: string; calendar: string; closures: string };
  campuses: Record<CampusId, Campus>;
  /** Keyed by the letter that starts a station code. */
  metroLines: Record<string, { name: LocalizedText; color: 'red' | 'green' }>;
  calendar: AcademicCalendar;
  /** The administrative term that contains `date`, for dates beyond `calendar`. */
  getOfficialTermId: (date: SchoolDate) => string;
  /** Null while no timetable is confirmed. */
  shuttle: Shuttle | null;
  campusLife: CampusLifeData;
  places: PlacesData;
  records: RecordsData;
  library: LibraryData;
}
