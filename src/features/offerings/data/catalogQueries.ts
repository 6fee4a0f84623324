import { DAY_MS, HOUR_MS } from '@nextbell/contract';
import type { Unit } from '@nextbell/contract/classes';
import {
  getCatalogPartCall,
  listCatalogUnitsCall,
  type CatalogPart,
  type CatalogSource,
} from '@nextbell/contract/offerings';
import { Semaphore } from 'es-toolkit/promise';
import { defineQuery, type Query } from '@/shared/api/query';

const MAX_CONCURRENT_PART_COUNT = 2;
/** One queue per term, so that switching terms does not wait for the other term's parts. */
const semaphoreByTermId = new Map<string, Semaphore>();

async function runInTermQueue<Result>(
  termId: string,
  task: () => Promise<Result>,
): Promise<Result> {
  const semaphore = semaphoreByTermId.get(termId) ?? new Semaphore(MAX_CONCURRENT_PART_COUNT);
  semaphoreByTermId.set(termId, semaphore);
  await semaphore.acquire();
  try {
    return await task();
  } finally {
    semaphore.release();
  }
}

export function getCatalogUnitsQuery(termId: string): Query<Unit[]> {
  return defineQuery({
    key: `catalog/${termId}/units`,
    call: listCatalogUnitsCall,
    getInput: () => ({ termId }),
    staleTimeMs: DAY_MS,
    isEmpty: units => units.length === 0,
  });
}

/** Each part is stored under its own key, because Android cannot read a value over 2 MB. */
export function getCatalogPartQuery(termId: string, source: CatalogSource): Query<CatalogPart> {
  const query = defineQuery({
    key: ['catalog', termId, source.kind, ...('id' in source ? [source.id] : [])].join('/'),
    call: getCatalogPartCall,
    getInput: () => ({ termId, source }),
    staleTimeMs: 6 * HOUR_MS,
    isEmpty: part => part.offerings.length === 0,
  });
  return { ...query, fetch: runtime => runInTermQueue(termId, () => query.fetch(runtime)) };
}
