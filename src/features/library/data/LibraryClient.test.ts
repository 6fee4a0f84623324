import { expect } from 'vitest';
import { bookingsQuery } from '@/features/rooms';
import { getActiveAccount } from '@/shared/api/account';
import { test } from '../../../../test/support/backendTest';
import { createLibraryPhone } from '../../../../test/support/libraryPhone';
import { freshmanLogin, thirdYearLogin } from '../../../../test/support/logins';
import { libraryAccountQuery } from './accountQueries';
import { getLibraryClient } from './LibraryClient';

const WRONG_PASSWORD = freshmanLogin.libraryPassword;
const fetchErrorCode = (runtime, query = libraryAccountQuery) =>
  query.fetch(runtime).then(
    () => null,
    error => error.code,
  );

test('without a password the library is not contacted', async ({ backend }) => {
  const { runtime } = await createLibraryPhone(backend, { libraryPassword: '' });

  expect(await fetchErrorCode(runtime)).toBe('library-credentials-required');
  expect(await backend.school.countRequests('/webpac/')).toBe(0);
});

test.for([
  ['memberLoginAct', libraryAccountQuery],
  ['ssoLogin', bookingsQuery],
])('six calls in an expired session share one %s', async ([loginPath, query], { backend }) => {
  const { runtime } = await createLibraryPhone(backend);
  await query.fetch(runtime);
  await backend.school.reset();

  await Promise.all(Array.from({ length: 6 }, () => query.fetch(runtime)));

  expect(await backend.school.countRequests(loginPath)).toBe(1);
});

test('a refused password is sent once, across both systems and a relaunch', async ({ backend }) => {
  const { phone, runtime } = await createLibraryPhone(backend, { libraryPassword: WRONG_PASSWORD });

  await Promise.all([fetchErrorCode(runtime), fetchErrorCode(runtime, bookingsQuery)]);

  expect(await fetchErrorCode(await phone.launch())).toBe('library-invalid-credentials');
  expect(await backend.school.countRequests('Login')).toBe(1);
});

test('a refused library password leaves the student signed in', async ({ backend }) => {
  const { runtime, readKeychain } = await createLibraryPhone(backend, {
    libraryPassword: WRONG_PASSWORD,
  });

  await fetchErrorCode(runtime);

  expect(getActiveAccount(runtime.records)).not.toBeNull();
  expect(readKeychain()).toMatchObject({
    password: thirdYearLogin.password,
    libraryPassword: null,
  });
});

test('a typed password that the library refuses is not stored', async ({ backend }) => {
  const { runtime, readKeychain } = await createLibraryPhone(backend, { libraryPassword: '' });

  await expect(getLibraryClient(runtime).logIn('catalog', WRONG_PASSWORD)).rejects.toThrow();

  expect(readKeychain().libraryPassword).toBeNull();
});

test('automatic logins pause after two unclear answers', async ({ backend }) => {
  const { phone, runtime } = await createLibraryPhone(backend);
  await backend.school.configure({ fault: 'garbage', faultPath: 'memberLoginAct' });
  await fetchErrorCode(runtime);
  await fetchErrorCode(runtime);

  expect(await fetchErrorCode(await phone.launch())).toBe('login-paused');
  expect(await backend.school.countRequests('memberLoginAct')).toBe(2);
});

test('an outage before the password is sent does not pause logins', async ({ backend }) => {
  const { runtime } = await createLibraryPhone(backend);
  await backend.school.configure({ fault: 'down' });
  for (let attempt = 0; attempt < 3; attempt++) await fetchErrorCode(runtime);
  await backend.school.configure({ fault: 'none' });

  expect(await fetchErrorCode(runtime)).toBeNull();
});
