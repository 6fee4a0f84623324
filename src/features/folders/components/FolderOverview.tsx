import { memo, type ReactNode } from 'react';
import { ScheduleRefresh, useSchedule } from '@/features/schedule';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import type { Schedule } from '@/shared/schedule/types';
import { useNotes } from '../data/notes';
import { usePhotos } from '../data/photos';
import { CaptureCard } from './CaptureCard';
import { FolderTiles } from './FolderTiles';
import { NoteList } from './NoteList';

const RECENT_NOTE_COUNT = 3;

function FolderSections({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const notes = useNotes();
  const photos = usePhotos();
  if (!notes || !photos) return <SkeletonRows />;
  const courseIds = schedule.courses.map(course => course.id);
  const usedCourseIds = new Set([...notes, ...photos].map(item => item.courseId));
  const earlierCourseIds = [...usedCourseIds]
    .filter(id => !courseIds.includes(id))
    .sort()
    .reverse();

  return (
    <>
      {notes.length > 0 && (
        <Section title={t('folders.recentNotes')}>
          <NoteList notes={notes} initialRowCount={RECENT_NOTE_COUNT} showsCourse />
        </Section>
      )}
      <FolderTiles
        title={t('folders.thisTerm')}
        courseIds={courseIds}
        notes={notes}
        photos={photos}
      />
      <FolderTiles
        title={t('folders.earlierCourses')}
        courseIds={earlierCourseIds}
        notes={notes}
        photos={photos}
        showsTerm
      />
    </>
  );
}

/** Memoized, because its parent re-renders with each character of a search. */
export const FolderOverview = memo(function FolderOverview(): ReactNode {
  const schedule = useSchedule();
  return (
    <>
      <CaptureCard schedule={schedule} />
      <Deferred>
        <ScheduleRefresh schedule={schedule} />
        <FolderSections schedule={schedule} />
      </Deferred>
    </>
  );
});
