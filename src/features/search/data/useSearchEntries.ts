import { type Post } from '@nextbell/contract/boards';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { listUniquePosts, useSavedPosts, type Topic } from '@/features/boards';
import { facultyTopic } from '@/features/department';
import { eventsTopic } from '@/features/events';
import { ownPlacesRecord } from '@/features/food';
import { gradesQuery } from '@/features/grades';
import { newsTopic } from '@/features/news';
import type { Schedule } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import { noteCollection, taskCollection, useSyncedItems } from '@/shared/sync';
import { createEventEntry, createNewsEntry, listTeacherEntries } from '../model/boardEntries';
import { getEntryIndex, type EntriesByGroup } from '../model/entry';
import { listPlaceEntries, listRoomEntries } from '../model/placeEntries';
import {
  listCourseEntries,
  listFeatureEntries,
  listNoteEntries,
  listPastCourseEntries,
  listTaskEntries,
} from '../model/studyEntries';

const INDEX_BATCH_SIZE = 200;

/** Reads the record instead of the query, so that searching sends no request. */
function useCachedPosts<Item extends Post>(topic: Topic<Item>): Item[] {
  const feed = useRecord(topic.query.record);
  const savedPosts = useSavedPosts(topic).posts;
  return useMemo(
    () => listUniquePosts({ posts: [...(feed?.posts ?? []), ...savedPosts] }),
    [feed, savedPosts],
  );
}

/** Indexes in small batches before the first keystroke. Returns a function that cancels it. */
function startIndexing(entriesByGroup: EntriesByGroup): () => void {
  const remainingEntries = Object.values(entriesByGroup).flat();
  let timer = setTimeout(indexBatch, 0);

  function indexBatch(): void {
    for (const entry of remainingEntries.splice(-INDEX_BATCH_SIZE)) getEntryIndex(entry);
    if (remainingEntries.length > 0) timer = setTimeout(indexBatch, 0);
  }

  return () => clearTimeout(timer);
}

/** Everything searchable that is stored on the phone. Null until tasks and notes are loaded. */
export function useSearchEntries(schedule: Schedule): EntriesByGroup | null {
  const { t } = useTranslation();
  const tasks = useSyncedItems(taskCollection);
  const notes = useSyncedItems(noteCollection);
  const faculty = useCachedPosts(facultyTopic);
  const news = useCachedPosts(newsTopic);
  const events = useCachedPosts(eventsTopic);
  const gradeHistory = useRecord(gradesQuery.record);
  const ownFoodPlaces = useRecord(ownPlacesRecord);

  const entriesByGroup = useMemo(() => {
    if (!tasks || !notes) return null;
    return {
      features: listFeatureEntries(t),
      courses: [
        ...listCourseEntries(schedule.courses),
        ...listPastCourseEntries(gradeHistory, schedule.termId),
      ],
      tasks: listTaskEntries(tasks),
      notes: listNoteEntries(notes),
      teachers: listTeacherEntries(schedule.courses, faculty),
      rooms: listRoomEntries(schedule),
      news: news.map(createNewsEntry),
      events: events.map(createEventEntry),
      places: listPlaceEntries(schedule.campusData, ownFoodPlaces),
    };
  }, [t, schedule, tasks, notes, faculty, news, events, gradeHistory, ownFoodPlaces]);

  useEffect(() => (entriesByGroup ? startIndexing(entriesByGroup) : undefined), [entriesByGroup]);
  return entriesByGroup;
}
