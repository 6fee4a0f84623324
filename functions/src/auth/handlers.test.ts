import { getTimetableCall } from '@nextbell/contract/timetable';
import { describe, expect } from 'vitest';
import { VISITOR_LOGIN } from '../../../dev/school/sis/login';
import { test } from '../../../test/support/backendTest';
import { edgeCaseLogin, freshmanLogin, thirdYearLogin } from '../../../test/support/logins';
import { shortenTimeout } from '../../../test/support/shortenTimeout';

describe('signIn', () => {
  test('returns the token, profile and timetable in one response', async ({ backend }) => {
    const result = await backend.signIn(thirdYearLogin);

    expect(result.customToken).toBe(`token:${result.uid}`);
    expect(result.profile).toMatchObject({ name: '測試同學', department: '資訊科學系' });
    expect(result.timetable.courses[0]).toMatchObject({
      id: '115-1:0101',
      slots: [{ weekday: 2, periodStart: 3, periodEnd: 4, rooms: [{ label: 'G312', floor: 3 }] }],
    });
  });

  test.for([' u00000001 ', 'Ｕ０００００００１', 'U0000\u200b 0001'])(
    'maps ID "%s" to the same uid',
    async (studentId, { backend }) => {
      const expected = await backend.signIn(thirdYearLogin);

      expect((await backend.signIn({ ...thirdYearLogin, studentId })).uid).toBe(expected.uid);
    },
  );

  test('derives the uid from UID_KEY', async ({ backend }) => {
    const original = await backend.signIn(thirdYearLogin);
    backend.settings.UID_KEY = 'k'.repeat(32);

    expect((await backend.signIn(thirdYearLogin)).uid).not.toBe(original.uid);
  });

  test('accepts a password with spaces, an ampersand and Chinese', async ({ backend }) => {
    expect((await backend.signIn(edgeCaseLogin)).profile.className).toBe('運健系二');
  });

  test('does not trim the password', async ({ backend }) => {
    const credentials = { ...thirdYearLogin, password: ` ${thirdYearLogin.password}` };

    await expect(backend.signIn(credentials)).rejects.toMatchObject({
      code: 'invalid-credentials',
    });
  });

  test('transmits a wrong password once', async ({ backend }) => {
    await expect(backend.signIn({ ...thirdYearLogin, password: 'wrong' })).rejects.toThrow();

    expect(await backend.school.countRequests('login_check')).toBe(1);
  });

  test('rejects the visitor account', async ({ backend }) => {
    await expect(backend.signIn(VISITOR_LOGIN)).rejects.toMatchObject({ code: 'not-a-student' });
  });

  test.for([
    ['locked', 'account-locked'],
    ['password-expired', 'password-change-required'],
  ])('reports account status %s as %s', async ([accountStatus, code], { backend }) => {
    await backend.school.configure({ accountStatus });

    await expect(backend.signIn(freshmanLogin)).rejects.toMatchObject({ code });
  });

  describe.each(['down', 'hang', 'busy', 'garbage', 'truncated', 'oversized'])(
    'with fault %s',
    fault => {
      test.for([
        ['index_main', true],
        ['login_check', false],
        ['perchk', false],
      ])('at %s reports school-unreachable', async ([faultPath, isPasswordUnsent], { backend }) => {
        backend.settings.UID_KEY = fault.padEnd(32, '-');
        if (fault === 'hang') shortenTimeout(backend, faultPath, 50);
        await backend.school.configure({ fault, faultPath });

        await expect(backend.signIn(thirdYearLogin)).rejects.toMatchObject({
          code: 'school-unreachable',
          isPasswordUnsent,
        });
      });
    },
  );

  test('succeeds when the profile and timetable are unparsable', async ({ backend }) => {
    await backend.school.configure({ fault: 'garbage', faultPath: 'ag_pro' });

    expect(await backend.signIn(thirdYearLogin)).toMatchObject({ profile: null, timetable: null });
  });

  test('stops forwarding attempts for an ID after 10 failures', async ({ backend }) => {
    const credentials = { studentId: 'U99999999', password: 'wrong' };
    await Promise.allSettled(Array.from({ length: 10 }, () => backend.signIn(credentials)));

    await expect(backend.signIn(credentials)).rejects.toMatchObject({ code: 'rate-limited' });
    expect(await backend.school.countRequests('login_check')).toBe(10);
  });

  test('does not count attempts made while the school is down', async ({ backend }) => {
    await backend.school.configure({ fault: 'down' });
    for (let attempt = 0; attempt < 12; attempt++)
      await backend.signIn(edgeCaseLogin).catch(() => null);
    await backend.school.configure({ fault: 'none' });

    await expect(backend.signIn(edgeCaseLogin)).resolves.toHaveProperty('uid');
  });

  test.for(['SIS_URL', 'UID_KEY', 'SESSION_KEY'])(
    'fails when %s is missing',
    async (name, { backend }) => {
      backend.settings[name] = undefined;

      await expect(backend.signIn(thirdYearLogin)).rejects.toMatchObject({
        code: 'not-configured',
      });
    },
  );

  test('reports the password as unsent when SIS_URL is missing', async ({ backend }) => {
    backend.settings.SIS_URL = undefined;

    await expect(backend.signIn(thirdYearLogin)).rejects.toMatchObject({ isPasswordUnsent: true });
  });

  test('rejects an oversized password before contacting the school', async ({ backend }) => {
    const credentials = { ...thirdYearLogin, password: 'x'.repeat(257) };

    await expect(backend.signIn(credentials)).rejects.toMatchObject({ code: 'invalid-request' });
    expect(await backend.school.countRequests('/')).toBe(0);
  });
});

describe('sealed session', () => {
  const input = { termId: '115-1' };

  test('authorizes its owner without another login', async ({ backend }) => {
    const identity = await backend.signIn(thirdYearLogin);

    expect(await backend.call(getTimetableCall, input, identity)).toMatchObject(identity.timetable);
    expect(await backend.school.countRequests('login_check')).toBe(1);
  });

  test('is invalid for another student', async ({ backend }) => {
    const { sealedSession } = await backend.signIn(thirdYearLogin);
    const { uid } = await backend.signIn(freshmanLogin);

    await expect(
      backend.call(getTimetableCall, input, { uid, sealedSession }),
    ).rejects.toMatchObject({ code: 'session-expired' });
  });

  test('is invalid without a Firebase identity', async ({ backend }) => {
    const { sealedSession } = await backend.signIn(thirdYearLogin);

    await expect(backend.call(getTimetableCall, input, { sealedSession })).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('reports an expiry at the school', async ({ backend }) => {
    const identity = await backend.signIn(thirdYearLogin);
    await backend.school.expireSessions();

    await expect(backend.call(getTimetableCall, input, identity)).rejects.toMatchObject({
      code: 'session-expired',
    });
  });
});
