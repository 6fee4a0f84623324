import type { ClockTime } from '../schoolTime';
import type { LocalizedText } from '../text';

type TimeRange = readonly [open: ClockTime, close: ClockTime];

export interface WeeklyHours {
  weekday: TimeRange;
  /** Null if closed. */
  weekend: TimeRange | null;
}

interface LibraryBranch {
  /** The id of a campus building. Null if unknown. */
  buildingId: string | null;
  termHours: WeeklyHours;
  /** Null if announced each year, as winter hours are. */
  summerHours: WeeklyHours | null;
  hasReturnMachine: boolean;
  /** Rooms that cannot be booked online. */
  deskRooms: { name: LocalizedText; minGroupSize: number; maxHours: number; hours: WeeklyHours }[];
}

export interface BookingRules {
  campusId: 'A' | 'B';
  minGroupSize: number;
  minHours: number;
  maxHours: number;
  maxDaysAhead: number;
  /** A booking ends at least this long before the library closes. */
  closingMarginMinutes: number;
  /** A booking is forfeited this long after its start. */
  checkInMinutes: number;
}

export interface LibraryData {
  catalogUrl: string;
  branches: Record<'A' | 'B', LibraryBranch>;
  bookingRules: BookingRules;
}

export const libraryData: LibraryData = {
  catalogUrl: 'http://lib.utaipei.edu.tw/webpac/webpacIndex.jsp',
  branches: {
    A: {
      buildingId: 'L',
      termHours: { weekday: ['08:30', '21:30'], weekend: ['10:00', '17:00'] },
      summerHours: { weekday: ['09:00', '17:00'], weekend: null },
      hasReturnMachine: true,
      deskRooms: [],
    },
    B: {
      buildingId: null,
      termHours: { weekday: ['09:00', '20:30'], weekend: ['10:00', '15:00'] },
      summerHours: null,
      hasReturnMachine: false,
      deskRooms: [
        {
          name: { zh: '討論室', en: 'Discussion room' },
          minGroupSize: 3,
          maxHours: 4,
          hours: { weekday: ['08:30', '20:30'], weekend: ['10:00', '16:00'] },
        },
        {
          name: { zh: '團體視聽室', en: 'Group screening room' },
          minGroupSize: 10,
          maxHours: 4,
          hours: { weekday: ['08:30', '20:30'], weekend: null },
        },
      ],
    },
  },
  bookingRules: {
    campusId: 'A',
    minGroupSize: 3,
    minHours: 1,
    maxHours: 4,
    maxDaysAhead: 14,
    closingMarginMinutes: 60,
    checkInMinutes: 15,
  },
};
