import type { DeviceCalendar, DeviceCalendarEvent } from '@/device/sharing';

export type StoredCalendarEvent = DeviceCalendarEvent & { eventId: string };

/** A device calendar that keeps its events in `store.events`. */
export function createMemoryCalendar(store: { events: StoredCalendarEvent[] }): DeviceCalendar {
  return {
    openCalendar: name => Promise.resolve(name),

    listEvents(_calendarId, { start, end }) {
      const events = store.events.filter(event => start <= event.start && event.start <= end);
      return Promise.resolve(events.map(({ eventId, url }) => ({ id: eventId, url })));
    },

    applyChanges(_calendarId, events, deletedIds) {
      const replacedIds = new Set([...deletedIds, ...events.map(event => event.eventId)]);
      store.events = [
        ...store.events.filter(event => !replacedIds.has(event.eventId)),
        ...events.map(event => ({ ...event, eventId: event.eventId ?? crypto.randomUUID() })),
      ];
      return Promise.resolve();
    },
  };
}
