import { readFileSync } from 'node:fs';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../../dev/environment';
import { freshmanLogin, thirdYearLogin } from '../support/logins';
import { expect, test } from './support/fixtures';

test('acceptance 1: signing in shows the next class with room and floor', async ({ app }) => {
  await app.signIn({ now: '2026-10-20 09:45' });

  await expect(app.statusCard).toContainText(
    /Next class.*Data Structures.*RoomG312Floor3FStarts in25 min/,
  );
});

test('acceptance 2: a wrong password shows an error and stores nothing', async ({ app, page }) => {
  await app.launch();
  await app.submitLogin({ ...thirdYearLogin, password: 'wrong' });

  await expect(page.getByRole('alert')).toContainText('Wrong ID or password');
  expect(await app.listStoredRecords()).toEqual([]);
  expect(await app.readKeychain()).toBeNull();
});

for (const fault of ['down', 'hang', 'busy', 'garbage']) {
  test(`school fault "${fault}" shows "unreachable" and stores nothing`, async ({
    app,
    page,
    school,
  }) => {
    await school.configure({ fault, faultPath: 'login_check' });
    await app.launch();
    await app.submitLogin(freshmanLogin);

    await expect(page.getByRole('alert')).toContainText('School system unreachable, try again');
    expect(await app.listStoredRecords()).toEqual([]);
    expect(await app.readKeychain()).toBeNull();
  });
}

for (const [accountStatus, message] of [
  ['locked', 'locked this account'],
  ['password-expired', 'change your password'],
]) {
  test(`account status "${accountStatus}" has its own message`, async ({ app, page, school }) => {
    await school.configure({ accountStatus });
    await app.launch();
    await app.submitLogin(thirdYearLogin);

    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('an invalid ID is reported in place, without contacting the school', async ({
  app,
  page,
  school,
}) => {
  await app.launch();
  await app.submitLogin({ studentId: 'me@example', password: 'x' });

  await expect(page.getByRole('alert')).toHaveText('A student ID has only letters and digits');
  expect(await school.countRequests('/utaipei/')).toBe(0);
});

test('a full-width, lower-case ID signs in as the same student', async ({ app, page }) => {
  await app.signIn({
    login: { ...thirdYearLogin, studentId: ' ｕ０００００００１ ' },
    path: 'settings',
  });

  await expect(page.getByText('U00000001')).toBeVisible();
});

test('the password is stored in the keychain only', async ({ app, page, request }) => {
  await app.signIn();
  await expect(app.statusCard).toContainText('Data Structures');

  const firestoreResponse = await request.post(
    `http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/projects/${PROJECT_ID}/databases/(default)/documents:runQuery`,
    {
      headers: { Authorization: 'Bearer owner' },
      data: { structuredQuery: { from: [{ allDescendants: true }] } },
      failOnStatusCode: true,
    },
  );
  const otherStorage = [
    await app.dumpIndexedDb(),
    await page.evaluate(() =>
      Object.entries(localStorage).filter(([key]) => !key.includes('keychain')),
    ),
    await firestoreResponse.text(),
    readFileSync('firebase-debug.log', 'utf8'),
  ];
  expect(await app.readKeychain()).toContain(thirdYearLogin.password);
  expect(
    otherStorage.filter(value => JSON.stringify(value).includes(thirdYearLogin.password)),
  ).toHaveLength(0);
});

test('a changed password returns to Sign-in', async ({ app, page, school }) => {
  await app.signIn();
  await expect(app.statusCard).toContainText('Data Structures');
  await app.quit();
  await school.configure({ passwordOverrides: { [thirdYearLogin.studentId]: 'changed' } });
  await school.expireSessions();

  await app.launch({ now: '2026-10-21 07:00' });

  await expect(page.getByRole('alert')).toContainText('Your saved password no longer works');
});

test('signing out erases records, credentials and reminders', async ({ app }) => {
  await app.signIn();
  await app.pressButton('Turn on reminders');
  await expect.poll(app.listNotifications).not.toEqual([]);

  await app.signOut();

  await expect.poll(app.listNotifications).toEqual([]);
  expect(await app.listStoredRecords()).toEqual([]);
  expect(await app.readKeychain()).toBeNull();
});

test('the next student on the phone sees nothing of the previous one', async ({ app, page }) => {
  await app.signIn();
  await app.signOut();

  await app.submitLogin(freshmanLogin);

  await expect(app.statusCard).toContainText('C Programming');
  await expect(page.locator('body')).not.toContainText(/Data Structures|資料結構/);
});

test('reinstalling erases the password that the keychain kept', async ({ app, page }) => {
  await app.signIn();
  await app.quit();
  await page.evaluate(
    () =>
      new Promise(resolve =>
        indexedDB.deleteDatabase('nextbell').addEventListener('success', resolve),
      ),
  );

  await app.launch();

  await expect(page.getByLabel('Student ID')).toBeVisible();
  await expect.poll(app.readKeychain).toBeNull();
});

test('a link that arrives before sign-in opens afterwards', async ({ app, page }) => {
  await app.launch({ path: 'settings/privacy' });

  await app.submitLogin(thirdYearLogin);

  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
});

test('courses get their English names after a sign-in through a link', async ({ app, page }) => {
  await app.signIn({ path: 'exams' });

  await expect(page.getByText('Data Structures midterm').first()).toBeVisible();
});
