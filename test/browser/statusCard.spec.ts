import { expect, test } from './support/fixtures';
import { todayStates } from './support/todayStates';

for (const { name, login, now, en } of todayStates) {
  test(`shows state ${name}`, async ({ app }) => {
    await app.signIn({ login, now });

    await expect(app.statusCard).toContainText(en);
  });
}

test.describe('in Traditional Chinese', () => {
  test.use({ locale: 'zh-TW' });

  for (const login of new Set(todayStates.map(state => state.login))) {
    test(`shows every state of ${login?.studentId ?? 'the default student'}`, async ({ app }) => {
      await app.signIn({ login });

      for (const { now, zh } of todayStates.filter(state => state.login === login)) {
        await app.launch({ now });
        await expect(app.statusCard).toContainText(zh);
      }
    });
  }
});

test('advances without a refresh', async ({ app, page }) => {
  await page.clock.install();
  await app.signIn({ now: '2026-10-20 10:08' });
  await expect(app.statusCard).toContainText('Starts in2 min');

  await page.clock.fastForward('02:00');

  await expect(app.statusCard).toContainText(/In class.*Ends in1 h 50 min/);
});

test.describe('on a phone in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('uses the school’s date and time', async ({ app, page }) => {
    await app.signIn({ now: '2026-09-14 08:40' });

    await expect(page.getByText('Mon 14 Sep · Week 2')).toBeVisible();
    await expect(app.statusCard).toContainText(/09:10–12:00.*30 min/);
  });
});
