import { edgeCaseLogin, freshmanLogin, thirdYearLogin } from '../support/logins';
import { expect, test } from './support/fixtures';

const STUDENTS = [
  {
    login: thirdYearLogin,
    firstClass: 'Digital Logic',
    average: '80.2',
    springClass: 'Operating Systems',
  },
  {
    login: freshmanLogin,
    firstClass: 'Introduction to Computer Science',
    average: '83.2',
    springClass: 'Java Programming',
  },
  {
    login: edgeCaseLogin,
    firstClass: 'University Life and Guidance',
    average: '61.0',
    springClass: 'Exercise Prescription',
  },
];

async function readStoredSession(app) {
  const records = await app.listStoredRecords();
  return records.map(({ value }) => /"sealedSession":"(.+?)"/.exec(value)?.[1]).find(Boolean);
}

for (const { login, firstClass, average, springClass } of STUDENTS) {
  test(`${login.studentId} gets through a term with one sign-in`, async ({ app, page, school }) => {
    async function returnAt(now, path) {
      await app.quit();
      await school.expireSessions();
      const expiredSession = await readStoredSession(app);
      await app.launch({ now, path });
      // Ending the app twice during a login would pause silent logins.
      await expect.poll(() => readStoredSession(app)).not.toBe(expiredSession);
    }

    await test.step('first day', async () => {
      await app.signIn({ login, now: '2026-09-07 07:30' });
      await expect(app.statusCard).toContainText(firstClass);
    });

    await test.step('typhoon', async () => {
      await returnAt('2026-09-24 07:30');
      await expect(app.statusCard).toContainText('Classes are cancelled today');
    });

    await test.step('midterms', async () => {
      await returnAt('2026-10-27 07:30');
      await expect(app.getSection('Exams')).toContainText(/\d h 40 min.*Today/);
    });

    await test.step('enrolment', async () => {
      await returnAt('2026-12-14 11:00', 'enrolment');
      await expect(page.getByText('1 h 30 min')).toBeVisible();
    });

    await test.step('grade release', async () => {
      await returnAt('2027-01-18 10:00', 'grades');
      await expect(page.getByText(average, { exact: true }).first()).toBeVisible();
    });

    await test.step('vacation', async () => {
      await app.pressButton(/^Back$/);
      await expect(app.statusCard).toContainText('35 days until term');
    });

    await test.step('next term', async () => {
      await returnAt('2027-02-22 07:30');
      await expect(app.statusCard).toContainText(springClass);
    });
  });
}
