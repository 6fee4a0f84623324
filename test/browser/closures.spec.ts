import { parseTaipeiTime } from '../support/time';
import { expect, test } from './support/fixtures';

function announceClosure(school, time, wording) {
  return school.sendCommand('feeds', {
    closureAlerts: [{ announcedAt: parseTaipeiTime(time), sentence: `臺北市:${wording}。` }],
  });
}

test('acceptance 7: a calendar cancellation greys today’s classes and drops their reminders', async ({
  app,
}) => {
  await app.signIn({ now: '2026-09-24 07:30' });
  await app.pressButton('Turn on reminders');

  await expect(app.getSection('Today’s classes')).toContainText(/Data Structures Lab.*Cancelled/);
  await expect
    .poll(
      async () =>
        (await app.listNotifications()).find(({ channel }) => channel.id === 'class')?.fireAt,
    )
    .toBe(parseTaipeiTime('2026-09-29 10:00'));
});

test('an alert shows its original sentence and time', async ({ app, school }) => {
  await announceClosure(school, '2026-10-19 20:00', '明天停止上班、停止上課');

  await app.signIn();

  await expect(app.statusCard).toContainText(
    /Classes are cancelled today臺北市:明天停止上班、停止上課。Announced 19 Oct, 20:00/,
  );
});

test('an afternoon closure leaves the morning class', async ({ app, school }) => {
  await announceClosure(school, '2026-10-20 09:00', '今天下午停止上班、停止上課');

  await app.signIn();

  await expect(app.getSection('Today’s classes')).toContainText(
    /Data Structures.*Next.*Linear Algebra.*Cancelled.*Cancelled/,
  );
});

test('unknown wording is shown but cancels nothing', async ({ app, school }) => {
  await announceClosure(school, '2026-10-20 06:00', '今天山區學校停止上課');

  await app.signIn();

  await expect(app.getSection('Highlights')).toContainText('Closure notice to read');
  await expect(app.statusCard).toContainText('Next class');
});

test('an unreadable feed is reported as unknown', async ({ app, page, school }) => {
  await school.configure({ fault: 'garbage', faultPath: 'RssAtomFeed' });

  await app.signIn({ path: 'campus' });

  await expect(page.getByText('Closure status unknown')).toBeVisible();
});
