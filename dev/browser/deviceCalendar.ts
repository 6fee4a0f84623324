import type { DeviceCalendar } from '@/device/sharing';
import { createMemoryCalendar, type StoredCalendarEvent } from '../../test/support/memoryCalendar';
import { getScene } from './scene';

const STORAGE_KEY = 'dev.calendar';

const storedCalendar = createMemoryCalendar({
  get events(): StoredCalendarEvent[] {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as StoredCalendarEvent[];
  },
  set events(events) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(events));
  },
});

export const deviceCalendar: DeviceCalendar = {
  ...storedCalendar,
  openCalendar: name =>
    getScene('permission') === 'denied' ? Promise.resolve(null) : storedCalendar.openCalendar(name),
};
