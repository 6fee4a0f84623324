import { DAY_MS, MINUTE_MS } from '@nextbell/contract';
import fc from 'fast-check';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { signOut } from '@/features/auth';
import { accountRecord, getActiveAccount } from '@/shared/api/account';
import { saveCredentials } from '@/shared/api/credentials';
import { ACCOUNT } from '../../../../test/support/localRuntime';
import { thirdYearLogin } from '../../../../test/support/logins';
import { createTestPhone } from '../../../../test/support/runtime';
import { getWaitSeconds } from '../model/attempts';
import { getLockStore, handleAppStateChange, lockOnLaunch } from './lockState';
import {
  loadAttempts,
  loadPasscode,
  setPasscode,
  verifyPasscode,
  verifySchoolPassword,
} from './passcode';

const PASSCODE = '0482';

let phone;
let runtime;

beforeEach(async () => {
  phone = createTestPhone();
  const { studentId, password } = thirdYearLogin;
  const account = { ...ACCOUNT, studentId };
  await (await phone.launch()).records.update(accountRecord, () => account);
  await saveCredentials(phone.device.secureStore, { studentId, password, libraryPassword: null });
  await relaunchApp();
  await setPasscode(runtime, PASSCODE);
});

async function relaunchApp() {
  runtime = await phone.launch();
  await lockOnLaunch(runtime);
}

const isLocked = () => getLockStore(runtime).getState().isLocked;
const isPasscodeAccepted = async passcode => (await verifyPasscode(runtime, passcode)).isAccepted;
const enterWrongPasscodes = count =>
  Promise.all(Array.from({ length: count }, () => verifyPasscode(runtime, '1111')));

function leaveApp(durationMs) {
  handleAppStateChange(runtime, 'background');
  phone.device.clock.now += durationMs;
  handleAppStateChange(runtime, 'active');
}

describe('attempts', () => {
  test('any passcode of 4 to 6 digits is accepted after it is set', () =>
    fc.assert(
      fc.asyncProperty(fc.stringMatching(/^\d{4,6}$/), async passcode => {
        await setPasscode(runtime, passcode);
        expect(await isPasscodeAccepted(passcode)).toBe(true);
      }),
    ));

  test.each([
    [29_999, false],
    [30_000, true],
  ])('%i ms after five failures, acceptance of the passcode is %s', async (elapsedMs, expected) => {
    await enterWrongPasscodes(5);
    phone.device.clock.now += elapsedMs;

    expect(await isPasscodeAccepted(PASSCODE)).toBe(expected);
  });

  test('failures accumulate across a relaunch', async () => {
    await enterWrongPasscodes(4);
    await relaunchApp();
    await enterWrongPasscodes(1);

    expect(await isPasscodeAccepted(PASSCODE)).toBe(false);
  });

  test('a success resets the failure count', async () => {
    await enterWrongPasscodes(4);
    await verifyPasscode(runtime, PASSCODE);
    await enterWrongPasscodes(4);

    expect(await isPasscodeAccepted(PASSCODE)).toBe(true);
  });

  test('setting the clock back does not extend the wait', async () => {
    await enterWrongPasscodes(5);
    phone.device.clock.now -= DAY_MS;

    expect(getWaitSeconds(await loadAttempts(phone.device), phone.device.clock.now)).toBe(30);
  });

  test('the SIS password is refused during a wait', async () => {
    await enterWrongPasscodes(5);

    expect(await verifySchoolPassword(runtime, thirdYearLogin.password)).toMatchObject({
      isAccepted: false,
    });
  });

  test('a reset without a stored password returns to Sign-in', async () => {
    await phone.device.secureStore.clear();
    await relaunchApp();

    await verifySchoolPassword(runtime, 'guess');

    expect(getActiveAccount(runtime.records)).toBeNull();
    expect(isLocked()).toBe(false);
  });
});

describe('locking', () => {
  test.each([
    [MINUTE_MS - 1, false],
    [MINUTE_MS, true],
    [-1, true],
  ])('after %i ms in the background, isLocked is %s', (durationMs, expected) => {
    leaveApp(durationMs);

    expect(isLocked()).toBe(expected);
  });

  test('locking closes the in-app browser', () => {
    const closeInAppBrowser = vi.spyOn(phone.device.system, 'closeInAppBrowser');

    leaveApp(MINUTE_MS);

    expect(closeInAppBrowser).toHaveBeenCalledOnce();
  });

  test('a short time in the background does not unlock a locked app', async () => {
    await relaunchApp();
    leaveApp(1);

    expect(isLocked()).toBe(true);
  });

  test('a damaged settings record still locks on launch', async () => {
    phone.device.storage.values.set('student/uid/lockSettings', '{');
    await relaunchApp();

    expect(isLocked()).toBe(true);
  });

  test('removing the passcode disables the lock', async () => {
    await setPasscode(runtime, null);
    await relaunchApp();

    expect(isLocked()).toBe(false);
  });

  test('signing out erases the passcode', async () => {
    await signOut(runtime);

    expect(await loadPasscode(phone.device)).toBeNull();
  });
});
