import { DAY_MS, HOUR_MS } from '@nextbell/contract';
import { expect } from 'vitest';
import { signIn } from '@/features/auth/data/session';
import { newsAlertSource, newsTopic } from '@/features/news';
import { reconcileReminders } from '@/features/reminders/data/reconcileReminders';
import { test } from '../../../../test/support/backendTest';
import { failBoard, publishPosts } from '../../../../test/support/boards';
import { thirdYearLogin } from '../../../../test/support/logins';
import { createTestPhone } from '../../../../test/support/runtime';
import { addKeywords } from '../model/keywords';
import { createTopicService } from './topicService';

async function createWatchingPhone(backend, keywordInput) {
  const { device, launch } = createTestPhone(backend);
  await signIn(await launch(), thirdYearLogin, '');

  const phone = {
    listAlertBodies: () => device.notifier.delivered.map(notification => notification.body),

    async addKeyword(input) {
      const { records } = await launch();
      await records.update(newsTopic.keywordsRecord, keywords =>
        addKeywords(keywords, input, device.clock.now),
      );
    },

    async relaunchAfter(delayMs) {
      const now = (device.clock.now += delayMs);
      const runtime = await launch();
      await createTopicService(newsTopic).refresh(runtime);
      await reconcileReminders({
        notifier: device.notifier,
        records: runtime.records,
        plan: newsAlertSource.listItems(runtime.records).filter(alert => alert.deliverUntil > now),
        now,
        scheduledContent: new Map(),
        isCancelled: () => false,
      });
    },
  };
  await phone.addKeyword(keywordInput);
  await phone.relaunchAfter(HOUR_MS);
  return phone;
}

test('the backlog of the first load raises no alert', async ({ backend }) => {
  const phone = await createWatchingPhone(backend, '獎學金');

  expect(phone.listAlertBodies()).toEqual([]);
});

test('a new post alerts once across relaunches', async ({ backend }) => {
  const phone = await createWatchingPhone(backend, '台北, 獎學金');
  await publishPosts(backend.school, 'registrar', ['臺北市獎學金', '其他公告']);

  for (const delayMs of [HOUR_MS, HOUR_MS, 30 * DAY_MS]) await phone.relaunchAfter(delayMs);

  expect(phone.listAlertBodies()).toEqual(['臺北市獎學金']);
});

test('the backlog of a board that failed at first raises no alert', async ({ backend }) => {
  await failBoard(backend.school, 'scholarships');
  const phone = await createWatchingPhone(backend, '獎學金');
  await backend.school.configure({ fault: 'none' });

  await phone.relaunchAfter(HOUR_MS);

  expect(phone.listAlertBodies()).toEqual([]);
});

test('a keyword raises no alert for a post that arrived before it', async ({ backend }) => {
  const phone = await createWatchingPhone(backend, '宿舍');
  await publishPosts(backend.school, 'registrar', ['新獎學金']);
  await phone.relaunchAfter(HOUR_MS);

  await phone.addKeyword('獎學金');
  await phone.relaunchAfter(HOUR_MS);

  expect(phone.listAlertBodies()).toEqual([]);
});

test('no board is requested without a keyword or a saved post', async ({ backend }) => {
  await createWatchingPhone(backend, '');

  expect(await backend.school.countRequests('/p/')).toBe(0);
});
