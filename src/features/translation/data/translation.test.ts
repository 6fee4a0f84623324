import { beforeEach, describe, expect, test } from 'vitest';
import { getCourseListingsQuery, getTimetableQuery, loadSchedule } from '@/features/schedule';
import { formatCourseName } from '@/shared/schedule/format';
import { getTargetLanguage } from '@/shared/translation/languages';
import { downloadModels } from '@/shared/translation/models';
import {
  isTranslationEnabledRecord,
  MAX_CACHE_CHARACTERS,
  mergeTranslations,
} from '@/shared/translation/records';
import { translateTexts } from '@/shared/translation/translateTexts';
import { getTranslationStore } from '@/shared/translation/translationStore';
import { launchWithOwner } from '../../../../test/support/localRuntime';
import { createMemoryTranslator } from '../../../../test/support/memoryTranslator';
import { createTestPhone } from '../../../../test/support/runtime';
import { createCourse } from '../../../../test/support/schedule';
import { translationService } from './translationService';

let phone;
let runtime;
let translator;

beforeEach(async () => {
  translator = createMemoryTranslator();
  phone = createTestPhone();
  phone.device.translator = translator;
  runtime = await launchWithOwner(phone);
});

test.each([
  ['zh-Hant', null],
  ['zh-Hans', null],
  ['en', 'en'],
  ['th', 'th'],
])('app language %s has target language %s', (appLanguage, expected) => {
  expect(getTargetLanguage(appLanguage)).toBe(expected);
});

describe('models', () => {
  test('download progress spans both models', async () => {
    const fractions = new Set();
    getTranslationStore(runtime).subscribe(state => fractions.add(state.downloadFraction));

    await downloadModels(runtime, 'ja');

    expect([...fractions]).toEqual([0, 0.25, 0.75]);
  });

  test('a background refresh downloads nothing', async () => {
    await runtime.records.update(isTranslationEnabledRecord, () => true);

    await translationService.refresh(runtime);

    expect(translator.models.size).toBe(0);
  });
});

describe('texts', () => {
  beforeEach(() => downloadModels(runtime, 'ja'));

  test('line breaks and lines without Chinese are preserved', async () => {
    const text = '時間\n\n13:10';

    expect(await translateTexts(runtime, 'ja', [text])).toEqual({ [text]: 'ja:時間\n\n13:10' });
  });

  test('concurrent requests for one text translate it once', async () => {
    await Promise.all([
      translateTexts(runtime, 'ja', ['公告']),
      translateTexts(runtime, 'ja', ['公告']),
    ]);

    expect(translator.translateText).toHaveBeenCalledOnce();
  });

  test('a cached translation needs no model after a relaunch', async () => {
    await translateTexts(runtime, 'ja', ['公告']);

    expect(await translateTexts(await launchWithOwner(phone), 'ja', ['公告'])).toEqual({
      公告: 'ja:公告',
    });
  });

  test('each language has its own cache', async () => {
    await translateTexts(runtime, 'ja', ['公告']);

    expect(await translateTexts(runtime, 'ko', ['公告'])).toEqual({});
  });

  test('a failed text does not fail its batch', async () => {
    translator.translateText.mockRejectedValueOnce(new Error('Translation failure'));

    expect(await translateTexts(runtime, 'ja', ['公告', '活動'])).toEqual({ 活動: 'ja:活動' });
  });

  test('a failed text is retried on the next request', async () => {
    translator.translateText.mockRejectedValueOnce(new Error('Translation failure'));
    await translateTexts(runtime, 'ja', ['公告']);

    expect(await translateTexts(runtime, 'ja', ['公告'])).toEqual({ 公告: 'ja:公告' });
  });

  test('a full cache evicts its oldest entry', () => {
    const longText = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);

    const cache = mergeTranslations({ 一: longText, 二: longText }, { 三: longText });

    expect(Object.keys(cache)).toEqual(['二', '三']);
  });
});

describe('course names', () => {
  const listCourseNames = async () => (await loadSchedule(runtime)).courses.map(formatCourseName);

  beforeEach(async () => {
    const courses = [createCourse('機率', []), createCourse('書法', [])];
    await runtime.records.cache(getTimetableQuery('115-1').record, { courses });
    await runtime.records.cache(getCourseListingsQuery('115-1').record, {
      '115-1:機率': { nameEn: 'Probability' },
    });
    await runtime.records.update(isTranslationEnabledRecord, () => true);
    await downloadModels(runtime, 'en');
    await translationService.refresh(runtime);
  });

  test('only a course without an English name is translated', async () => {
    expect(await listCourseNames()).toEqual(['Probability', 'en:書法']);
  });

  test('the original name stays on the course', async () => {
    expect((await loadSchedule(runtime)).courses[1].name).toBe('書法');
  });

  test('turning translation off restores the original', async () => {
    await runtime.records.update(isTranslationEnabledRecord, () => false);

    await translationService.refresh(runtime);

    expect(await listCourseNames()).toEqual(['Probability', '書法']);
  });
});
