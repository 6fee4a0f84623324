import type { AcademicCalendar, CalendarEvent, CampusData } from '@nextbell/contract';
import { uniqueBy } from '@/shared/collections';

/** The kinds that a published calendar lists completely. */
const PUBLISHED_KINDS: CalendarEvent['kind'][] = ['holiday', 'makeupDay'];

/** For each term that `published` covers, its dates and holidays replace the bundled ones. */
export function mergeCalendars(
  { calendar: bundled, getOfficialTermId }: CampusData,
  published: AcademicCalendar,
): AcademicCalendar {
  const publishedTermIds = new Set(published.terms.map(term => term.id));
  const retainedEvents = bundled.events.filter(
    ({ kind, startDate }) =>
      !PUBLISHED_KINDS.includes(kind) || !publishedTermIds.has(getOfficialTermId(startDate)),
  );
  return {
    terms: uniqueBy([...published.terms, ...bundled.terms], term => term.id).sort(
      (first, second) => (first.startDate < second.startDate ? -1 : 1),
    ),
    events: uniqueBy(
      [...published.events, ...retainedEvents],
      ({ kind, startDate, title }) => `${kind}/${startDate}/${title.zh}`,
    ),
  };
}
