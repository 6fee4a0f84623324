import { expect, test } from './support/fixtures';

test('the arrangement of Today’s cards reaches another device', async ({ app, secondDevice }) => {
  await app.signIn({ path: 'today/arrange' });
  await secondDevice.app.signIn();
  await expect(secondDevice.app.getSection('Exams')).toBeVisible();

  await app.pressButton('Hide Exams');

  await expect(secondDevice.app.getSection('Exams')).toHaveCount(0);
});
