import { expect, test } from './support/fixtures';
import { dragRowAbove } from './support/sortable';

const listSectionNames = page =>
  page.getByRole('region').evaluateAll(regions => regions.map(region => region.ariaLabel));

test.describe('exams', () => {
  test('count down in days', async ({ app }) => {
    await app.signIn();

    await expect(app.getSection('Exams')).toContainText(
      '7 daysData StructuresTue 27 Oct, 10:10 Expected · G312',
    );
  });

  test('count down in hours and minutes on the last day', async ({ app }) => {
    await app.signIn({ now: '2026-10-27 07:30' });

    await expect(app.getSection('Exams')).toContainText('2 h 40 minData Structures');
  });

  test('omit a removed exam', async ({ app }) => {
    await app.signIn();
    await app.getSection('Exams').getByRole('button', { name: 'Data Structures' }).click();

    await app.pressButton('Remove exam');

    await expect(app.getSection('Exams')).not.toContainText('Data Structures');
  });
});

test.describe('highlights', () => {
  test('list board notices by urgency, with their source', async ({ app }) => {
    await app.signIn();

    await expect(app.getSection('Highlights')).toContainText(
      /Water cut at Gongcheng BuildingTomorrow, 08:00–12:00 · General Affairs.*Library closed at Bo’ai campusSat 24 Oct/,
    );
  });

  test('drop an item once it is over', async ({ app }) => {
    await app.signIn({ now: '2026-10-21 12:00' });

    await expect(app.getSection('Highlights')).toContainText('Library closed');
    await expect(app.getSection('Highlights')).not.toContainText('Water cut');
  });

  test('show a notice without a date as a notice', async ({ app }) => {
    await app.signIn({ now: '2026-11-10 09:00' });

    await expect(app.getSection('Highlights')).toContainText(
      '勤樸樓近期將分區停電檢修Notice · General Affairs',
    );
  });

  test('keep a dismissed item hidden after a relaunch', async ({ app, page }) => {
    await app.signIn();
    await app.pressButton('Water cut');
    await app.pressButton('Dismiss from Today');
    await expect(page.getByText('Highlight dismissed')).toBeVisible();

    await app.launch();

    await expect(app.getSection('Highlights')).toContainText('Library closed');
    await expect(app.getSection('Highlights')).not.toContainText('Water cut');
  });
});

test('failed feeds leave the other cards intact', async ({ app, school }) => {
  await school.configure({ fault: 'down', faultPath: '/feeds/' });

  await app.signIn({ now: '2026-12-15 09:45' });

  await expect(app.getSection('Weather')).toContainText('No forecast right now');
  await expect(app.getSection('Today’s classes')).toContainText('Data Structures');
});

test.describe('arranging cards', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await app.pressButton('Arrange cards');
  });

  test('hides a card', async ({ app }) => {
    await app.pressButton('Hide Exams');
    await app.pressButton(/^Back$/);

    await expect(app.getSection('Highlights')).toBeVisible();
    await expect(app.getSection('Exams')).toHaveCount(0);
  });

  test('moves a card with its button', async ({ app, page }) => {
    await app.pressButton('Move Exams up');
    await app.pressButton(/^Back$/);

    await expect.poll(async () => (await listSectionNames(page))[1]).toBe('Exams');
  });

  test('moves a card by dragging', async ({ app, page }) => {
    await expect(page.getByRole('button', { name: 'Hide Highlights' })).toBeVisible();

    await dragRowAbove(
      page.getByText('Highlights').filter({ visible: true }),
      page.getByText('Shortcuts'),
    );
    await app.pressButton(/^Back$/);

    await expect.poll(async () => (await listSectionNames(page))[1]).toBe('Highlights');
  });

  test('resets the layout', async ({ app, page }) => {
    await app.pressButton('Hide Exams');
    await expect(page.getByText('Hidden')).toBeVisible();

    await app.pressButton('Reset to default');

    await expect(page.getByText('Hidden')).toHaveCount(0);
  });
});
