import { type Post } from '@nextbell/contract/boards';
import { useMemo } from 'react';
import { listUniquePosts, useSavedPosts, type Topic } from '@/features/boards';
import { facultyTopic } from '@/features/department';
import { eventsTopic } from '@/features/events';
import { ownPlacesRecord } from '@/features/food';
import { useCachedTranscript } from '@/features/grades';
import { newsTopic } from '@/features/news';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useBackgroundBatches } from '@/shared/runtime/useBackgroundBatches';
import { useHasPainted } from '@/shared/runtime/useHasPainted';
import type { Schedule } from '@/shared/schedule/types';
import { useRecord } from '@/shared/storage/useRecord';
import { noteCollection, taskCollection, useSyncedItems } from '@/shared/sync';
import { createEventEntry, createNewsEntry, listTeacherEntries } from '../model/boardEntries';
import { entrySearcher, type EntriesByGroup } from '../model/entry';
import { listPlaceEntries, listRoomEntries } from '../model/placeEntries';
import {
  listCourseEntries,
  listFeatureEntries,
  listNoteEntries,
  listPastCourseEntries,
  listTaskEntries,
} from '../model/studyEntries';

/** Reads the record instead of the query, so that searching sends no request. */
function useCachedPosts<Item extends Post>(topic: Topic<Item>): Item[] {
  const feed = useRecord(topic.query.record);
  const savedPosts = useSavedPosts(topic).posts;
  const hasPainted = useHasPainted();
  return useMemo(
    () => (hasPainted ? listUniquePosts({ posts: [...(feed?.posts ?? []), ...savedPosts] }) : []),
    [hasPainted, feed, savedPosts],
  );
}

/** Everything searchable that is stored on the phone. Null in the first frame and until loaded. */
export function useSearchEntries(schedule: Schedule): EntriesByGroup | null {
  const { t } = useTranslation();
  const tasks = useSyncedItems(taskCollection);
  const notes = useSyncedItems(noteCollection);
  const faculty = useCachedPosts(facultyTopic);
  const news = useCachedPosts(newsTopic);
  const events = useCachedPosts(eventsTopic);
  const transcript = useCachedTranscript();
  const ownFoodPlaces = useRecord(ownPlacesRecord);
  const hasPainted = useHasPainted();

  const entriesByGroup = useMemo(() => {
    if (!hasPainted || !tasks || !notes) return null;
    return {
      features: listFeatureEntries(t),
      courses: [
        ...listCourseEntries(schedule.courses),
        ...listPastCourseEntries(transcript, schedule.termId),
      ],
      tasks: listTaskEntries(tasks),
      notes: listNoteEntries(notes),
      teachers: listTeacherEntries(schedule.courses, faculty),
      rooms: listRoomEntries(schedule),
      news: news.map(createNewsEntry),
      events: events.map(createEventEntry),
      places: listPlaceEntries(schedule.campusData, ownFoodPlaces),
    };
  }, [t, hasPainted, schedule, tasks, notes, faculty, news, events, transcript, ownFoodPlaces]);

  // Indexes ahead of the first keystroke.
  const allEntries = useMemo(
    () => (entriesByGroup ? Object.values(entriesByGroup).flat() : []),
    [entriesByGroup],
  );
  useBackgroundBatches(allEntries, entrySearcher.indexItem);
  return entriesByGroup;
}
