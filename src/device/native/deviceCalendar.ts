import NativeDeviceCalendar from '@nextbell/device-calendar';
import { Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';
import type { DeviceCalendar } from '../sharing';

export const deviceCalendar: DeviceCalendar = {
  async openCalendar(name) {
    // Write-only access is not enough: updating an earlier export means reading it.
    const statusByPermission = await requestMultiple(
      Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.CALENDARS]
        : [PERMISSIONS.ANDROID.READ_CALENDAR, PERMISSIONS.ANDROID.WRITE_CALENDAR],
    );
    const isGranted = Object.values(statusByPermission).every(status => status === RESULTS.GRANTED);
    return isGranted ? NativeDeviceCalendar.openCalendar(name) : null;
  },

  listEvents: (calendarId, { start, end }) =>
    NativeDeviceCalendar.listEvents(calendarId, start, end),

  applyChanges(calendarId, events, deletedIds) {
    const inputs = events.map(event => ({ ...event, eventId: event.eventId ?? '' }));
    return NativeDeviceCalendar.applyChanges(calendarId, inputs, deletedIds);
  },
};
