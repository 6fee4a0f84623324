import { SCHOOL_URL } from '../environment';
import logins from '../logins.json';
import { createSchoolControl } from '../school/control';

export interface Scene {
  label: string;
  /** Query parameters that the app is reloaded with. */
  params?: Record<string, string>;
  /** Advances the clock far enough for the cached timetable to be refreshed. */
  makesCacheStale?: boolean;
  prepare?: () => Promise<unknown>;
}

const school = createSchoolControl(SCHOOL_URL);

function createTimeScene(label: string, dateTime: string, prepare?: Scene['prepare']): Scene {
  return { label, params: { now: `${dateTime}+08:00` }, prepare };
}

function createSchoolScene(label: string, prepare: Scene['prepare']): Scene {
  return { label, prepare, makesCacheStale: true };
}

function announceClosure(dateTime: string, sentence: string): Promise<unknown> {
  return school.sendCommand('feeds', {
    closureAlerts: [{ announcedAt: Date.parse(`${dateTime}+08:00`), sentence }],
  });
}

export const sceneGroups: Record<string, Scene[]> = {
  'Time of day': [
    createTimeScene('Early morning', '2026-10-20T07:00'),
    createTimeScene('Before class', '2026-10-20T09:45'),
    createTimeScene('In class', '2026-10-20T10:40'),
    createTimeScene('Break', '2026-10-20T15:03'),
    createTimeScene('Last class ending', '2026-10-20T16:48'),
    createTimeScene('Evening', '2026-10-20T19:30'),
  ],
  Day: [
    createTimeScene('Saturday', '2026-10-17T10:20'),
    createTimeScene('Holiday', '2026-10-26T10:00'),
    createTimeScene('Exam week', '2026-10-27T07:30'),
    createTimeScene('Flexible week', '2026-12-29T09:00'),
    createTimeScene('Vacation', '2027-02-01T10:00'),
    createTimeScene('Typhoon', '2026-10-01T07:30', () =>
      announceClosure('2026-09-30T20:00', '臺北市:明天停止上班、停止上課。'),
    ),
    createTimeScene('Afternoon closure', '2026-10-06T10:40', () =>
      announceClosure('2026-10-06T10:30', '臺北市:今天下午停止上班、停止上課。'),
    ),
  ],
  School: [
    createSchoolScene('Normal', () => school.reset()),
    createSchoolScene('School down', () =>
      school.configure({ fault: 'down', faultPath: '/utaipei/' }),
    ),
    createSchoolScene('Busy', () => school.configure({ fault: 'busy', faultPath: '/utaipei/' })),
    createSchoolScene('Slow', () => school.configure({ latencyMs: 2000 })),
    createSchoolScene('Session expired', () => school.expireSessions()),
    createSchoolScene('Password changed', async () => {
      await school.configure({
        passwordOverrides: Object.fromEntries(logins.map(login => [login.studentId, 'changed'])),
      });
      await school.expireSessions();
    }),
    createSchoolScene('Timetable unreadable', () =>
      school.configure({ fault: 'garbage', faultPath: 'ag222' }),
    ),
    createSchoolScene('Stale feeds', () => school.sendCommand('feeds', { lagMs: 20 * 60_000 })),
  ],
  Phone: [
    { label: 'Permission granted', params: { permission: 'granted' } },
    { label: 'Permission denied', params: { permission: 'denied' } },
    { label: 'No exact alarms', params: { permission: 'inexact' } },
    { label: 'Fictional campus data', params: { campusData: 'dev' } },
    { label: 'Shipped campus data', params: { campusData: 'shipped' } },
  ],
};
