import { HOUR_MS } from '@nextbell/contract';
import { expect } from 'vitest';
import { test } from '../../../../test/support/backendTest';
import { createLibraryPhone } from '../../../../test/support/libraryPhone';
import { freshmanLogin } from '../../../../test/support/logins';
import { parseTaipeiTime } from '../../../../test/support/time';
import { bookRoom, cancelBooking, extendBooking } from './bookingActions';
import { bookingsQuery } from './queries';

const start = parseTaipeiTime('2026-10-21 10:00');
const REQUEST = { roomId: 13, groupId: 1, start, end: start + HOUR_MS };
const BOOKING = { ...REQUEST, id: 5001 };

test('two concurrent calls send one booking', async ({ backend }) => {
  const { runtime } = await createLibraryPhone(backend);

  const refusals = await Promise.all([bookRoom(runtime, REQUEST), bookRoom(runtime, REQUEST)]);

  expect(refusals).toEqual([null, null]);
  expect(await backend.school.countRequests(':reserveEquipmentCir')).toBe(1);
});

test.for([
  ['lost', null, 1],
  ['ignored', { reason: '' }, 0],
])(
  'the list decides the result of a %s write',
  async ([writeFault, refusal, count], { backend }) => {
    const { runtime } = await createLibraryPhone(backend);
    await backend.school.sendCommand('library', { writeFault });

    expect(await bookRoom(runtime, REQUEST)).toEqual(refusal);
    expect(runtime.records.get(bookingsQuery.record)).toHaveLength(count);
  },
);

test('a time that someone else took first is refused with the reason', async ({ backend }) => {
  const { runtime } = await createLibraryPhone(backend);
  await backend.school.sendCommand('library-booking', {
    ...REQUEST,
    studentId: freshmanLogin.studentId,
  });

  expect(await bookRoom(runtime, REQUEST)).toEqual({ reason: '此時段已被預約' });
});

test('extending needs the name of its operation', async ({ backend }) => {
  const { runtime } = await createLibraryPhone(backend);
  backend.settings.BOOKING_EXTEND_OPERATION = undefined;

  await expect(extendBooking(runtime, BOOKING, BOOKING.end + HOUR_MS)).rejects.toMatchObject({
    code: 'not-configured',
  });
});

test.for([
  ['bookRoom', runtime => bookRoom(runtime, REQUEST)],
  ['extendBooking', runtime => extendBooking(runtime, BOOKING, BOOKING.end + HOUR_MS)],
  ['cancelBooking', runtime => cancelBooking(runtime, BOOKING)],
])('%s fails offline', async ([, write], { backend }) => {
  const { phone, runtime } = await createLibraryPhone(backend);
  await bookingsQuery.fetch(runtime);
  phone.device.network.isConnected = false;

  await expect(write(runtime)).rejects.toMatchObject({ code: 'offline' });
});
