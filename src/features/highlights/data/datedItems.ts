import * as z from 'zod/mini';
import { examItemSource } from '@/features/exams';
import { noticeItemSource } from '@/features/notices';
import { combineItemSources } from '@/shared/schedule/itemSource';
import { defineRecord } from '@/shared/storage/record';

/** Every feature's dated items. */
export const datedItemSource = combineItemSources([noticeItemSource, examItemSource]);

export const dismissedItemIdsRecord = defineRecord({
  key: 'dismissedItemIds',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});
