import { beforeEach, expect, test } from 'vitest';
import { createMemoryDevice } from '../../../../test/support/memoryDevice';
import { createOffering } from '../../../../test/support/offerings';
import { openStore } from '../../../../test/support/recordStore';
import { createSlot } from '../../../../test/support/schedule';
import { buildCatalog } from '../model/catalog';
import { getCatalogPartQuery } from './catalogQueries';

const UNIT_COUNT = 20;
const OFFERINGS_PER_UNIT = 400;
const partRecords = Array.from(
  { length: UNIT_COUNT },
  (_, index) => getCatalogPartQuery('115-1', { kind: 'unit', id: String(index) }).record,
);
let device;

async function loadCatalogAfterRelaunch() {
  return buildCatalog(Object.values(await openStore(device).loadAll(partRecords)));
}

beforeEach(async () => {
  device = createMemoryDevice();
  const records = openStore(device);
  for (const [unitIndex, record] of partRecords.entries()) {
    const offerings = Array.from({ length: OFFERINGS_PER_UNIT }, (_, index) =>
      createOffering(`${unitIndex}-${index}`, [createSlot(1, 1, 2)]),
    );
    await records.cache(record, { offerings, skippedRowCount: 0 });
  }
});

test('3 MB of offerings are stored in values far below 2 MB', () => {
  const byteCounts = [...device.storage.values.values()].map(value => Buffer.byteLength(value));

  expect(byteCounts.reduce((sum, count) => sum + count)).toBeGreaterThan(3_000_000);
  expect(Math.max(...byteCounts)).toBeLessThan(300_000);
});

test('every offering loads from storage after a relaunch', async () => {
  expect((await loadCatalogAfterRelaunch()).offerings).toHaveLength(
    UNIT_COUNT * OFFERINGS_PER_UNIT,
  );
});

test('an unreadable value costs only its own unit', async () => {
  const [firstKey] = device.storage.values.keys();
  device.storage.values.set(firstKey, '{"version":');

  expect((await loadCatalogAfterRelaunch()).offerings).toHaveLength(
    (UNIT_COUNT - 1) * OFFERINGS_PER_UNIT,
  );
});
