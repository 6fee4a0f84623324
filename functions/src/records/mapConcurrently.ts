import createLimiter from 'p-limit';
import { MAX_BULK_CONCURRENCY } from '../sis/units';

/** Fetches one student's pages in parallel. The first failure cancels the requests still queued. */
export async function mapConcurrently<Item, Result>(
  items: Item[],
  fetchItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = createLimiter(MAX_BULK_CONCURRENCY);
  try {
    return await limit.map(items, fetchItem);
  } finally {
    limit.clearQueue();
  }
}
