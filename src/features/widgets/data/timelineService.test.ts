import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { accountRecord } from '@/shared/api/account';
import { currentLinkStore } from '@/shared/navigation/currentLink';
import { ACCOUNT, launchWithOwner } from '../../../../test/support/localRuntime';
import { createTestPhone } from '../../../../test/support/runtime';
import { handoffService } from './handoffService';
import { publishTimeline } from './publishTimeline';
import { timelineService } from './timelineService';

// AppState does not exist in Node.
vi.mock('@/shared/runtime/foreground', () => ({ subscribeToForeground: () => () => undefined }));

let runtime;
let extensions;
let stopService;

beforeEach(async () => {
  const phone = createTestPhone();
  extensions = phone.device.extensions;
  runtime = await launchWithOwner(phone);
  await runtime.records.update(accountRecord, () => ACCOUNT);
  stopService = timelineService.start(runtime);
  await expect.poll(() => extensions.timeline).not.toBeNull();
});

afterEach(() => stopService());

test('a change of language publishes translated texts', async () => {
  await applyLanguage('zh-Hant');
  await expect.poll(() => extensions.timeline.tasks[0].title).toBe('沒有待辦事項');
});

test('unchanged inputs are not published again', async () => {
  const published = extensions.timeline;
  await publishTimeline(runtime, { skipIfUnchanged: true });
  expect(extensions.timeline).toBe(published);
});

test('stopping while signed in keeps the timeline', async () => {
  const published = extensions.timeline;
  stopService();
  await publishTimeline(runtime, { skipIfUnchanged: true });
  expect(extensions.timeline).toBe(published);
});

test('sign-out during a publication leaves no timeline', async () => {
  const publication = publishTimeline(runtime);
  await runtime.records.clear();
  stopService();
  await publication;
  await expect.poll(() => extensions.timeline).toBeNull();
});

test('handoff follows the focused screen', async () => {
  const stopHandoff = handoffService.start(runtime);
  currentLinkStore.setState({ link: { id: 'timer', params: { courseId: '115-1:0101' } } });
  await expect
    .poll(() => extensions.currentScreen)
    .toEqual({
      title: 'Study timer',
      url: 'nextbell://timer?courseId=115-1%3A0101',
    });
  stopHandoff();
});
