import { AppError, MINUTE_MS } from '@nextbell/contract';
import {
  boardStatusSchema,
  type BoardTopic,
  type FeedCall,
  type Post,
} from '@nextbell/contract/boards';
import * as z from 'zod/mini';
import { profileQuery } from '@/features/schedule';
import { defineQueryRecord, type Query } from '@/shared/api/query';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { defineRecord, type RecordDefinition } from '@/shared/storage/record';
import { defineSavedKind, type SavedKind } from '@/shared/sync';
import { keywordSchema, type Keyword } from '../model/keywords';
import { trackFeed, type TrackedFeed } from '../model/trackedFeed';

/** One kind of board post, with its cached feed, its saved posts and its alert keywords. */
export interface Topic<Item extends Post> {
  query: Query<TrackedFeed<Item>>;
  savedKind: SavedKind<Item>;
  /** Saved posts schedule reminders, so saving asks for notification permission. */
  hasReminders: boolean;
  keywordsRecord: RecordDefinition<Keyword[]>;
}

export function defineTopic<Item extends Post>(
  id: BoardTopic,
  call: FeedCall<Item>,
  { hasReminders = false } = {},
): Topic<Item> {
  const record = defineQueryRecord<TrackedFeed<Item>>(
    `boards/${id}`,
    z.object({
      boards: z.array(boardStatusSchema),
      posts: z.array(call.postSchema),
      loadedBoardIds: z.array(z.string()),
      seenPostIds: z.array(z.string()),
      arrivalTimes: z.record(z.string(), z.number()),
    }),
  );

  async function fetchFeed({ api, device, records }: Runtime): Promise<TrackedFeed<Item>> {
    const profile = await records.load(profileQuery.record);
    const response = await api.call(call, { department: profile?.department ?? '' });
    if (response.boards.length > 0 && response.boards.every(board => board.hasFailed)) {
      throw new AppError('school-unreachable', `Every board of topic ${id} failed`);
    }
    return trackFeed(response, await records.load(record), device.clock.getNow());
  }

  return {
    query: { record, fetch: fetchFeed, staleTimeMs: 10 * MINUTE_MS },
    savedKind: defineSavedKind(id, call.postSchema),
    hasReminders,
    keywordsRecord: defineRecord({
      key: `keywords/${id}`,
      version: 1,
      schema: z.array(keywordSchema),
      initialValue: [],
    }),
  };
}
