import { auditDestinations } from './support/audit';
import { expect, test } from './support/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

// `npm run check:screens` repeats this in every language, theme and width, with axe-core.
test('every destination opens and fits 320 points', async ({ app, page }) => {
  test.setTimeout(900_000);
  await app.signIn();

  expect(await auditDestinations(app, page)).toEqual([]);
});
