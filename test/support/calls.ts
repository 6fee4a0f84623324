import { DOCUMENT_KINDS } from '@nextbell/contract/documents';
import { handlers } from '../../functions/src/handlers';
import { thirdYearLogin } from './logins';

/** Outlasts the development settings' `MAX_CACHE_TTL_MS`. */
export const CACHE_EXPIRY_MS = 5;

const calls = handlers.map(handler => handler.call);
const callsByName = Object.fromEntries(calls.map(call => [call.name, call]));

export const readCalls = calls.filter(call => !call.isWrite && call.endpoint !== 'auth');
export const writeCalls = calls.filter(call => call.isWrite);

/** Each call's schema keeps the fields that it needs. */
const COMMON_INPUT = {
  termId: '115-1',
  termIds: ['114-2', '115-1'],
  date: '2026-10-20',
  today: '2026-10-20',
  startDate: '2026-09-01',
  endDate: '2026-12-31',
  from: Date.parse('2026-10-20T12:00:00+08:00'),
  department: '資訊科學系',
  unitId: '9100',
  campusId: 'B',
  kind: 'room',
  firstYear: 114,
  closedTermIds: [],
  source: { kind: 'unit', id: '9100' },
  text: '程式',
  field: 'any',
  pageNumber: 1,
  bookId: '1001',
  isbns: ['9789860000016'],
  syllabusKey: null,
};

export async function createLibraryInput(send, system) {
  const { studentId, libraryPassword } = thirdYearLogin;
  const credentials = { studentId, password: libraryPassword };
  const { sealedSession } = await send('logInToLibrary', { system, credentials });
  return { sealedSession, input: COMMON_INPUT };
}

async function createCourseInput(send) {
  const [{ id, name }] = (await send('getTimetable')).courses;
  return { courseId: id, courseIds: [id], terms: [{ termId: '115-1', names: [name] }] };
}

/** For the calls whose input comes from another call. */
const inputFactories = {
  findCatalogEntries: createCourseInput,
  getArticle: async send => ({ url: (await send('listNews')).posts[0].url }),
  getClassTimetable: async send => ({ classId: (await send('listClasses'))[0].id }),
  getCourseListings: createCourseInput,
  getDocument: () => ({ kind: DOCUMENT_KINDS[0] }),
  getLibraryAccount: send => createLibraryInput(send, 'catalog'),
  getLoanHistory: send => createLibraryInput(send, 'catalog'),
  getLookupTimetable: async send => ({ id: (await send('listLookupEntries'))[0].id }),
  getSyllabus: createCourseInput,
  listBookings: send => createLibraryInput(send, 'booking'),
  listStudyRooms: send => createLibraryInput(send, 'booking'),
};

/** Signs in, and returns a function that sends a call by its name. */
export async function createCallSender(backend) {
  const identity = await backend.signIn(thirdYearLogin);
  return (name, input) => backend.call(callsByName[name], { ...COMMON_INPUT, ...input }, identity);
}

/** Signs in, and returns a function that sends `call` with a valid input. */
export async function prepareCall(backend, call) {
  const send = await createCallSender(backend);
  const input = await inputFactories[call.name]?.(send);
  return () => send(call.name, input);
}
