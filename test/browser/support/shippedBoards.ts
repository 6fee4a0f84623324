import { campusLifeHandlers } from '../../../functions/src/campusLife/handlers';
import { startBackend } from '../../support/backend';
import { removeUnshippedBoards } from '../../support/boards';
import { test as baseTest, expect } from './fixtures';

/** The emulator's settings are fixed, so `shippedBoards` answers board calls from a second backend. */
export const test = baseTest.extend({
  shippedBoards: [
    async ({ page }, provide) => {
      const backend = await startBackend();
      removeUnshippedBoards(backend);
      await page.route('**/shared', async route => {
        const request = route.request().postDataJSON()?.data;
        const isBoardCall = campusLifeHandlers.some(({ call }) => call.name === request?.name);
        if (!isBoardCall) return route.continue();
        const result = await backend.dispatch('shared', request, 'student');
        return route.fulfill({ json: { result }, headers: { 'Access-Control-Allow-Origin': '*' } });
      });
      await provide(backend);
      const boardRequestCount = await backend.school.countRequests('/p/');
      await page.unrouteAll({ behavior: 'ignoreErrors' });
      await backend.close();
      expect(boardRequestCount, 'requests to the shipped boards').toBeGreaterThan(0);
    },
    { auto: true },
  ],
});
