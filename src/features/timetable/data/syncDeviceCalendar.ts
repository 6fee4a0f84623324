import { addDays, toDayInterval, type Term } from '@nextbell/contract';
import type { DeviceCalendar, DeviceCalendarEvent } from '@/device/sharing';
import { buildPath } from '@/shared/navigation/link';
import { CALENDAR_NAME, type ExportEvent } from '../model/exportEvents';

/** An exam or a moved class can lie outside its term. */
const SEARCH_MARGIN_DAYS = 365;

/**
 * Makes the term's events in the device calendar equal to `events`. Other terms' events, and those
 * that the student added there, are not touched.
 */
export async function syncDeviceCalendar(
  deviceCalendar: DeviceCalendar,
  term: Term,
  events: ExportEvent[],
): Promise<'synced' | 'denied'> {
  const calendarId = await deviceCalendar.openCalendar(CALENDAR_NAME);
  if (calendarId === null) return 'denied';

  const urlPrefix = `nextbell://${buildPath({ id: 'timetable', params: { term: term.id } })}&event=`;
  const window = toDayInterval(
    addDays(term.startDate, -SEARCH_MARGIN_DAYS),
    addDays(term.endDate, SEARCH_MARGIN_DAYS),
  );
  const storedEvents = (await deviceCalendar.listEvents(calendarId, window)).filter(({ url }) =>
    url.startsWith(urlPrefix),
  );
  const storedIdByUrl = new Map(storedEvents.map(({ id, url }) => [url, id]));

  const savedEvents = events.map(
    ({ id, title, location, notes, start, end }): DeviceCalendarEvent => {
      const url = urlPrefix + encodeURIComponent(id);
      return { eventId: storedIdByUrl.get(url), url, title, location, notes, start, end };
    },
  );
  const retainedIds = new Set(savedEvents.map(event => event.eventId));
  const deletedIds = storedEvents.map(({ id }) => id).filter(id => !retainedIds.has(id));
  await deviceCalendar.applyChanges(calendarId, savedEvents, deletedIds);
  return 'synced';
}
