import { pathToFileURL } from 'node:url';
import { toSchoolDate } from '@nextbell/contract';
import type { LookupKind } from '@nextbell/contract/lookups';
import { parseHtml } from '../src/parsing/html';
import {
  extractPhases,
  fetchCreditLimits,
  loadEnrolmentPhases,
  parseCreditLimits,
} from '../src/planning/enrolment';
import {
  loadLookupEntries,
  loadLookupTable,
  parseRoomTimetable,
  parseTeacherTimetable,
} from '../src/planning/lookups';
import { loadVenueBookings, parseVenueBookings } from '../src/planning/venueBookings';
import { parseSisPage } from '../src/sis/session';
import { parseArticle } from '../src/website/article';
import { createTableReader } from './sisReaders';
import type { PageCheck, Reader } from './types';

export const planningReaders: Record<string, Reader> = {
  'room-timetable': createTableReader(parseRoomTimetable),
  'teacher-timetable': createTableReader(parseTeacherTimetable),
  'venue-bookings': createTableReader(parseVenueBookings),
  'credit-limits': file => parseCreditLimits(parseSisPage(file.text)),
  'enrolment-notice'(file) {
    const { paragraphs } = parseArticle(parseHtml(file.text), pathToFileURL(file.path).href);
    return extractPhases(paragraphs, toSchoolDate(Date.now()));
  },
};

function createLookupCheck(kind: LookupKind): PageCheck {
  return async (session, termId) => {
    const [entry] = await loadLookupEntries(session, termId, kind);
    return entry ? (await loadLookupTable(session, termId, kind, entry)).items.length : 0;
  };
}

export const planningChecks: Record<string, PageCheck> = {
  'room-timetable': createLookupCheck('room'),
  'teacher-timetable': createLookupCheck('teacher'),
  'venue-bookings': async session =>
    (await loadVenueBookings(session, toSchoolDate(Date.now()))).items.length,
  'credit-limits': async (session, termId) => ((await fetchCreditLimits(session, termId)) ? 1 : 0),
  'enrolment-notices': async session => (await loadEnrolmentPhases(session.settings)).length,
};
