import { HOUR_MS } from '@nextbell/contract';
import { createLibraryInput } from './calls';
import { thirdYearLogin } from './logins';
import { parseTaipeiTime } from './time';

export const LEAVE_APPLICATION = {
  date: '2026-10-21',
  periods: [6, 7],
  kindLabel: '病假',
  officialGround: '',
  reason: '看診',
  attachment: null,
};
const BOOKING_START = parseTaipeiTime('2026-10-21 10:00');
const BOOKING_REQUEST = {
  roomId: 13,
  groupId: 1,
  start: BOOKING_START,
  end: BOOKING_START + HOUR_MS,
};
const FIRST_BOOKING_ID = 5001;

async function prepareCatalogWrite(send, getInput) {
  const session = await createLibraryInput(send, 'catalog');
  const readState = () => send('getLibraryAccount', session);
  return { input: { ...session, input: getInput(await readState()) }, readState };
}

async function prepareBookingWrite(send, input) {
  const session = await createLibraryInput(send, 'booking');
  if (input.bookingId) await send('bookRoom', { ...session, input: BOOKING_REQUEST });
  return { input: { ...session, input }, readState: () => send('listBookings', session) };
}

/** For each write call: a valid `input`, and `readState`, whose result the write changes. */
export const writeScenarios = {
  applyForLeave: send => ({ input: LEAVE_APPLICATION, readState: () => send('listLeave') }),
  withdrawLeave: async send => ({
    input: { id: (await send('applyForLeave', LEAVE_APPLICATION)).requestId },
    readState: () => send('listLeave'),
  }),
  renewLoans: send => prepareCatalogWrite(send, ({ loans }) => ({ loans: loans.slice(0, 1) })),
  placeHold: send =>
    prepareCatalogWrite(send, () => ({ bookId: '1002', title: '圖解演算法', barcode: 'C10021' })),
  cancelHold: send => prepareCatalogWrite(send, ({ holds }) => ({ holdId: holds.at(-1).id })),
  bookRoom: send => prepareBookingWrite(send, BOOKING_REQUEST),
  extendBooking: send =>
    prepareBookingWrite(send, { bookingId: FIRST_BOOKING_ID, end: BOOKING_REQUEST.end + HOUR_MS }),
  cancelBooking: send => prepareBookingWrite(send, { bookingId: FIRST_BOOKING_ID }),
  changeLibraryPassword: async send => ({
    ...(await prepareCatalogWrite(send, () => ({
      currentPassword: thirdYearLogin.libraryPassword,
      newPassword: 'another-password',
    }))),
    readState: () =>
      createLibraryInput(send, 'catalog').then(
        () => 'accepted',
        () => 'rejected',
      ),
  }),
};
