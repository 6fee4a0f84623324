import {
  changeLibraryPasswordCall,
  getLibraryAccountCall,
} from '@nextbell/contract/libraryAccount';
import { lookUpIsbnsCall, searchCatalogCall } from '@nextbell/contract/libraryCatalog';
import { logInToLibraryCall } from '@nextbell/contract/librarySession';
import { afterEach, expect, vi } from 'vitest';
import { test } from '../../../test/support/backendTest';
import { edgeCaseLogin, freshmanLogin, thirdYearLogin } from '../../../test/support/logins';
import { deriveUid } from '../auth/sealing';

const getIdentity = (backend, login) => ({ uid: deriveUid(backend.settings, login.studentId) });

function logIn(backend, login, { system = 'catalog', caller = login } = {}) {
  const credentials = { studentId: login.studentId, password: login.libraryPassword };
  return backend.call(logInToLibraryCall, { system, credentials }, getIdentity(backend, caller));
}

async function fetchAccount(backend, login, caller = login) {
  const { sealedSession } = await logIn(backend, login);
  return backend.call(
    getLibraryAccountCall,
    { sealedSession, input: {} },
    getIdentity(backend, caller),
  );
}

const searchCatalog = (backend, text, pageNumber = 1) =>
  backend.call(searchCatalogCall, { text, field: 'any', pageNumber }, { uid: 'student' });
const lookUpIsbns = (backend, isbns) =>
  backend.call(lookUpIsbnsCall, { isbns }, { uid: 'student' });

afterEach(() => vi.restoreAllMocks());

test('the last search page holds the remaining hits', async ({ backend }) => {
  const { books, totalCount } = await searchCatalog(backend, '程式', 3);

  expect([books.length, totalCount]).toEqual([4, 24]);
});

test('search text with query and markup characters stays text', async ({ backend }) => {
  const { books } = await searchCatalog(backend, 'C++ & <Templates> 100%');

  expect(books).toMatchObject([{ title: 'C++ & <Templates>: "a guide" to 100% of TCP/IP' }]);
});

test('ISBN lookups keep their order, and fall back to the 10-digit form', async ({ backend }) => {
  const results = await lookUpIsbns(backend, ['9789860000054', '9789860000047', '9789860000016']);

  expect(results.map(({ book }) => book?.id)).toEqual([undefined, '1004', '1001']);
});

test('a failed ISBN lookup does not fail the others', async ({ backend }) => {
  await backend.school.configure({ fault: 'garbage', faultPath: 'HoldList' });

  expect(await lookUpIsbns(backend, ['9789860000016', '9789860000054'])).toEqual([
    { errorCode: 'page-unrecognized' },
    { book: null },
  ]);
});

test('an account is read across all of its pages', async ({ backend }) => {
  expect(await fetchAccount(backend, edgeCaseLogin)).toMatchObject({
    loans: { length: 13 },
    holds: [{ state: 'expired', canCancel: false }],
    feesDue: 1250,
  });
});

test('an empty account is not an error', async ({ backend }) => {
  expect(await fetchAccount(backend, freshmanLogin)).toMatchObject({ loans: [], holds: [] });
});

test('a library session is bound to its student', async ({ backend }) => {
  await expect(fetchAccount(backend, thirdYearLogin, freshmanLogin)).rejects.toMatchObject({
    code: 'library-session-expired',
  });
});

test('a password change that the library could not complete is a refusal', async ({ backend }) => {
  const reason = '無法完成密碼變更';
  const inputs = ['a', 'b', 'c'].map(name => `<input type="password" name="${name}">`).join('');
  await backend.school.configure({
    responseOverrides: {
      'changePassword.do': `<form action="result.do">${inputs}</form>`,
      'result.do': `<script>alert('${reason}')</script>`,
    },
  });
  const { sealedSession } = await logIn(backend, thirdYearLogin);

  const { refusal } = await backend.call(
    changeLibraryPasswordCall,
    { sealedSession, input: { currentPassword: 'current', newPassword: 'new' } },
    getIdentity(backend, thirdYearLogin),
  );

  expect(refusal).toEqual({ reason });
});

test('a login for another student does not reach the library', async ({ backend }) => {
  const login = logIn(backend, thirdYearLogin, { caller: freshmanLogin });

  await expect(login).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(await backend.school.countRequests('/webpac/')).toBe(0);
});

test.for(['catalog', 'booking'])('the %s login refuses plain HTTP', async (system, { backend }) => {
  const fetchSpy = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  backend.settings.LIBRARY_URL = 'http://library.invalid/';
  backend.settings.BOOKING_URL = 'http://booking.invalid/';

  await expect(logIn(backend, thirdYearLogin, { system })).rejects.toMatchObject({
    code: 'not-configured',
    isPasswordUnsent: true,
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});
