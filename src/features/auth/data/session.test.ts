import { getTimetableCall } from '@nextbell/contract/timetable';
import { describe, expect } from 'vitest';
import { mutedCourseIdsRecord } from '@/features/schedule';
import { getActiveAccount } from '@/shared/api/account';
import { test } from '../../../../test/support/backendTest';
import { freshmanLogin, thirdYearLogin } from '../../../../test/support/logins';
import { createTestPhone } from '../../../../test/support/runtime';
import { signIn, signOut } from './session';

const fetchTimetable = runtime => runtime.api.call(getTimetableCall, { termId: '115-1' });
const fetchConcurrently = (runtime, length) =>
  Promise.allSettled(Array.from({ length }, () => fetchTimetable(runtime)));
const CHANGED_PASSWORD_CONFIG = { passwordOverrides: { [thirdYearLogin.studentId]: 'changed' } };

/** Signs in, then resets the school, which expires the session and clears the request log. */
async function signInAndExpire(backend, schoolConfig = {}) {
  const phone = createTestPhone(backend);
  const runtime = await phone.launch();
  await signIn(runtime, thirdYearLogin, '');
  await backend.school.reset();
  await backend.school.configure(schoolConfig);
  return { phone, runtime };
}

test('six calls with an expired session share one login', async ({ backend }) => {
  const { runtime } = await signInAndExpire(backend);

  const results = await fetchConcurrently(runtime, 6);

  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(6);
  expect(await backend.school.countRequests('login_check')).toBe(1);
});

test('a lost Firebase identity is restored', async ({ backend }) => {
  const { phone, runtime } = await signInAndExpire(backend);
  await phone.firebase.signOut();

  await expect(fetchTimetable(runtime)).resolves.toHaveProperty('courses');
});

describe('after the password was changed on the web', () => {
  test('the old password is sent once, even across a relaunch', async ({ backend }) => {
    const { phone, runtime } = await signInAndExpire(backend, CHANGED_PASSWORD_CONFIG);

    await fetchConcurrently(runtime, 6);
    await fetchConcurrently(await phone.launch(), 6);

    expect(await backend.school.countRequests('login_check')).toBe(1);
  });

  test('the student is signed out and the old password is erased', async ({ backend }) => {
    const { phone, runtime } = await signInAndExpire(backend, CHANGED_PASSWORD_CONFIG);

    await fetchConcurrently(runtime, 1);

    expect(getActiveAccount(runtime.records)).toBeNull();
    expect(await phone.device.secureStore.get('credentials')).not.toContain(
      thirdYearLogin.password,
    );
  });

  test.for([
    ['the same student', { ...thirdYearLogin, password: 'changed' }, true],
    ['another student', freshmanLogin, false],
  ])(
    'signing in as %s keeps the stored data only for its owner',
    async ([, login, isKept], { backend }) => {
      const { phone, runtime } = await signInAndExpire(backend, CHANGED_PASSWORD_CONFIG);
      await runtime.records.update(mutedCourseIdsRecord, () => ['muted-course']);
      await fetchConcurrently(runtime, 1);

      await signIn(runtime, login, '');

      expect([...phone.device.storage.values.values()].join().includes('muted-course')).toBe(
        isKept,
      );
    },
  );
});

describe('when login responses are unclear', () => {
  const unclearConfig = { fault: 'garbage', faultPath: 'login_check' };

  test('the password is sent at most twice over ten relaunches', async ({ backend }) => {
    const { phone } = await signInAndExpire(backend, unclearConfig);

    for (let launchCount = 0; launchCount < 10; launchCount++)
      await fetchConcurrently(await phone.launch(), 3);

    expect(await backend.school.countRequests('login_check')).toBe(2);
  });

  test('attempts count even if the app is terminated before the response', async ({ backend }) => {
    const { phone } = await signInAndExpire(backend, { fault: 'hang', faultPath: 'login_check' });
    for (const expectedCount of [1, 2]) {
      void fetchConcurrently(await phone.launch(), 1);
      await expect.poll(() => backend.school.countRequests('login_check')).toBe(expectedCount);
    }

    await expect(fetchTimetable(await phone.launch())).rejects.toMatchObject({
      code: 'login-paused',
    });
  });

  test('the student’s own tap resumes logins', async ({ backend }) => {
    const { runtime } = await signInAndExpire(backend, unclearConfig);
    await fetchConcurrently(runtime, 1);
    await fetchConcurrently(runtime, 1);
    await backend.school.reset();

    await runtime.api.renewSession({ isUserInitiated: true });

    await expect(fetchTimetable(runtime)).resolves.toHaveProperty('courses');
  });
});

test('attempts that fail before the password is sent do not pause logins', async ({ backend }) => {
  const { runtime } = await signInAndExpire(backend, { fault: 'down', faultPath: 'index_main' });
  for (let attempt = 0; attempt < 3; attempt++) await fetchConcurrently(runtime, 1);
  await backend.school.reset();

  await expect(fetchTimetable(runtime)).resolves.toHaveProperty('courses');
});

test('a response that arrives after sign-out is discarded', async ({ backend }) => {
  const phone = createTestPhone(backend);
  const runtime = await phone.launch();
  await signIn(runtime, thirdYearLogin, '');
  const { callFunction } = phone.firebase;
  phone.firebase.callFunction = (endpoint, request) =>
    callFunction(endpoint, request).finally(() => signOut(runtime));

  await expect(fetchTimetable(runtime)).rejects.toMatchObject({ code: 'unauthenticated' });
});
