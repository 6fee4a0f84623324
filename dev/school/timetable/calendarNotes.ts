import {
  addDays,
  type CalendarEvent,
  type DateRange,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';
import { calendar, getOfficialTermId } from '@nextbell/contract/campus/calendar';

export type MockNote = [date: SchoolDate, text: string];

/** Fictional, and absent from the bundled calendar. */
const UNBUNDLED_TERM: Term = {
  id: '116-1',
  startDate: '2027-09-06',
  endDate: '2028-01-09',
  weekCount: 18,
  midterms: { startDate: '2027-10-25', endDate: '2027-10-29' },
  finals: { startDate: '2027-12-20', endDate: '2027-12-24' },
  flexibleWeeks: [17, 18],
};

export const MOCK_TERMS = [...calendar.terms, UNBUNDLED_TERM];

/** Days after the first class. */
const RECURRING_NOTES: [dayOffset: number, text: string][] = [
  [1, '【秘】行政會議'],
  [7, '【學】學輔中心個別諮商開始'],
  [10, '【體】教練會議'],
  [29, '【秘】行政會議'],
  [39, '【教】學期1/3退費基準日'],
  [43, '【秘】校務會議'],
  [57, '【秘】行政會議'],
  [81, '【教】學期2/3退費基準日'],
  [95, '【體】體育表演會'],
  [102, '【學】學輔中心個別諮商結束'],
  [113, '【秘】校務會議'],
];

function createRangeNote({ startDate, endDate }: DateRange, text: string): MockNote {
  const formatDay = (date: SchoolDate): string =>
    `${Number(date.slice(5, 7))}月${Number(date.slice(8))}日`;
  const range = startDate === endDate ? '' : `${formatDay(startDate)}–${formatDay(endDate)}`;
  return [startDate, `【教】${range}${text}`];
}

function describeEvent(event: CalendarEvent): string {
  if (event.kind !== 'holiday') return event.title.zh;
  return event.isNational
    ? `${event.title.zh}(放假)`
    : `彈性放假(補${event.title.zh.replace('補假', '')})`;
}

export function formatTermName(termId: string): string {
  return `${termId.replace('-', '學年度第')}學期`;
}

/** The bundled dates in the school's wording, with fictional meetings and activities. */
export function listCalendarNotes(term: Term): MockNote[] {
  const termName = formatTermName(term.id);
  const examRemark = '，若教師另訂其他日期者，從其規定。';
  const flexibleRange = {
    startDate: addDays(term.endDate, -13),
    endDate: addDays(term.endDate, -2),
  };
  const events = calendar.events
    .filter(event => getOfficialTermId(event.startDate) === term.id)
    // The school's PDFs list no other deadline.
    .filter(event => event.kind === 'holiday' || event.title.zh.includes('休退學'));
  return [
    [term.startDate, `【教】${termName}開學日(開始上課)；註冊日`],
    ...(term.midterms ? [createRangeNote(term.midterms, `${termName}期中考${examRemark}`)] : []),
    ...(term.finals ? [createRangeNote(term.finals, `${termName}期末考試${examRemark}`)] : []),
    createRangeNote(flexibleRange, '教師彈性補充教學'),
    [addDays(term.endDate, 1), `【教】${term.id.endsWith('1') ? '寒' : '暑'}假開始`],
    ...events.map(event => createRangeNote(event, describeEvent(event))),
    ...RECURRING_NOTES.map(([offset, text]): MockNote => [addDays(term.startDate, offset), text]),
  ];
}
