import { loadOfferings, loadUnits } from '../src/sis/catalog';
import { parseSisPage } from '../src/sis/session';
import { loadPublishedCalendars } from '../src/timetable/publishedCalendars';
import { loadSyllabus, parseSyllabus } from '../src/timetable/syllabus';
import { parseTermCalendar } from '../src/timetable/termCalendar';
import type { PageCheck, Reader } from './types';

export const timetableReaders: Record<string, Reader> = {
  calendar: file => parseTermCalendar(file.body),
  syllabus: file => parseSyllabus(parseSisPage(file.text)),
};

export const timetableChecks: Record<string, PageCheck> = {
  async syllabus(session, termId) {
    const [unit] = await loadUnits(session, termId);
    const offerings = unit ? (await loadOfferings(session, termId, unit)).items : [];
    const [syllabusKey] = offerings.flatMap(offering => offering.syllabusKey ?? []);
    return syllabusKey ? Number((await loadSyllabus(session, termId, syllabusKey)).isPublished) : 0;
  },

  async calendar({ settings }) {
    const { calendars } = await loadPublishedCalendars({ settings, logFailure: () => undefined });
    return calendars.length;
  },
};
