import type { CampusData } from '@nextbell/contract';
import { campusData } from '@nextbell/contract/campus/data';
import { SCHOOL_URL } from '../environment';
import { devCampusLifeData } from './campusLife';
import { devLibraryData } from './library';
import { devPlacesData } from './places';
import { devRecordsData } from './records';

const WEEKDAYS = [1, 2, 3, 4, 5];
const PLACEHOLDER_URL = `${SCHOOL_URL}/pages`;

/** The shipped data with fictional values for unknown facts, and links that stay on loopback. */
export const devCampusData: CampusData = {
  ...campusData,
  links: {
    website: `${PLACEHOLDER_URL}/website`,
    sis: `${SCHOOL_URL}/utaipei/index_main.html`,
    calendar: `${PLACEHOLDER_URL}/calendar`,
    closures: `${PLACEHOLDER_URL}/closures`,
  },
  calendar: {
    ...campusData.calendar,
    events: [
      ...campusData.calendar.events,
      {
        kind: 'cancelled',
        startDate: '2026-09-24',
        endDate: '2026-09-24',
        title: { zh: '範例颱風停課', en: 'Typhoon Example' },
      },
    ],
  },
  library: devLibraryData,
  records: devRecordsData,
  places: devPlacesData,
  campusLife: devCampusLifeData,
  shuttle: {
    signUpUrl: `${PLACEHOLDER_URL}/shuttle`,
    routes: [
      {
        from: 'A',
        to: 'B',
        weekdays: WEEKDAYS,
        departures: ['07:20', '10:20', '12:15', '15:15', '17:20'],
      },
      { from: 'B', to: 'A', weekdays: WEEKDAYS, departures: ['08:20', '12:15', '14:15', '17:20'] },
    ],
  },
};
