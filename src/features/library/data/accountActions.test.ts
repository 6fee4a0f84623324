import { describe, expect } from 'vitest';
import { test } from '../../../../test/support/backendTest';
import { createLibraryPhone } from '../../../../test/support/libraryPhone';
import { edgeCaseLogin, thirdYearLogin } from '../../../../test/support/logins';
import { shortenTimeout } from '../../../../test/support/shortenTimeout';
import { cancelHold, changeLibraryPassword, placeHold, renewLoans } from './accountActions';
import { libraryAccountQuery } from './accountQueries';

const LOAN = { id: 'C10061', dueDate: '2026-10-23' };
const PASSWORDS = {
  currentPassword: thirdYearLogin.libraryPassword,
  newPassword: edgeCaseLogin.password,
};

const placeTestHold = runtime => placeHold(runtime, { id: '1002', title: '圖解演算法' }, 'C10021');
const countTestHolds = async runtime =>
  (await libraryAccountQuery.fetch(runtime)).holds.filter(hold => hold.bookId === '1002').length;

test.for([
  ['renewLoans', runtime => renewLoans(runtime, [LOAN])],
  ['placeHold', placeTestHold],
  ['cancelHold', runtime => cancelHold(runtime, 'any')],
  ['changeLibraryPassword', runtime => changeLibraryPassword(runtime, PASSWORDS)],
])('%s fails offline without a request', async ([, write], { backend }) => {
  const { phone, runtime } = await createLibraryPhone(backend);
  phone.device.network.isConnected = false;

  await expect(write(runtime)).rejects.toMatchObject({ code: 'offline' });
  expect(await backend.school.countRequests('/webpac/')).toBe(0);
});

describe('renewLoans', () => {
  test('a repeat with the old due date does not use a second renewal', async ({ backend }) => {
    const { runtime } = await createLibraryPhone(backend);
    await renewLoans(runtime, [LOAN]);

    expect(await renewLoans(runtime, [LOAN])).toMatchObject([
      { loan: { dueDate: '2026-11-20', renewalCount: 1 }, refusal: null },
    ]);
  });

  test('an expired session is renewed before the write is sent', async ({ backend }) => {
    const { runtime } = await createLibraryPhone(backend);
    await libraryAccountQuery.fetch(runtime);
    await backend.school.expireSessions();

    expect(await renewLoans(runtime, [LOAN])).toMatchObject([{ refusal: null }]);
    expect(await backend.school.countRequests('myListAct')).toBe(1);
  });

  test('a renewal that the list does not show is a refusal', async ({ backend }) => {
    const { runtime } = await createLibraryPhone(backend);
    await backend.school.sendCommand('library', { writeFault: 'ignored' });

    expect(await renewLoans(runtime, [LOAN])).toMatchObject([
      { loan: LOAN, refusal: { reason: '' } },
    ]);
  });
});

describe('placeHold', () => {
  test('two concurrent calls make one hold', async ({ backend }) => {
    const { runtime } = await createLibraryPhone(backend);

    await Promise.all([placeTestHold(runtime), placeTestHold(runtime)]);

    expect(await countTestHolds(runtime)).toBe(1);
  });

  test.for([{ writeFault: 'lost' }, { hasHoldForm: true }])(
    'succeeds once with library config %j',
    async (config, { backend }) => {
      const { runtime } = await createLibraryPhone(backend);
      await backend.school.sendCommand('library', config);

      expect(await placeTestHold(runtime)).toBeNull();
      expect(await countTestHolds(runtime)).toBe(1);
    },
  );

  test('a timeout is reported as unknown and not retried', async ({ backend }) => {
    const { runtime } = await createLibraryPhone(backend);
    await libraryAccountQuery.fetch(runtime);
    shortenTimeout(backend, 'reserveAdd', 3000);
    await backend.school.configure({ fault: 'hang', faultPath: 'reserveAdd' });

    await expect(placeTestHold(runtime)).rejects.toMatchObject({ code: 'result-unknown' });
    expect(await backend.school.countRequests('reserveAdd')).toBe(1);
  });

  test('a refusal carries the library’s reason', async ({ backend }) => {
    const { runtime } = await createLibraryPhone(backend, { login: edgeCaseLogin });

    expect(await placeTestHold(runtime)).toEqual({ reason: '尚有待繳費用，無法預約' });
  });
});

describe('changeLibraryPassword', () => {
  test.for([
    ['none', 'newPassword'],
    ['lost', 'newPassword'],
    ['ignored', 'currentPassword'],
  ])('with writeFault %s the keychain holds %s', async ([writeFault, expectedKey], { backend }) => {
    const { runtime, readKeychain } = await createLibraryPhone(backend);
    await backend.school.sendCommand('library', { writeFault });

    await changeLibraryPassword(runtime, PASSWORDS);

    expect(readKeychain().libraryPassword).toBe(PASSWORDS[expectedKey]);
  });

  test('a refusal keeps the current password', async ({ backend }) => {
    const { runtime, readKeychain } = await createLibraryPhone(backend);

    const refusal = await changeLibraryPassword(runtime, { ...PASSWORDS, newPassword: 'a' });

    expect(refusal.reason).toContain('8');
    expect(readKeychain().libraryPassword).toBe(PASSWORDS.currentPassword);
  });
});
