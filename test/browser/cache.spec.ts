import { PORTS } from '../../dev/environment';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';

const NEXT_MORNING = '2026-10-21 07:00';

test.beforeEach(async ({ app }) => {
  await app.signIn({ now: '2026-10-20 09:45' });
  await expect(app.statusCard).toContainText('Data Structures');
});

test('a relaunch shows the next class while no request is answered', async ({ app, page }) => {
  await page.route(
    url => url.port !== String(PORTS.web),
    () => undefined,
  );

  await app.launch({ now: NEXT_MORNING });

  await expect(app.statusCard).toContainText('Swimming');
});

test('going offline shows the fetch time', async ({ page, context }) => {
  await disconnectNetwork(context);

  await expect(page.getByRole('status')).toContainText('Offline · updated 09:45');
});

test('an expired session is renewed without the student', async ({ app, school }) => {
  await app.quit();
  await school.expireSessions();

  await app.launch({ now: NEXT_MORNING });

  await expect.poll(() => school.countRequests('ag222.jsp')).toBe(2);
  expect(await school.countRequests('login_check')).toBe(2);
});

for (const [fault, message] of [
  ['down', 'The school system isn’t answering.'],
  ['hang', 'The school system isn’t answering.'],
  ['busy', 'The school system isn’t answering.'],
  ['garbage', 'Nextbell couldn’t read the school’s page'],
]) {
  test(`school fault "${fault}" keeps the cached timetable`, async ({ app, page, school }) => {
    await app.quit();
    await school.configure({ fault, faultPath: '/utaipei/' });

    await app.launch({ now: NEXT_MORNING });

    await expect(page.getByRole('status')).toContainText(message);
    await expect(app.statusCard).toContainText('Swimming');
  });
}

test('an empty response replaces the timetable only when accepted', async ({
  app,
  page,
  school,
}) => {
  await app.quit();
  await school.configure({ responseOverrides: { 'ag222.jsp': '學生目前無選課資料!' } });
  await app.launch({ now: NEXT_MORNING });
  await expect(page.getByRole('status')).toContainText('Showing the copy from 20 Oct, 09:45.');
  await expect(app.statusCard).toContainText('Swimming');

  await app.pressButton('Use the empty one');

  await expect(app.statusCard).toContainText('The school lists no courses');
});
