import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { expect, test } from './support/fixtures';
import { addTrialCourse } from './support/planning';

test.use({ timezoneId: 'Europe/London' });

async function downloadFile({ app, page }, buttonName) {
  const download = page.waitForEvent('download');
  await app.pressButton(buttonName);
  return readFile(await (await download).path());
}

function listDeviceEvents(page) {
  return page.evaluate(() => JSON.parse(localStorage.getItem('dev.calendar') ?? '[]'));
}

test('the .ics file has classes and exams in school time, from a phone in London', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'timetable/export' });

  const text = String(await downloadFile({ app, page }, 'Share an .ics file'));

  const events = new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map(component => new ICAL.Event(component))
    .filter(event => event.location?.startsWith('G312'));
  expect(events.map(event => event.startDate.toString().slice(11))).toEqual(
    Array(18 + 2).fill('02:10:00Z'),
  );
});

test('a second export to the phone’s calendar replaces the first', async ({ app, page }) => {
  await app.signIn({ path: 'timetable/export' });
  await app.pressButton('Add to phone calendar');
  await expect.poll(() => listDeviceEvents(page)).toHaveLength(137 + 14);

  await page.getByRole('switch', { name: 'Exams' }).click();
  await app.pressButton('Add to phone calendar');

  await expect.poll(() => listDeviceEvents(page)).toHaveLength(137);
});

test('a refused calendar permission links to Settings', async ({ app, page }) => {
  await app.signIn({ path: 'timetable/export', permission: 'denied' });

  await app.pressButton('Add to phone calendar');

  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('the image includes trial courses on request', async ({ app, page }) => {
  await app.signIn({ path: 'offerings' });
  await addTrialCourse(page, '0902');
  await app.launch({ path: 'timetable/image' });

  await page.getByRole('switch', { name: 'Show trial courses' }).click();

  await expect(page.getByText('Web Design')).toBeVisible();
});

test('the lock-screen image has the screen’s proportions', async ({ app, page }) => {
  await app.signIn({ path: 'timetable/image' });
  await page.getByRole('radio', { name: 'Lock screen' }).click();

  const png = await downloadFile({ app, page }, 'Save to Photos');

  const { width, height } = page.viewportSize();
  const [pngWidth, pngHeight] = [png.readUInt32BE(16), png.readUInt32BE(20)];
  expect(pngHeight / pngWidth).toBeCloseTo(height / width);
});
