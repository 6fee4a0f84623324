import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';

export const dismissedItemIdsRecord = defineRecord({
  key: 'dismissedItemIds',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});
