import {
  areOverlapping,
  getWeekday,
  HOUR_MS,
  toClockTime,
  toInstant,
  toSchoolDate,
  type Interval,
} from '@nextbell/contract';
import { defineStateSlice, getNow, type SchoolState } from '../state';

// All rooms and bookings are fictional.

export const EXTEND_OPERATION = 'extendEquipmentCir';
const MAX_DURATION_MS = 4 * HOUR_MS;

const GROUPS = [
  { equipmentGroup: { id: 1, name: '討論室' }, ebPolicy: { __typename: 'EbPolicy' } },
  { equipmentGroup: { id: 2, name: '研究小間' }, ebPolicy: null },
];

/** `busyHours` are other readers' bookings on a Tuesday; they shift with the weekday. */
const ROOMS = [
  {
    id: 11,
    groupId: 1,
    name: '討論室 A',
    busyHours: [
      [9, 11],
      [14, 16],
    ],
  },
  {
    id: 12,
    groupId: 1,
    name: '討論室 B',
    busyHours: [
      [12, 15],
      [18, 19.5],
    ],
  },
  { id: 13, groupId: 1, name: '討論室 C', busyHours: [[15.5, 17]] },
  { id: 21, groupId: 2, name: '研究小間', busyHours: [] },
];

interface MockBooking extends Interval {
  id: number;
  roomId: number;
  studentId: string;
}

export interface OperationRequest {
  state: SchoolState;
  studentId: string;
  variables: Record<string, string | number | undefined>;
}

export const getBookingStore = defineStateSlice(() => ({
  nextId: 5001,
  bookings: [] as MockBooking[],
}));

function formatPeriod({ start, end }: Interval): { startDate: string; endDate: string } {
  const formatTime = (instant: number): string =>
    `${toSchoolDate(instant).replaceAll('-', '/')} ${toClockTime(instant)}`;
  return { startDate: formatTime(start), endDate: formatTime(end) };
}

function parseTime(value: unknown): number {
  const [date = '', time] = String(value).split(' ');
  return toInstant(date.replaceAll('/', '-'), time);
}

function listBusyIntervals(state: SchoolState, roomId: number, instant: number): Interval[] {
  const date = toSchoolDate(instant);
  const origin = toInstant(date) + ((getWeekday(date) + 1) % 3) * 0.5 * HOUR_MS;
  const standingBookings = (ROOMS.find(({ id }) => id === roomId)?.busyHours ?? []).map(
    ([startHour = 0, endHour = 0]) => ({
      start: origin + startHour * HOUR_MS,
      end: origin + endHour * HOUR_MS,
    }),
  );
  const studentBookings = getBookingStore(state).bookings.filter(
    booking => booking.roomId === roomId && toSchoolDate(booking.start) === date,
  );
  return [...standingBookings, ...studentBookings];
}

/** `replaced` is the booking that `interval` extends, if any. */
function findRefusal(
  state: SchoolState,
  roomId: number,
  interval: Interval,
  replaced?: Interval,
): string | null {
  if (interval.end <= getNow(state)) return '不可預約過去的時段';
  if (interval.end - interval.start > MAX_DURATION_MS) return '超過單次可預約時數';
  const isTaken = listBusyIntervals(state, roomId, interval.start).some(
    busy => busy !== replaced && areOverlapping(busy, interval),
  );
  return isTaken ? '此時段已被預約' : null;
}

function findOwnBooking({
  state,
  studentId,
  variables,
}: OperationRequest): MockBooking | undefined {
  return getBookingStore(state).bookings.find(
    booking => booking.id === variables.eccId && booking.studentId === studentId,
  );
}

export const QUERIES: Record<string, (request: OperationRequest) => object> = {
  getEquipmentGroupInfo: () => ({ eqgroupitemlist: GROUPS }),

  getEquipmentInfoList: ({ variables }) => ({
    eqgroupitemlist: ROOMS.filter(room => room.groupId === variables.groupId).map(
      ({ id, name }) => ({ equipment: { id, name } }),
    ),
  }),

  getReserveEquipmentList: ({ state, variables }) => ({
    eqgroupitemlist: ROOMS.filter(room => room.groupId === variables.groupId).flatMap(({ id }) =>
      listBusyIntervals(state, id, parseTime(variables.startdate)).map(interval => ({
        equipmentCir: { equipmentId: id, ...formatPeriod(interval) },
      })),
    ),
  }),

  getDayReservedByReader: () => ({
    success: true,
    data: JSON.stringify({
      canReserveMinUnit: '1.0',
      canReserveMaxUnit: '4.0',
      openTime: '08:30',
      closeTime: '20:30',
    }),
  }),

  getEquipmentByReader({ state, studentId, variables }) {
    const eqgroupitemlist = getBookingStore(state)
      .bookings.filter(booking => booking.studentId === studentId && booking.end > getNow(state))
      .filter(({ start }) => variables.status === (start <= getNow(state) ? 'Borrow' : 'Reserve'))
      .map(booking => ({
        equipment: {
          id: booking.roomId,
          name: ROOMS.find(({ id }) => id === booking.roomId)?.name,
        },
        equipmentCirContent: { id: booking.id, ...formatPeriod(booking) },
      }));
    return { success: eqgroupitemlist.length > 0, eqgroupitemlist };
  },
};

/** Each returns the reason for a refusal, or null. */
export const MUTATIONS: Record<string, (request: OperationRequest) => string | null> = {
  reserveEquipmentCir({ state, studentId, variables }) {
    const roomId = Number(variables.equipId);
    const interval = { start: parseTime(variables.starttime), end: parseTime(variables.endtime) };
    const refusal = findRefusal(state, roomId, interval);
    const store = getBookingStore(state);
    if (!refusal) store.bookings.push({ ...interval, id: store.nextId++, roomId, studentId });
    return refusal;
  },

  [EXTEND_OPERATION](request) {
    const booking = findOwnBooking(request);
    if (!booking) return '查無預約';
    const extended = { start: booking.start, end: parseTime(request.variables.endtime) };
    const refusal = findRefusal(request.state, booking.roomId, extended, booking);
    if (!refusal) booking.end = extended.end;
    return refusal;
  },

  cancelEquipmentCir(request) {
    const booking = findOwnBooking(request);
    const store = getBookingStore(request.state);
    store.bookings = store.bookings.filter(other => other !== booking);
    return booking ? null : '查無預約';
  },
};
