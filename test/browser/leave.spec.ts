import { expect, test } from './support/fixtures';
import { takePhoto } from './support/folders';
import { disconnectNetwork } from './support/network';

const getLatestSlip = async school => (await school.sendCommand('leave-slips')).at(-1);

test('acceptance 4: 16 of 18 absences show "2 left" and a warning', async ({ app, page }) => {
  await app.signIn({ path: 'attendance' });

  await expect(page.getByRole('button', { name: /Missed 16 of 18 allowed/ })).toContainText(
    '2 left',
  );
  await expect(page.getByRole('alert')).toContainText('Near the limit');
});

test('Today warns about absences before Records was opened', async ({ app, page }) => {
  await app.signIn();

  await expect(page.getByRole('button', { name: /^15:10.*Art and Society/ })).toContainText(
    '2 absences left',
  );
});

test('a double tap sends today’s remaining periods as one sick leave', async ({
  app,
  page,
  school,
}) => {
  await app.signIn({ now: '2026-10-20 13:30', path: 'leave/sick' });

  await page.getByRole('button', { name: 'Send request' }).dblclick();

  await expect(page.getByRole('heading', { name: 'Sent to the school' })).toBeVisible();
  expect(await getLatestSlip(school)).toMatchObject({ kindLabel: '病假', periods: [6, 7, 8, 9] });
  expect(await school.countRequests('ck001_ins')).toBe(1);
});

test('"Ask for leave" sends an absence’s periods with an attachment', async ({
  app,
  page,
  school,
}) => {
  await app.signIn({ path: 'attendance' });
  await page.getByRole('radio', { name: 'Records' }).click();
  await page.getByRole('button', { name: 'Ask for leave' }).first().click();
  await page.getByLabel('Reason').fill('回診 <b>');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), app.pressButton('PDF')]);
  await chooser.setFiles({
    name: '診斷書.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('%PDF-1.4'),
  });
  await expect(page.getByText('診斷書.pdf')).toBeVisible();

  await app.pressButton('Send request');
  await app.pressButton('See my requests');

  await expect(page.getByRole('button', { name: /回診 <b>/ })).toContainText('Pending');
  expect(await getLatestSlip(school)).toMatchObject({
    date: '2026-10-14',
    periods: [6, 7, 8],
    attachment: { size: 8 },
  });
});

test('a photo is sent as the attachment', async ({ app, page, school }) => {
  await app.signIn({ path: 'leave/sick' });
  await takePhoto(page, 'Camera');
  await expect(page.getByRole('button', { name: 'Remove attachment' })).toBeVisible();

  await app.pressButton('Send request');

  await expect(page.getByRole('heading', { name: 'Sent to the school' })).toBeVisible();
  expect((await getLatestSlip(school)).attachment.size).toBeGreaterThan(1000);
});

test('refused same-day leave shows the reason and a message for each teacher', async ({
  app,
  page,
  school,
}) => {
  await school.sendCommand('records', { refusesSameDayLeave: true });
  await app.signIn({ path: 'leave/sick' });

  await app.pressButton('Send request');

  await expect(page.getByRole('alert')).toContainText(
    'The school says: 當日及事後請假不得線上申請',
  );
  await expect(page.getByRole('button', { name: 'Share message' })).toHaveCount(3);
});

test('translation applies to the school’s refusal but not to the student’s reason', async ({
  app,
  page,
  school,
}) => {
  await school.sendCommand('records', { refusesSameDayLeave: true });
  await app.signIn({ path: 'settings' });
  await page.getByRole('switch', { name: 'Translate school content' }).click();
  await expect(page.getByText('Ready, even offline')).toBeVisible();
  await app.launch({ path: 'leave/sick' });
  await page.getByLabel('Reason').fill('期中考');

  await app.pressButton('Send request');

  await expect(page.getByRole('alert')).toContainText(/The school says: .*application/);
  await expect(app.getSection('Tell your teachers')).toContainText('Reason: 期中考');
});

test('acceptance 8: offline, sending leave fails and keeps a draft', async ({
  app,
  context,
  page,
}) => {
  await app.signIn({ path: 'leave/new' });
  await page.getByLabel('Reason').fill('Family visit');
  await disconnectNetwork(context);

  await app.pressButton('Send request');

  await expect(page.getByRole('alert')).toContainText('You’re offline');
  await context.setOffline(false);
  await app.launch({ path: 'leave' });
  await app.pressButton(/Not sent/);
  await expect(page.getByLabel('Reason')).toHaveValue('Family visit');
});

test('editing withdraws the request and applies again', async ({ app, page }) => {
  await app.signIn({ path: 'leave' });
  await app.pressButton(/婚禮/);
  await app.pressButton('Edit');
  await page.getByLabel('Reason').fill('家中有事');

  await app.pressButton('Send request');
  await app.pressButton('See my requests');

  await expect(page.getByRole('button', { name: /婚禮/ })).toContainText('Withdrawn');
  await expect(page.getByRole('button', { name: /家中有事/ })).toContainText('Pending');
});

test('a request is withdrawn after confirmation', async ({ app, school }) => {
  await app.signIn({ path: 'leave' });
  await app.pressButton(/婚禮/);

  await app.pressButton(/^Withdraw$/);
  await app.pressButton('Withdraw this request');

  await expect(app.getSheet('Leave request')).toContainText('Withdrawn');
  expect((await getLatestSlip(school)).stage).toBe('withdrawn');
});

test('without a leave menu the details are handed over and stay a draft', async ({
  app,
  page,
  school,
}) => {
  await school.configure({ hiddenMenuIds: ['CK001'] });
  await app.signIn({ path: 'leave/sick' });

  await app.pressButton('Prepare the details');

  await expect(page.getByText(/Tue 20 Oct · Periods 3–4, 6–9/)).toBeVisible();
  await app.launch({ path: 'leave' });
  await expect(app.getSection('Drafts')).toContainText('Not sent');
  expect(await school.countRequests('ck001')).toBe(0);
});

for (const title of ['Enrolment certificate', 'Transcript', 'Enrolment confirmation']) {
  test(`${title} is shared offline once it is saved`, async ({ app, context, page }) => {
    await app.signIn({ path: 'documents' });
    const card = app.getSection(title);
    await card.getByRole('button', { name: 'Get PDF' }).click();
    await expect(card).toContainText('Saved');
    await disconnectNetwork(context);

    const [download] = await Promise.all([page.waitForEvent('download'), app.pressButton('Share')]);

    expect(download.suggestedFilename()).toBe(`${title}.pdf`);
  });
}
