import { t } from 'i18next';
import { beforeEach, expect, test } from 'vitest';
import * as z from 'zod/mini';
import { applyLanguage } from '@/app/locales';
import { createMemoryDevice } from '../../../test/support/memoryDevice';
import { openStore } from '../../../test/support/recordStore';
import { combineItemSources, defineItemSource } from './itemSource';

const countRecord = { key: 'count', version: 1, schema: z.number(), initialValue: 0 };
const SCHEDULE = { termId: '115-1' };
const TODAY = '2026-10-05';

const source = defineItemSource(
  () => ({ count: countRecord }),
  ({ count }, { termId }, today) => [{ count, termId, today, label: t('common.back') }],
);

let records;
beforeEach(async () => {
  records = openStore(createMemoryDevice());
  await applyLanguage('en');
  source.listItems(records, SCHEDULE, TODAY);
});

test('unchanged inputs return the same list', () => {
  const items = source.listItems(records, SCHEDULE, TODAY);

  expect(source.listItems(records, SCHEDULE, TODAY)).toBe(items);
});

test('the items follow a changed record', async () => {
  await records.update(countRecord, () => 1);

  expect(source.listItems(records, SCHEDULE, TODAY)).toMatchObject([{ count: 1 }]);
});

test('the items follow a changed schedule', () => {
  expect(source.listItems(records, { termId: '115-2' }, TODAY)).toMatchObject([
    { termId: '115-2' },
  ]);
});

test('the items follow the date', () => {
  expect(source.listItems(records, SCHEDULE, '2026-10-06')).toMatchObject([
    { today: '2026-10-06' },
  ]);
});

test('the items follow the language', async () => {
  await applyLanguage('zh-Hant');

  expect(source.listItems(records, SCHEDULE, TODAY)).toMatchObject([{ label: '返回' }]);
});

test('a combined list keeps its identity while its sources are unchanged', () => {
  const combinedSource = combineItemSources([source, source]);
  const items = combinedSource.listItems(records, SCHEDULE, TODAY);

  expect(combinedSource.listItems(records, SCHEDULE, TODAY)).toBe(items);
});
