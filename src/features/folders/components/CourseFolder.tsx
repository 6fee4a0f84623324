import type { ReactNode } from 'react';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Column, Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { SECTION_GAP } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { useNotes, useOpenNewNote } from '../data/notes';
import { usePhotos } from '../data/photos';
import { useFolder } from '../data/useFolder';
import { findPinnedNote } from '../model/note';
import { ActionTile } from './ActionTile';
import { NoteList } from './NoteList';
import { PhotoGrid } from './PhotoGrid';
import { ScopeCard } from './ScopeCard';
import { useClassCamera } from './useClassCamera';

/** Reserved while the tiles are deferred. */
const ACTION_TILE_HEIGHT = 86;

export interface CourseFolderProps {
  course: Pick<ScheduledCourse, 'id'>;
}

function FolderContents({ courseId }: { courseId: string }): ReactNode {
  const { t } = useTranslation();
  const { tone, schedule } = useFolder(courseId);
  const notes = useNotes()?.filter(note => note.courseId === courseId);
  const photos = usePhotos()?.filter(photo => photo.courseId === courseId);
  if (!notes || !photos) return <SkeletonRows />;
  const pinnedNote = findPinnedNote(notes, courseId);
  const otherNotes = notes.filter(note => note !== pinnedNote);

  return (
    <>
      <ScopeCard courseId={courseId} note={pinnedNote} />
      {notes.length === 0 && photos.length === 0 && (
        <EmptyState
          icon="folder-open-outline"
          tone={tone}
          title={t('folders.emptyTitle')}
          message={t('folders.emptyMessage')}
        />
      )}
      {otherNotes.length > 0 && (
        <Section title={t('folders.notes')} detail={String(otherNotes.length)}>
          <NoteList notes={otherNotes} />
        </Section>
      )}
      <Deferred>
        {photos.length > 0 && (
          <Section title={t('folders.photos')} detail={t('folders.onThisPhone')}>
            <PhotoGrid photos={photos} term={schedule.term} />
          </Section>
        )}
      </Deferred>
    </>
  );
}

export function CourseFolder({ course }: CourseFolderProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const openNewNote = useOpenNewNote();
  const { openCamera, cameraSheets } = useClassCamera(course.id);

  return (
    <Column gap={SECTION_GAP}>
      <Row wraps align="stretch" style={{ minHeight: ACTION_TILE_HEIGHT }}>
        <Deferred>
          <ActionTile
            icon="camera-outline"
            tone="green"
            label={t('folders.takePhoto')}
            onPress={openCamera}
          />
          <ActionTile
            icon="create-outline"
            tone="blue"
            label={t('folders.newNote')}
            onPress={() => openNewNote(course.id)}
          />
          <ActionTile
            icon="images-outline"
            tone="purple"
            label={t('folders.import.title')}
            onPress={() => navigate('photoImport', { courseId: course.id })}
          />
        </Deferred>
      </Row>
      <FolderContents courseId={course.id} />
      {cameraSheets}
    </Column>
  );
}
