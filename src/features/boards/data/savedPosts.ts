import type { Feed, Post } from '@nextbell/contract/boards';
import { t } from 'i18next';
import { useMemo } from 'react';
import { runAction } from '@/shared/design-system/toast';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { defineItemSource, type ItemSource } from '@/shared/schedule/itemSource';
import { useRecord } from '@/shared/storage/useRecord';
import { listSavedItems, savedItemCollection, useSavedItems, type SavedItem } from '@/shared/sync';
import type { Topic } from './topic';

export interface SavedPosts<Item extends Post> {
  /** Most recently saved first. */
  posts: Item[];
  isSaved: (post: Item) => boolean;
  toggleSaved: (post: Item) => void;
}

/** Prefers the board's current version of each post, as the office may have changed its dates. */
function resolveSavedPosts<Item extends Post>(
  savedItems: SavedItem<Item>[],
  feed: Feed<Item> | null,
): Item[] {
  return savedItems.map(
    ({ itemId, snapshot }) =>
      feed?.posts.find(post => post.id === itemId && !post.isPartial) ?? snapshot,
  );
}

export function defineSavedPostSource<Item extends Post, Output>(
  topic: Topic<Item>,
  mapPost: (post: Item) => Output[],
): ItemSource<Output> {
  return defineItemSource(
    () => ({ replicas: savedItemCollection.record, feed: topic.query.record }),
    ({ replicas, feed }) =>
      resolveSavedPosts(listSavedItems(replicas, topic.savedKind), feed).flatMap(mapPost),
  );
}

export function useSavedPosts<Item extends Post>(topic: Topic<Item>): SavedPosts<Item> {
  const { notifier } = useRuntime().device;
  const { items, isSaved, save, remove } = useSavedItems(topic.savedKind);
  const feed = useRecord(topic.query.record);
  const posts = useMemo(() => resolveSavedPosts(items, feed), [items, feed]);

  async function savePost(post: Item): Promise<void> {
    if (topic.hasReminders) await notifier.requestPermission();
    await save(post.id, post);
  }

  function toggleSaved(post: Item): void {
    if (isSaved(post.id))
      runAction(remove(post.id), { message: t('news.removed'), undo: () => savePost(post) });
    else runAction(savePost(post));
  }

  return { posts, isSaved: post => isSaved(post.id), toggleSaved };
}
