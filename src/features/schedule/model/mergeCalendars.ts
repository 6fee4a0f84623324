import type { AcademicCalendar, CalendarEvent, CampusData } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';

/** The kinds that a published calendar lists completely. */
const PUBLISHED_KINDS: CalendarEvent['kind'][] = ['holiday', 'makeupDay'];

/** For each term that `published` covers, its dates and holidays replace the bundled ones. */
export function mergeCalendars(
  { calendar: bundled, getOfficialTermId }: Pick<CampusData, 'calendar' | 'getOfficialTermId'>,
  published: AcademicCalendar,
): AcademicCalendar {
  const publishedTermIds = new Set(published.terms.map(term => term.id));
  const getEventKey = ({ kind, startDate, title }: CalendarEvent): string =>
    `${getOfficialTermId(startDate)}/${kind}/${title.zh}`;
  const publishedEventKeys = new Set(published.events.map(getEventKey));

  function isReplaced(event: CalendarEvent): boolean {
    return PUBLISHED_KINDS.includes(event.kind)
      ? publishedTermIds.has(getOfficialTermId(event.startDate))
      : publishedEventKeys.has(getEventKey(event));
  }

  return {
    terms: uniqBy([...published.terms, ...bundled.terms], term => term.id).sort((first, second) =>
      first.startDate < second.startDate ? -1 : 1,
    ),
    events: [...published.events, ...bundled.events.filter(event => !isReplaced(event))],
  };
}
