import type { SchoolDate } from '../schoolTime';
import type { AcademicCalendar, CalendarEvent, Term } from './types';

type EventRow = [zh: string, en: string, startDate: SchoolDate, endDate?: SchoolDate];

const TERMS: Term[] = [
  {
    id: '114-1',
    startDate: '2025-09-08',
    endDate: '2026-01-11',
    midterms: { startDate: '2025-10-27', endDate: '2025-10-31' },
    finals: { startDate: '2025-12-22', endDate: '2025-12-26' },
  },
  {
    id: '114-2',
    startDate: '2026-02-23',
    endDate: '2026-06-28',
    midterms: { startDate: '2026-04-13', endDate: '2026-04-17' },
    finals: { startDate: '2026-06-08', endDate: '2026-06-12' },
  },
  {
    id: '115-1',
    startDate: '2026-09-07',
    endDate: '2027-01-10',
    midterms: { startDate: '2026-10-27', endDate: '2026-11-02' },
    finals: { startDate: '2026-12-21', endDate: '2026-12-24' },
  },
  {
    id: '115-2',
    startDate: '2027-02-22',
    endDate: '2027-06-27',
    midterms: { startDate: '2027-04-12', endDate: '2027-04-16' },
    finals: { startDate: '2027-06-07', endDate: '2027-06-11' },
  },
].map(term => ({ ...term, weekCount: 18, flexibleWeeks: [17, 18] }));

const NATIONAL_HOLIDAYS: EventRow[] = [
  ['中秋節', 'Mid-Autumn Festival', '2025-10-06'],
  ['國慶日', 'National Day', '2025-10-10'],
  ['開國紀念日', 'New Year’s Day', '2026-01-01'],
  ['春節', 'Lunar New Year', '2026-02-16', '2026-02-19'],
  ['和平紀念日', 'Peace Memorial Day', '2026-02-27', '2026-02-28'],
  ['兒童節及清明節', 'Children’s Day and Tomb Sweeping Day', '2026-04-03', '2026-04-06'],
  ['端午節', 'Dragon Boat Festival', '2026-06-19'],
  ['中秋節', 'Mid-Autumn Festival', '2026-09-25'],
  ['教師節', 'Teachers’ Day', '2026-09-28'],
  ['國慶日', 'National Day', '2026-10-09', '2026-10-10'],
  ['臺灣光復節', 'Retrocession Day', '2026-10-25', '2026-10-26'],
  ['行憲紀念日', 'Constitution Day', '2026-12-25'],
  ['開國紀念日', 'New Year’s Day', '2027-01-01'],
  ['春節', 'Lunar New Year', '2027-02-04', '2027-02-10'],
  ['和平紀念日', 'Peace Memorial Day', '2027-02-28', '2027-03-01'],
  ['兒童節及清明節', 'Children’s Day and Tomb Sweeping Day', '2027-04-04', '2027-04-06'],
  ['勞動節', 'Labour Day', '2027-04-30', '2027-05-01'],
  ['端午節', 'Dragon Boat Festival', '2027-06-09'],
];

const SCHOOL_HOLIDAYS: EventRow[] = [
  ['校慶補假', 'University anniversary day off', '2025-11-24'],
  ['畢業典禮補假', 'Commencement day off', '2026-04-02'],
  ['校慶補假', 'University anniversary day off', '2026-11-30'],
  ['畢業典禮補假', 'Commencement day off', '2027-04-02'],
];

const DEADLINES: EventRow[] = [
  ['學雜費繳費截止', 'Tuition due', '2026-09-07'],
  ['就學貸款申請截止', 'Student loan applications close', '2026-09-23'],
  ['學分費繳費截止', 'Credit fees due', '2026-10-16'],
  ['交換學生申請截止（17:00）', 'Exchange applications close at 17:00', '2026-10-30'],
  ['休退學申請截止', 'Last day to suspend or end studies', '2026-12-18'],
  ['休退學申請截止', 'Last day to suspend or end studies', '2027-06-04'],
];

function toEventFields([zh, en, startDate, endDate = startDate]: EventRow): Omit<
  CalendarEvent,
  'kind'
> {
  return { title: { zh, en }, startDate, endDate };
}

function toHoliday(row: EventRow, isNational: boolean): CalendarEvent {
  return { ...toEventFields(row), kind: 'holiday', isNational };
}

export const calendar: AcademicCalendar = {
  terms: TERMS,
  events: [
    ...NATIONAL_HOLIDAYS.map(row => toHoliday(row, true)),
    ...SCHOOL_HOLIDAYS.map(row => toHoliday(row, false)),
    ...DEADLINES.map((row): CalendarEvent => ({ ...toEventFields(row), kind: 'deadline' })),
  ],
};

export const ROC_YEAR_OFFSET = 1911;

/** Term 1 officially runs from August to January, and term 2 from February to July. */
export function getOfficialTermId(date: SchoolDate): string {
  const rocYear = Number(date.slice(0, 4)) - ROC_YEAR_OFFSET;
  const month = Number(date.slice(5, 7));
  if (month >= 8) return `${rocYear}-1`;
  return `${rocYear - 1}-${month === 1 ? 1 : 2}`;
}
