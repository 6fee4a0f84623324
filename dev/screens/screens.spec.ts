import { destinations } from '../../src/shared/navigation/destinations';
import { test } from '../../test/browser/support/fixtures';
import { todayStates } from '../../test/browser/support/todayStates';
import { captureScreen } from './capture';

const campusData = process.env.CAMPUS_DATA ?? 'dev';

test('sign-in', async ({ app, page }, testInfo) => {
  await app.launch({ campusData });
  await captureScreen(page, testInfo, 'sign-in');
});

for (const [id, { path }] of Object.entries(destinations)) {
  test(`destination ${id}`, async ({ app, page }, testInfo) => {
    const listingsResponse = page.waitForResponse(response =>
      response.request().postData()?.includes('getCourseListings'),
    );
    await app.signIn({ campusData });
    await listingsResponse;
    await app.launch({ path });
    await captureScreen(page, testInfo, id);
  });
}

for (const { name, login, now } of todayStates) {
  test(`state ${name}`, async ({ app, page }, testInfo) => {
    await app.signIn({ login, now, campusData, path: 'today' });
    await captureScreen(page, testInfo, `today-${name}`);
  });
}
