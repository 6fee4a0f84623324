import { toClockTime } from '@nextbell/contract';
import { expect, test } from './support/fixtures';
import { addTask } from './support/tasks';

async function listTimerNotificationTimes(app) {
  const notifications = await app.listNotifications();
  return notifications
    .filter(({ channel }) => channel.id === 'timer')
    .map(({ fireAt }) => toClockTime(fireAt));
}

test.describe('a 25-minute pomodoro started at 14:00', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.signIn({ now: '2026-10-20 14:00', path: 'timer' });
    await app.pressButton(/^Start$/);
    await expect(page.getByRole('timer')).toContainText('Round 1');
  });

  test('has 15 minutes left after a relaunch at 14:10', async ({ app, page }) => {
    // The clock runs during each launch, so the seconds are not exact.
    await app.launch({ now: '2026-10-20 14:10', path: 'timer' });

    await expect(page.getByRole('timer')).toHaveText(/^Round 1(15:[01]|14:[45])\dEnds at 14:25$/);
  });

  test('has a notification at its end until it is paused', async ({ app }) => {
    await expect.poll(() => listTimerNotificationTimes(app)).toEqual(['14:25']);

    await app.pressButton('Pause');

    await expect.poll(() => listTimerNotificationTimes(app)).toEqual([]);
  });

  test('is followed by a break and the next round', async ({ app, page }) => {
    await app.launch({ now: '2026-10-20 14:30', path: 'timer' });

    await app.pressButton('Take a 5 min break');
    await app.pressButton('Start round 2');

    await expect(page.getByRole('timer')).toContainText('Round 2');
  });
});

test('a stopwatch session counts towards its subject, the goal and the streak', async ({
  app,
  page,
}) => {
  await app.signIn({ now: '2026-10-20 18:00', path: 'timer' });
  await page.getByRole('radio', { name: 'Stopwatch' }).click();
  await app.pressButton('Subject');
  await page.getByRole('radio', { name: /Linear Algebra|線性代數/ }).click();
  await app.pressButton(/^Start$/);
  await expect(page.getByRole('timer')).toContainText('Running');

  await app.launch({ now: '2026-10-20 20:10:45', path: 'timer' });
  await app.pressButton(/^Stop$/);

  await expect(app.getSection('By subject')).toContainText(/(Linear Algebra|線性代數)2 h 10 min/);
  await expect(page.getByText('Goal reached')).toBeVisible();
  await expect(page.getByText('Longest: 1 day')).toBeVisible();
});

test('time spent on a task counts towards the task’s course', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 18:00', path: 'tasks' });
  await addTask({ app, page }, { title: 'Problem set', course: /Linear Algebra|線性代數/ });
  await app.openLink('timer');
  await app.pressButton('Subject');
  await page.getByRole('radio', { name: 'Problem set' }).click();
  await app.pressButton(/^Start$/);
  await expect(page.getByRole('timer')).toContainText('Round 1');

  await app.launch({ now: '2026-10-20 18:30', path: 'timer' });

  await expect(app.getSection('By subject')).toContainText(/(Linear Algebra|線性代數)25 min/);
});
