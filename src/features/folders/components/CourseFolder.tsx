import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { createStyles } from '@/shared/design-system/theme';
import { SECTION_GAP } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { useCourseNotes } from '../data/notes';
import { usePhotos } from '../data/photos';
import { useFolder } from '../data/useFolder';
import { findPinnedNote } from '../model/note';
import type { Photo } from '../model/photo';
import { FolderActions } from './FolderActions';
import { NoteList } from './NoteList';
import { PhotoGrid } from './PhotoGrid';
import { ScopeCard } from './ScopeCard';

export interface CourseFolderProps {
  course: Pick<ScheduledCourse, 'id'>;
}

function EmptyFolder({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const { tone } = useFolder(courseId);
  return (
    <EmptyState
      icon="folder-open-outline"
      tone={tone}
      title={t('folders.emptyTitle')}
      message={t('folders.emptyMessage')}
    />
  );
}

function PhotoSection({ courseId, photos }: { courseId: string; photos: Photo[] }): ReactNode {
  const { t } = useTranslation();
  const { schedule } = useFolder(courseId);
  return (
    <Section title={t('folders.photos')} detail={t('folders.onThisPhone')}>
      <PhotoGrid photos={photos} term={schedule.term} />
    </Section>
  );
}

function FolderContents({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const notes = useCourseNotes(courseId);
  const photos = usePhotos()?.filter(photo => photo.courseId === courseId);
  if (!notes || !photos) return <SkeletonRows />;
  const pinnedNote = findPinnedNote(notes, courseId);
  const otherNotes = notes.filter(note => note !== pinnedNote);

  return (
    <>
      <ScopeCard courseId={courseId} note={pinnedNote} />
      {notes.length === 0 && photos.length === 0 && <EmptyFolder courseId={courseId} />}
      {otherNotes.length > 0 && (
        <Section title={t('folders.notes')} detail={String(otherNotes.length)}>
          <NoteList notes={otherNotes} />
        </Section>
      )}
      <Deferred>
        {photos.length > 0 && <PhotoSection courseId={courseId} photos={photos} />}
      </Deferred>
    </>
  );
}

export function CourseFolder({ course }: CourseFolderProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap={SECTION_GAP}>
      <Row wraps align="stretch" style={styles.actions}>
        <Deferred>
          <FolderActions courseId={course.id} />
        </Deferred>
      </Row>
      <FolderContents courseId={course.id} />
    </Column>
  );
}

const useStyles = createStyles(() => ({
  // Reserves the height of the deferred tiles.
  actions: { minHeight: 86 },
}));
