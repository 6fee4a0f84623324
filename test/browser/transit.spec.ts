import { expect, test } from './support/fixtures';

const BEFORE_BELL = '2026-10-20 16:48';

test('moves under the large card 15 minutes before the last class ends', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn({ now: '2026-10-20 16:44' });
  await expect(page.getByRole('region').nth(1)).toHaveAccessibleName('Today’s classes');

  await page.clock.fastForward('01:00');

  await expect(page.getByRole('region').nth(1)).toHaveAccessibleName('When class ends');
});

test('shows catchable buses, an early bus, scheduled trains and bikes', async ({ app }) => {
  await app.signIn({ now: BEFORE_BELL });

  await expect(app.getSection('When class ends')).toContainText(
    /17:\d\din \d+ min.*leaves before the bell.*17:\d\dscheduled.*\d+ bikes\d+ docks/s,
  );
});

test('labels a stale feed and does not count down', async ({ app, school }) => {
  await school.sendCommand('feeds', { lagMs: 20 * 60_000 });

  await app.signIn({ now: BEFORE_BELL });

  await expect(app.getSection('When class ends')).toContainText(/updated 16:2\dNot live/);
  await expect(app.getSection('When class ends')).not.toContainText(/in \d+ min/);
});

test('lists a pinned direction first', async ({ app }) => {
  await app.signIn({ now: BEFORE_BELL, path: 'transit' });

  await app.pressButton('Pin 630 to Donghu');
  await app.pressButton(/^Back$/);

  await expect(app.getSection('When class ends')).toContainText(
    /^When class endsTransit.630 to Donghu/,
  );
});

test('shows a route pinned at the other campus on Today', async ({ app, page }) => {
  await app.signIn({ path: 'transit' });
  await page.getByRole('radio', { name: 'Tianmu campus' }).click();

  await app.pressButton('Pin M11 to Tianmu Circle');
  await app.pressButton(/^Back$/);

  await expect(app.getSection('Pinned routes')).toContainText('M11 to Tianmu Circle');
});

test('states the feed’s special values in words', async ({ app }) => {
  await app.signIn({ path: 'transit' });

  for (const state of ['Not departed yet', 'No service today', 'traffic control']) {
    await expect(app.getSection('First Girls High School')).toContainText(state);
  }
});

test('polls only while a screen shows transit', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn();
  await expect(app.getSection('Leaving campus now')).toContainText('bikes');
  await app.pressButton('Settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  const requestUrls = [];
  page.on(
    'request',
    request => request.postData()?.includes('getTransit') && requestUrls.push(page.url()),
  );

  await page.clock.runFor('02:00');
  expect(requestUrls).toEqual([]);
  await app.pressButton(/^Back$/);

  await expect.poll(() => requestUrls.length).toBe(1);
});

for (const [campusData, expectedText] of [
  ['dev', 'Next at 10:20'],
  ['shipped', 'No shuttle timetable'],
]) {
  test(`the shuttle page reflects ${campusData} campus data`, async ({ app, page }) => {
    await app.signIn({ path: 'transit', campusData });

    await page.getByRole('radio', { name: 'Shuttle' }).click();

    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

test('the Transit screen opens with the first bus that can be reached', async ({ app }) => {
  await app.signIn({ now: '2026-10-20 09:45', path: 'transit' });

  await expect(app.getSection('Leaving campus now')).toContainText(/09:48.*\d+ to .*min walk/);
});
