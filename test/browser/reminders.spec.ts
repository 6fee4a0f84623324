import { parseTaipeiTime } from '../support/time';
import { expect, test } from './support/fixtures';

async function findFirstFireTime(app, channelId) {
  return (await app.listNotifications()).find(({ channel }) => channel.id === channelId)?.fireAt;
}

test('a switch schedules its type', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 15:00', path: 'settings/reminders' });

  await page.getByRole('switch', { name: 'Morning digest' }).click();

  await expect
    .poll(() => findFirstFireTime(app, 'morningDigest'))
    .toBe(parseTaipeiTime('2026-10-21 07:00'));
});

test('tapping a rain reminder opens Weather', async ({ app, page, school }) => {
  await school.sendCommand('feeds', { rainPercent: 80 });
  await app.signIn({ now: '2026-10-20 09:00', path: 'settings/reminders' });
  await page.getByRole('switch', { name: 'Rain gear' }).click();
  await app.pressButton(/^Back$/);

  await app.pressButton('Take an umbrella');

  await expect(app.getSection('Air quality')).toBeVisible();
});

test('a chosen travel time schedules the leave-home reminder', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 07:00', path: 'settings/reminders' });
  await app.pressButton('Turn on reminders');
  await app.pressButton('Home and travel time');

  await app.pressButton('Bo’ai campus');
  await page.getByRole('radio', { name: '40 min' }).click();

  await expect
    .poll(() => findFirstFireTime(app, 'leaveHome'))
    .toBe(parseTaipeiTime('2026-10-20 09:20'));
});

test.describe('with a location', () => {
  test.use({
    geolocation: { latitude: 25.0143, longitude: 121.4635 },
    permissions: ['geolocation'],
  });

  test('setting home estimates the travel time', async ({ app }) => {
    await app.signIn({ path: 'settings/home' });

    await app.pressButton('Use my current location');

    await expect(app.getSection('Travel time from home')).toContainText('Bo’ai campusAbout 35 min');
  });
});

for (const [path, requestLabel, expectedLabel] of [
  ['settings/home', 'Use my current location', 'Enable location'],
  ['settings/reminders', 'Turn on reminders', 'Open Settings'],
]) {
  test(`a denied permission at ${path} links to the system settings`, async ({ app, page }) => {
    await app.signIn({ path, permission: 'denied' });

    await app.pressButton(requestLabel);

    await expect(page.getByRole('button', { name: expectedLabel })).toBeVisible();
  });
}

test('warns that reminders may be late without exact alarms', async ({ app, page }) => {
  await app.signIn({ path: 'settings/reminders', permission: 'inexact' });

  await app.pressButton('Turn on reminders');

  await expect(page.getByRole('status')).toContainText(/Reminders may be late.*Allow exact timing/);
});

test('a background refresh alerts of a closure while other calls hang', async ({
  app,
  page,
  school,
}) => {
  await app.signIn({ now: '2026-10-19 19:00' });
  await app.pressButton('Turn on reminders');
  await expect(app.getSection('Highlights')).toContainText('Water cut');
  await app.quit();
  await school.sendCommand('feeds', {
    closureAlerts: [
      {
        announcedAt: parseTaipeiTime('2026-10-19 20:00'),
        sentence: '臺北市:明天停止上班、停止上課。',
      },
    ],
  });
  await app.launch({ now: '2026-10-19 21:00', path: 'settings' });
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.route(/\/(personal|shared)$/, route => {
    if (route.request().postData().includes('getCampusStatus')) return route.continue();
  });

  await page.evaluate(() => window.dispatchEvent(new Event('backgroundrefresh')));

  await expect(page.getByRole('button', { name: 'Classes cancelled' })).toBeVisible();
  await expect
    .poll(() => findFirstFireTime(app, 'class'))
    .toBe(parseTaipeiTime('2026-10-21 08:00'));
});
